import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LEARNING_STYLE_LENGTH, MAX_NAME_LENGTH } from '../../config/limits';
import { calculateAge, getYear } from '../../domain/dates';
import { STAGES } from '../../domain/entities';
import type { useChildForm } from '../../hooks/children/useChildForm';
import { useToday } from '../../hooks/useToday';
import { Banner } from '../ui/Banner';
import { DateField } from '../ui/DateField';
import { FieldRow } from '../ui/FieldRow';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';

const TYPICAL_AGE_YEARS = 7;

export function ChildFields({ form }: Pick<ReturnType<typeof useChildForm>, 'form'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = form;
  const birthDate = useWatch({ control, name: 'birthDate' });
  const age = birthDate && birthDate <= today ? calculateAge(birthDate, today) : null;

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('children.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        lengthLimit={MAX_NAME_LENGTH}
      />
      <FieldRow>
        <DateField
          control={control}
          name="birthDate"
          label={t('children.form.birthDate')}
          hint={age === null ? undefined : t('children.age', { count: age })}
          initialDate={`${getYear(today) - TYPICAL_AGE_YEARS}-01-01`}
          maximumDate={today}
        />
        <SelectField
          control={control}
          name="stage"
          label={t('children.form.stage')}
          options={STAGES.map((stage) => ({ value: stage, label: t(`stages.${stage}`) }))}
        />
      </FieldRow>
      <TextField
        control={control}
        name="interests"
        label={t('children.form.interests')}
        placeholder={t('children.form.interestsPlaceholder')}
        hint={t('children.form.interestsHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('learningStyle')}
      />
      <TextField
        control={control}
        name="learningStyle"
        label={t('children.form.learningStyle')}
        placeholder={t('children.form.learningStylePlaceholder')}
        multiline
        lengthLimit={MAX_LEARNING_STYLE_LENGTH}
      />
      <Banner tone="primary" icon="shield-checkmark" message={t('children.form.consent')} />
    </>
  );
}
