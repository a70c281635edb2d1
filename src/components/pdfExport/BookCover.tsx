import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/layout';
import type { Book } from '../../domain/pdfExport/book';
import type { Subject } from '../../generated/api';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { BrandGradient } from '../ui/HeroCard';
import { Logo } from '../ui/Logo';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BookPage } from './BookPage';

export function BookCover({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const { child, range, taughtDayCount, subjectCounts } = book;

  return (
    <BookPage hasTop hasBottom>
      <BrandGradient style={styles.hero}>
        <Logo size={44} />
        <Text variant="section" color="onBrandSecondary" isCentered>
          {t('pdfExport.document.title')}
        </Text>
        <Text role="heading" variant="title" color="onBrand" isCentered>
          {child.name}
        </Text>
        <Text variant="metadata" color="onBrandSecondary" isCentered>
          {t(`stages.${child.stage}`)} · {formatRange(range)}
        </Text>
      </BrandGradient>
      <Column gap={6} style={styles.summary}>
        <Text variant="control" weight="semibold">
          {taughtDayCount} {t('records.summary.taughtDays', { count: taughtDayCount })}
        </Text>
        {subjectCounts.map((entry) => (
          <SubjectBar key={entry.subject} {...entry} maxCount={subjectCounts[0]?.count ?? 0} />
        ))}
      </Column>
    </BookPage>
  );
}

function SubjectBar(props: { subject: Subject; count: number; maxCount: number }) {
  const { subject, count, maxCount } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const label = t(`subjects.${subject}`);
  return (
    <Row>
      <Text variant="metadata" style={{ width: isLargeText ? '58%' : '34%' }}>
        {label}
      </Text>
      <Column fills>
        <ProgressBar label={label} value={count} total={maxCount} tone={subject} />
      </Column>
      <Text variant="metadata" style={styles.count}>
        {count}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 4, padding: 20 },
  summary: { padding: spacing.gutter },
  count: { minWidth: 26, textAlign: 'right' },
});
