import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/layout';
import { buildDay } from '../../domain/plan/views';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectPlanIndex } from '../../store/planSelectors';
import { List } from '../ui/List';
import { Text } from '../ui/Text';
import { AddItemButton } from './AddItemButton';
import { PlanChildFilter } from './ChildFilter';
import type { DateSelectionProps } from './DayCell';
import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import { MonthCalendar } from './MonthCalendar';

export function MonthView(selection: DateSelectionProps) {
  const { selectedDate } = selection;
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const { sync } = useRuntime();
  const today = useToday();
  const index = useAppSelector(selectPlanIndex);
  const day = useMemo(() => buildDay(index, selectedDate, today), [index, selectedDate, today]);
  const dateLabel = format(selectedDate, 'weekdayDayMonth');

  return (
    <List
      items={day.entries}
      getKey={(entry) => entry.item.id}
      renderItem={(entry) => <EntryRow entry={entry} />}
      header={
        <>
          <PlanChildFilter />
          <MonthCalendar {...selection} />
          <DayHeader day={day} label={dateLabel} />
        </>
      }
      empty={
        <Text color="secondaryText" style={styles.emptyDay}>
          {t(day.isDayOff ? 'plan.dayOff' : 'plan.emptyDay')}
        </Text>
      }
      footer={<AddItemButton date={selectedDate} />}
      onRefresh={sync.synchronize}
      bottomPadding={spacing.gutter}
    />
  );
}

const styles = StyleSheet.create({ emptyDay: { paddingBottom: spacing.gap } });
