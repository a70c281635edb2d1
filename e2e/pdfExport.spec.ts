import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { buildRecordFields } from '../dev/testing/fields';
import { shiftDate } from '../src/domain/dates';
import { API_URL, createRecord } from './support/api';
import { expect, getText, pressButton, test } from './support/app';
import { createFamily, openAppAtFixedTime, readPrintedHtml } from './support/plan';

const MAX_DOCUMENT_BYTES = 15_000_000;
const SUBJECTS = ['portuguese', 'math', 'science', 'portuguese', 'history', 'geography', 'art'];
const SENTENCE = 'Medimos os três copos, e o da janela já tem 9 cm de altura. ';

async function openExport(page, member) {
  await openAppAtFixedTime(page, member);
  await pressButton(page, 'Export PDF');
}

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

/** Hundreds of overlapping shapes, which compress about as badly as a cluttered photograph. */
async function drawPhoto(page, seed) {
  const base64 = await page.evaluate((initialState) => {
    let state = initialState + 1;
    const drawNumber = (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
    const [width, height] = initialState % 3 === 0 ? [240, 320] : [320, 240];
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    for (let size = 400; size > 2; size *= 0.996) {
      context.fillStyle = `hsl(${drawNumber(160)} 45% ${20 + drawNumber(65)}%)`;
      context.fillRect(drawNumber(width) - size / 2, drawNumber(height) - size / 2, size, size);
    }
    return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
  }, seed);
  return new Blob([Buffer.from(base64, 'base64')], { type: 'image/jpeg' });
}

async function uploadPhoto(member, photo) {
  const body = new FormData();
  body.append('file', photo, 'photo.jpg');
  const headers = { Authorization: `Bearer ${member.tokens.accessToken}` };
  const response = await fetch(`${API_URL}/media`, { method: 'POST', headers, body });
  expect(response.ok).toBe(true);
  return (await response.json()).path;
}

async function createRecordsWithPhotos(page, member, child, recordCount) {
  const mutations = [];
  for (let index = 0; index < recordCount; index++) {
    const fields = buildRecordFields(child.id, {
      title: `Record ${index + 1}`,
      date: shiftDate('2027-02-01', Math.floor(index / 2)),
      subject: SUBJECTS[index % SUBJECTS.length],
      body: SENTENCE.repeat(index === 7 ? 80 : 1 + (index % 9)).trim(),
      photoPath: await uploadPhoto(member, await drawPhoto(page, index)),
    });
    const ids = { id: randomUUID(), entityId: randomUUID() };
    const updatedAt = new Date().toISOString();
    mutations.push({ ...ids, collection: 'records', operation: 'upsert', updatedAt, fields });
  }
  while (mutations.length > 0) {
    await member.request('POST', '/sync', { mutations: mutations.splice(0, 200) });
  }
}

test('500 records with photos print to less than 15 MB', async ({ page, context }, testInfo) => {
  test.slow();
  const { member, child } = await createFamily();
  await createRecordsWithPhotos(page, member, child, 500);
  await openExport(page, member);
  await expect(getText(page, 'Preview · 500 records')).toBeVisible();

  await pressButton(page, 'Share or save PDF');

  const html = await readPrintedHtml(page);
  await writeFile(testInfo.outputPath('book.html'), html);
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
