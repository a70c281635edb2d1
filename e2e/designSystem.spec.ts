import { createChild, createMember, createRecord, getSeedMember } from './support/api';
import { choosePhoto, expect, openApp, openTab, pressButton, test } from './support/app';

test('a double tap enlarges a full-screen photo', async ({ page }) => {
  await openApp(page, await getSeedMember('member'));
  await pressButton(page, 'New record');
  await choosePhoto(page);
  await pressButton(page, 'Open photo');
  const photo = page.getByRole('dialog').getByRole('img');
  const getPhotoWidth = async () => Math.round((await photo.boundingBox()).width);
  await expect.poll(getPhotoWidth).toBe(390);

  await photo.dblclick({ delay: 30 });

  await expect.poll(getPhotoWidth).toBe(1560);
});

test('pressing the open tab scrolls its list to the top', async ({ page }) => {
  await openApp(page, await getSeedMember('member'));
  await page.getByTestId('record-card').nth(4).scrollIntoViewIfNeeded();
  const exportButton = page.getByRole('button', { name: 'Export PDF' });
  await expect(exportButton).not.toBeInViewport();

  await openTab(page, 'Record');

  await expect(exportButton).toBeInViewport();
});

test('a preselected chip is scrolled into view', async ({ page }) => {
  const member = await createMember();
  for (const name of ['Ana Carolina', 'Bernardo', 'Maria Eduarda', 'Maximiliano']) {
    await createChild(member, { name, birthDate: '2020-01-01' });
  }
  await createRecord(member, await createChild(member, { name: 'Valentina' }));
  await openApp(page, member);
  await page.getByTestId('record-card').click();

  await pressButton(page, 'Edit record');

  await expect(page.getByRole('radio', { name: 'Valentina' })).toBeInViewport({ ratio: 1 });
});
