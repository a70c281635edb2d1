import fc from 'fast-check';
import { buildPlanEntries } from '../../../dev/testing/plan';
import { shiftDate } from '../dates';
import { isDayOff, WEEKDAYS } from './calendar';
import { STEPS } from './entries';
import {
  copyPreviousWeek,
  findLaterRepeats,
  listSeriesDates,
  scheduleUnit,
  suggestSchedule,
} from './scheduling';

function buildUnit(lessonCount, plannedItems = []) {
  const lessons = Array.from({ length: lessonCount }, (_, index) => ({ id: `lesson-${index}` }));
  return { childId: 'a', lessons, plannedItems };
}

function buildOptions(overrides = {}) {
  return { ...suggestSchedule([], '2027-04-19'), ...overrides };
}

function listDueDates(items) {
  return items.map((item) => item.dueDate);
}

function buildDayOff(date, childId = null) {
  return { childId, startDate: date, endDate: date };
}

describe('scheduleUnit', () => {
  test('skips a day off', () => {
    const items = scheduleUnit(buildUnit(4), buildOptions(), [buildDayOff('2027-04-21')]);

    expect(listDueDates(items)).toEqual(['2027-04-19', '2027-04-20', '2027-04-22', '2027-04-23']);
  });

  test("ignores a sibling's day off", () => {
    const items = scheduleUnit(buildUnit(1), buildOptions(), [buildDayOff('2027-04-19', 'b')]);

    expect(listDueDates(items)).toEqual(['2027-04-19']);
  });

  test("at a step a day, follows the class's order of steps", () => {
    const options = buildOptions({ steps: ['writing', 'theory'], pace: 'step' });

    expect(scheduleUnit(buildUnit(1), options, [])).toMatchObject([
      { step: 'theory', dueDate: '2027-04-19' },
      { step: 'writing', dueDate: '2027-04-20' },
    ]);
  });

  test('continues after the lessons that are already scheduled', () => {
    const plannedItems = [{ lessonId: 'lesson-0', step: 'reading', dueDate: '2027-04-23' }];
    const options = suggestSchedule(plannedItems, '2027-04-19');

    expect(scheduleUnit(buildUnit(2, plannedItems), options, [])).toEqual([
      { childId: 'a', lessonId: 'lesson-1', step: 'reading', dueDate: '2027-04-26' },
    ]);
  });

  test('accepts 1,000 items', () => {
    expect(scheduleUnit(buildUnit(200), buildOptions({ steps: STEPS }), [])).toHaveLength(1000);
  });

  test('refuses more than 1,000 items', () => {
    expect(() => scheduleUnit(buildUnit(1001), buildOptions(), [])).toThrow(
      expect.objectContaining({ code: 'schedule_too_long' }),
    );
  });

  test('refuses to pass the last date that the server stores', () => {
    const options = buildOptions({ startDate: '2199-12-30' });

    expect(() => scheduleUnit(buildUnit(5), options, [])).toThrow(
      expect.objectContaining({ code: 'plan_out_of_range' }),
    );
  });

  test('fills exactly the first free days, in order, for any options', () => {
    const dateArbitrary = fc.nat(90).map((offset) => shiftDate('2027-12-01', offset));
    const periodArbitrary = fc
      .tuple(dateArbitrary, fc.nat(12), fc.constantFrom(null, 'a', 'b'))
      .map(([startDate, length, childId]) => ({
        childId,
        startDate,
        endDate: shiftDate(startDate, length),
      }));
    const optionsArbitrary = fc.record({
      steps: fc.subarray([...STEPS], { minLength: 1 }),
      weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
      pace: fc.constantFrom('lesson', 'step'),
      startDate: dateArbitrary,
    });

    fc.assert(
      fc.property(
        fc.nat(12),
        optionsArbitrary,
        fc.array(periodArbitrary),
        (count, options, periods) => {
          const unit = buildUnit(count);
          const expectedItems = [];
          let date = shiftDate(options.startDate, -1);
          function advanceToFreeDate() {
            do date = shiftDate(date, 1);
            while (
              !options.weekdays.includes(new Date(date).getUTCDay() || 7) ||
              isDayOff(periods, 'a', date)
            );
          }
          for (const lesson of unit.lessons) {
            for (const [index, step] of options.steps.entries()) {
              if (options.pace === 'step' || index === 0) advanceToFreeDate();
              expectedItems.push({ childId: 'a', lessonId: lesson.id, step, dueDate: date });
            }
          }

          expect(scheduleUnit(unit, options, periods)).toEqual(expectedItems);
        },
      ),
    );
  });
});

describe('listSeriesDates', () => {
  test('includes both ends and skips days off', () => {
    const range = { startDate: '2027-03-08', endDate: '2027-03-12' };

    expect(listSeriesDates('a', [1, 3, 5], range, [buildDayOff('2027-03-10')])).toEqual([
      '2027-03-08',
      '2027-03-12',
    ]);
  });

  test('accepts 1,000 dates', () => {
    const range = { startDate: '2027-03-08', endDate: shiftDate('2027-03-08', 999) };

    expect(listSeriesDates('a', WEEKDAYS, range, [])).toHaveLength(1000);
  });

  test('refuses 1,001 dates', () => {
    const range = { startDate: '2027-03-08', endDate: shiftDate('2027-03-08', 1000) };

    expect(() => listSeriesDates('a', WEEKDAYS, range, [])).toThrow(
      expect.objectContaining({ code: 'series_too_long' }),
    );
  });

  test('refuses a range that holds none of the weekdays', () => {
    const range = { startDate: '2027-03-08', endDate: '2027-03-09' };

    expect(() => listSeriesDates('a', [5], range, [])).toThrow(
      expect.objectContaining({ code: 'series_empty' }),
    );
  });
});

describe('copyPreviousWeek', () => {
  test('copies done and pending items of that week only, except onto days off', () => {
    const entries = buildPlanEntries([
      { dueDate: '2027-02-28' },
      { dueDate: '2027-03-01', isDone: true },
      { dueDate: '2027-03-03' },
      { dueDate: '2027-03-07' },
    ]);

    const items = copyPreviousWeek(entries, '2027-03-12', [buildDayOff('2027-03-10')]);

    expect(listDueDates(items)).toEqual(['2027-03-08', '2027-03-14']);
  });

  test('adds nothing that was copied before', () => {
    const entries = buildPlanEntries([
      { lessonId: 'copywork', dueDate: '2027-03-01' },
      { lessonId: 'copywork', dueDate: '2027-03-08' },
    ]);

    expect(copyPreviousWeek(entries, '2027-03-10', [])).toEqual([]);
  });
});

test('later repeats are the pending items of the same lesson and step', () => {
  const entries = buildPlanEntries([
    { lessonId: 'copywork', dueDate: '2027-03-08' },
    { lessonId: 'copywork', dueDate: '2027-03-09' },
    { lessonId: 'copywork', dueDate: '2027-03-10', isDone: true },
    { lessonId: 'copywork', dueDate: '2027-03-11', step: 'reading' },
    { lessonId: 'copywork', dueDate: '2027-03-12' },
  ]);

  expect(findLaterRepeats(entries, entries[1])).toEqual([entries[4]]);
});
