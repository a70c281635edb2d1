import { formatDate } from './dateFormats';
import { calculateAge, getToday, shiftDate } from './dates';

test.each([
  ['2017-03-10', '2025-03-09', 7],
  ['2017-03-10', '2025-03-10', 8],
  ['2020-02-29', '2027-02-28', 6],
  ['2020-02-29', '2027-03-01', 7],
])('someone born on %s is, on %s, %i', (birthDate, today, expectedAge) => {
  expect(calculateAge(birthDate, today)).toBe(expectedAge);
});

test('today is the local date when UTC is already on the next', () => {
  jest.useFakeTimers({ now: new Date('2027-03-11T00:30:00Z') });

  expect(getToday()).toBe('2027-03-10');
});

test('shifting crosses a day that had no midnight in São Paulo', () => {
  expect(shiftDate('2018-11-03', 1)).toBe('2018-11-04');
});

test('a date is worded in Portuguese', () => {
  expect(formatDate('2027-03-10', 'fullDate', 'pt-BR')).toBe('Quarta-feira, 10 de março de 2027');
});

test('Saturday keeps its accent when abbreviated', () => {
  expect(formatDate('2027-03-13', 'shortWeekday', 'pt-BR')).toBe('Sáb');
});
