import { createChild, createMember, createRecord, listRecords } from './support/api';
import { choosePhoto, expect, getText, openApp, openTab, pressButton, test } from './support/app';
import { fillChild } from './support/children';
import { fillNewRecord, getRecordCard } from './support/records';

async function submitNewChild(page, birthDate) {
  await pressButton(page, 'Add a child');
  await fillChild(page, { name: 'Bento', birthDate, stage: 'Elementary' });
  await pressButton(page, 'Save child');
}

async function addChild(page, birthDate) {
  await openTab(page, 'More');
  await pressButton(page, 'See all');
  await submitNewChild(page, birthDate);
}

async function deleteChild(page, name, choice) {
  await openTab(page, 'More');
  await page.getByRole('button', { name }).click();
  await pressButton(page, 'Delete child');
  await pressButton(page, choice);
  await openTab(page, 'Record');
}

test('a child born on 2017-03-10 is 7 on 2025-03-09', async ({ page }) => {
  await page.clock.install({ time: new Date('2025-03-09T22:30:00-03:00') });
  await openApp(page, await createMember());

  await addChild(page, '2017-03-10');

  await expect(page.getByRole('button', { name: 'Bento' })).toContainText('7 years old');
});

test('a birth date in the future is refused', async ({ page }) => {
  await openApp(page, await createMember());

  await addChild(page, '2099-01-01');

  await expect(getText(page, 'This date cannot be in the future.')).toBeVisible();
});

test('a child deleted with Keep records can still be filtered by', async ({ page }) => {
  const member = await createMember();
  await createRecord(member, await createChild(member));
  await openApp(page, member);

  await deleteChild(page, 'Bento', 'Keep records');

  await pressButton(page, 'All children');
  await page.getByRole('radio', { name: 'Bento' }).click();
  await expect(getRecordCard(page, 'The beans sprouted')).toContainText('Bento');
});

test('siblings share one upload, which outlives the deletion of one of them', async ({ page }) => {
  const member = await createMember();
  await createChild(member, { name: 'Clara' });
  const bento = await createChild(member, { name: 'Bento' });
  let uploadCount = 0;
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/media')) uploadCount++;
  });
  await openApp(page, member);
  await fillNewRecord(page, 'Planting day');
  await page.getByRole('checkbox', { name: 'Clara' }).click();
  await page.getByRole('checkbox', { name: 'Bento' }).click();
  await choosePhoto(page);
  await pressButton(page, 'Save record');
  await expect.poll(() => listRecords(member)).toHaveLength(2);

  await deleteChild(page, 'Clara', 'Delete records too');

  await expect
    .poll(() => listRecords(member), { timeout: 30_000 })
    .toMatchObject([{ childId: bento.id, photoPath: expect.stringMatching(/\.jpg$/) }]);
  await expect(getRecordCard(page, 'Planting day').getByRole('img')).toBeVisible();
  expect(uploadCount).toBe(1);
});

test('a child added from the record editor is selected for that record', async ({ page }) => {
  await openApp(page, await createMember());
  await fillNewRecord(page, 'The beans sprouted');

  await submitNewChild(page, '2017-03-10');
  await pressButton(page, 'Save record');

  await expect(getRecordCard(page, 'The beans sprouted')).toContainText('Bento');
});
