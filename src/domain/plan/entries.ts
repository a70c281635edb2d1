import type { Child, Lesson, PlanItem, Step, Unit } from '../../generated/api';
import { compareByCreation, type StoredRecord, type Tables } from '../entities';

/** In the order in which a class goes through them. */
export const STEPS = [
  'theory',
  'reading',
  'exercises',
  'handwriting',
  'writing',
] as const satisfies Step[];

/** A plan item with everything that it refers to. */
export interface PlanEntry {
  item: PlanItem;
  lesson: Lesson;
  unit: Unit;
  child: Child;
  /** The oldest record that links to the item. Null while the item is pending. */
  recordId: string | null;
}

export type EntryStatus = 'done' | 'overdue' | 'pending';

/** The oldest record that links to each item. */
export function indexRecordsByItem(records: Tables['records']): Map<string, StoredRecord> {
  const recordsByItemId = new Map<string, StoredRecord>();
  for (const record of records.values()) {
    if (record.planItemId === null) continue;
    const otherRecord = recordsByItemId.get(record.planItemId);
    if (!otherRecord || compareByCreation(record, otherRecord) < 0) {
      recordsByItemId.set(record.planItemId, record);
    }
  }

  return recordsByItemId;
}

/** Omits an item whose parents have not been pulled yet. */
export function buildEntries(
  tables: Pick<Tables, 'children' | 'units' | 'lessons' | 'planItems'>,
  recordsByItemId: Map<string, StoredRecord>,
): PlanEntry[] {
  const entries = [];
  for (const item of tables.planItems.values()) {
    const lesson = tables.lessons.get(item.lessonId);
    const unit = lesson && tables.units.get(lesson.unitId);
    const child = tables.children.get(item.childId);
    if (!lesson || !unit || !child) continue;
    entries.push({ item, lesson, unit, child, recordId: recordsByItemId.get(item.id)?.id ?? null });
  }
  return entries;
}

export function isPending(entry: PlanEntry): boolean {
  return entry.recordId === null;
}

export function getEntryStatus(entry: PlanEntry, today: string): EntryStatus {
  if (!isPending(entry)) return 'done';
  return entry.item.dueDate < today ? 'overdue' : 'pending';
}

/** A null `childId` keeps every child's entries. */
export function filterByChild(entries: PlanEntry[], childId: string | null): PlanEntry[] {
  return childId === null ? entries : entries.filter(({ item }) => item.childId === childId);
}

export function compareLessons(first: Lesson, second: Lesson): number {
  return first.order - second.order || compareByCreation(first, second);
}

/** By date, child, unit, lesson and step. It uses only synced fields, so devices agree. */
export function compareEntries(first: PlanEntry, second: PlanEntry): number {
  if (first.item.dueDate !== second.item.dueDate) {
    return first.item.dueDate < second.item.dueDate ? -1 : 1;
  }
  if (first.child !== second.child) return compareByCreation(first.child, second.child);
  if (first.unit !== second.unit) return compareByCreation(first.unit, second.unit);
  if (first.lesson !== second.lesson) return compareLessons(first.lesson, second.lesson);
  const stepDifference = STEPS.indexOf(first.item.step) - STEPS.indexOf(second.item.step);
  return stepDifference || compareByCreation(first.item, second.item);
}
