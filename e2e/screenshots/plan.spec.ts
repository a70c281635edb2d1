import { API_URL, getSeedMember } from '../support/api';
import {
  chooseDate,
  chooseOption,
  expect,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support/app';
import {
  createFamily,
  createUnit,
  dragItem,
  findCenter,
  getPlanItem,
  openPlan,
  pressRow,
} from '../support/plan';
import { captureScreen } from './capture';

async function openSeedPlan(page) {
  await openApp(page, await getSeedMember('member'));
  await openTab(page, 'Plan');
  await expect(page.getByTestId('plan-item').first()).toBeVisible();
}

test('plan views', async ({ page }) => {
  await openSeedPlan(page);
  await captureScreen(page, 'plan-today');
  await pressRow(page, 'Equivalent fractions');
  await captureScreen(page, 'plan-complete-overdue');
  await pressButton(page, 'Unlink the planned item');
  await pressButton(page, 'Link a planned item');
  await captureScreen(page, 'plan-link-item');
  await page.getByRole('radio', { name: 'Equivalent fractions' }).click();
  await pressButton(page, 'Close');
  await openTab(page, 'Month');
  await captureScreen(page, 'plan-month');
  await openTab(page, 'Week');
  await captureScreen(page, 'plan-week');
  const target = await findCenter(page.getByRole('radio', { name: 'Friday' }));
  await dragItem(page, getPlanItem(page, 'Letter L in cursive'), target);
  await page.screenshot({ path: '.build/screenshots/light/plan-week-drag.png' });
});

test('plan tools', async ({ page }) => {
  await openSeedPlan(page);
  await pressButton(page, 'Plan tools');
  await captureScreen(page, 'plan-tools');
  await pressRow(page, 'Days off');
  await captureScreen(page, 'plan-days-off');
  await chooseDate(page, 'To', '2020-01-01');
  await captureScreen(page, 'plan-days-off-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Reschedule');
  await captureScreen(page, 'plan-reschedule');
  await pressRow(page, 'Pick up where you stopped');
  await captureScreen(page, 'plan-postpone');
  await pressButton(page, 'Close');
  await pressRow(page, 'Options for Letter L');
  await captureScreen(page, 'plan-item-menu');
  await pressButton(page, 'Repeat…');
  await captureScreen(page, 'plan-item-editor');
});

test('units', async ({ page }) => {
  await openSeedPlan(page);
  await pressButton(page, 'Units and lessons');
  await captureScreen(page, 'plan-units');
  await pressRow(page, 'Colonial Brazil');
  await captureScreen(page, 'plan-unit');
  await pressButton(page, 'Options for Palmares');
  await captureScreen(page, 'plan-lesson-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Schedule unit');
  await page.getByRole('checkbox', { name: 'Writing', exact: true }).click();
  await captureScreen(page, 'plan-schedule');
});

test('editing a unit', async ({ page }) => {
  await openSeedPlan(page);
  await pressButton(page, 'Units and lessons');
  await pressRow(page, 'Colonial Brazil');
  await pressButton(page, 'Options for Palmares');
  await pressButton(page, 'Rename lesson');
  await captureScreen(page, 'plan-lesson-rename');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Palmares');
  await pressButton(page, 'Move to position…');
  await captureScreen(page, 'plan-lesson-position');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await captureScreen(page, 'plan-unit-menu');
  await pressButton(page, 'Delete unit');
  await captureScreen(page, 'plan-unit-delete');
});

test('a unit without lessons', async ({ page }) => {
  const { member, child } = await createFamily();
  const unit = await createUnit(member, child, {});
  await openPlan(page, member);
  await expect(getText(page, 'A free day')).toBeVisible();
  await captureScreen(page, 'plan-today-empty');
  await openTab(page, 'Week');
  await captureScreen(page, 'plan-week-empty');
  await pressButton(page, 'Units and lessons');
  await pressRow(page, 'Fables');
  await captureScreen(page, 'plan-unit-empty');
  await pressButton(page, 'Add lessons');
  await captureScreen(page, 'plan-new-lessons');
  await member.request('DELETE', `/units/${unit.id}`);
  await expect(getText(page, 'This is no longer available')).toBeVisible();
  await captureScreen(page, 'plan-unit-not-found');
});

test('a repeating item', async ({ page }) => {
  await openPlan(page, (await createFamily()).member);
  await pressButton(page, 'Plan a single lesson');
  await pressButton(page, 'Save');
  await captureScreen(page, 'plan-item-invalid');
  await chooseOption(page, 'Subject', 'Portuguese');
  await getField(page, 'Unit title').fill('Letters');
  await getField(page, 'Lesson title').fill('Copywork');
  await page.getByRole('checkbox', { name: 'Repeat every week' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'plan-item-added');
  await pressRow(page, 'Options for Copywork');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'plan-item-delete');
});

test('plan before it has units', async ({ page }) => {
  await page.route(`${API_URL}/sync*`, () => {});
  await openPlan(page, (await createFamily()).member);
  await captureScreen(page, 'plan-loading');
  await page.route(`${API_URL}/sync*`, (route) => route.abort());
  await page.reload();
  await openTab(page, 'Plan');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'plan-error');
  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'Plan');
  await expect(getText(page, 'Plan the year in minutes')).toBeVisible();
  await captureScreen(page, 'plan-empty');
  await pressButton(page, 'New unit');
  await chooseOption(page, 'Subject', 'Science');
  await getField(page, 'Lessons').fill(
    '1. How seeds grow\n2. Roots and stems\n3. Leaves and light',
  );
  await pressButton(page, 'Save unit');
  await captureScreen(page, 'plan-unit-editor');
});

test('a finished day, offline', async ({ page, context }) => {
  const { member, child } = await createFamily();
  await createUnit(member, child, { 'The fox': '2027-03-10', 'The lion': '2027-03-10' });
  await openPlan(page, member);
  await expect(getPlanItem(page, 'The fox')).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, 'Complete all');
  await captureScreen(page, 'plan-today-done');
  await openTab(page, 'Week');
  await captureScreen(page, 'plan-week-offline');
  await pressButton(page, 'Next week');
  await captureScreen(page, 'plan-week-copy');
});
