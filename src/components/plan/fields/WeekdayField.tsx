import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { radii, sizes } from '../../../config/layout';
import { toggleValue } from '../../../domain/arrays';
import { getWeekRange } from '../../../domain/dateRanges';
import { getWeekday, listDates } from '../../../domain/plan/calendar';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { createStyles } from '../../../hooks/useTheme';
import { useToday } from '../../../hooks/useToday';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ControlProps } from '../../ui/TextField';
import { Touchable } from '../../ui/Touchable';
import { MAX_CELL_FONT_SCALE } from '../DayCell';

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

const useStyles = createStyles((colors) => ({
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
