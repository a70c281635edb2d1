import { API_URL, createMember, getSeedMember } from '../support/api';
import { expect, getField, getText, openApp, openTab, pressButton, test } from '../support/app';
import { pressCard } from '../support/library';
import { openMoreRow } from '../support/staff';
import { captureScreen } from './capture';
import { captureLoadStates, captureOffline } from './requestStates';

test('settings', async ({ page }) => {
  const member = await createMember();
  await openMoreRow(page, member, 'Settings');
  await captureScreen(page, 'settings');
  for (const [rowName, screenshotName, exitLabel] of [
    [/^Profile/, 'settings-profile', 'Close'],
    ['Change password', 'settings-password', 'Close'],
    [/^Language/, 'settings-language', 'Close'],
    ['Notifications', 'settings-notifications', 'Back'],
  ]) {
    await pressButton(page, rowName);
    await captureScreen(page, screenshotName);
    await pressButton(page, exitLabel);
  }
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Request deletion');
  await captureScreen(page, 'deletion-invalid');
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

test('the More tab', async ({ page }) => {
  for (const [member, name] of [
    [await getSeedMember('member'), 'more'],
    [await getSeedMember('staff'), 'more-staff'],
    [await createMember({ displayName: undefined }), 'more-new-member'],
  ]) {
    await openApp(page, member);
    await openTab(page, 'More');
    await captureScreen(page, name);
  }
});

test('settings states', async ({ page }) => {
  await openMoreRow(page, await createMember(), 'Settings');
  await captureOffline(page, 'settings');
  await captureLoadStates(page, 'settings-notifications', '/me/notification-settings', () =>
    pressButton(page, 'Notifications'),
  );
  await pressButton(page, 'Back');
  await pressButton(page, 'Change password');
  await getField(page, 'New password').fill('short');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-password-invalid');
});

test('support states', async ({ page }) => {
  const member = await createMember();
  await captureLoadStates(page, 'support', '/tickets', () => openMoreRow(page, member, 'Support'));
  await pressButton(page, 'Write to support');
  await pressButton(page, 'Send message');
  await captureScreen(page, 'support-new-invalid');
  await page.getByRole('radio', { name: 'Account' }).click();
  await getField(page, 'How can we help?').fill('Can my husband use the same account?');
  await pressButton(page, 'Send message');
  await captureScreen(page, 'support-sent');
  await pressCard(page, 'Can my husband');
  await expect(getField(page, 'Write a reply…')).toBeVisible();
  await captureOffline(page, 'support-ticket');
  await pressButton(page, 'Close ticket');
  await captureScreen(page, 'support-ticket-close');
  await pressButton(page, 'Yes, close it');
  await captureScreen(page, 'support-ticket-closed');
});
