import fc from 'fast-check';
import { buildChildFields, buildRecordFields } from '../../../dev/testing/fields';
import { i18n } from '../../i18n';
import { shiftDate } from '../dates';
import { sortRecords } from '../records/list';
import { buildBooks, buildFileName, getQuarterRange } from './book';
import { buildBookHtml } from './html';

const CHILD = { ...buildChildFields(), id: 'a' };
const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };
const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

function buildRecords(overrides) {
  return sortRecords(
    overrides.map((fields, index) => ({
      ...buildRecordFields('a', fields),
      id: String(index).padStart(5, '0'),
      createdAt: '2027-01-01T00:00:00.000Z',
    })),
  );
}

function renderHtml(overrides, { language = 'en', child = CHILD, thumbnails = new Map() } = {}) {
  const [book] = buildBooks(buildRecords(overrides), child, YEAR);
  const fonts = { regular: 'UkVH', semibold: 'U0VNSQ==' };
  return buildBookHtml(book, { t: i18n.getFixedT(language), language, fonts, thumbnails });
}

test("a book counts one child's records and distinct days", () => {
  const records = buildRecords([
    { date: '2027-03-08', subject: 'art' },
    { date: '2027-03-08' },
    { date: '2027-03-10' },
    { date: '2027-03-09', childId: 'b' },
    { date: '2027-04-01' },
  ]);

  const [book] = buildBooks(records, CHILD, MARCH);

  expect(book.records).toHaveLength(3);
  expect(book.taughtDayCount).toBe(2);
  expect(book.subjectCounts).toEqual([
    { subject: 'science', count: 2 },
    { subject: 'art', count: 1 },
  ]);
});

test.each([
  [0, []],
  [500, [500]],
  [501, [500, 1]],
  [1001, [500, 500, 1]],
])('%i records make parts of %j that hold each record once, in order', (count, expectedSizes) => {
  const records = buildRecords(
    Array.from({ length: count }, (_, index) => ({ date: shiftDate('2027-01-01', index % 300) })),
  );

  const books = buildBooks(records, CHILD, YEAR);

  expect(books.map((book) => book.records.length)).toEqual(expectedSizes);
  expect(books.flatMap((book) => book.records)).toEqual([...records].reverse());
});

test('a file name is plain ASCII', () => {
  const [book] = buildBooks(buildRecords([{}]), { ...CHILD, name: '../João Tomás 🌱' }, MARCH);

  expect(buildFileName(book)).toBe('candeia_joao_tomas_2027-03-01_2027-03-31.pdf');
});

test('the second quarter is April to June', () => {
  expect(getQuarterRange(2027, 2)).toEqual({ startDate: '2027-04-01', endDate: '2027-06-30' });
});

test('each month has one heading', () => {
  const html = renderHtml([{ date: '2027-02-26' }, { date: '2027-03-01' }, { date: '2027-03-02' }]);

  expect(html.match(/(?<=<h2>).*?(?=<\/h2>)/g)).toEqual(['February 2027', 'March 2027']);
});

test('only a long record may span two pages', () => {
  const html = renderHtml([{ body: 'One line.' }, { body: 'One line.\n'.repeat(16) }]);

  expect(html.match(/(?<=<article class=")\w+/g)).toEqual(['short', 'long']);
});

test("the document is in the user's language", () => {
  const html = renderHtml([{}], { language: 'pt-BR' });

  expect(html).toContain('Registro de aprendizagem');
  expect(html).toContain('Quarta-feira, 10 de março');
});

test('a photo without a thumbnail gets a placeholder', () => {
  const thumbnails = new Map([['stored.jpg', 'SlBFRw==']]);

  const html = renderHtml([{ photoPath: 'stored.jpg' }, { photoPath: 'absent.jpg' }], {
    thumbnails,
  });

  expect(html).toContain('src="data:image/jpeg;base64,SlBFRw=="');
  expect(html.match(/Photo not available/g)).toHaveLength(1);
});

test('no text of the user adds or removes a tag', () => {
  const listTags = (text) =>
    renderHtml([{ title: text, body: text }], { child: { ...CHILD, name: text } }).match(
      /<[^>]*>/g,
    );
  const unit = fc.constantFrom('<', '>', '"', "'", '&', '</title>', '<img src=x>', '<!--', 'a');

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(listTags(text)).toEqual(listTags('plain'));
    }),
  );
});
