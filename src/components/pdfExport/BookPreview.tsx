import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import type { StoredRecord } from '../../domain/entities';
import { startsMonth, type Book } from '../../domain/pdfExport/book';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyles } from '../../hooks/useTheme';
import { Photo } from '../photos/Photo';
import { List } from '../ui/List';
import { SectionLabel } from '../ui/SectionLabel';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BookCover } from './BookCover';
import { BookPage, PAGE_RADIUS } from './BookPage';

/** The document's content in native views, so that it needs no rendering to be shown. */
export function BookPreview({ book, header }: { book: Book; header?: ReactNode }) {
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
      bottomPadding={spacing.smallGap}
      header={
        <>
          {header}
          <SectionLabel label={`${t('pdfExport.preview')} · ${countLabel}`} />
          <BookCover book={book} />
        </>
      }
    />
  );
}

/** Opens its record, so that a typo can be fixed before sharing. */
function Entry(props: { record: StoredRecord; startsMonth: boolean; endsMonth: boolean }) {
  const { record } = props;
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <BookPage
      hasTop={props.startsMonth}
      hasBottom={props.endsMonth}
      style={[styles.entry, !props.endsMonth && styles.joined]}
    >
      {props.startsMonth && (
        <Text role="heading" variant="cardTitle" color="primary" style={styles.month}>
          {format(record.date, 'monthYear')}
        </Text>
      )}
      <Touchable
        testID="export-entry"
        onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
        style={[styles.record, isLargeText && styles.stackedRecord]}
      >
        <Column fills={!isLargeText} gap={1}>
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
    </BookPage>
  );
}

const useStyles = createStyles((colors) => ({
  // Cancels the list's gap, so that a month's records read as one page.
  joined: { marginBottom: -spacing.gap },
  entry: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  record: { flexDirection: 'row', gap: spacing.gap },
  stackedRecord: { flexDirection: 'column' },
  month: {
    paddingTop: spacing.gutter,
    paddingBottom: 4,
    borderBottomWidth: 2,
    borderBottomColor: colors.tones.primary.tint,
  },
  photo: { width: 76, height: 64, borderRadius: PAGE_RADIUS },
}));
