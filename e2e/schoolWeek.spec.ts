import { API_URL, createMember, listRecords } from './support/api';
import {
  chooseOption,
  choosePhoto,
  expect,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  signIn,
  test,
} from './support/app';
import { fillChild } from './support/children';
import { readPrintedHtml } from './support/pdfExport';
import { dragItem, findCenter, getPlanItem, pressRow } from './support/plan';
import { fillNewRecord, getRecordCard } from './support/records';

/** One family's first week, Monday 8 to Friday 12 March 2027, through the app alone. */
const CHILDREN = [
  { name: 'Clara', birthDate: '2020-05-02', stage: 'Literacy' },
  { name: 'Bento', birthDate: '2017-03-10', stage: 'Elementary' },
  { name: 'Tomás', birthDate: '2014-08-21', stage: 'Intermediate' },
];
const UNITS = [
  { child: 'Clara', subject: 'Portuguese', title: 'Vowels', lessons: 'Vowel A\nVowel E\nVowel I' },
  { child: 'Bento', subject: 'Science', title: 'Plants', lessons: 'Seeds\nRoots\nStems\nLeaves' },
  { child: 'Tomás', subject: 'Math', title: 'Fractions', lessons: 'Halves\nThirds\nQuarters' },
];

/** Restarts the app on the morning of `date`, on the Plan tab. */
async function startDay(page, date) {
  await page.clock.setFixedTime(new Date(`${date}T09:00:00-03:00`));
  await page.reload();
  await openTab(page, 'Plan');
}

/**
 * Cuts the app off from the API from its next start, and returns the function that ends this.
 * `context.setOffline` would also stop the preview itself from loading.
 */
async function enterAirplaneMode(context) {
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await context.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { get: () => !document.cookie.includes('offline') }),
  );
  await context.addCookies([{ name: 'offline', value: 'true', url: API_URL }]);
  return () => Promise.all([context.unrouteAll(), context.clearCookies()]);
}

async function scheduleNewUnit(page, { child, subject, title, lessons }) {
  await pressButton(page, 'New unit');
  await page.getByRole('radio', { name: child }).click();
  await chooseOption(page, 'Subject', subject);
  await getField(page, 'Unit title').fill(title);
  await getField(page, 'Lessons').fill(lessons);
  await pressButton(page, 'Save unit');
  await pressButton(page, 'Schedule unit');
  await pressButton(page, 'Add to the plan');
  await pressButton(page, 'Back');
}

async function completeItem(page, title) {
  await pressRow(page, `${title},`);
  await pressButton(page, 'Save record');
  await expect(getPlanItem(page, title)).toHaveCount(0);
}

test('a school week with three children, two days of it offline, ends in a book', async ({
  page,
  context,
}) => {
  test.slow();
  const member = await createMember(null);
  await page.clock.setFixedTime(new Date('2027-03-08T08:00:00-03:00'));
  await openApp(page);

  await test.step('Monday: sign in, add the children and plan', async () => {
    await signIn(page, member.email);
    await getField(page, 'Your name').fill('Júlia Ramos');
    await pressButton(page, 'Continue');
    await fillChild(page, CHILDREN[0]);
    await pressButton(page, 'Add child');
    await openTab(page, 'More');
    for (const child of CHILDREN.slice(1)) {
      await page.getByRole('button', { name: 'Add a child' }).click();
      await fillChild(page, child);
      await pressButton(page, 'Save child');
    }
    await openTab(page, 'Plan');
    await scheduleNewUnit(page, UNITS[0]);
    await pressButton(page, 'Units and lessons');
    for (const unit of UNITS.slice(1)) await scheduleNewUnit(page, unit);
    await pressButton(page, 'Back');
    await pressButton(page, 'Complete all');
    await expect(getText(page, 'All caught up')).toBeVisible();
  });

  await test.step('Tuesday: Tomás is ill, and a lesson is dragged to Friday', async () => {
    await startDay(page, '2027-03-09');
    await pressButton(page, 'Plan tools');
    await pressRow(page, 'Postpone the plan');
    await page.getByRole('radio', { name: 'Tomás' }).click();
    await pressButton(page, 'Postpone');
    await completeItem(page, 'Roots');
    await openTab(page, 'Week');
    const friday = page.getByRole('radio', { name: 'Friday 12 March' });
    await dragItem(page, getPlanItem(page, 'Vowel I'), await findCenter(friday));
    await page.mouse.up();
    await expect(getText(page, 'Moved to Fri 12 Mar')).toBeVisible();
    await openTab(page, 'Today');
    await expect(getText(page, '1 step left today')).toBeVisible();
    await expect.poll(() => listRecords(member), { timeout: 30_000 }).toHaveLength(4);
  });

  const reconnect = await enterAirplaneMode(context);

  await test.step('Wednesday, offline: catch up, and record an outing with a photo', async () => {
    await startDay(page, '2027-03-10');
    await expect(getText(page, 'Overdue · 1')).toBeVisible();
    for (const title of ['Vowel E', 'Stems', 'Thirds']) await completeItem(page, title);
    await page.clock.setFixedTime(new Date('2027-03-10T17:00:00-03:00'));
    await openTab(page, 'Record');
    await fillNewRecord(page, 'The botanical garden', 'We found a pé de açaí by the lake.');
    for (const { name } of CHILDREN) await page.getByRole('checkbox', { name }).click();
    await choosePhoto(page);
    await pressButton(page, 'Save record');
    await expect(getText(page, '3 records saved')).toBeVisible();
  });

  await test.step('Thursday, offline: complete the day and search', async () => {
    await startDay(page, '2027-03-11');
    await pressButton(page, 'Complete all');
    await openTab(page, 'Record');
    await page.getByRole('searchbox').fill('acai');
    await expect(getRecordCard(page, 'The botanical garden').getByRole('img')).toHaveCount(3);
    expect(await listRecords(member)).toHaveLength(4);
  });

  await test.step("Friday: everything syncs, and Bento's book is shared", async () => {
    await reconnect();
    await startDay(page, '2027-03-12');
    await completeItem(page, 'Vowel I');
    await expect.poll(() => listRecords(member), { timeout: 30_000 }).toHaveLength(13);
    await openTab(page, 'Record');
    await pressButton(page, 'All children');
    await page.getByRole('radio', { name: 'Bento' }).click();
    await pressButton(page, 'Export PDF');
    await pressButton(page, 'Share or save PDF');
  });

  const book = await context.newPage();
  await book.setContent(await readPrintedHtml(page));
  await expect(book.locator('h3')).toHaveText([
    'Seeds',
    'Roots',
    'Stems',
    'The botanical garden',
    'Leaves',
  ]);
  await expect(book.locator('img')).toHaveCount(1);
});
