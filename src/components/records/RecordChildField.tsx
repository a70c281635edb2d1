import { useEffect, useMemo } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { RecordDraft, RecordFormValues, ValidRecordValues } from '../../domain/records/form';
import { useAppSelector } from '../../hooks/useStore';
import { selectAllChildren, selectHasSnapshot } from '../../store/entitySelectors';
import { ChildSelector } from '../children/ChildSelector';

interface RecordChildFieldProps {
  control: Control<RecordFormValues, unknown, ValidRecordValues>;
  original: RecordDraft['original'];
}

/** Several children for a new record, one for an existing record. */
export function RecordChildField({ control, original }: RecordChildFieldProps) {
  const { field, fieldState } = useController({ control, name: 'childIds' });
  const { value: childIds, onChange } = field;
  const children = useAppSelector(selectAllChildren);
  // A record that the server already holds may stay with its archived child.
  const storedChildId = useAppSelector(
    (state) => state.snapshot.tables.records.get(original?.id ?? '')?.childId,
  );
  const options = useMemo(
    () => children.filter((child) => !child.archivedAt || child.id === storedChildId),
    [children, storedChildId],
  );

  const hasSnapshot = useAppSelector(selectHasSnapshot);
  useEffect(() => {
    const availableIds = childIds.filter((id) => options.some((child) => child.id === id));
    if (hasSnapshot && availableIds.length < childIds.length) onChange(availableIds);
  }, [childIds, hasSnapshot, onChange, options]);

  return (
    <ChildSelector
      options={options}
      selectedIds={childIds}
      allowsMultiple={original === null}
      errorCode={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
