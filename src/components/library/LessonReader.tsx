import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LessonPosition } from '../../domain/library/catalog';
import { useLessonContent } from '../../hooks/library/useLessonContent';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../hooks/useStore';
import { SubjectTag } from '../subjects';
import { OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Header';
import { ListRow, RowGroup } from '../ui/ListRow';
import { ScrollScreen } from '../ui/Screen';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AddToPlanButton } from './AddToPlanButton';
import { AttachmentRow } from './AttachmentRow';
import { LessonMarkdown } from './LessonMarkdown';

interface LessonReaderProps {
  position: LessonPosition;
  onOpenLesson: (itemId: string) => void;
}

export function LessonReader({ position, onOpenLesson }: LessonReaderProps) {
  const { item, module, index } = position;
  const { t } = useTranslation();
  const { content, error, retry } = useLessonContent(item);
  const isStored = useAppSelector((state) => item.id in state.library.offlineLessons);
  const previousItem = module.lessons[index - 1];
  const nextItem = module.lessons[index + 1];
  const attachments = content?.files.filter(({ kind }) => kind === 'attachment') ?? [];

  // Two buttons with large text do not fit on one line, so the next lesson follows the text.
  const hasNextButton = !useIsLargeText() && nextItem !== undefined;

  const footer = (
    <Row align="stretch">
      <AddToPlanButton
        variant={hasNextButton ? 'secondary' : 'primary'}
        source={{ title: item.lessonTitle, subject: item.subject, lessons: [item] }}
        style={styles.footerButton}
      />
      {hasNextButton && (
        <Button
          label={t('library.nextLesson')}
          style={styles.footerButton}
          onPress={() => onOpenLesson(nextItem.id)}
        />
      )}
    </Row>
  );

  return (
    <ScrollScreen header={<StackHeader title={module.name} />} footer={footer}>
      {!content && <OfflineBanner message={t('library.lessonNotStored')} />}
      <Row wraps justify="space-between">
        <Row wraps style={styles.position}>
          <SubjectTag subject={item.subject} />
          <Text variant="metadata" color="secondaryText">
            {t('library.lessonPosition', { number: index + 1, total: module.lessons.length })}
          </Text>
        </Row>
        {isStored && (
          <Tag tone="success" icon="checkmark-circle" label={t('library.availableOffline')} />
        )}
      </Row>
      <Text role="heading" variant="title">
        {item.lessonTitle}
      </Text>
      {content && <LessonMarkdown content={content} />}
      {!content && (error ? <ErrorState error={error} onRetry={retry} /> : <LessonSkeleton />)}
      {attachments.length > 0 && (
        <RowGroup>
          {attachments.map((file) => (
            <AttachmentRow key={file.reference} itemId={item.id} file={file} />
          ))}
        </RowGroup>
      )}
      {nextItem && !hasNextButton && (
        <Button
          variant="secondary"
          label={t('library.nextLesson')}
          onPress={() => onOpenLesson(nextItem.id)}
        />
      )}
      {previousItem && (
        <RowGroup>
          <ListRow
            icon="arrow-back"
            tone="other"
            title={t('library.previousLesson')}
            subtitle={previousItem.lessonTitle}
            hasChevron={false}
            onPress={() => onOpenLesson(previousItem.id)}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

export function LessonSkeleton() {
  return (
    <SkeletonList count={1}>
      <Column>
        <Skeleton height={180} />
        <Skeleton height={16} />
        <Skeleton height={16} />
        <Skeleton width="70%" height={16} />
      </Column>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  position: { flexShrink: 1 },
  footerButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});
