import { API_URL, createChild, createMember, createRecord, getSeedMember } from '../support/api';
import { choosePhoto, expect, getField, getText, openApp, pressButton, test } from '../support/app';
import { createFamily, openAppAtFixedTime } from '../support/plan';
import { fillNewRecord, getRecordCard } from '../support/records';
import { captureScreen } from './capture';

test('record list and detail', async ({ page }) => {
  await openApp(page, await getSeedMember('member'));
  await expect(getRecordCard(page, 'The beans sprouted').getByRole('img')).toBeVisible();
  await captureScreen(page, 'record-list');
  await pressButton(page, 'All children');
  await captureScreen(page, 'record-child-filter');
  await pressButton(page, 'Close');
  await pressButton(page, 'Subject');
  await captureScreen(page, 'record-subject-filter');
  await pressButton(page, 'Close');
  await pressButton(page, 'Any date');
  await captureScreen(page, 'record-date-filter');
  await pressButton(page, 'Close');
  await page.getByRole('searchbox').fill('volcano');
  await captureScreen(page, 'record-no-match');
  await pressButton(page, 'Clear filters');
  await getRecordCard(page, 'The beans sprouted').click();
  await captureScreen(page, 'record-detail');
  await pressButton(page, 'Open photo');
  await captureScreen(page, 'record-photo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete record');
  await captureScreen(page, 'record-delete');
});

test('record editor', async ({ page }) => {
  await openApp(page, await getSeedMember('member'));
  await pressButton(page, 'New record');
  await pressButton(page, 'Save record');
  await captureScreen(page, 'record-editor-invalid');
  await pressButton(page, 'Close');
  await fillNewRecord(
    page,
    'The beans sprouted',
    'Measured all three cups. The one by the window is already 9 cm tall.',
  );
  await page.getByRole('checkbox', { name: 'Bento' }).click();
  await choosePhoto(page);
  await captureScreen(page, 'record-editor');
  await pressButton(page, 'Close');
  await captureScreen(page, 'record-editor-discard');
  await page.reload();
  await getField(page, 'Title').fill('The beans sprouted in all three cups. '.repeat(4));
  await pressButton(page, 'Save record');
  await captureScreen(page, 'record-editor-restored-too-long');
});

test('deleted records', async ({ page }) => {
  const { member, child } = await createFamily();
  const record = await createRecord(member, child);
  await createRecord(member, child, { title: 'Cursive loops' });
  await openAppAtFixedTime(page, member);
  await getRecordCard(page, 'Cursive loops').click();
  await pressButton(page, 'Delete record');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'record-deleted');
  await getRecordCard(page, record.title).click();
  await member.request('DELETE', `/records/${record.id}`);
  await expect(getText(page, 'This is no longer available')).toBeVisible();
  await captureScreen(page, 'record-not-found');
});

test('a server that cannot be reached', async ({ page }) => {
  await openApp(page, (await createFamily()).member);
  await fillNewRecord(page, 'The beans sprouted');
  await page.route(`${API_URL}/sync*`, (route) => route.abort());
  await pressButton(page, 'Save record');
  await expect(page.getByText('We will keep trying')).toBeVisible();
  await captureScreen(page, 'record-list-retrying');
});

test('record list before it has records', async ({ page }) => {
  const syncRoute = `${API_URL}/sync*`;
  await page.route(syncRoute, () => {});
  await openApp(page, await createMember());
  await expect(page.getByRole('tab', { name: 'Record' })).toBeVisible();
  await captureScreen(page, 'record-list-loading');
  await page.route(syncRoute, (route) => route.abort());
  await page.reload();
  await expect(getText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'record-list-error');
  await page.unrouteAll();
  await page.reload();
  await expect(getText(page, 'Your year starts here')).toBeVisible();
  await captureScreen(page, 'record-list-empty');
});

test('offline and failed changes', async ({ page, context }) => {
  const member = await createMember();
  const child = await createChild(member, { name: 'Tomás' });
  const body = 'Read about the engenhos de açúcar and traced the route to Lisbon.';
  await createRecord(member, child, {
    title: 'The sugar mills',
    subject: 'history',
    body,
    date: '2026-11-03',
  });
  await openApp(page, member);
  await expect(getRecordCard(page, 'The sugar mills')).toBeVisible();
  await context.setOffline(true);
  await fillNewRecord(page, 'Pão de Açúcar', 'Found it on the map and built it in clay.');
  await pressButton(page, 'Save record');
  await page.getByRole('searchbox').fill('acucar');
  await captureScreen(page, 'record-list-offline');
  await member.request('DELETE', `/children/${child.id}`);
  await context.setOffline(false);
  await expect(getText(page, 'Not synced')).toBeVisible();
  await captureScreen(page, 'record-list-failed');
  await pressButton(page, 'Review');
  await captureScreen(page, 'failed-changes');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'failed-change-discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await captureScreen(page, 'failed-changes-empty');
});
