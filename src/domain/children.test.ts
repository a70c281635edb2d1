import { parseInterests } from './children';

test('interests are split, trimmed and deduplicated', () => {
  expect(parseInterests(' Música,xadrez ;; musica\nInsetos, ')).toEqual([
    'Música',
    'xadrez',
    'Insetos',
  ]);
});
