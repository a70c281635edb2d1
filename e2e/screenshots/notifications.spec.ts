import { createMember, getSeedMember } from '../support/api';
import { openApp, test } from '../support/app';
import { openNotifications } from '../support/community';
import { openMoreRow } from '../support/staff';
import { captureScreen } from './capture';
import { captureLoadStates, captureOffline } from './requestStates';

test('notifications', async ({ page }) => {
  await openApp(page, await getSeedMember('member'));
  await openNotifications(page);
  await captureScreen(page, 'notifications');
  await captureOffline(page, 'notifications');
});

test('notification states', async ({ page }) => {
  await openApp(page, await createMember());
  await captureLoadStates(page, 'notifications', '/notifications', () => openNotifications(page));
  await captureScreen(page, 'notifications-empty');
});

test('achievements', async ({ page }) => {
  await openMoreRow(page, await getSeedMember('member'), /^Achievements/);
  await captureScreen(page, 'achievements');
});

test('achievement states', async ({ page }) => {
  const member = await createMember();
  await captureLoadStates(page, 'achievements', '/achievements', () =>
    openMoreRow(page, member, /^Achievements/),
  );
  await captureScreen(page, 'achievements-none');
});
