import { act, screen } from '@testing-library/react-native';
import { FIXED_USERS } from '../dev/fakes/memory/users';
import { buildChildFields } from '../dev/testing/fields';
import {
  advanceTime,
  createTestApp,
  pressControl,
  renderApp,
  typeText,
} from '../dev/testing/renderApp';

const HOUR_MS = 60 * 60 * 1000;

test.each([
  ['expired', 'Expired'],
  ['none', 'No plan'],
])('plan status %s shows Plan inactive with that status', async (planStatus, label) => {
  renderApp(await createTestApp(FIXED_USERS[planStatus]));

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('the plan is checked again after 24 hours', async () => {
  const app = await createTestApp();
  renderApp(app);
  await screen.findByText('Your year starts here');
  app.api.account = { ...app.api.account, planStatus: 'expired' };

  await advanceTime(23 * HOUR_MS);
  expect(screen.queryByText('Plan inactive')).toBeNull();
  await advanceTime(HOUR_MS);

  expect(await screen.findByText('Plan inactive')).toBeOnTheScreen();
});

test('an account whose children were added elsewhere skips onboarding', async () => {
  const app = await createTestApp({ ...FIXED_USERS.active, hasCompletedOnboarding: false });
  app.api.syncServer.addEntity('children', buildChildFields());

  renderApp(app);

  expect(await screen.findByText('Your year starts here')).toBeOnTheScreen();
});

test('an ended session returns to sign-in and says why', async () => {
  const app = await createTestApp();
  app.api.failRoute('GET /me', 401, 'unauthorized');
  app.api.failRoute('POST /auth/refresh', 401, 'unauthorized');

  renderApp(app);

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});

test("the server's field error appears under its field", async () => {
  const app = await createTestApp();
  await app.services.tokenStorage.clear();
  app.api.failRoute('POST /auth/signup', 409, 'email_taken', { email: 'email_taken' });
  renderApp(app);
  await pressControl('Create an account');
  await typeText('Email', 'ana@example.com');
  await typeText('Password', 'correct horse');
  await pressControl(/I accept/, 'checkbox');

  await pressControl('Create account');

  expect(await screen.findByText('There is already an account with this email.')).toBeOnTheScreen();
});

test('signing out with an unsent change warns first', async () => {
  const app = await createTestApp();
  app.api.syncServer.addEntity('children', buildChildFields());
  renderApp(app);
  await pressControl('More', 'tab');
  await pressControl(/Bento/);
  await act(async () => app.services.connectivity.setOnline(false));
  await typeText('Name', 'Benedito');
  await pressControl('Save child');

  await pressControl(/Settings/);
  await pressControl('Sign out');

  expect(await screen.findByText('1 change has not synced')).toBeOnTheScreen();
});

test('VoiceOver reads a tab with its position', async () => {
  renderApp(await createTestApp());

  const tab = await screen.findByRole('tab', { name: 'Plan' });

  expect(tab).toHaveAccessibilityValue({ text: 'tab, 3 of 5' });
});
