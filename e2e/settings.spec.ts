import { createMember, PASSWORD, setPlan } from './support/api';
import { expect, getField, getText, openApp, pressButton, signIn, test } from './support/app';
import { openMoreRow } from './support/staff';

let member;

test.beforeEach(async () => {
  member = await createMember();
});

test('the chosen language applies at once, lasts, and reaches the server', async ({ page }) => {
  await openMoreRow(page, member, 'Settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Português (Brasil)' }).click();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expect.poll(async () => (await member.request('GET', '/me')).language).toBe('pt-BR');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Registro' })).toBeVisible();
});

test('the dark theme can be chosen on a light phone', async ({ page }) => {
  await openMoreRow(page, member, 'Settings');

  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(248, 250, 252)',
  );
});

test('a changed password signs in after signing out', async ({ page }) => {
  await openMoreRow(page, member, 'Settings');
  await pressButton(page, 'Change password');
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Save');

  await pressButton(page, 'Sign out');
  await signIn(page, member.email, 'a new password');

  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('a notification type is switched off', async ({ page }) => {
  await openMoreRow(page, member, 'Settings');
  await pressButton(page, 'Notifications');

  await page.getByRole('switch', { name: 'Likes' }).click();

  await expect
    .poll(() => member.request('GET', '/me/notification-settings'))
    .toEqual({ disabledTypes: ['like'] });
});

test('a blocked member is unblocked', async ({ page }) => {
  await member.request('PUT', `/members/${(await createMember()).id}/block`);
  await openMoreRow(page, member, 'Settings');
  await pressButton(page, 'Blocked members');

  await pressButton(page, 'Unblock');

  await expect(getText(page, 'Nobody is blocked')).toBeVisible();
});

test('a wrong confirmation requests no deletion', async ({ page }) => {
  await openMoreRow(page, member, 'Settings');
  await pressButton(page, 'Request data deletion');

  await getField(page, 'Type DELETE to confirm').fill('yes');
  await pressButton(page, 'Request deletion');

  await expect(getText(page, 'Type DELETE in capital letters.')).toBeVisible();
  expect(await member.request('GET', '/me/deletion-request')).toEqual({ request: null });
});

test('a deletion request is shown and cancelled from Plan inactive', async ({ page }) => {
  await member.request('POST', '/me/deletion-request', { confirmation: 'DELETE' });
  await setPlan(member, 'expired');
  await openApp(page, member);

  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Cancel the request');

  await expect(getField(page, 'Type DELETE to confirm')).toBeVisible();
});
