import { en } from './en';
import { ptBR } from './pt-BR';
import { describeError } from '.';

function listPlaceholders(node, path = '') {
  if (typeof node === 'string') return [[path, [...new Set(node.match(/{{\w+/g))].sort()]];
  return Object.entries(node).flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`));
}

test('both languages have the same keys and placeholders', () => {
  expect(Object.fromEntries(listPlaceholders(ptBR))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});

test('an unknown error code gets the general message', () => {
  expect(describeError({ code: 'added_later' })).toBe('Something went wrong. Please try again.');
});
