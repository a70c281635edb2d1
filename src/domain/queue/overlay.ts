/** Applies the queue on top of the snapshot, with the server's rules, to get what screens show. */
import type { CollectionName, LearningRecord } from '../../generated/api';
import type { Entity, Tables } from '../entities';
import { addSearchText } from '../records/search';
import { getParentIds, type QueuedMutation } from './mutations';

type Table = Map<string, Entity>;

/** Keeps the identity of an unchanged pending entity, so that its row does not render again. */
const upsertResults = new WeakMap<object, { base: Entity | undefined; result: Entity }>();

export function applyQueue(snapshot: Tables, queue: QueuedMutation[]): Tables {
  if (queue.length === 0) return snapshot;
  const tables = { ...snapshot };

  function getWritableTable<Name extends CollectionName>(name: Name): Tables[Name] {
    if (tables[name] === snapshot[name])
      tables[name] = new Map<string, Entity>(snapshot[name]) as Tables[Name];
    return tables[name];
  }

  const parentDeletionTimes = new Map<string, string>();
  for (const mutation of queue) {
    const { collection, entityId } = mutation;
    const table: Table = getWritableTable(collection);
    if (mutation.kind === 'delete') {
      if (collection !== 'children') table.delete(entityId);
      if (collection !== 'records') parentDeletionTimes.set(entityId, mutation.updatedAt);
    } else if (table.has(entityId) || mutation.kind === 'create' || mutation.baseFields) {
      table.set(entityId, applyUpsert(table.get(entityId), mutation));
    }
  }
  if (parentDeletionTimes.size === 0) return tables;

  for (const collection of ['units', 'lessons', 'planItems', 'nonSchoolPeriods'] as const) {
    for (const entity of tables[collection].values()) {
      const deletedParentId = getParentIds({ fields: entity }).find((id) =>
        parentDeletionTimes.has(id),
      );
      if (deletedParentId === undefined) continue;
      getWritableTable(collection).delete(entity.id);
      parentDeletionTimes.set(entity.id, entity.updatedAt);
    }
  }
  for (const record of tables.records.values()) {
    if (record.planItemId !== null && parentDeletionTimes.has(record.planItemId)) {
      getWritableTable('records').set(record.id, { ...record, planItemId: null });
    }
  }
  // A deleted child is archived. Selectors hide it once no record refers to it.
  for (const child of tables.children.values()) {
    const archivedAt = parentDeletionTimes.get(child.id);
    if (archivedAt) getWritableTable('children').set(child.id, { ...child, archivedAt });
  }
  return tables;
}

function applyUpsert(base: Entity | undefined, mutation: QueuedMutation): Entity {
  const cached = upsertResults.get(mutation.fields);
  if (cached && cached.base === base && cached.result.id === mutation.entityId) {
    return cached.result;
  }
  const merged = {
    id: mutation.entityId,
    createdAt: mutation.updatedAt,
    ...(mutation.collection === 'children' && { archivedAt: null }),
    ...(base ?? mutation.baseFields),
    ...mutation.fields,
    updatedAt: base && base.updatedAt > mutation.updatedAt ? base.updatedAt : mutation.updatedAt,
  } as Entity;
  const result =
    mutation.collection === 'records' ? addSearchText(merged as LearningRecord) : merged;
  upsertResults.set(mutation.fields, { base, result });
  return result;
}
