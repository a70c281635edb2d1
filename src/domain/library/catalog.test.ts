import { buildLibraryItem } from '../../../dev/fakes/memory/library';
import { filterByTitle, groupModules } from './catalog';

test('modules sort by the value of their numbers', () => {
  const items = ['Unit 10', 'Unit 2'].map((module) => buildLibraryItem(module, { module }));

  expect(groupModules(items).map(({ name }) => name)).toEqual(['Unit 2', 'Unit 10']);
});

test('lessons follow their order', () => {
  const items = [buildLibraryItem('b', { order: 10 }), buildLibraryItem('a', { order: 2 })];

  expect(groupModules(items)[0].lessons.map(({ id }) => id)).toEqual(['a', 'b']);
});

test('the same name in two stages is two modules', () => {
  const items = [buildLibraryItem('a'), buildLibraryItem('b', { stage: 'literacy' })];

  expect(groupModules(items)).toHaveLength(2);
});

test('the offline search ignores case, accents and word order', () => {
  const modules = groupModules([buildLibraryItem('Lição de frações'), buildLibraryItem('Mapas')]);

  expect(filterByTitle(modules, 'FRACOES licao').map(({ id }) => id)).toEqual(['Lição de frações']);
});
