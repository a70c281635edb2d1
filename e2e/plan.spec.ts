import { createChild, getSeedMember, listRecords } from './support/api';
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
} from './support/app';
import {
  createFamily,
  createUnit,
  dragItem,
  findCenter,
  getPlanItem,
  listDueDates,
  openPlan,
  pressRow,
  startCountingTaps,
} from './support/plan';
import { getRecordCard } from './support/records';

const OVERDUE_RED = 'rgb(198, 40, 40)';
const LESSON = 'The fox and the grapes';

async function openFamilyPlan(page, lessons) {
  const { member, child } = await createFamily();
  await createUnit(member, child, lessons);
  await openPlan(page, member);
  await expect(page.getByRole('button', { name: 'Plan tools' })).toBeVisible();
  return member;
}

function getLessonTitle(page) {
  return getPlanItem(page, LESSON).getByText(LESSON, { exact: true });
}

test('an item dated yesterday is red, and leaves Today once it is a record', async ({ page }) => {
  await openPlan(page, (await createFamily()).member);
  await pressButton(page, 'Plan a single lesson');
  await chooseOption(page, 'Subject', 'Portuguese');
  await getField(page, 'Unit title').fill('Fables');
  await getField(page, 'Lesson title').fill(LESSON);
  await chooseDate(page, 'Date', '2027-03-09');
  await pressButton(page, 'Save');
  await expect(getLessonTitle(page)).toHaveCSS('color', OVERDUE_RED);

  await pressRow(page, LESSON);
  await pressButton(page, 'Save record');

  await expect(getText(page, 'A free day')).toBeVisible();
  await expect(getPlanItem(page, LESSON)).toHaveCount(0);
});

test('deleting the record makes its item pending and red again', async ({ page }) => {
  const member = await openFamilyPlan(page, { [LESSON]: '2027-03-09' });
  await pressRow(page, LESSON);
  await pressButton(page, 'Save record');
  await expect.poll(async () => (await listRecords(member)).length).toBe(1);
  await openTab(page, 'Record');

  await getRecordCard(page, LESSON).click();
  await pressButton(page, 'Delete record');
  await pressButton(page, 'Delete');

  await openTab(page, 'Plan');
  await expect(getLessonTitle(page)).toHaveCSS('color', OVERDUE_RED);
});

test('an item added to a finished day is listed', async ({ page }) => {
  const { member, child } = await createFamily();
  await createUnit(member, child, { 'The lion': '2027-03-10' });
  await openPlan(page, member);
  await pressRow(page, 'The lion');
  await pressButton(page, 'Save record');
  await expect(getText(page, 'All caught up')).toBeVisible();

  await createUnit(member, child, { [LESSON]: '2027-03-10' });

  await expect(getPlanItem(page, LESSON)).toBeVisible();
});

test('completing an item takes two taps', async ({ page }) => {
  await openFamilyPlan(page, { [LESSON]: '2027-03-10' });
  const getTapCount = await startCountingTaps(page);

  await pressRow(page, LESSON);
  await pressButton(page, 'Save record');

  await expect(getText(page, 'All caught up')).toBeVisible();
  expect(await getTapCount()).toBe(2);
});

test("postponing one child's sick day takes four taps", async ({ page }) => {
  const { member, child } = await createFamily();
  await createUnit(member, child, { One: '2027-03-10', Two: '2027-03-11', Three: '2027-03-12' });
  await createUnit(member, await createChild(member, { name: 'Clara' }), { Vowels: '2027-03-10' });
  await openPlan(page, member);
  const getTapCount = await startCountingTaps(page);

  await pressButton(page, 'Plan tools');
  await pressRow(page, 'Postpone the plan');
  await page.getByRole('radio', { name: 'Bento' }).click();
  await pressButton(page, 'Postpone');

  expect(await getTapCount()).toBe(4);
  await expect
    .poll(() => listDueDates(member), { timeout: 30_000 })
    .toEqual(['2027-03-10', '2027-03-11', '2027-03-12', '2027-03-15']);
});

test('scheduling a 20-lesson unit with two steps from next Monday takes seven taps', async ({
  page,
}) => {
  const titles = Array.from({ length: 20 }, (_, index) => [`Lesson ${index + 1}`, null]);
  const member = await openFamilyPlan(page, Object.fromEntries(titles));
  const getTapCount = await startCountingTaps(page);

  await pressButton(page, 'Units and lessons');
  await pressRow(page, 'Fables');
  await pressButton(page, 'Schedule unit');
  await page.getByRole('checkbox', { name: 'Exercises' }).click();
  await chooseDate(page, 'Start', '2027-03-15');
  await expect(getText(page, '40 items · 15 Mar – 9 Apr 2027')).toBeVisible();
  await pressButton(page, 'Add to the plan');

  expect(await getTapCount()).toBe(7);
  await expect.poll(async () => (await listDueDates(member)).length, { timeout: 30_000 }).toBe(40);
});

test('a unit made offline from a pasted list reaches the server', async ({ page, context }) => {
  const { member } = await createFamily();
  await openPlan(page, member);
  await pressButton(page, 'New unit');
  await context.setOffline(true);

  await chooseOption(page, 'Subject', 'Science');
  await getField(page, 'Unit title').fill('Plants');
  await getField(page, 'Lessons').fill('1. Seeds\n2. Roots\n\n3. Leaves\n');
  await pressButton(page, 'Save unit');
  await pressButton(page, 'Schedule unit');
  await pressButton(page, 'Add to the plan');
  await expect(page.getByTestId('plan-lesson').first()).toContainText('SeedsToday');
  await context.setOffline(false);

  await expect
    .poll(() => listDueDates(member), { timeout: 30_000 })
    .toEqual(['2027-03-10', '2027-03-11', '2027-03-12']);
});

test.describe('dragging in the week', () => {
  async function openWeek(page) {
    const member = await openFamilyPlan(page, { [LESSON]: '2027-03-10' });
    await openTab(page, 'Week');
    await expect(getPlanItem(page, LESSON)).toBeInViewport({ ratio: 1 });
    return member;
  }

  function getColumnItem(page, date) {
    return getPlanItem(page.getByTestId(`week-column-${date}`), LESSON);
  }

  test('a drop on another column moves the item', async ({ page }) => {
    const member = await openWeek(page);
    const column = page.getByTestId('week-column-2027-03-11');

    await dragItem(page, getPlanItem(page, LESSON), await findCenter(column));
    await page.mouse.up();

    await expect(getColumnItem(page, '2027-03-11')).toBeVisible();
    await expect.poll(() => listDueDates(member), { timeout: 30_000 }).toEqual(['2027-03-11']);
  });

  test('a drop on a day of the strip moves the item', async ({ page }) => {
    await openWeek(page);
    const monday = page.getByRole('radio', { name: 'Monday 8 March' });

    await dragItem(page, getPlanItem(page, LESSON), await findCenter(monday));
    await page.mouse.up();

    await expect(getColumnItem(page, '2027-03-08')).toHaveCount(1);
  });

  test('holding an item at the edge scrolls to Sunday', async ({ page }) => {
    await openWeek(page);

    await dragItem(page, getPlanItem(page, LESSON), { x: 385, y: 500 });
    await expect(page.getByTestId('week-column-2027-03-14')).toBeInViewport({ ratio: 1 });
    await page.mouse.up();

    await expect(getColumnItem(page, '2027-03-14')).toBeVisible();
  });

  test('the columns stay where they were scrolled when a banner appears', async ({ page }) => {
    await openWeek(page);
    const sunday = page.getByTestId('week-column-2027-03-14');
    await sunday.scrollIntoViewIfNeeded();

    await page.context().setOffline(true);
    await expect(page.getByText('Offline').filter({ visible: true }).first()).toBeVisible();
    await page.waitForTimeout(500);

    await expect(sunday).toBeInViewport();
  });

  test('a drop outside the week changes nothing', async ({ page }) => {
    await openWeek(page);

    await dragItem(page, getPlanItem(page, LESSON), { x: 300, y: 20 });
    await page.mouse.up();

    await expect(page.getByTestId('dragged-item')).toHaveCount(0);
    await expect(getColumnItem(page, '2027-03-10')).toBeVisible();
  });
});

test.describe('a lesson made from the library opens in one tap', () => {
  async function openLibraryLesson(page) {
    await pressButton(page, `Open lesson: ${LESSON}`);
    await expect(page.getByRole('heading', { name: LESSON, exact: true })).toBeVisible();
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, await getSeedMember('member'));
    await openTab(page, 'Plan');
  });

  test('from Today', ({ page }) => openLibraryLesson(page));

  test('from the week', async ({ page }) => {
    await openTab(page, 'Week');
    await openLibraryLesson(page);
  });

  test('from its unit', async ({ page }) => {
    await pressButton(page, 'Units and lessons');
    await pressRow(page, 'Fables');
    await openLibraryLesson(page);
  });
});

test('the tab reopens on the last view', async ({ page }) => {
  await openFamilyPlan(page, { [LESSON]: '2027-03-10' });
  await openTab(page, 'Month');
  await expect(getText(page, 'March 2027')).toBeVisible();

  await page.reload();
  await openTab(page, 'Plan');

  await expect(getText(page, 'March 2027')).toBeVisible();
});
