import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../config/layout';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FailedSyncTag } from './FailedSyncTag';
import { LessonMenu, type LessonProps } from './LessonMenu';
import { LibraryLink } from './LibraryLink';

const MARKER_SIZE = 32;

export function LessonRow({ progress, lessons }: LessonProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormatter();
  const styles = useStyles();
  const today = useToday();
  const { lesson, itemCount, doneItemCount, nextDate, isDone } = progress;
  // An id, so that the menu closes when the list recycles this row for another lesson.
  const [menuLessonId, setMenuLessonId] = useState<string | null>(null);
  const openMenu = () => setMenuLessonId(lesson.id);
  const isOverdue = nextDate !== null && nextDate < today;
  const details = [
    isOverdue && t('plan.today.overdue'),
    nextDate && formatRelativeDate(nextDate),
    itemCount > 0
      ? t('plan.doneCount', { done: doneItemCount, count: itemCount })
      : t('plan.lessons.unplanned'),
  ];

  return (
    <Card testID="plan-lesson" style={styles.card}>
      <Row gap={0}>
        <Touchable onPress={openMenu} style={styles.content}>
          <View style={[styles.marker, isDone && styles.doneMarker]}>
            {isDone ? (
              <Icon name="checkmark" size={18} color="success" />
            ) : (
              <Text variant="caption" weight="semibold" color="primary" maxFontSizeMultiplier={1.2}>
                {lessons.indexOf(lesson) + 1}
              </Text>
            )}
          </View>
          <Column fills gap={0}>
            <Text weight="medium">{lesson.title}</Text>
            <Text variant="metadata" color={isOverdue ? 'danger' : 'secondaryText'}>
              {details.filter(Boolean).join(' · ')}
            </Text>
            <FailedSyncTag entityId={lesson.id} />
          </Column>
        </Touchable>
        <IconButton
          isPlain
          icon="ellipsis-vertical"
          label={t('plan.optionsFor', { title: lesson.title })}
          onPress={openMenu}
        />
      </Row>
      <LessonMenu
        key={lesson.id}
        progress={progress}
        lessons={lessons}
        isOpen={menuLessonId === lesson.id}
        onClose={() => setMenuLessonId(null)}
      />
      <LibraryLink lesson={lesson} inset={spacing.cardPadding + MARKER_SIZE + spacing.gap} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, padding: 0, marginBottom: -4, borderRadius: radii.button },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.cardPadding,
    paddingVertical: 10,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tones.primary.tint,
  },
  doneMarker: { backgroundColor: colors.tones.success.tint },
}));
