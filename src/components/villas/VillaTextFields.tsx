import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { MAX_DESCRIPTION_LENGTH } from '../../domain/villas/forms';
import { TextField } from '../ui/TextField';

interface VillaTextFieldsProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  nameField: Path<Values>;
  nameLabel: string;
  descriptionField: Path<Values>;
}

/** A villa's name and public description, in an application and in the villa's editor. */
export function VillaTextFields<Values extends FieldValues, Output>(
  props: VillaTextFieldsProps<Values, Output>,
) {
  const { form, nameField, nameLabel, descriptionField } = props;
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name={nameField}
        label={nameLabel}
        lengthLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus(descriptionField)}
      />
      <TextField
        control={form.control}
        name={descriptionField}
        label={t('villas.form.description')}
        hint={t('villas.form.descriptionHint')}
        lengthLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
