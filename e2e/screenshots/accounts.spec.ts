import { createMember, getSeedMember } from '../support/api';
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
  await page.getByRole('searchbox').fill('santa barbara');
  await expect(getText(page, "Santa Bárbara d'Oeste, SP")).toBeVisible();
  await captureScreen(page, 'region-search');
  await pressButton(page, "Santa Bárbara d'Oeste, SP");
  await pressButton(page, 'Continue');
  await chooseDate(page, 'Birth date', '2018-05-02');
  await captureScreen(page, 'onboarding-child');
});
