import { screen } from '@testing-library/react-native';
import { runAndSettle } from '../../../dev/testing/communityScreen';
import { createTestApp, pressControl, renderApp } from '../../../dev/testing/renderApp';

const SAVE_ROUTE = 'PUT /me/notification-settings';

async function openNotificationSettings() {
  const app = await createTestApp();
  app.api.on('GET /me/notification-settings', () => ({ disabledTypes: [] }));
  renderApp(app);
  await pressControl('More', 'tab');
  await pressControl('Settings');
  await pressControl('Notifications');
  return app;
}

test('a switch that is tapped while another is being saved is saved too', async () => {
  const { api } = await openNotificationSettings();
  let finishRequest;
  api.on(SAVE_ROUTE, ({ body }) => new Promise((resolve) => (finishRequest = () => resolve(body))));

  await pressControl('Likes', 'switch');
  await pressControl('Comments', 'switch');
  await runAndSettle(() => finishRequest());

  expect(api.findRequests(SAVE_ROUTE).at(-1).body).toEqual({ disabledTypes: ['like', 'comment'] });
});

test('a switch returns to its saved position when saving fails', async () => {
  const { api } = await openNotificationSettings();
  api.failRoute(SAVE_ROUTE, 0, 'network');

  await pressControl('Likes', 'switch');
  await screen.findByText(/We can’t reach Candeia/);

  expect(screen.getByRole('switch', { name: 'Likes' })).toBeChecked();
});
