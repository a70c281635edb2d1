import { buildRecordFields } from '../../../dev/testing/fields';
import { addSearchText, EMPTY_RECORD_FILTER, filterRecords } from './search';

const record = addSearchText(
  buildRecordFields('bento', { title: 'Lição de frações', subject: 'math' }),
);

function matches(filter) {
  return filterRecords([record], { ...EMPTY_RECORD_FILTER, ...filter }).length === 1;
}

test.each(['licao', 'FRAÇÕES', 'lição'.normalize('NFD'), 'matematica', 'math', ' three  cups '])(
  '"%s" finds the record',
  (query) => {
    expect(matches({ query })).toBe(true);
  },
);

test.each([
  { query: '%' },
  { query: '.*' },
  { childId: 'clara' },
  { subject: 'art' },
  { dateRange: { startDate: '2027-03-11', endDate: '2027-03-31' } },
])('%j excludes the record', (filter) => {
  expect(matches(filter)).toBe(false);
});

test('a date range includes both of its ends', () => {
  expect(matches({ dateRange: { startDate: '2027-03-10', endDate: '2027-03-10' } })).toBe(true);
});
