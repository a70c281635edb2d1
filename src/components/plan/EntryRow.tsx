import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { radii, sizes, spacing } from '../../config/layout';
import type { PlanEntry } from '../../domain/plan/entries';
import type { Subject } from '../../generated/api';
import { useEntryLabels } from '../../hooks/plan/useEntryLabels';
import { useOpenEntry } from '../../hooks/plan/usePlanActions';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStyles } from '../../hooks/useTheme';
import { SUBJECT_ICONS } from '../subjects';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EntryMenu } from './EntryMenu';
import { FailedSyncTag } from './FailedSyncTag';
import { LibraryLink } from './LibraryLink';

const TITLE_COLORS = { done: 'secondaryText', overdue: 'danger', pending: 'text' } as const;

function EntryRowContent({ entry }: { entry: PlanEntry }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const openEntry = useOpenEntry();
  const { status, stepLabel, overdueLabel, accessibleLabel, accessibleHint } =
    useEntryLabels(entry);
  const { item, lesson, unit, child } = entry;
  const isOverdue = status === 'overdue';

  return (
    <Card testID="plan-item" style={[styles.card, isOverdue && styles.overdueCard]}>
      <Row gap={0}>
        <Touchable
          aria-label={overdueLabel ? `${accessibleLabel}, ${overdueLabel}` : accessibleLabel}
          accessibilityHint={accessibleHint}
          onPress={() => openEntry(entry)}
          style={styles.content}
        >
          {!isCompact && <EntryTile subject={unit.subject} isOverdue={isOverdue} />}
          <Column fills gap={1}>
            <Text variant="cardTitle" color={TITLE_COLORS[status]} numberOfLines={3}>
              {lesson.title}
            </Text>
            <Text
              variant="metadata"
              color={isOverdue ? 'danger' : 'secondaryText'}
              numberOfLines={3}
            >
              {stepLabel} · {unit.title} · {child.name}
            </Text>
            {overdueLabel && (
              <Text variant="metadata" weight="medium" color="danger">
                {overdueLabel}
              </Text>
            )}
            <FailedSyncTag entityId={item.id} />
          </Column>
          {status === 'done' ? (
            <Icon name="checkmark-circle" size={28} color="success" />
          ) : (
            <View style={[styles.ring, isOverdue && styles.overdueRing]} />
          )}
        </Touchable>
        {/* The key closes the menu when the list recycles this row for another item. */}
        <EntryMenu key={item.id} entry={entry} />
      </Row>
      <LibraryLink
        lesson={lesson}
        inset={spacing.cardPadding + (isCompact ? 0 : sizes.tile + spacing.gap)}
      />
    </Card>
  );
}

function EntryTile({ subject, isOverdue }: { subject: Subject; isOverdue: boolean }) {
  const styles = useStyles();
  if (!isOverdue) return <IconTile icon={SUBJECT_ICONS[subject]} tone={subject} />;
  return (
    <View style={styles.overdueTile}>
      <Icon name="alert-circle" size={22} color="danger" />
    </View>
  );
}

// Entries are rebuilt after every change, but an unchanged one holds the same entities.
export const EntryRow = memo(EntryRowContent, (previous, next) =>
  shallowEqual(previous.entry, next.entry),
);

const useStyles = createStyles((colors) => ({
  card: { gap: 0, padding: 0 },
  overdueCard: { borderColor: colors.dangerBorder, backgroundColor: colors.tones.danger.tint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.cardPadding,
    paddingVertical: spacing.gap,
  },
  overdueTile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  ring: {
    width: 26,
    height: 26,
    marginHorizontal: 1,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  overdueRing: { borderColor: colors.danger },
}));
