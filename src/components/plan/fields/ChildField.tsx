import { useController, type FieldValues } from 'react-hook-form';
import { useAppSelector } from '../../../hooks/useStore';
import { selectActiveChildren } from '../../../store/entitySelectors';
import { ChildSelector } from '../../children/ChildSelector';
import type { ControlProps } from '../../ui/TextField';

export function ChildField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output>,
) {
  const { field, fieldState } = useController(props);
  return (
    <ChildSelector
      options={useAppSelector(selectActiveChildren)}
      selectedIds={[field.value]}
      errorCode={fieldState.error?.message}
      onChange={([childId]) => field.onChange(childId)}
    />
  );
}
