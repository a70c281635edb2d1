import { useState } from 'react';
import { EMPTY_RECORD_FILTER, type RecordFilter } from '../../domain/records/search';
import { selectChildrenWithHistory } from '../../store/entitySelectors';
import { useAppSelector } from '../useStore';

/** The record list's filter. A child who is no longer an option stops filtering. */
export function useRecordFilter(): [RecordFilter, (filter: RecordFilter) => void] {
  const [filter, setFilter] = useState(EMPTY_RECORD_FILTER);
  const children = useAppSelector(selectChildrenWithHistory);
  if (filter.childId !== null && !children.some(({ id }) => id === filter.childId)) {
    setFilter({ ...filter, childId: null });
  }
  return [filter, setFilter];
}
