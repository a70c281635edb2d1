import type { ReactNode } from 'react';
import { radii } from '../../config/layout';
import type { PlanDay } from '../../domain/plan/views';
import { useDayLabel } from '../../hooks/plan/useDayLabel';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { Touchable } from '../ui/Touchable';

/** Seven cells share a row, so their text grows less than the rest. */
export const MAX_CELL_FONT_SCALE = 1.3;

export interface DateSelectionProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** A day of the week's strip or of the month: filled today, outlined when selected. */
export function DayCell(props: DateSelectionProps & { day: PlanDay; children: ReactNode }) {
  const { day, selectedDate, onSelectDate, children } = props;
  const styles = useStyles();
  const describeDay = useDayLabel();
  const isToday = day.date === useToday();
  const isSelected = day.date === selectedDate;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeDay(day)}
      onPress={() => onSelectDate(day.date)}
      style={[
        styles.cell,
        day.isDayOff && styles.dayOff,
        isSelected && styles.selected,
        isToday && styles.today,
      ]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 48,
    paddingVertical: 3,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  dayOff: { backgroundColor: colors.background },
  selected: { borderColor: colors.primary },
  today: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
