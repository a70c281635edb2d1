import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubjectOptions } from '../subjects';
import { SelectField } from '../ui/SelectField';
import type { ControlProps } from '../ui/TextField';

export function SubjectField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output>,
) {
  const { t } = useTranslation();
  return <SelectField {...props} label={t('records.form.subject')} options={useSubjectOptions()} />;
}
