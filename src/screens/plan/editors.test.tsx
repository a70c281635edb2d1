import { fireEvent, screen, within } from '@testing-library/react-native';
import { chooseDate, listSynced, openPlan, UNDO_HOLD_MS } from '../../../dev/testing/planScreen';
import { advanceTime, pressControl, pressElement, typeText } from '../../../dev/testing/renderApp';

async function openUnit() {
  await pressControl('Units and lessons');
  await pressControl(/Portuguese · Bento/);
}

function listLessonTitles() {
  return screen.getAllByTestId('plan-lesson').map((row) =>
    within(row)
      .getByRole('button', { name: /^Options/ })
      .props.accessibilityLabel.replace('Options for ', ''),
  );
}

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

  test('tapping a lesson opens its menu', async () => {
    await openPlan({ Fox: null });
    await openUnit();

    await pressElement(await screen.findByText('Fox'));

    expect(await screen.findByRole('button', { name: /Add to a day/ })).toBeOnTheScreen();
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
