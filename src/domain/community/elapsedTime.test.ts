import { measureElapsedTime } from './elapsedTime';

test.each([
  ['2027-03-10T15:05:00Z', { unit: 'now', count: 0 }],
  ['2027-03-10T14:01:00Z', { unit: 'minutes', count: 59 }],
  ['2027-03-09T15:01:00Z', { unit: 'hours', count: 23 }],
  ['2027-03-09T15:00:00Z', null],
])('at 15:00, %s measures %j', (instant, expected) => {
  expect(measureElapsedTime(instant, new Date('2027-03-10T15:00:00Z'))).toEqual(expected);
});
