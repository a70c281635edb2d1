import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/layout';
import type { StoredRecord } from '../../domain/entities';
import { buildExcerpt } from '../../domain/text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../hooks/useStore';
import { selectTables } from '../../store/entitySelectors';
import { Photo } from '../photos/Photo';
import { SubjectTag } from '../subjects';
import { SyncStatusTag } from '../sync/SyncStatusTag';
import { Card } from '../ui/Card';
import { HighlightedText } from '../ui/HighlightedText';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface RecordCardProps {
  record: StoredRecord;
  foldedQuery: string;
}

export const RecordCard = memo(function RecordCard({ record, foldedQuery }: RecordCardProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const childName = useAppSelector(
    (state) => selectTables(state).children.get(record.childId)?.name,
  );
  return (
    <Card
      testID="record-card"
      onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
    >
      <Row gap={spacing.gap} align="flex-start">
        <Column fills gap={5}>
          <Row wraps gap={6}>
            <SubjectTag subject={record.subject} />
            <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.child}>
              {childName}
            </Text>
            <SyncStatusTag entityId={record.id} />
          </Row>
          <HighlightedText
            variant="cardTitle"
            numberOfLines={2}
            text={record.title}
            foldedQuery={foldedQuery}
          />
          <HighlightedText
            variant="metadata"
            color="secondaryText"
            numberOfLines={2}
            text={buildExcerpt(record.body, foldedQuery)}
            foldedQuery={foldedQuery}
          />
        </Column>
        {record.photoPath && !isLargeText && (
          <Photo photoPath={record.photoPath} size="thumbnail" style={styles.thumbnail} />
        )}
      </Row>
      {record.photoPath && isLargeText && (
        <Photo photoPath={record.photoPath} size="thumbnail" style={styles.wideThumbnail} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // `minWidth`, because Yoga ignores the `flexBasis` of a row's only flexible child.
  child: { flex: 1, minWidth: 48, marginLeft: 2 },
  wideThumbnail: { height: 140 },
  thumbnail: { width: 84, height: 92 },
});
