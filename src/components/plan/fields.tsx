import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../config/layout';
import { getWeekRange } from '../../domain/dateRanges';
import { getWeekday, listDates } from '../../domain/plan/calendar';
import { STEPS } from '../../domain/plan/entries';
import { parseLessonTitles } from '../../domain/plan/units';
import type { Step } from '../../generated/api';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { selectActiveChildren } from '../../store/entitySelectors';
import { ChildSelector } from '../children/ChildSelector';
import { useSubjectOptions } from '../subjects';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { SelectField } from '../ui/SelectField';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField, type ControlProps } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { ChildFilter } from './ChildFilter';
import { MAX_CELL_FONT_SCALE } from './DayCell';

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((entry) => entry !== value) : [...values, value];
}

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

/** One child, or null for the family. */
export function ChildScopeField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output>,
) {
  const { field } = useController(props);
  return <ChildFilter value={field.value} onChange={field.onChange} />;
}

export function SubjectField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output>,
) {
  const { t } = useTranslation();
  return <SelectField {...props} label={t('records.form.subject')} options={useSubjectOptions()} />;
}

/** One step, or several when the field's value is an array. */
export function StepField<Values extends FieldValues, Output>(props: ControlProps<Values, Output>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController(props);
  const value: Step | Step[] = field.value;
  const allowsMultiple = Array.isArray(value);
  return (
    <Field
      label={t(allowsMultiple ? 'plan.form.steps' : 'plan.form.step')}
      errorCode={fieldState.error?.message}
    >
      <View style={styles.chips}>
        {STEPS.map((step) => (
          <Chip
            key={step}
            role={allowsMultiple ? 'checkbox' : 'radio'}
            label={t(`plan.steps.${step}`)}
            isSelected={[value].flat().includes(step)}
            onPress={() => field.onChange(allowsMultiple ? toggleValue(value, step) : step)}
          />
        ))}
      </View>
    </Field>
  );
}

export function WeekdayField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output>,
) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const styles = useStyles();
  const dates = listDates(getWeekRange(useToday()));
  const { field, fieldState } = useController(props);
  const weekdays: number[] = field.value;
  return (
    <Field label={t('plan.form.weekdays')} errorCode={fieldState.error?.message}>
      <Row gap={4}>
        {dates.map((date) => {
          const isSelected = weekdays.includes(getWeekday(date));
          return (
            <Touchable
              key={date}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={format(date, 'weekday')}
              onPress={() => field.onChange(toggleValue(weekdays, getWeekday(date)))}
              style={[styles.weekday, isSelected && styles.selectedWeekday]}
            >
              <Text
                variant="caption"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              >
                {format(date, 'shortWeekday')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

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
      numberOfLines={8}
      label={t('plan.lessons.title')}
      placeholder={t('plan.lessons.placeholder')}
      hint={count > 0 ? t('plan.lessons.count', { count }) : t('plan.lessons.hint')}
    />
  );
}

const useStyles = createStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.smallGap },
  weekday: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedWeekday: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
