import { toggleSelection } from './selection';

test('toggling a partly selected group selects all of it', () => {
  expect(toggleSelection(['a', 'b'], new Set(['a', 'z']))).toEqual(new Set(['a', 'b', 'z']));
});

test('toggling a fully selected group clears only that group', () => {
  expect(toggleSelection(['a', 'b'], new Set(['a', 'b', 'z']))).toEqual(new Set(['z']));
});
