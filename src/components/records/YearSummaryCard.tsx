import Ionicons from '@expo/vector-icons/Ionicons';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { brandColors } from '../../config/colors';
import { spacing } from '../../config/layout';
import type { StoredRecord } from '../../domain/entities';
import { summarizeSchoolYear } from '../../domain/records/summary';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToday } from '../../hooks/useToday';
import { ExportPdfButton } from '../pdfExport/ExportPdfButton';
import { HeroCard } from '../ui/HeroCard';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface YearSummaryCardProps {
  records: StoredRecord[];
  exportChildId: string | null;
}

export function YearSummaryCard({ records, exportChildId }: YearSummaryCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const summary = useMemo(() => summarizeSchoolYear(records, today), [records, today]);

  return (
    <HeroCard watermark="journal">
      <Row justify="space-between">
        <Text variant="section" color="onBrandSecondary">
          {t('records.schoolYear', { year: summary.year })}
        </Text>
        <ExportPdfButton childId={exportChildId} />
      </Row>
      <View style={isLargeText ? undefined : styles.statistics}>
        <Statistic count={summary.recordCount} name="records" />
        <Statistic count={summary.taughtDayCount} name="taughtDays" />
        <Statistic count={summary.streakDayCount} name="streak" />
      </View>
    </HeroCard>
  );
}

function Statistic({ count, name }: { count: number; name: 'records' | 'taughtDays' | 'streak' }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={isLargeText ? styles.inlineStatistic : styles.statistic}>
      <Row gap={4}>
        {name === 'streak' && (
          <Ionicons aria-hidden name="flame" size={18} color={brandColors.accent} />
        )}
        <Text variant="heading" weight="bold" color="onBrand">
          {count}
        </Text>
      </Row>
      <Text variant="metadata" color="onBrandSecondary">
        {t(`records.summary.${name}`, { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: spacing.smallGap },
  statistic: { flexGrow: 1, flexShrink: 1 },
  inlineStatistic: { flexDirection: 'row', alignItems: 'center', gap: spacing.smallGap },
});
