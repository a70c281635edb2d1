import type { UseFormReturn } from 'react-hook-form';
import type { RecordFormValues, ValidRecordValues } from '../../domain/records/form';

export function DraftWithAssistantLink(_props: {
  form: UseFormReturn<RecordFormValues, unknown, ValidRecordValues>;
}) {
  return null;
}
