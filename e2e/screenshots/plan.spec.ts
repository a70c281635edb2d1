import { API_URL, getSeedMember } from '../support/api';
import {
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

async function openSeedPlan(page, tabName = 'Plan') {
  await openApp(page, await getSeedMember('member'));
  await openTab(page, tabName);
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

test('plan before it has units', async ({ page }) => {
  await page.route(`${API_URL}/sync*`, () => {});
  await openPlan(page, (await createFamily()).member);
  await captureScreen(page, 'plan-loading');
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
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('plan views', async ({ page }) => {
    await openSeedPlan(page, 'Planejamento');
    await captureScreen(page, 'plan-today-pt');
    await openTab(page, 'Semana');
    await pressButton(page, 'Próxima semana');
    await captureScreen(page, 'plan-week-pt');
    await pressButton(page, 'Unidades e lições');
    await pressRow(page, 'Colonial Brazil');
    await pressButton(page, 'Agendar unidade');
    await page.getByRole('checkbox', { name: 'Redação' }).click();
    await captureScreen(page, 'plan-schedule-pt');
  });
});
