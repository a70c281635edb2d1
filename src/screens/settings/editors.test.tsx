import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../dev/testing/community';
import { runAndSettle } from '../../../dev/testing/communityScreen';
import { createTestApp, pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';

async function openMoreTab() {
  const app = await createTestApp();
  app.api.on('GET /tickets', () => buildPage([]));
  app.api.on('GET /villas', () => buildPage([]));
  app.api.on('GET /me/villas', () => ({ items: [], application: null }));
  renderApp(app);
  await pressControl('More', 'tab');
  return app;
}

test('Return on the new password saves it', async () => {
  const { api } = await openMoreTab();
  api.on('PUT /me/password', () => null);
  await pressControl('Settings');
  await pressControl('Change password');
  await typeText('Current password', 'correct horse');
  await typeText('New password', 'a new password');

  await runAndSettle(() => fireEvent(screen.getByLabelText('New password'), 'submitEditing'));

  expect(screen.getByText('Password changed')).toBeVisible();
});

test.each([
  ['Your name', 'Settings', /^Profile/],
  ['New password', 'Settings', 'Change password'],
  ['How can we help?', 'Support', 'Write to support'],
  ['Your experience', 'Villas', /Apply to coordinate/],
])('closing the editor asks before discarding “%s”', async (fieldLabel, rowName, editorName) => {
  await openMoreTab();
  await pressControl(rowName);
  await pressControl(editorName);
  await typeText(fieldLabel, 'Half written');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
