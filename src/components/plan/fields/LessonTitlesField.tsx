import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseLessonTitles } from '../../../domain/plan/units';
import { TextField, type ControlProps } from '../../ui/TextField';

export function LessonTitlesField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & { autoFocus?: boolean },
) {
  const { t } = useTranslation();
  const { field } = useController(props);
  const count = parseLessonTitles(field.value).length;
  return (
    <TextField
      {...props}
      multiline
      style={styles.input}
      label={t('plan.lessons.title')}
      placeholder={t('plan.lessons.placeholder')}
      hint={count > 0 ? t('plan.lessons.count', { count }) : t('plan.lessons.hint')}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 180 } });
