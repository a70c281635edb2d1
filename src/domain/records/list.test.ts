import { insertDateHeaders, sortRecords } from './list';
import { summarizeSchoolYear } from './summary';

test('rows are newest first, under a header for each date', () => {
  const older = { id: 'a', date: '2027-03-09', createdAt: '3' };
  const morning = { id: 'b', date: '2027-03-10', createdAt: '1' };
  const evening = { id: 'c', date: '2027-03-10', createdAt: '2' };

  const rows = insertDateHeaders(sortRecords([morning, older, evening]));

  expect(rows).toEqual(['2027-03-10', evening, morning, '2027-03-09', older]);
});

test('the summary counts this year, and a streak that began last year and ended yesterday', () => {
  const records = ['2026-12-31', '2027-01-01', '2027-01-01', '2027-01-02'].map((date) => ({
    date,
  }));

  expect(summarizeSchoolYear(records, '2027-01-03')).toEqual({
    year: 2027,
    recordCount: 3,
    taughtDayCount: 2,
    streakDayCount: 3,
  });
});

test.each([
  ['2027-03-12', 3],
  ['2027-03-13', 3],
  ['2027-03-14', 0],
])('on %s, a run from 8 to 10 March shows as a streak of %i', (today, expectedDayCount) => {
  const records = ['2027-03-08', '2027-03-09', '2027-03-10'].map((date) => ({ date }));

  expect(summarizeSchoolYear(records, today).streakDayCount).toBe(expectedDayCount);
});
