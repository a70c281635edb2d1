import type { Tables } from '../entities';
import type { QueuedMutation } from './mutations';

export type FailureCause = 'childDeleted' | 'deleted' | 'photo' | 'invalid' | 'other';

const PHOTO_CODES = [
  'media_not_found',
  'photo_missing',
  'not_a_jpeg',
  'image_truncated',
  'image_too_many_pixels',
  'file_too_large',
];

export function classifyFailureCause({ collection }: QueuedMutation, code: string): FailureCause {
  if (code === 'parent_deleted' || code === 'parent_not_found') {
    return collection === 'records' ? 'childDeleted' : 'deleted';
  }
  if (code === 'entity_deleted' || code === 'entity_not_found') return 'deleted';
  if (PHOTO_CODES.includes(code)) return 'photo';
  return code === 'validation_failed' ? 'invalid' : 'other';
}

/** The title or name by which the user knows the mutated entity, if it has one. */
export function findEntityName(mutation: QueuedMutation, tables: Tables): string | undefined {
  const values: Record<string, unknown> = {
    ...tables[mutation.collection].get(mutation.entityId),
    ...mutation.fields,
  };
  const name = values.title ?? values.name ?? tables.lessons.get(String(values.lessonId))?.title;
  return typeof name === 'string' ? name : undefined;
}
