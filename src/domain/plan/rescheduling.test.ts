import fc from 'fast-check';
import { buildPlanEntries } from '../../../dev/testing/plan';
import { shiftDate } from '../dates';
import { buildCalendar, countSchoolDays, isDayOff } from './calendar';
import { isPending } from './entries';
import { clearDaysOff, postponeEntries, suggestPostponement } from './rescheduling';

function applyMoves(entries, moves) {
  return entries.map(
    (entry) => moves.find((move) => move.entry === entry)?.dueDate ?? entry.item.dueDate,
  );
}

const dateArbitrary = fc.nat(40).map((offset) => shiftDate('2027-03-01', offset));
const scopeArbitrary = fc.constantFrom(null, 'a', 'b');
const periodArbitrary = fc
  .tuple(scopeArbitrary, dateArbitrary, fc.nat(9))
  .map(([childId, startDate, length]) => ({
    childId,
    startDate,
    endDate: shiftDate(startDate, length),
  }));
const periodsArbitrary = fc.array(periodArbitrary, { maxLength: 3 });
const entriesArbitrary = fc
  .array(
    fc.record({ dueDate: dateArbitrary, childId: fc.constantFrom('a', 'b'), isDone: fc.boolean() }),
    { maxLength: 40, size: 'max' },
  )
  .map(buildPlanEntries);

describe('postponeEntries', () => {
  test("moves one child's pending items over the weekend", () => {
    const entries = buildPlanEntries([
      { dueDate: '2027-03-10', isDone: true },
      { dueDate: '2027-03-11' },
      { dueDate: '2027-03-12' },
      { dueDate: '2027-03-11', childId: 'b' },
    ]);

    const moves = postponeEntries(
      entries,
      { childId: 'a', startDate: '2027-03-11', dayCount: 1 },
      [],
    );

    expect(applyMoves(entries, moves)).toEqual([
      '2027-03-10',
      '2027-03-12',
      '2027-03-15',
      '2027-03-11',
    ]);
  });

  test('moves exactly the pending items in scope, each by dayCount school days', () => {
    const postponementArbitrary = fc.record({
      childId: scopeArbitrary,
      startDate: dateArbitrary,
      dayCount: fc.integer({ min: 1, max: 15 }),
    });
    fc.assert(
      fc.property(
        entriesArbitrary,
        postponementArbitrary,
        periodsArbitrary,
        (entries, postponement, periods) => {
          const dates = applyMoves(entries, postponeEntries(entries, postponement, periods));

          entries.forEach((entry, index) => {
            const { childId, dueDate } = entry.item;
            const isInScope =
              isPending(entry) &&
              dueDate >= postponement.startDate &&
              [null, childId].includes(postponement.childId);
            if (!isInScope) return expect(dates[index]).toBe(dueDate);
            const calendar = buildCalendar(periods, childId);
            const endDate = dates[index];
            expect(countSchoolDays(calendar, { startDate: endDate, endDate })).toBe(1);
            expect(countSchoolDays(calendar, { startDate: shiftDate(dueDate, 1), endDate })).toBe(
              postponement.dayCount,
            );
          });
        },
      ),
    );
  });
});

describe('suggestPostponement', () => {
  test('resumes a missed week today, for the one child who is behind', () => {
    const entries = buildPlanEntries([{ dueDate: '2027-03-08' }, { dueDate: '2027-03-12' }]);

    expect(suggestPostponement(entries, '2027-03-15', [])).toEqual({
      childId: 'a',
      startDate: '2027-03-08',
      dayCount: 5,
    });
  });

  test('is for the family when two children are behind', () => {
    const entries = buildPlanEntries([
      { dueDate: '2027-03-08' },
      { dueDate: '2027-03-08', childId: 'b' },
    ]);

    expect(suggestPostponement(entries, '2027-03-09', []).childId).toBeNull();
  });
});

describe('clearDaysOff', () => {
  const WEEK_OFF = { childId: null, startDate: '2027-03-08', endDate: '2027-03-12' };

  test('a week off moves a unit by a week, on the same weekdays', () => {
    const entries = buildPlanEntries(
      ['2027-03-05', '2027-03-08', '2027-03-10', '2027-03-15'].map((dueDate) => ({ dueDate })),
    );

    expect(applyMoves(entries, clearDaysOff(entries, WEEK_OFF, []))).toEqual([
      '2027-03-05',
      '2027-03-15',
      '2027-03-17',
      '2027-03-22',
    ]);
  });

  test('a unit with nothing on those days keeps its dates', () => {
    const entries = buildPlanEntries([
      { dueDate: '2027-03-08' },
      { dueDate: '2027-03-15', unitId: 'other' },
    ]);

    expect(applyMoves(entries, clearDaysOff(entries, WEEK_OFF, []))).toEqual([
      '2027-03-15',
      '2027-03-15',
    ]);
  });

  test('no pending item stays on the new days off or lands on any', () => {
    fc.assert(
      fc.property(
        entriesArbitrary,
        periodArbitrary,
        periodsArbitrary,
        (entries, daysOff, periods) => {
          const dates = applyMoves(entries, clearDaysOff(entries, daysOff, periods));

          entries.forEach((entry, index) => {
            const { childId, dueDate } = entry.item;
            if (!isPending(entry)) return expect(dates[index]).toBe(dueDate);
            const avoidedPeriods = dates[index] === dueDate ? [daysOff] : [daysOff, ...periods];
            expect(isDayOff(avoidedPeriods, childId, dates[index])).toBe(false);
          });
        },
      ),
    );
  });

  test("a unit's pending items keep their order", () => {
    fc.assert(
      fc.property(
        entriesArbitrary,
        periodArbitrary,
        periodsArbitrary,
        (entries, daysOff, periods) => {
          const unitEntries = entries
            .filter((entry) => isPending(entry) && entry.item.childId === 'a')
            .sort((first, second) => first.item.dueDate.localeCompare(second.item.dueDate));

          const dates = applyMoves(unitEntries, clearDaysOff(entries, daysOff, periods));

          expect(dates).toEqual([...dates].sort());
        },
      ),
    );
  });
});
