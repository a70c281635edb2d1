import Ionicons from '@expo/vector-icons/Ionicons';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { brandColors } from '../../config/colors';
import type { StoredRecord } from '../../domain/entities';
import { summarizeSchoolYear } from '../../domain/records/summary';
import { useToday } from '../../hooks/useToday';
import { ExportPdfButton } from '../pdfExport/ExportPdfButton';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function YearSummaryCard({ records }: { records: StoredRecord[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const summary = useMemo(() => summarizeSchoolYear(records, today), [records, today]);
  return (
    <HeroCard watermark="journal">
      <Row justify="space-between" wraps>
        <Text variant="section" color="onBrandSecondary">
          {t('records.schoolYear', { year: summary.year })}
        </Text>
        <ExportPdfButton />
      </Row>
      <Row align="flex-start">
        <Statistic count={summary.recordCount} name="records" />
        <Statistic count={summary.taughtDayCount} name="taughtDays" />
        <Statistic count={summary.streakDayCount} name="streak" />
      </Row>
    </HeroCard>
  );
}

function Statistic({ count, name }: { count: number; name: 'records' | 'taughtDays' | 'streak' }) {
  const { t } = useTranslation();
  return (
    <Column accessible fills gap={0}>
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
    </Column>
  );
}
