import { groupBy } from '../arrays';
import { compareByCreation, type StoredRecord } from '../entities';

/** A date, which is a section header, or a record. */
export type RecordListRow = string | StoredRecord;

/** Newest first. Sorts within each day, which keeps the cost linear in the number of records. */
export function sortRecords(records: Iterable<StoredRecord>): StoredRecord[] {
  const recordsByDate = groupBy(records, ({ date }) => date);
  return [...recordsByDate.keys()]
    .sort()
    .flatMap((date) => recordsByDate.get(date)?.sort(compareByCreation) ?? [])
    .reverse();
}

export function insertDateHeaders(sortedRecords: StoredRecord[]): RecordListRow[] {
  const rows: RecordListRow[] = [];
  let currentDate = '';
  for (const record of sortedRecords) {
    if (record.date !== currentDate) {
      currentDate = record.date;
      rows.push(currentDate);
    }
    rows.push(record);
  }
  return rows;
}
