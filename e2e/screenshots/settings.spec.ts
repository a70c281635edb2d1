import { API_URL, createMember, getSeedMember } from '../support/api';
import { expect, getField, getText, pressButton, test } from '../support/app';
import { openMoreRow } from '../support/staff';
import { captureScreen } from './capture';

test('settings', async ({ page }) => {
  const member = await createMember();
  await member.request('PUT', `/members/${(await getSeedMember('coordinator')).id}/block`);
  await openMoreRow(page, member, 'Settings');
  await captureScreen(page, 'settings');
  for (const [rowName, screenshotName, exitLabel] of [
    [/^Profile/, 'settings-profile', 'Close'],
    ['Change password', 'settings-password', 'Close'],
    ['Notifications', 'settings-notifications', 'Back'],
    ['Blocked members', 'settings-blocked', 'Back'],
  ]) {
    await pressButton(page, rowName);
    await captureScreen(page, screenshotName);
    await pressButton(page, exitLabel);
  }
  await pressButton(page, 'Request data deletion');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'deletion');
  await pressButton(page, 'Request deletion');
  await captureScreen(page, 'deletion-pending');
  await pressButton(page, 'Cancel the request');
});

test('support', async ({ page }) => {
  await openMoreRow(page, await createMember(), 'Support');
  await expect(getText(page, 'We are here to help')).toBeVisible();
  await captureScreen(page, 'support-empty');
  await pressButton(page, 'Write to support');
  await captureScreen(page, 'support-new');
  await openMoreRow(page, await getSeedMember('member'), 'Support');
  await captureScreen(page, 'support');
  await page.getByRole('button', { name: 'Materials' }).click();
  await captureScreen(page, 'support-ticket');
});

test('server pages', async ({ page }) => {
  await page.goto(`${API_URL}/auth/delete-account`);
  await captureScreen(page, 'page-delete-account');
  await page.goto(`${API_URL}/auth/new-password?token=used`);
  await captureScreen(page, 'page-reset-expired');
});
