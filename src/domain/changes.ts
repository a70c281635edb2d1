/** A change is what a screen asks for. The queue turns it into a mutation. */
import { v7 as createId } from 'uuid';
import type { CollectionName } from '../generated/api';
import type { Fields } from './entities';

export interface Change {
  collection: CollectionName;
  entityId: string;
  kind: 'create' | 'update' | 'delete';
  fields: Record<string, unknown>;
}

/** Generated ids increase, so entities created together keep their order. */
export function buildCreation<Name extends CollectionName>(
  collection: Name,
  fields: Fields<Name>,
  entityId: string = createId(),
): Change {
  return { collection, entityId, kind: 'create', fields };
}

/** Holds only the fields that differ from `entity`, so another device's edits to the rest survive. */
export function buildUpdate<Name extends CollectionName>(
  collection: Name,
  entity: Fields<Name> & { id: string },
  fields: Partial<Fields<Name>>,
): Change {
  const currentValues: Record<string, unknown> = entity;
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(currentValues[name]),
  );
  return {
    collection,
    entityId: entity.id,
    kind: 'update',
    fields: Object.fromEntries(changedEntries),
  };
}

export function buildDeletion(collection: CollectionName, entityId: string): Change {
  return { collection, entityId, kind: 'delete', fields: {} };
}
