import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../config/limits';
import { buildCreation, buildUpdate, type Change } from '../changes';
import { SUBJECTS, type Fields } from '../entities';
import { buildLineSchema, buildRequiredSchema, buildTextSchema } from '../validation';

export const recordFormSchema = z.object({
  childIds: z.array(z.string()).min(1, 'child_required'),
  date: z.string(),
  subject: buildRequiredSchema(z.enum(SUBJECTS), 'subject_required'),
  title: buildLineSchema(MAX_TITLE_LENGTH),
  body: buildTextSchema(MAX_BODY_LENGTH),
  photoPath: z.string().nullable(),
  planItemId: z.string().nullable(),
});

export type RecordFormValues = z.input<typeof recordFormSchema>;
export type ValidRecordValues = z.output<typeof recordFormSchema>;

/** An open editor. It is stored as the user types, so that it outlives the process. */
export interface RecordDraft {
  id: string;
  /** The record being edited, with its fields when the editor opened. */
  original: { id: string; fields: Fields<'records'> } | null;
  values: RecordFormValues;
}

export function convertToFormValues({ childId, ...fields }: Fields<'records'>): RecordFormValues {
  return { ...fields, childIds: [childId] };
}

/**
 * One record per child. Ids derive from `draftId`, so saving a draft twice duplicates nothing.
 * Only the record of `planItemChildId` links to the plan item.
 */
export function buildRecordCreations(
  draftId: string,
  { childIds, planItemId, ...fields }: ValidRecordValues,
  planItemChildId: string | undefined,
): Change[] {
  return childIds.map((childId) =>
    buildCreation(
      'records',
      { ...fields, childId, planItemId: childId === planItemChildId ? planItemId : null },
      createNameBasedId(childId, draftId),
    ),
  );
}

/** A record that moves away from `planItemChildId` loses its link to that child's plan item. */
export function buildRecordUpdate(
  original: NonNullable<RecordDraft['original']>,
  { childIds, ...fields }: ValidRecordValues,
  planItemChildId?: string,
): Change {
  const childId = childIds[0] ?? original.fields.childId;
  const planItemId = planItemChildId && planItemChildId !== childId ? null : fields.planItemId;
  return buildUpdate(
    'records',
    { id: original.id, ...original.fields },
    { ...fields, childId, planItemId },
  );
}
