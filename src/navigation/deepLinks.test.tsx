import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestApp, pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url }));
}

test.each(['candeia://achievements', 'candeia:///achievements/', 'candeia://achievements?from=x'])(
  '%s opens its screen in the running app',
  async (url) => {
    renderApp(await createTestApp());
    await screen.findByRole('heading', { name: 'Record' });

    await openLink(url);

    expect(await screen.findByRole('heading', { name: 'Achievements' })).toBeVisible();
  },
);

test('a link that launches the app opens over Home', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('candeia://achievements');
  renderApp(await createTestApp());
  await screen.findByRole('heading', { name: 'Achievements' });

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Record' })).toBeVisible();
});

test('a link opened while signed out waits for the sign-in', async () => {
  const app = await createTestApp();
  await app.services.tokenStorage.clear();
  renderApp(app);
  await typeText('Email', 'ana@example.com');
  await typeText('Password', 'a long password');
  await openLink('candeia://achievements');

  await pressControl('Sign in');

  expect(await screen.findByRole('heading', { name: 'Achievements' })).toBeVisible();
});

test('a link with an unknown path leaves the screen as it is', async () => {
  renderApp(await createTestApp());
  await screen.findByRole('heading', { name: 'Record' });

  await openLink('candeia://no-such-screen');

  expect(screen.getByRole('heading', { name: 'Record' })).toBeVisible();
});
