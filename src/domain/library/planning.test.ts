import { buildLibraryItem } from '../../../dev/fakes/memory/library';
import { buildUnitChanges } from './planning';

const SOURCE = {
  title: 'Plants',
  subject: 'science',
  lessons: [buildLibraryItem('Roots'), buildLibraryItem('Seeds')],
};
const PLANNED_UNITS = [
  {
    unit: { id: 'unit', childId: 'bento' },
    lessons: [{ lesson: { libraryItemId: 'Roots' } }, { lesson: { libraryItemId: 'Seeds' } }],
  },
];

test('a module becomes a unit whose lessons link to the library', () => {
  const { unitId, changes } = buildUnitChanges(PLANNED_UNITS, 'clara', SOURCE);

  expect(changes.map(({ fields }) => fields)).toEqual([
    { childId: 'clara', title: 'Plants', subject: 'science' },
    { unitId, title: 'Roots', order: 0, libraryItemId: 'Roots' },
    { unitId, title: 'Seeds', order: 1, libraryItemId: 'Seeds' },
  ]);
});

test('adding the same module again for a child reuses its unit', () => {
  expect(buildUnitChanges(PLANNED_UNITS, 'bento', SOURCE)).toEqual({ unitId: 'unit', changes: [] });
});
