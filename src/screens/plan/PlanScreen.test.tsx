import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildChildFields } from '../../../dev/testing/fields';
import { addUnit } from '../../../dev/testing/plan';
import {
  advanceTime,
  createTestApp,
  pressControl,
  pressElement,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { summarizeSchoolYear } from '../../domain/records/summary';

const UNDO_HOLD_MS = 8000;

/** Bento's unit holds `lessons`. With `siblingLessons`, Clara has a unit too. */
async function openPlan(lessons, siblingLessons?) {
  const app = await createTestApp();
  const { api } = app;
  addUnit(api, api.syncServer.addEntity('children', buildChildFields()), lessons);
  if (siblingLessons) {
    const siblingId = api.syncServer.addEntity('children', buildChildFields({ name: 'Clara' }));
    addUnit(api, siblingId, siblingLessons);
  }
  renderApp(app);
  await pressControl('Plan', 'tab');
  await screen.findByRole('button', { name: 'Plan tools' });
  return app;
}

async function listSynced({ api }, collection, fieldName?) {
  await advanceTime(UNDO_HOLD_MS);
  const entities = api.syncServer.listEntities(collection);
  return fieldName ? entities.map((entity) => entity[fieldName]) : entities;
}

async function chooseDate(fieldLabel, date) {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await typeText('Date picker', date);
}

async function openTool(name) {
  await pressControl('Plan tools');
  await pressControl(new RegExp(name));
}

async function openUnit() {
  await pressControl('Units and lessons');
  await pressControl(/Portuguese · Bento/);
}

function listLessonTitles() {
  return screen
    .getAllByTestId('plan-lesson')
    .map((row) =>
      within(row).getByRole('button').props.accessibilityLabel.replace('Options for ', ''),
    );
}

describe('completing', () => {
  test('three missed days recorded on their planned dates leave a streak of three that ends on the last', async () => {
    jest.setSystemTime(new Date('2027-03-12T15:00:00Z'));
    const app = await openPlan({ One: '2027-03-08', Two: '2027-03-09', Three: '2027-03-10' });

    for (const title of ['One', 'Two', 'Three']) {
      await pressControl(new RegExp(`^${title},`));
      await pressControl(/As planned/, 'radio');
      await pressControl('Save record');
    }

    const records = await listSynced(app, 'records');
    expect(records.map(({ date }) => date)).toEqual(['2027-03-08', '2027-03-09', '2027-03-10']);
    expect(screen.queryByText(/Overdue/)).toBeNull();
    expect(summarizeSchoolYear(records, '2027-03-10').streakDayCount).toBe(3);
  });

  test('closing the editor leaves the item pending', async () => {
    await openPlan({ Fox: '2027-03-10' });
    await pressControl(/^Fox,/);

    await pressControl('Close');

    expect(await screen.findByText('1 step left today')).toBeOnTheScreen();
  });

  test('an unlinked record completes nothing', async () => {
    const app = await openPlan({ Fox: '2027-03-10' });
    await pressControl(/^Fox,/);

    await pressControl('Unlink the planned item');
    await pressControl('Save record');

    expect(await listSynced(app, 'records', 'planItemId')).toEqual([null]);
  });

  test('linking an item keeps typed text and fills the rest', async () => {
    const app = await openPlan({ Fox: '2027-03-10' });
    await pressControl('Record', 'tab');
    await pressControl('New record');
    await typeText('Title', 'Sour grapes');

    await pressControl('Link a planned item');
    await pressControl(/Fox/, 'radio');
    await pressControl('Save record');

    const [planItemId] = await listSynced(app, 'planItems', 'id');
    expect(await listSynced(app, 'records')).toMatchObject([
      {
        planItemId,
        title: 'Sour grapes',
        body: 'Did the reading for “Fox”, from the unit Fables.',
      },
    ]);
  });

  test('moving a record to a sibling reopens its item', async () => {
    const app = await openPlan({ Fox: '2027-03-10' }, {});
    await pressControl(/^Fox,/);
    await pressControl('Save record');
    await pressControl('Month', 'tab');
    await pressControl(/^Fox,.*done/);
    await pressControl('Edit record');

    await pressControl('Clara', 'radio');
    await pressControl('Save record');

    expect(await listSynced(app, 'records', 'planItemId')).toEqual([null]);
  });

  test("Complete all records only the filtered child's day", async () => {
    const lessons = { One: '2027-03-10', Two: '2027-03-10', Three: '2027-03-11' };
    const app = await openPlan(lessons, { Vowels: '2027-03-10' });
    await pressControl('Bento', 'radio');

    await pressControl('Complete all');

    expect(await listSynced(app, 'records', 'title')).toEqual(['One', 'Two']);
  });
});

describe('at 21:30 in São Paulo, when UTC is already tomorrow', () => {
  beforeEach(() => jest.setSystemTime(new Date('2027-03-11T00:30:00Z')));

  test('a record of an item is dated today', async () => {
    const app = await openPlan({ Fox: '2027-03-10' });

    await pressControl(/^Fox,.*to do$/);
    await pressControl('Save record');

    expect(await listSynced(app, 'records', 'date')).toEqual(['2027-03-10']);
  });

  test('an item turns overdue at local midnight', async () => {
    await openPlan({ Fox: '2027-03-10' });

    await advanceTime(Date.parse('2027-03-11T02:59:59Z') - Date.now());
    expect(screen.queryByText('Overdue · 1')).toBeNull();
    await advanceTime(1000);

    expect(screen.getByText('Overdue · 1')).toBeOnTheScreen();
  });
});

describe('rescheduling', () => {
  test('Undo restores the dates of a postponement, and sends nothing', async () => {
    const app = await openPlan({ One: '2027-03-10', Two: '2027-03-12' });
    await openTool('Postpone the plan');
    await pressControl('Postpone');
    await screen.findByText('Nothing planned today');

    await pressControl('Undo');

    expect(await screen.findByText('1 step left today')).toBeOnTheScreen();
    expect(await listSynced(app, 'planItems', 'dueDate')).toEqual(['2027-03-10', '2027-03-12']);
  });

  test('3,000 items postponed offline are still postponed after a restart', async () => {
    const titles = Array.from({ length: 3000 }, (_, index) => [`Lesson ${index}`, '2027-03-10']);
    const app = await openPlan(Object.fromEntries(titles));
    await act(async () => app.services.connectivity.setOnline(false));
    await openTool('Postpone the plan');
    await pressControl('Postpone');
    await screen.findByText('3000 items postponed');

    await screen.unmountAsync();
    await advanceTime(10);
    renderApp(app);
    await pressControl('Plan', 'tab');
    await pressControl('Month', 'tab');

    expect(await screen.findByLabelText('Thursday 11 March, 3000 items')).toBeOnTheScreen();
  });

  test('a postponement that cannot be stored shows an error and moves nothing', async () => {
    const app = await openPlan({ One: '2027-03-10', Two: '2027-03-10' });
    await openTool('Postpone the plan');
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    app.services.keyValueStorage.failsWrites = true;

    await pressControl('Postpone');

    expect(await screen.findByText(/Your phone could not store this/)).toBeOnTheScreen();
    app.services.keyValueStorage.failsWrites = false;
    expect(await listSynced(app, 'planItems', 'dueDate')).toEqual(['2027-03-10', '2027-03-10']);
    consoleError.mockRestore();
  });

  test('picking up after missed days keeps the lessons in order', async () => {
    const app = await openPlan({ One: '2027-03-08', Two: '2027-03-09', Three: '2027-03-11' });

    await pressControl('Reschedule');
    await pressControl(/Pick up where you stopped/);
    await pressControl('Postpone');

    expect(await listSynced(app, 'planItems', 'dueDate')).toEqual([
      '2027-03-10',
      '2027-03-11',
      '2027-03-15',
    ]);
  });

  test('overdue items move to today', async () => {
    await openPlan({ One: '2027-03-08', Two: '2027-03-09', Three: '2027-03-11' });

    await openTool('Move overdue to today');

    expect(await screen.findByText('2 steps left today')).toBeOnTheScreen();
  });

  test('days off are saved together with the items that they move', async () => {
    const app = await openPlan({ One: '2027-03-11', Two: '2027-03-12' });
    await openTool('Days off');

    await chooseDate('From', '2027-03-11');
    await pressControl('Mark as days off');

    expect(await listSynced(app, 'planItems', 'dueDate')).toEqual(['2027-03-12', '2027-03-15']);
    expect(await listSynced(app, 'nonSchoolPeriods')).toMatchObject([
      { startDate: '2027-03-11', endDate: '2027-03-11' },
    ]);
  });

  test('days off that end before they start are refused', async () => {
    const app = await openPlan({ One: '2027-03-10' });
    await openTool('Days off');

    await chooseDate('To', '2027-03-09');
    await pressControl('Mark as days off');

    expect(await screen.findByText('Choose an end on or after the start.')).toBeOnTheScreen();
    expect(await listSynced(app, 'nonSchoolPeriods')).toEqual([]);
  });

  test('Move to… moves an item without a drag', async () => {
    const app = await openPlan({ Fox: '2027-03-10' });

    await pressControl('Options for Fox · Reading');
    await pressControl('Move to…');
    await typeText('Date picker', '2027-04-02');

    expect(await listSynced(app, 'planItems', 'dueDate')).toEqual(['2027-04-02']);
  });

  test('copying last week twice adds its items once', async () => {
    const app = await openPlan({ Fox: '2027-03-04' });

    await openTool('Copy last week');
    await screen.findByText('1 item added to the plan');
    await openTool('Copy last week');

    expect(await screen.findByText('The week before has nothing new to copy.')).toBeOnTheScreen();
    expect(await listSynced(app, 'planItems', 'dueDate')).toEqual(['2027-03-04', '2027-03-11']);
  });
});

describe('repeating on Wednesdays', () => {
  async function openRepeatForm() {
    const app = await openPlan({ Copywork: null });
    await pressControl(/^Add to/);
    await pressControl('Repeat every week', 'checkbox');
    return app;
  }

  test('with Mondays and Fridays for two weeks, saving twice adds six items', async () => {
    const app = await openRepeatForm();
    await chooseDate('Date', '2027-03-08');
    await pressControl('Monday', 'checkbox');
    await pressControl('Friday', 'checkbox');
    await chooseDate('Until', '2027-03-19');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    await pressElement(saveButton);

    expect(await listSynced(app, 'planItems', 'dueDate')).toEqual(
      ['08', '10', '12', '15', '17', '19'].map((day) => `2027-03-${day}`),
    );
  });

  test.each([
    ['no weekday', () => pressControl('Wednesday', 'checkbox'), /at least one weekday/],
    ['an end before the start', () => chooseDate('Until', '2027-03-01'), /on or after the start/],
    ['over 1,000 items', () => chooseDate('Until', '2050-01-01'), /earlier end or fewer weekdays/],
  ])('%s says what to change and adds nothing', async (_name, enterBadInput, expectedMessage) => {
    const app = await openRepeatForm();

    await enterBadInput();
    await pressControl('Save');

    expect(await listSynced(app, 'planItems')).toEqual([]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('an item can be deleted with its later repeats', async () => {
    const app = await openRepeatForm();
    await pressControl('Save');

    await pressControl('Options for Copywork · Theory');
    await pressControl('Delete');
    await pressControl('Delete this and the next 3');

    await advanceTime(UNDO_HOLD_MS);
    expect(app.api.syncServer.pull(0).deletions).toHaveLength(4);
  });
});

test('Repeat suggests four weeks on the weekday of the chosen date', async () => {
  await openPlan({ Copywork: null });
  await pressControl(/^Add to/);
  await chooseDate('Date', '2027-06-04');

  await pressControl('Repeat every week', 'checkbox');

  expect(await screen.findByText('4 items · 4 Jun – 25 Jun 2027')).toBeOnTheScreen();
});

describe('editing an item', () => {
  test('saves a new lesson and step on the same item', async () => {
    const app = await openPlan({ Fox: '2027-03-10' });
    await pressControl('Options for Fox · Reading');
    await pressControl('Edit');

    await pressControl('Lesson: Fox');
    await pressControl('New lesson', 'radio');
    await typeText('Lesson title', 'Lion');
    await pressControl('Writing', 'radio');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /^Lion, Writing/ })).toBeOnTheScreen();
    expect(await listSynced(app, 'planItems')).toHaveLength(1);
  });

  test("choosing a sibling switches to the sibling's unit", async () => {
    await openPlan({ Fox: null }, { Vowels: null });
    await pressControl(/^Add to/);

    await pressControl('Clara', 'radio');

    expect(await screen.findByRole('button', { name: 'Lesson: Vowels' })).toBeOnTheScreen();
  });
});

test('the month counts items and marks a day with an overdue one', async () => {
  await openPlan({ One: '2027-03-09', Two: '2027-03-09', Three: '2027-03-11' });

  await pressControl('Month', 'tab');

  const day = await screen.findByRole('radio', { name: 'Tuesday 9 March, 2 items, overdue' });
  expect(screen.getAllByTestId('overdue-dot')).toEqual([within(day).getByTestId('overdue-dot')]);
});

describe('a unit', () => {
  test('pasted lines become lessons after the last one', async () => {
    await openPlan({ Fox: null });
    await openUnit();

    await pressControl('Add lessons');
    await typeText('Lessons', '1. Lion\n2. Hare');
    await pressControl('Save');

    await screen.findByText('2 lessons added');
    expect(listLessonTitles()).toEqual(['Fox', 'Lion', 'Hare']);
  });

  test('a lesson moves to a chosen position', async () => {
    const app = await openPlan({ Fox: null, Lion: null, Hare: null });
    await openUnit();

    await pressControl('Options for Hare');
    await pressControl('Move to position…');
    await pressControl('1. Fox', 'radio');

    expect(await listSynced(app, 'lessons', 'order')).toEqual([1, 2, 0]);
  });

  test('a lesson is renamed', async () => {
    const app = await openPlan({ Fox: null });
    await openUnit();

    await pressControl('Options for Fox');
    await pressControl('Rename lesson');
    await typeText('Lesson title', ' The  fox ');
    await pressControl('Save');

    expect(await listSynced(app, 'lessons', 'title')).toEqual(['The fox']);
  });

  test('a copy for a sibling has the lessons and no dates', async () => {
    const app = await openPlan({ Fox: '2027-03-10' }, {});
    await openUnit();

    await pressControl('More options');
    await pressControl('Copy to Clara');

    expect(await listSynced(app, 'lessons', 'title')).toEqual(['Fox', 'Fox']);
    expect(await listSynced(app, 'planItems')).toHaveLength(1);
  });

  test('Undo brings a deleted unit back with its items', async () => {
    await openPlan({ Fox: '2027-03-10' });
    await openUnit();
    await pressControl('More options');
    await pressControl('Delete unit');
    await pressControl('Delete');
    await screen.findByText('Plan the year in minutes');

    await pressControl('Undo');

    await pressControl('Back');
    expect(await screen.findByText('1 step left today')).toBeOnTheScreen();
  });
});
