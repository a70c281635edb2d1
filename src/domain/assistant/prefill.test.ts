import fc from 'fast-check';
import { findDayOffset, findNamedChildIds } from './prefill';

const CHILDREN = ['Tomás', 'Maria', 'Maria Clara', 'Ana Luísa'].map((name) => ({ id: name, name }));

test.each([
  ['Yesterday we read', -1],
  ['lemos ONTEM à tarde', -1],
  ['anteontem fomos ao museu', -2],
  ['today we finished what we began yesterday', 0],
  ["we reviewed yesterday's words", 0],
  ['revisamos a lição de ontem', 0],
  ['we read a fable', 0],
])('"%s" is %i days from the message', (text, expected) => {
  expect(findDayOffset(text)).toBe(expected);
});

test.each([
  ['o tomas leu', ['Tomás']],
  ["Tomás's drawing and Maria's poem", ['Tomás', 'Maria']],
  ['a maria clara pintou', ['Maria Clara']],
  ['ana counted', ['Ana Luísa']],
  ['we ate a banana with Mariana', []],
])('"%s" names %j', (text, expected) => {
  expect(findNamedChildIds(text, CHILDREN)).toEqual(expected);
});

test('a name is found whatever text surrounds it', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, after) =>
      findNamedChildIds(`${before} TOMAS ${after}`, CHILDREN).includes('Tomás'),
    ),
  );
});
