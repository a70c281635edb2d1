import { useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../config/layout';
import { getWeekday } from '../../domain/plan/calendar';
import { buildWeek } from '../../domain/plan/views';
import { useMoveEntries } from '../../hooks/plan/usePlanActions';
import { useWeekDrag } from '../../hooks/plan/useWeekDrag';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectPlanIndex } from '../../store/planSelectors';
import { Toolbar } from '../ui/Screen';
import { PlanChildFilter } from './ChildFilter';
import type { DateSelectionProps } from './DayCell';
import { EmptyWeekPrompt } from './EmptyWeekPrompt';
import { DraggedCard } from './WeekCard';
import { WeekColumn } from './WeekColumn';
import { WeekStrip } from './WeekStrip';

/** On a phone of 390 points, two columns and the edge of a third. */
const COLUMN_WIDTH = 168;
const MAX_COLUMN_SCALE = 1.6;

export function WeekView({ selectedDate, onSelectDate }: DateSelectionProps) {
  const today = useToday();
  const index = useAppSelector(selectPlanIndex);
  const moveEntries = useMoveEntries();
  const days = useMemo(() => buildWeek(index, selectedDate, today), [index, selectedDate, today]);
  const { fontScale } = useWindowDimensions();
  const width = COLUMN_WIDTH * Math.min(Math.max(1, fontScale), MAX_COLUMN_SCALE);
  const columnPitch = width + spacing.smallGap;
  const contentWidthRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function findEntry(itemId: string | null) {
    return days.flatMap((day) => day.entries).find(({ item }) => item.id === itemId);
  }

  function dropItem(itemId: string, dayIndex: number) {
    const entry = findEntry(itemId);
    const day = days[dayIndex];
    if (entry && day) void moveEntries([entry], day.date);
  }

  const { weekRef, stripRef, columnsRef, scrollHandler, draggedCardStyle, ...drag } = useWeekDrag(
    columnPitch,
    dropItem,
  );
  const draggedEntry = findEntry(drag.draggedItemId);

  function scrollToDate(date: string, animated: boolean) {
    columnsRef.current?.scrollTo({ x: (getWeekday(date) - 1) * columnPitch, animated });
  }

  /** On a new width only: a banner changes the height, and must not scroll the columns back. */
  function revealSelectedDate(contentWidth: number) {
    if (contentWidth !== contentWidthRef.current) scrollToDate(selectedDate, false);
    contentWidthRef.current = contentWidth;
  }

  function selectDate(date: string) {
    onSelectDate(date);
    scrollToDate(date, !isMotionReduced);
  }

  return (
    <View ref={weekRef} collapsable={false} style={styles.week}>
      <Toolbar>
        <PlanChildFilter />
        <WeekStrip
          days={days}
          stripRef={stripRef}
          dropIndex={drag.dropIndex}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
        />
        {days.every((day) => day.entries.length === 0) && <EmptyWeekPrompt date={selectedDate} />}
      </Toolbar>
      <Animated.ScrollView
        ref={columnsRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={scrollHandler}
        onContentSizeChange={revealSelectedDate}
        style={styles.week}
        contentContainerStyle={styles.columns}
      >
        {days.map((day, dayIndex) => (
          <WeekColumn key={day.date} day={day} dayIndex={dayIndex} width={width} {...drag} />
        ))}
      </Animated.ScrollView>
      <Animated.View aria-hidden style={[styles.draggedCard, { width }, draggedCardStyle]}>
        {draggedEntry && <DraggedCard entry={draggedEntry} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1 },
  columns: { gap: spacing.smallGap, paddingHorizontal: spacing.gutter },
  draggedCard: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
