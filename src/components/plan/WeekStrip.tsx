import { View } from 'react-native';
import { radii, spacing } from '../../config/layout';
import { getWeekRange } from '../../domain/dateRanges';
import { getYear, isWithinRange, shiftDate } from '../../domain/dates';
import type { PlanDay } from '../../domain/plan/views';
import type { WeekDrag } from '../../hooks/plan/useWeekDrag';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DayCell, MAX_CELL_FONT_SCALE, type DateSelectionProps } from './DayCell';
import { DropHighlight } from './DropHighlight';
import { PeriodNavigator } from './PeriodNavigator';

type WeekStripProps = DateSelectionProps &
  Pick<WeekDrag, 'stripRef' | 'dropIndex'> & { days: PlanDay[] };

export function WeekStrip({ days, stripRef, dropIndex, ...selection }: WeekStripProps) {
  const { selectedDate, onSelectDate } = selection;
  const { format } = useDateFormatter();
  const styles = useStyles();
  const today = useToday();
  const week = getWeekRange(selectedDate);

  function formatWeek(): string {
    const { startDate, endDate } = week;
    const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    const start = format(startDate, isOneMonth ? 'day' : 'shortDayMonth');
    if (getYear(endDate) !== getYear(today)) return `${start} – ${format(endDate, 'shortDate')}`;
    return `${start} – ${format(endDate, isOneMonth ? 'dayMonth' : 'shortDayMonth')}`;
  }

  return (
    <Card style={styles.card}>
      <PeriodNavigator
        period="week"
        title={formatWeek()}
        includesToday={isWithinRange(today, week)}
        getAdjacentDate={(offset) => {
          const adjacentWeek = getWeekRange(shiftDate(selectedDate, 7 * offset));
          return isWithinRange(today, adjacentWeek) ? today : adjacentWeek.startDate;
        }}
        onSelectDate={onSelectDate}
      />
      <View ref={stripRef} collapsable={false} style={styles.strip}>
        {days.map((day, dayIndex) => {
          const isToday = day.date === today;
          return (
            <View key={day.date} style={styles.slot}>
              <DayCell day={day} {...selection}>
                <Text
                  variant="caption"
                  color={isToday ? 'onPrimary' : 'secondaryText'}
                  maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                >
                  {format(day.date, 'shortWeekday')}
                </Text>
                <Text
                  variant="cardTitle"
                  color={isToday ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                >
                  {format(day.date, 'day')}
                </Text>
                <View style={[styles.dot, day.status && styles[isToday ? 'today' : day.status]]} />
              </DayCell>
              <DropHighlight dayIndex={dayIndex} dropIndex={dropIndex} inset={0} />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, paddingTop: 0, paddingHorizontal: 6, paddingBottom: spacing.smallGap },
  strip: { flexDirection: 'row' },
  slot: { flex: 1 },
  dot: { width: 6, height: 6, marginBottom: 2, borderRadius: radii.round },
  done: { backgroundColor: colors.success },
  overdue: { backgroundColor: colors.danger },
  pending: { backgroundColor: colors.primary },
  today: { backgroundColor: colors.onPrimary },
}));
