import { countDaysLeft } from './deadlines';

test('days left are counted in the local calendar', () => {
  expect(countDaysLeft('2027-03-11T01:00:00Z', '2027-03-10')).toBe(0);
});
