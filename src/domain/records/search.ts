import type { LearningRecord, Subject } from '../../generated/api';
import { subjects as englishSubjects } from '../../i18n/en/common';
import { subjects as portugueseSubjects } from '../../i18n/pt-BR/common';
import { isWithinRange, type DateRange } from '../dates';
import type { StoredRecord } from '../entities';
import { foldText } from '../text';

export interface RecordFilter {
  query: string;
  childId: string | null;
  subject: Subject | null;
  dateRange: DateRange | null;
}

export const EMPTY_RECORD_FILTER: RecordFilter = {
  query: '',
  childId: null,
  subject: null,
  dateRange: null,
};

/** Folding is slow on Hermes, so it is done once per record version and stored with it. */
export function addSearchText(record: LearningRecord): StoredRecord {
  const { title, subject, body } = record;
  const parts = [title, englishSubjects[subject], portugueseSubjects[subject], body];
  return { ...record, searchText: foldText(parts.join(' ')) };
}

function isFilterActive({ query, childId, subject, dateRange }: RecordFilter): boolean {
  return Boolean(query.trim() || childId || subject || dateRange);
}

export function filterRecords(records: StoredRecord[], filter: RecordFilter): StoredRecord[] {
  if (!isFilterActive(filter)) return records;
  const { childId, subject, dateRange } = filter;
  const foldedQuery = foldText(filter.query);
  return records.filter(
    (record) =>
      (childId === null || record.childId === childId) &&
      (subject === null || record.subject === subject) &&
      (dateRange === null || isWithinRange(record.date, dateRange)) &&
      record.searchText.includes(foldedQuery),
  );
}
