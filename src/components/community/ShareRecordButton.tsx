import type { StoredRecord } from '../../domain/entities';

export function ShareRecordButton(_props: { record: StoredRecord }) {
  return null;
}
