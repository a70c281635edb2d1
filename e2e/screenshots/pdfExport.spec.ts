import { shiftDate } from '../../src/domain/dates';
import { API_URL, getSeedMember } from '../support/api';
import { chooseDate, expect, openApp, pressButton, test } from '../support/app';
import { createRecords, drawPhoto, openExport, uploadPhoto } from '../support/pdfExport';
import { createFamily, pressRow } from '../support/plan';
import { captureScreen } from './capture';

test('PDF export', async ({ page }) => {
  await openApp(page, await getSeedMember('member'));
  await pressButton(page, 'Export PDF');
  await captureScreen(page, 'pdf-export');
  await pressRow(page, 'School year');
  await captureScreen(page, 'pdf-export-period');
  await chooseDate(page, 'From', '2020-01-01');
  await chooseDate(page, 'To', '2020-01-31');
  await pressButton(page, 'Use these dates');
  await captureScreen(page, 'pdf-export-empty');
});

test('PDF export in parts, with a photo that is not on the phone', async ({ page, context }) => {
  const { member, child } = await createFamily();
  const photoPath = await uploadPhoto(
    member,
    await drawPhoto(page, 1, { width: 320, height: 240 }),
  );
  const records = Array.from({ length: 501 }, (_, index) => ({
    date: shiftDate('2027-02-01', Math.floor(index / 2)),
    photoPath: index === 250 ? photoPath : null,
  }));
  await createRecords(member, child, records);
  await page.route(`${API_URL}/media/**`, () => {});
  await openExport(page, member);
  await pressButton(page, 'Share or save part 1');
  await captureScreen(page, 'pdf-export-progress');
  await pressButton(page, 'Cancel');
  await context.setOffline(true);
  await expect(page.getByText('1 photo is not on this phone')).toBeVisible();
  await captureScreen(page, 'pdf-export-missing-photo');
});
