import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookPreview } from '../../components/pdfExport/BookPreview';
import { ExportFilters } from '../../components/pdfExport/ExportFilters';
import { ExportFooter } from '../../components/pdfExport/ExportFooter';
import { RecordsIllustration } from '../../components/records/RecordsIllustration';
import { Banner } from '../../components/ui/Banner';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { Screen, ScrollScreen, Toolbar } from '../../components/ui/Screen';
import { getSchoolYearRange, getYear } from '../../domain/dates';
import { buildBooks, MAX_EXPORT_RECORD_COUNT } from '../../domain/pdfExport/book';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectChildrenWithHistory, selectRecords } from '../../store/entitySelectors';

export function PdfExportScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const records = useAppSelector(selectRecords);
  const children = useAppSelector(selectChildrenWithHistory);
  const [childId, setChildId] = useState(records[0]?.childId);
  const [range, setRange] = useState(getSchoolYearRange(getYear(today)));
  const [partIndex, setPartIndex] = useState(0);
  const child = children.find(({ id }) => id === childId) ?? children[0];
  const books = useMemo(
    () => (child ? buildBooks(records, child, range) : []),
    [child, range, records],
  );
  const book = books[partIndex] ?? books[0];

  const header = (
    <>
      <StackHeader title={t('pdfExport.title')} />
      <Toolbar>
        {child && (
          <ExportFilters
            childOptions={children}
            child={child}
            range={range}
            onChangeChild={setChildId}
            onChangeRange={setRange}
          />
        )}
      </Toolbar>
    </>
  );

  if (!book) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<RecordsIllustration />}
          title={t('pdfExport.empty.title')}
          message={t('pdfExport.empty.message')}
        />
      </ScrollScreen>
    );
  }

  // Choosing another book scrolls the preview to its cover and cancels an export in progress.
  const bookKey = [book.child.id, range.startDate, range.endDate, book.partNumber].join();
  const total = books.length;
  return (
    <Screen header={header}>
      {total > 1 && (
        <Toolbar>
          <Banner
            tone="primary"
            icon="documents-outline"
            message={t('pdfExport.partsMessage', { limit: MAX_EXPORT_RECORD_COUNT, total })}
          />
          <ChipRow>
            {books.map(({ partNumber }, index) => (
              <Chip
                key={partNumber}
                role="radio"
                label={t('pdfExport.part', { number: partNumber, total })}
                isSelected={partNumber === book.partNumber}
                onPress={() => setPartIndex(index)}
              />
            ))}
          </ChipRow>
        </Toolbar>
      )}
      <Fragment key={bookKey}>
        <BookPreview book={book} />
        <ExportFooter book={book} />
      </Fragment>
    </Screen>
  );
}
