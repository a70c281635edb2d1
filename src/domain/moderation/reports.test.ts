import { summarizeReasons } from './reports';

test('reasons are counted by code, most frequent first, with their details', () => {
  expect(summarizeReasons(['other: See: this', 'spam', 'spam'])).toEqual({
    counts: [
      ['spam', 2],
      ['other', 1],
    ],
    details: ['See: this'],
  });
});
