import { useController, type FieldValues } from 'react-hook-form';
import type { ControlProps } from '../../ui/TextField';
import { ChildFilter } from '../ChildFilter';

/** One child, or null for the family. */
export function ChildScopeField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output>,
) {
  const { field } = useController(props);
  return <ChildFilter value={field.value} onChange={field.onChange} />;
}
