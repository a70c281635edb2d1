import { countDaysLeft, summarizeReasons, toggleSelection } from './staff';

test('days left are counted in the local calendar', () => {
  expect(countDaysLeft('2027-03-11T01:00:00Z', '2027-03-10')).toBe(0);
});

test('reasons are counted by code, most frequent first, with their details', () => {
  expect(summarizeReasons(['other: See: this', 'spam', 'spam'])).toEqual({
    counts: [
      ['spam', 2],
      ['other', 1],
    ],
    details: ['See: this'],
  });
});

test('toggling a partly selected group selects all of it', () => {
  expect(toggleSelection(['a', 'b'], new Set(['a', 'z']))).toEqual(new Set(['a', 'b', 'z']));
});

test('toggling a fully selected group clears only that group', () => {
  expect(toggleSelection(['a', 'b'], new Set(['a', 'b', 'z']))).toEqual(new Set(['z']));
});
