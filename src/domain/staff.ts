import { differenceInCalendarDays, parseISO } from 'date-fns';
import { z } from 'zod';
import { buildTextSchema } from './validation';
import { MAX_NOTE_LENGTH } from './villas/forms';

export const PLAN_STATUSES = ['active', 'expired', 'none'] as const;

export const planSchema = z.object({
  planStatus: z.enum(PLAN_STATUSES),
  planEndsAt: z.string().nullable(),
});

export const rejectionSchema = z.object({ reason: buildTextSchema(MAX_NOTE_LENGTH) });

/** Negative once the deadline has passed. */
export function countDaysLeft(dueAt: string, today: string): number {
  return differenceInCalendarDays(parseISO(dueAt), parseISO(today));
}

/** A report's reason is a code, then any details after a colon. */
export function summarizeReasons(reasons: string[]) {
  const countsByCode = new Map<string, number>();
  const details = [];
  for (const reason of reasons) {
    const [code = '', ...rest] = reason.split(': ');
    countsByCode.set(code, (countsByCode.get(code) ?? 0) + 1);
    if (rest.length > 0) details.push(rest.join(': '));
  }
  return { counts: [...countsByCode].sort((first, second) => second[1] - first[1]), details };
}

export type SelectionState = boolean | 'mixed';

export function getSelectionState(ids: string[], selectedIds: Set<string>): SelectionState {
  const selectedCount = ids.filter((id) => selectedIds.has(id)).length;
  return selectedCount === ids.length || (selectedCount > 0 && 'mixed');
}

/** Clears `ids` if all are selected, and selects them all otherwise. */
export function toggleSelection(ids: string[], selectedIds: Set<string>): Set<string> {
  const nextIds = new Set(selectedIds);
  const isComplete = getSelectionState(ids, selectedIds) === true;
  for (const id of ids) {
    if (isComplete) nextIds.delete(id);
    else nextIds.add(id);
  }
  return nextIds;
}
