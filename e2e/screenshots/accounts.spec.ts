import { API_URL, createMember, getSeedMember } from '../support/api';
import {
  chooseDate,
  expect,
  getField,
  getText,
  openApp,
  pressButton,
  signIn,
  test,
} from '../support/app';
import { captureScreen } from './capture';

test('signed out', async ({ page }) => {
  await openApp(page);
  await getField(page, 'Email').fill('ana@example.com');
  await captureScreen(page, 'sign-in');
  await signIn(page, 'nobody@example.com');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'password-reset');
  await pressButton(page, 'Send link');
  await captureScreen(page, 'password-reset-sent');
  await pressButton(page, 'Back to sign in');
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');
});

test('signing in over a poor connection', async ({ page, context }) => {
  await page.route(`${API_URL}/auth/signin`, () => {});
  await openApp(page);
  await signIn(page, 'ana@example.com');
  await captureScreen(page, 'sign-in-submitting');
  await page.reload();
  await getField(page, 'Email').fill('ana@example.com');
  await context.setOffline(true);
  await captureScreen(page, 'sign-in-offline');
});

test('an ended session', async ({ page }) => {
  const member = await createMember();
  await member.request('POST', '/auth/signout');
  await openApp(page, member);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureScreen(page, 'sign-in-session-ended');
});

test('before the account has loaded', async ({ page }) => {
  await page.route(`${API_URL}/me`, () => {});
  await openApp(page, await createMember());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'account-loading');
  await page.route(`${API_URL}/me`, (route) => route.abort());
  await page.reload();
  await expect(getText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'account-error');
});

test('an account that never had a plan', async ({ page, context }) => {
  await openApp(page, await getSeedMember('noPlanMember'));
  await pressButton(page, 'Refresh');
  await expect(getText(page, 'Your plan is not active yet.')).toBeVisible();
  await captureScreen(page, 'plan-none');
  await context.setOffline(true);
  await captureScreen(page, 'plan-none-offline');
});

test('plan inactive', async ({ page }) => {
  await openApp(page, await getSeedMember('expiredMember'));
  await expect(getText(page, 'Contact the publisher')).toBeVisible();
  await captureScreen(page, 'plan-inactive');
});

test('onboarding', async ({ page }) => {
  await openApp(page, await createMember(null));
  await getField(page, 'Your name').fill('Ana Souza');
  await captureScreen(page, 'onboarding-profile');
  await page.getByRole('button', { name: 'City:' }).click();
  await captureScreen(page, 'region-prompt');
  await page.getByRole('searchbox').fill('atlantis');
  await expect(page.getByText('No city found')).toBeVisible();
  await captureScreen(page, 'region-no-match');
  await page.getByRole('searchbox').fill('santa barbara');
  await expect(getText(page, "Santa Bárbara d'Oeste, SP")).toBeVisible();
  await captureScreen(page, 'region-search');
  await pressButton(page, "Santa Bárbara d'Oeste, SP");
  await pressButton(page, 'Continue');
  await chooseDate(page, 'Birth date', '2018-05-02');
  await captureScreen(page, 'onboarding-child');
});

test('onboarding offline', async ({ page, context }) => {
  await openApp(page, await createMember(null));
  await pressButton(page, 'Continue');
  await context.setOffline(true);
  await captureScreen(page, 'onboarding-offline');
  await page.getByRole('button', { name: 'City:' }).click();
  await page.getByRole('searchbox').fill('londrina');
  await expect(getText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'region-error');
});
