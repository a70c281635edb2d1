import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '../../config/layout';
import type { StoredRecord } from '../../domain/entities';
import { startsMonth, type Book } from '../../domain/pdfExport/book';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStyles } from '../../hooks/useTheme';
import { Photo } from '../photos/Photo';
import { BrandGradient } from '../ui/HeroCard';
import { List } from '../ui/List';
import { Logo } from '../ui/Logo';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionLabel } from '../ui/SectionLabel';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PAPER_RADIUS = 8;

/** The document's content in native views, so that it needs no rendering to be shown. */
export function BookPreview({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { records } = book;
  const countLabel = t('records.count', { count: records.length });
  return (
    <List
      items={records.map((record, index) => ({
        record,
        startsMonth: startsMonth(records, index),
        endsMonth: startsMonth(records, index + 1),
      }))}
      getKey={({ record }) => record.id}
      renderItem={(row) => <Entry {...row} />}
      header={
        <>
          <SectionLabel label={`${t('pdfExport.preview')} · ${countLabel}`} />
          <Cover book={book} />
        </>
      }
    />
  );
}

function Cover({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const styles = useStyles();
  const { child, range, taughtDayCount, subjectCounts } = book;
  const maxCount = subjectCounts[0]?.count ?? 0;
  return (
    <View style={[styles.paper, styles.paperTop, styles.paperBottom]}>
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
        {subjectCounts.map(({ subject, count }) => (
          <Row key={subject}>
            <Text variant="metadata" style={styles.subjectName}>
              {t(`subjects.${subject}`)}
            </Text>
            <Column fills>
              <ProgressBar
                label={t(`subjects.${subject}`)}
                value={count}
                total={maxCount}
                tone={subject}
              />
            </Column>
            <Text variant="metadata" style={styles.subjectCount}>
              {count}
            </Text>
          </Row>
        ))}
      </Column>
    </View>
  );
}

/** Opens its record, so that a typo can be fixed before sharing. */
function Entry(props: { record: StoredRecord; startsMonth: boolean; endsMonth: boolean }) {
  const { record } = props;
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.paper,
        styles.entry,
        props.startsMonth && styles.paperTop,
        props.endsMonth ? styles.paperBottom : styles.joined,
      ]}
    >
      {props.startsMonth && (
        <Text role="heading" variant="cardTitle" color="primary" style={styles.month}>
          {format(record.date, 'monthYear')}
        </Text>
      )}
      <Touchable
        testID="export-entry"
        onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
        style={styles.record}
      >
        <Column fills gap={1}>
          <Text variant="caption" weight="regular" color="secondaryText">
            {format(record.date, 'shortDayMonth')} · {t(`subjects.${record.subject}`)}
          </Text>
          <Text variant="control" weight="semibold">
            {record.title}
          </Text>
          <Text variant="metadata" numberOfLines={6}>
            {record.body}
          </Text>
        </Column>
        {record.photoPath && (
          <Photo photoPath={record.photoPath} size="thumbnail" style={styles.photo} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  paper: {
    marginHorizontal: spacing.smallGap,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  paperTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: PAPER_RADIUS,
    borderTopRightRadius: PAPER_RADIUS,
  },
  paperBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: PAPER_RADIUS,
    borderBottomRightRadius: PAPER_RADIUS,
  },
  // Cancels the list's gap, so that a month's records read as one sheet.
  joined: { marginBottom: -spacing.gap },
  hero: { alignItems: 'center', gap: 4, padding: 20 },
  summary: { padding: spacing.gutter },
  subjectName: { width: '32%' },
  subjectCount: { minWidth: 26, textAlign: 'right' },
  entry: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  record: { flexDirection: 'row', gap: spacing.gap },
  month: {
    paddingTop: spacing.gutter,
    paddingBottom: 4,
    borderBottomWidth: 2,
    borderBottomColor: colors.tones.primary.tint,
  },
  photo: { width: 76, height: 64, borderRadius: PAPER_RADIUS },
}));
