import { buildLibraryItem } from '../../../dev/fakes/memory/library';
import { buildUnitChanges } from './planning';

const SOURCE = {
  title: 'Plants',
  subject: 'science',
  lessons: [buildLibraryItem('Roots'), buildLibraryItem('Seeds')],
};
const TABLES = {
  units: { unit: { id: 'unit', childId: 'bento' } },
  lessons: {
    a: { unitId: 'unit', libraryItemId: 'Roots' },
    b: { unitId: 'unit', libraryItemId: 'Seeds' },
  },
};

test('a module becomes a unit whose lessons link to the library', () => {
  const { unitId, changes } = buildUnitChanges(TABLES, 'clara', SOURCE);

  expect(changes.map(({ fields }) => fields)).toEqual([
    { childId: 'clara', title: 'Plants', subject: 'science' },
    { unitId, title: 'Roots', order: 0, libraryItemId: 'Roots' },
    { unitId, title: 'Seeds', order: 1, libraryItemId: 'Seeds' },
  ]);
});

test('adding the same module again for a child reuses its unit', () => {
  expect(buildUnitChanges(TABLES, 'bento', SOURCE)).toEqual({ unitId: 'unit', changes: [] });
});
