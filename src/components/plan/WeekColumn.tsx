import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radii, spacing } from '../../config/layout';
import type { PlanDay } from '../../domain/plan/views';
import type { WeekDrag } from '../../hooks/plan/useWeekDrag';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { SectionLabel } from '../ui/SectionLabel';
import { Tag } from '../ui/Tag';
import { AddItemButton } from './AddItemButton';
import { DropHighlight, type DropTargetProps } from './DropHighlight';
import { WeekCard } from './WeekCard';

type WeekColumnProps = DropTargetProps &
  Pick<WeekDrag, 'draggedItemId' | 'createGesture'> & { day: PlanDay; width: number };

export function WeekColumn(props: WeekColumnProps) {
  const { day, width, draggedItemId, createGesture, ...dropTarget } = props;
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const styles = useStyles();
  const isToday = day.date === useToday();
  const label = `${format(day.date, 'shortWeekday')} ${format(day.date, 'day')}`;

  return (
    <View testID={`week-column-${day.date}`} style={[styles.column, { width }]}>
      <SectionLabel
        label={isToday ? `${label} · ${t('common.today')}` : label}
        color={isToday ? 'primary' : 'secondaryText'}
      />
      <View style={styles.body}>
        <ScrollView
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        >
          {day.isDayOff && <Tag icon="cafe-outline" label={t('plan.dayOff')} />}
          {day.entries.map((entry) => (
            <GestureDetector key={entry.item.id} gesture={createGesture(entry.item.id)}>
              <View collapsable={false} style={styles.slot}>
                {/* Collapsable, it would reparent the touched card when its opacity changes. */}
                <View collapsable={false} style={entry.item.id === draggedItemId && styles.hidden}>
                  <WeekCard entry={entry} />
                </View>
              </View>
            </GestureDetector>
          ))}
          <AddItemButton date={day.date} />
        </ScrollView>
        <DropHighlight {...dropTarget} inset={-3} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: { gap: spacing.smallGap },
  body: { flex: 1 },
  cards: { gap: spacing.smallGap, paddingBottom: spacing.gutter },
  slot: { borderRadius: radii.button, backgroundColor: colors.track },
  hidden: { opacity: 0 },
}));
