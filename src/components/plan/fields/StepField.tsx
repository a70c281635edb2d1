import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { STEPS } from '../../../domain/plan/entries';
import type { ControlProps } from '../../ui/TextField';
import { ChoiceField } from './ChoiceField';

export function StepField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & { label: string },
) {
  const { t } = useTranslation();
  const options = STEPS.map((step) => ({ value: step, label: t(`plan.steps.${step}`) }));
  return <ChoiceField {...props} options={options} />;
}
