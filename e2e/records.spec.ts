import { createChild, createMember, createRecord, createTokens, listRecords } from './support/api';
import {
  chooseDate,
  choosePhoto,
  expect,
  getField,
  getText,
  openApp,
  pressButton,
  test,
} from './support/app';
import { fillNewRecord, getRecordCard } from './support/records';

let member;
let child;

test.beforeEach(async () => {
  member = await createMember();
  child = await createChild(member);
});

async function goOffline(page) {
  await expect(page.getByRole('button', { name: 'New record' })).toBeVisible();
  await page.context().setOffline(true);
}

test('a record with a photo is found by a word with different accents', async ({ page }) => {
  await createRecord(member, child, { title: 'Another day' });
  await openApp(page, member);
  await expect(getRecordCard(page, 'Another day')).toBeVisible();
  await fillNewRecord(page, 'The sugar mills', 'Read about the engenhos de açúcar.');
  await choosePhoto(page);
  await pressButton(page, 'Save record');

  await page.getByRole('searchbox').fill('ACUCÁR');

  await expect(page.getByTestId('record-card')).toHaveCount(1);
  await expect(page.getByTestId('search-match')).toHaveText('açúcar');
  await expect(getRecordCard(page, 'The sugar mills').getByRole('img')).toBeVisible();
});

test('a record added in airplane mode reaches a second device', async ({
  page,
  openSecondDevice,
}) => {
  await openApp(page, member);
  await goOffline(page);
  await fillNewRecord(page, 'Offline walk');
  await choosePhoto(page);
  await pressButton(page, 'Save record');
  await expect(getRecordCard(page, 'Offline walk')).toContainText('Waiting to sync');

  await page.context().setOffline(false);

  await expect(getRecordCard(page, 'Offline walk')).not.toContainText('Waiting to sync');
  const secondPage = await openSecondDevice();
  await openApp(secondPage, { tokens: await createTokens(member) });
  await expect(getRecordCard(secondPage, 'Offline walk').getByRole('img')).toBeVisible();
});

test('markup, line breaks and emoji are shown as typed', async ({ page }) => {
  const title = '<img src=x onerror=alert(1)> & "aspas"';
  await openApp(page, member);
  await fillNewRecord(page, title, 'First line\nSecond line 🌱');
  await pressButton(page, 'Save record');
  await expect.poll(() => listRecords(member)).toHaveLength(1);

  await getRecordCard(page, title).click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  expect(await getText(page, 'First line Second line 🌱').innerText()).toBe(
    'First line\nSecond line 🌱',
  );
});

test('a half-written record is restored after a restart', async ({ page }) => {
  await openApp(page, member);
  await fillNewRecord(page, 'Half written');
  await choosePhoto(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('local:');

  await page.reload();

  await expect(getField(page, 'Title')).toHaveValue('Half written');
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
});

test('Undo brings a deleted record back', async ({ page }) => {
  await createRecord(member, child);
  await openApp(page, member);
  await getRecordCard(page, 'The beans sprouted').click();
  await pressButton(page, 'Delete record');
  await pressButton(page, 'Delete');

  await pressButton(page, 'Undo');

  await expect(getRecordCard(page, 'The beans sprouted')).toBeVisible();
});

test('a custom period filters the list', async ({ page }) => {
  await createRecord(member, child, { title: 'In May', date: '2026-05-31' });
  await createRecord(member, child, { title: 'In June', date: '2026-06-01' });
  await openApp(page, member);

  await pressButton(page, 'Any date');
  await chooseDate(page, 'From', '2026-05-01');
  await chooseDate(page, 'To', '2026-05-31');
  await pressButton(page, 'Use these dates');

  await expect(page.getByTestId('record-card')).toHaveText([/In May/]);
});

test('a record for a child deleted elsewhere is fixed by choosing another', async ({ page }) => {
  await openApp(page, member);
  await goOffline(page);
  await fillNewRecord(page, 'Pão de Açúcar');
  await pressButton(page, 'Save record');
  await member.request('DELETE', `/children/${child.id}`);
  const clara = await createChild(member, { name: 'Clara' });
  await page.context().setOffline(false);

  await pressButton(page, 'Review');
  await pressButton(page, 'Choose a child');
  await page.getByRole('radio', { name: 'Clara' }).click();
  await pressButton(page, 'Save record');

  await expect
    .poll(() => listRecords(member))
    .toMatchObject([{ title: 'Pão de Açúcar', childId: clara.id }]);
});

test('an edit of a record deleted elsewhere is saved as a new record', async ({ page }) => {
  const record = await createRecord(member, child);
  await openApp(page, member);
  await goOffline(page);
  await getRecordCard(page, 'The beans sprouted').click();
  await pressButton(page, 'Edit record');
  await getField(page, 'Title').fill('Taller beans');
  await pressButton(page, 'Save record');
  await member.request('DELETE', `/records/${record.id}`);
  await page.context().setOffline(false);

  await pressButton(page, 'Save as new');
  await pressButton(page, 'Save record');

  await expect
    .poll(() => listRecords(member))
    .toMatchObject([{ title: 'Taller beans', body: record.body }]);
});

for (const timezoneId of ['America/Sao_Paulo', 'America/Rio_Branco', 'Asia/Tokyo']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('opening and saving a record keeps its date', async ({ page }) => {
      await page.clock.install({ time: new Date('2027-06-01T12:00:00Z') });
      await createRecord(member, child, { date: '2027-03-10' });
      await openApp(page, member);
      await expect(getText(page, 'Wednesday 10 March')).toBeVisible();

      await getRecordCard(page, 'The beans sprouted').click();
      await pressButton(page, 'Edit record');
      await pressButton(page, 'Date: Wed 10 Mar');
      await pressButton(page, 'Done');
      await getField(page, 'Title').fill('Edited');
      await pressButton(page, 'Save record');

      await expect
        .poll(() => listRecords(member))
        .toMatchObject([{ title: 'Edited', date: '2027-03-10' }]);
    });
  });
}

test('the list survives searches that are typed and cleared quickly', async ({ page }) => {
  for (const title of ['Beans', 'Clay', 'Moon', 'Rivers']) {
    await createRecord(member, child, { title });
  }
  await openApp(page, member);
  const search = page.getByRole('searchbox');

  for (let count = 0; count < 10; count++) {
    await search.pressSequentially('bea');
    await search.clear();
  }

  await expect(page.getByTestId('record-card')).toHaveCount(4);
});
