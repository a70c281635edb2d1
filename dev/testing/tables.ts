import { createEmptyTables } from '../../src/domain/entities';

/** Tables from a list of entities for each collection that has any. */
export function buildTables(entitiesByCollection) {
  const tables = createEmptyTables();
  for (const [collection, entities] of Object.entries(entitiesByCollection)) {
    for (const entity of entities) tables[collection].set(entity.id, entity);
  }
  return tables;
}
