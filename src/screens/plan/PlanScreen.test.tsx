import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { chooseDate, listSynced, openPlan } from '../../../dev/testing/planScreen';
import { advanceTime, pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';
import { summarizeSchoolYear } from '../../domain/records/summary';

async function openTool(name) {
  await pressControl('Plan tools');
  await pressControl(new RegExp(name));
}

describe('completing', () => {
  test('three missed days recorded on their planned dates leave a streak of three', async () => {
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
    expect(summarizeSchoolYear(records, '2027-03-12').streakDayCount).toBe(3);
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

  test('an item unlinked by mistake from a saved record can be linked again', async () => {
    await openPlan({ Fox: '2027-03-10' });
    await pressControl(/^Fox,/);
    await pressControl('Save record');
    await pressControl('Month', 'tab');
    await pressControl(/^Fox,.*done/);
    await pressControl('Edit record');
    await pressControl('Unlink the planned item');

    await pressControl('Link a planned item');

    expect(await screen.findByRole('radio', { name: /Fox/ })).toBeOnTheScreen();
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

  test('VoiceOver speaks the number of days as it changes', async () => {
    await openPlan({ One: '2027-03-10' });
    await openTool('Postpone the plan');

    await pressControl('One day more');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      '2 school days',
      { queue: true },
    );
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

  test('an empty week is filled from the one before in one tap', async () => {
    const app = await openPlan({ Fox: '2027-03-04' });
    await pressControl('Week', 'tab');

    await pressControl('Copy last week');

    expect(await listSynced(app, 'planItems', 'dueDate')).toEqual(['2027-03-04', '2027-03-11']);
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

test('the month counts items and marks a day with an overdue one', async () => {
  await openPlan({ One: '2027-03-09', Two: '2027-03-09', Three: '2027-03-11' });

  await pressControl('Month', 'tab');

  const day = await screen.findByRole('radio', { name: 'Tuesday 9 March, 2 items, overdue' });
  expect(screen.getAllByTestId('overdue-dot')).toEqual([within(day).getByTestId('overdue-dot')]);
});
