import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/layout';
import type { SubjectSummary } from '../../domain/library/catalog';
import type { Stage } from '../../generated/api';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SUBJECT_ICONS } from '../subjects';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function SubjectGrid({ stage, subjects }: { stage: Stage; subjects: SubjectSummary[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <Row wraps gap={0} align="stretch" style={styles.grid}>
      {subjects.map(({ subject, modules, lessonCount }) => (
        <View key={subject} style={[styles.cell, { width }]}>
          <Card
            style={styles.card}
            onPress={() => navigation.navigate('LibrarySubject', { stage, subject })}
          >
            <IconTile icon={SUBJECT_ICONS[subject]} tone={subject} size={40} />
            <Column gap={2}>
              <Text variant="cardTitle">{t(`subjects.${subject}`)}</Text>
              <Text variant="caption" weight="regular" color="secondaryText">
                {t('library.moduleCount', { count: modules.length })} ·{' '}
                {t('library.lessonCount', { count: lessonCount })}
              </Text>
            </Column>
          </Card>
        </View>
      ))}
    </Row>
  );
}

export function SubjectGridSkeleton() {
  const card = (
    <Card style={styles.card}>
      <Skeleton width={sizes.tile} height={sizes.tile} />
      <Skeleton width="60%" height={14} />
      <Skeleton width="85%" />
    </Card>
  );
  return (
    <SkeletonList count={3}>
      <Row gap={spacing.gap}>
        {card}
        {card}
      </Row>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.gap / 2 },
  cell: { padding: spacing.gap / 2 },
  card: { flexGrow: 1 },
});
