import { shiftDate } from '../src/domain/dates';
import { createRecord } from './support/api';
import { choosePhoto, expect, getText, pressButton, test } from './support/app';
import {
  createRecords,
  drawPhoto,
  openExport,
  readPrintedHtml,
  uploadPhoto,
} from './support/pdfExport';
import { createFamily, openAppAtFixedTime } from './support/plan';
import { fillNewRecord } from './support/records';

const MAX_DOCUMENT_BYTES = 15_000_000;
const SUBJECTS = ['portuguese', 'math', 'science', 'portuguese', 'history', 'geography', 'art'];
const SENTENCE = 'Medimos os três copos, e o da janela já tem 9 cm de altura. ';

test('the preview lists three records in date order', async ({ page }) => {
  const { member, child } = await createFamily();
  await createRecord(member, child, { title: 'Second', date: '2027-03-03' });
  await createRecord(member, child, { title: 'Third', date: '2027-03-10' });
  await createRecord(member, child, { title: 'First', date: '2027-02-26' });

  await openExport(page, member);

  await expect(page.getByTestId('export-entry')).toHaveText([/First/, /Second/, /Third/]);
});

test('an empty period says so and offers no file', async ({ page }) => {
  const { member, child } = await createFamily();
  await createRecord(member, child);
  await openExport(page, member);

  await pressButton(page, 'School year 2027');
  await page.getByRole('radio', { name: '3rd quarter' }).click();

  await expect(getText(page, 'No records in this period')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share or save PDF' })).toHaveCount(0);
});

test('the document shows markup, line breaks and emoji as typed', async ({ page, context }) => {
  const { member, child } = await createFamily();
  const title = '<img src=x onerror=alert(1)> & "aspas"';
  await createRecord(member, child, { title, body: 'First line\nSecond line 🌱' });
  await openExport(page, member);

  await pressButton(page, 'Share or save PDF');

  const document = await context.newPage();
  await document.setContent(await readPrintedHtml(page));
  await expect(document.locator('h3')).toHaveText(title);
  expect(await document.locator('.body').innerText()).toBe('First line\nSecond line 🌱');
});

for (const timezoneId of ['America/Rio_Branco', 'America/Sao_Paulo', 'Asia/Tokyo']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a record has the same date in the preview and the document', async ({ page }) => {
      const { member, child } = await createFamily();
      await createRecord(member, child, { date: '2027-03-10' });
      await openExport(page, member);

      await pressButton(page, 'Share or save PDF');

      await expect(page.getByTestId('export-entry')).toContainText('10 Mar');
      expect(await readPrintedHtml(page)).toContain('Wednesday 10 March');
    });
  });
}

/** Inserts an EXIF segment whose only tag is orientation 6: rotate a quarter turn clockwise. */
function addOrientationTag(jpeg) {
  const tiff = '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000';
  const segment = Buffer.from(`ffe10022457869660000${tiff}`, 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

test('a photo taken sideways while offline is upright in the document', async ({
  page,
  context,
}) => {
  const buffer = addOrientationTag(await drawPhoto(page, 1, { width: 4000, height: 3000 }));
  await openAppAtFixedTime(page, (await createFamily()).member);
  await fillNewRecord(page, 'The beans sprouted');
  await context.setOffline(true);
  await choosePhoto(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await pressButton(page, 'Save record');
  await pressButton(page, 'Export PDF');

  await pressButton(page, 'Share or save PDF');

  const document = await context.newPage();
  await document.setContent(await readPrintedHtml(page));
  await expect(document.locator('img')).toHaveJSProperty('naturalWidth', 225);
  await expect(document.locator('img')).toHaveJSProperty('naturalHeight', 300);
});

async function createRecordsWithPhotos(page, member, child, recordCount) {
  const records = [];
  for (let index = 0; index < recordCount; index++) {
    const size = index % 3 === 0 ? { width: 240, height: 320 } : { width: 320, height: 240 };
    records.push({
      title: `Record ${index + 1}`,
      date: shiftDate('2027-02-01', Math.floor(index / 2)),
      subject: SUBJECTS[index % SUBJECTS.length],
      body: SENTENCE.repeat(index === 7 ? 83 : 1 + (index % 9)).trim(),
      photoPath: await uploadPhoto(member, await drawPhoto(page, index, size)),
    });
  }
  await createRecords(member, child, records);
}

test('500 records with photos print to less than 15 MB', async ({ page, context }, testInfo) => {
  test.slow();
  const { member, child } = await createFamily();
  await createRecordsWithPhotos(page, member, child, 500);
  await openExport(page, member);
  await expect(getText(page, 'Preview · 500 records')).toBeVisible();

  await pressButton(page, 'Share or save PDF');

  const html = await readPrintedHtml(page);
  const document = await context.newPage();
  await document.setContent(html);
  const pdf = await document.pdf({
    preferCSSPageSize: true,
    path: testInfo.outputPath('book.pdf'),
  });
  await expect(document.locator('img')).toHaveCount(500);
  expect(Buffer.byteLength(html)).toBeLessThan(MAX_DOCUMENT_BYTES);
  expect(pdf.length).toBeLessThan(MAX_DOCUMENT_BYTES);
});
