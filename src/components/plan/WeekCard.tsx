import { View } from 'react-native';
import { radii, spacing } from '../../config/layout';
import type { PlanEntry } from '../../domain/plan/entries';
import { useEntryLabels } from '../../hooks/plan/useEntryLabels';
import { useOpenEntry } from '../../hooks/plan/usePlanActions';
import { DRAG_HOLD_MS } from '../../hooks/plan/useWeekDrag';
import { createStyles } from '../../hooks/useTheme';
import { SUBJECT_ICONS } from '../subjects';
import { Card } from '../ui/Card';
import { signalImpact } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EntryMenu } from './EntryMenu';
import { FailedSyncTag } from './FailedSyncTag';
import { LibraryLink } from './LibraryLink';

/** Just before the drag starts, so that a hold is felt and its release is not a tap. */
const LONG_PRESS_MS = DRAG_HOLD_MS - 30;

export function WeekCard({ entry }: { entry: PlanEntry }) {
  const styles = useStyles();
  const openEntry = useOpenEntry();
  const { status, accessibleLabel, accessibleHint } = useEntryLabels(entry);
  return (
    <Card testID="plan-item" style={[styles.card, status === 'overdue' && styles.overdueCard]}>
      <Touchable
        aria-label={accessibleLabel}
        accessibilityHint={accessibleHint}
        delayLongPress={LONG_PRESS_MS}
        onLongPress={signalImpact}
        onPress={() => openEntry(entry)}
        style={styles.content}
      >
        <CardContent entry={entry} />
      </Touchable>
      <LibraryLink lesson={entry.lesson} inset={spacing.gap} />
      <View style={styles.menu}>
        <EntryMenu entry={entry} />
      </View>
    </Card>
  );
}

/** The copy of a card that follows the finger. */
export function DraggedCard({ entry }: { entry: PlanEntry }) {
  const styles = useStyles();
  return (
    <Card testID="dragged-item" style={[styles.card, styles.content, styles.draggedCard]}>
      <CardContent entry={entry} />
    </Card>
  );
}

function CardContent({ entry }: { entry: PlanEntry }) {
  const styles = useStyles();
  const { status, stepLabel } = useEntryLabels(entry);
  const { item, lesson, unit, child } = entry;
  const { icon, tone, titleColor } = (
    {
      done: { icon: 'checkmark-circle', tone: 'success', titleColor: 'secondaryText' },
      overdue: { icon: 'alert-circle', tone: 'danger', titleColor: 'danger' },
      pending: { icon: SUBJECT_ICONS[unit.subject], tone: unit.subject, titleColor: 'text' },
    } as const
  )[status];

  return (
    <>
      <Row gap={5} style={styles.step}>
        <Icon name={icon} size={15} color={tone} />
        <Text variant="caption" color={tone} numberOfLines={1}>
          {stepLabel}
        </Text>
      </Row>
      <Text
        variant="control"
        weight="semibold"
        color={titleColor}
        numberOfLines={3}
        style={status === 'done' && styles.doneTitle}
      >
        {lesson.title}
      </Text>
      <Text
        variant="caption"
        weight="regular"
        color={status === 'overdue' ? 'danger' : 'secondaryText'}
        numberOfLines={2}
      >
        {unit.title} · {child.name}
      </Text>
      <FailedSyncTag entityId={item.id} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, padding: 0, borderRadius: radii.button },
  overdueCard: { borderColor: colors.dangerBorder, backgroundColor: colors.tones.danger.tint },
  draggedCard: { borderColor: colors.primary, boxShadow: colors.raisedShadow },
  content: { gap: 4, padding: spacing.gap },
  step: { paddingRight: 20 },
  doneTitle: { textDecorationLine: 'line-through' },
  menu: { position: 'absolute', top: -3, right: -5 },
}));
