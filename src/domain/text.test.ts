import * as fc from 'fast-check';
import { buildExcerpt, cleanLine, cleanText, foldText, getInitials, splitByMatches } from './text';

function findMatches(text, query) {
  return splitByMatches(text, foldText(query))
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

test('text is composed, trimmed and given LF line ends', () => {
  expect(cleanText(' Lic\u0327a\u0303o\r\n2 🌱\0 ')).toBe('Lição\n2 🌱');
});

test('a line has single spaces', () => {
  expect(cleanLine('Pão  de\nAçúcar')).toBe('Pão de Açúcar');
});

test('matches keep their accents and case', () => {
  expect(findMatches('Pão de Açúcar 🌱 e açúcar', 'acucar')).toEqual(['Açúcar', 'açúcar']);
});

test('a query is not a pattern', () => {
  expect(findMatches('100% (certo)', '% (')).toEqual(['% (']);
});

test('segments always join to the original text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'aAãçc İ🌱\u0303') });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, query) => {
      const segments = splitByMatches(text, foldText(query.slice(0, 2)));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});

test('an excerpt starts near a match that is deep in the text', () => {
  expect(buildExcerpt(`${'word '.repeat(200)}açúcar`, 'acucar')).toBe(
    `…${'word '.repeat(6)}açúcar`,
  );
});

test('initials are those of the first and last names', () => {
  expect(getInitials(' ana maria Souza ', 2)).toBe('AS');
});
