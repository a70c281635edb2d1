import type {
  Child,
  CollectionName,
  LearningRecord,
  Lesson,
  NonSchoolPeriod,
  PlanItem,
  Stage,
  Subject,
  Unit,
} from '../generated/api';

export type StoredRecord = LearningRecord & { searchText: string };

export interface EntityTypes {
  children: Child;
  units: Unit;
  lessons: Lesson;
  planItems: PlanItem;
  records: StoredRecord;
  nonSchoolPeriods: NonSchoolPeriod;
}

export type Entity = EntityTypes[CollectionName];

/** The fields of an entity that the phone writes. */
export type Fields<Name extends CollectionName> = Omit<
  EntityTypes[Name],
  'id' | 'createdAt' | 'updatedAt' | 'archivedAt' | 'searchText'
>;

/** Each collection's entities by id. A Map is copied and iterated far faster than a large object. */
export type Tables = { [Name in CollectionName]: Map<string, EntityTypes[Name]> };

/** A collection follows every collection that it refers to. */
export const COLLECTION_NAMES = [
  'children',
  'units',
  'lessons',
  'planItems',
  'records',
  'nonSchoolPeriods',
] as const satisfies CollectionName[];

export const SUBJECTS = [
  'portuguese',
  'math',
  'science',
  'history',
  'geography',
  'art',
  'other',
] as const satisfies Subject[];

export const STAGES = [
  'literacy',
  'elementary',
  'intermediate',
  'composition',
] as const satisfies Stage[];

export function createEmptyTables(): Tables {
  return {
    children: new Map(),
    units: new Map(),
    lessons: new Map(),
    planItems: new Map(),
    records: new Map(),
    nonSchoolPeriods: new Map(),
  };
}

export function extractFields<Name extends CollectionName>(
  entity: EntityTypes[Name],
): Fields<Name> {
  const source: EntityTypes[Name] & { archivedAt?: unknown; searchText?: unknown } = entity;
  const { id, createdAt, updatedAt, archivedAt, searchText, ...fields } = source;
  return fields;
}

/** Oldest first, and the same on every device. */
export function compareByCreation(first: Entity, second: Entity): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
