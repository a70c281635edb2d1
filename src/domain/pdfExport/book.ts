import { endOfQuarter, parseISO } from 'date-fns';
import type { Child, Subject } from '../../generated/api';
import { isWithinRange, toDateString, type DateRange } from '../dates';
import { SUBJECTS, type StoredRecord } from '../entities';
import { foldText } from '../text';

export const MAX_EXPORT_RECORD_COUNT = 500;

/** The content of one PDF, which the preview and the document both show. */
export interface Book {
  child: Child;
  range: DateRange;
  partNumber: number;
  partCount: number;
  /** Oldest first. */
  records: StoredRecord[];
  taughtDayCount: number;
  /** Subjects with records, the most frequent first. */
  subjectCounts: { subject: Subject; count: number }[];
}

/**
 * No book for an empty range, and consecutive parts above `MAX_EXPORT_RECORD_COUNT` records.
 * `newestFirstRecords` are in the order of `sortRecords`.
 */
export function buildBooks(newestFirstRecords: StoredRecord[], child: Child, range: DateRange) {
  const matches = newestFirstRecords
    .filter((record) => record.childId === child.id && isWithinRange(record.date, range))
    .reverse();
  const partCount = Math.ceil(matches.length / MAX_EXPORT_RECORD_COUNT);

  return Array.from({ length: partCount }, (_part, index): Book => {
    const startIndex = index * MAX_EXPORT_RECORD_COUNT;
    const records = matches.slice(startIndex, startIndex + MAX_EXPORT_RECORD_COUNT);
    const dates = [...new Set(records.map(({ date }) => date))];
    const recordRange = {
      startDate: dates[0] ?? range.startDate,
      endDate: dates.at(-1) ?? range.endDate,
    };
    return {
      child,
      range: partCount === 1 ? range : recordRange,
      partNumber: index + 1,
      partCount,
      records,
      taughtDayCount: dates.length,
      subjectCounts: countBySubject(records),
    };
  });
}

function countBySubject(records: StoredRecord[]): Book['subjectCounts'] {
  return SUBJECTS.map((subject) => ({
    subject,
    count: records.filter((record) => record.subject === subject).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Whether the record at `index` is the first of its month, and so carries the month's heading. */
export function startsMonth(records: StoredRecord[], index: number): boolean {
  return records[index]?.date.slice(0, 7) !== records[index - 1]?.date.slice(0, 7);
}

export function listPhotoPaths({ records }: Book): string[] {
  return [...new Set(records.flatMap(({ photoPath }) => photoPath ?? []))];
}

/** ASCII only, so that every file system and mail client keeps it. */
export function buildFileName({ child, range, partNumber, partCount }: Book): string {
  const nameWords = foldText(child.name).match(/[a-z0-9]+/g) ?? [];
  const partWords = partCount > 1 ? [partNumber] : [];
  return `${['candeia', ...nameWords, range.startDate, range.endDate, ...partWords].join('_')}.pdf`;
}

export const QUARTERS = ['first', 'second', 'third', 'fourth'] as const;

export function getQuarterRange(year: number, quarter: number): DateRange {
  const startDate = `${year}-${String(quarter * 3 - 2).padStart(2, '0')}-01`;
  return { startDate, endDate: toDateString(endOfQuarter(parseISO(startDate))) };
}
