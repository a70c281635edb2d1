import { addMonths, parseISO } from 'date-fns';
import { useMemo } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../config/layout';
import { getMonthRange, getWeekRange } from '../../domain/dateRanges';
import { isWithinRange, toDateString } from '../../domain/dates';
import { listDates } from '../../domain/plan/calendar';
import { buildMonth, type PlanDay } from '../../domain/plan/views';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { selectPlanIndex } from '../../store/planSelectors';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DayCell, MAX_CELL_FONT_SCALE, type DateSelectionProps } from './DayCell';
import { PeriodNavigator } from './PeriodNavigator';

export function MonthCalendar(selection: DateSelectionProps) {
  const { selectedDate, onSelectDate } = selection;
  const { format } = useDateFormatter();
  const styles = useStyles();
  const today = useToday();
  const index = useAppSelector(selectPlanIndex);
  const rows = useMemo(() => buildMonth(index, selectedDate, today), [index, selectedDate, today]);

  return (
    <Card style={styles.calendar}>
      <PeriodNavigator
        period="month"
        title={format(selectedDate, 'monthYear')}
        includesToday={isWithinRange(today, getMonthRange(selectedDate))}
        getAdjacentDate={(offset) => toDateString(addMonths(parseISO(selectedDate), offset))}
        onSelectDate={onSelectDate}
      />
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {listDates(getWeekRange(today)).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.slot}
          >
            {format(date, 'narrowWeekday')}
          </Text>
        ))}
      </Row>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} gap={0} align="stretch">
          {row.map((day, cellIndex) => (
            <View key={cellIndex} style={styles.slot}>
              {day && (
                <DayCell day={day} {...selection}>
                  <DaySummary day={day} isToday={day.date === today} />
                </DayCell>
              )}
            </View>
          ))}
        </Row>
      ))}
    </Card>
  );
}

function DaySummary({ day, isToday }: { day: PlanDay; isToday: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = day.status === 'done' ? 'success' : 'primary';
  return (
    <>
      <Text
        variant="control"
        weight="semibold"
        color={isToday ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {Number(day.date.slice(8))}
      </Text>
      {day.entries.length > 0 && (
        <View style={[styles.count, { backgroundColor: colors.tones[tone].tint }]}>
          <Text
            variant="tab"
            weight="semibold"
            color={tone}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {day.entries.length}
          </Text>
        </View>
      )}
      {day.entries.length === 0 && day.isDayOff && (
        <Icon name="cafe-outline" size={14} color={isToday ? 'onPrimary' : 'secondaryText'} />
      )}
      {day.status === 'overdue' && <View testID="overdue-dot" style={styles.overdueDot} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  calendar: { gap: 0, paddingTop: 2, paddingHorizontal: 6, paddingBottom: spacing.smallGap },
  weekdays: { paddingBottom: 4 },
  slot: { flex: 1 },
  count: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  overdueDot: {
    position: 'absolute',
    top: 3,
    right: 2,
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
}));
