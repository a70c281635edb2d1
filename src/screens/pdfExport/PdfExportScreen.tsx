import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookParts } from '../../components/pdfExport/BookParts';
import { ExportFilters } from '../../components/pdfExport/ExportFilters';
import { RecordsIllustration } from '../../components/records/RecordsIllustration';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { Screen, ScrollScreen, Toolbar } from '../../components/ui/Screen';
import { getSchoolYearRange, getYear } from '../../domain/dates';
import { buildBooks } from '../../domain/pdfExport/book';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { selectChildrenWithHistory, selectRecords } from '../../store/entitySelectors';

export function PdfExportScreen({ route }: ScreenProps<'PdfExport'>) {
  const { t } = useTranslation();
  const today = useToday();
  const records = useAppSelector(selectRecords);
  const children = useAppSelector(selectChildrenWithHistory);
  const [childId, setChildId] = useState(route.params.childId ?? records[0]?.childId);
  const [range, setRange] = useState(getSchoolYearRange(getYear(today)));
  const child = children.find(({ id }) => id === childId) ?? children[0];
  const books = useMemo(
    () => (child ? buildBooks(records, child, range) : []),
    [child, range, records],
  );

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

  if (books.length === 0) {
    const latestRecord = records.find((record) => record.childId === child?.id);
    const latestYear = latestRecord && getYear(latestRecord.date);
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<RecordsIllustration />}
          title={t('pdfExport.empty.title')}
          message={t('pdfExport.empty.message')}
        >
          {latestYear && (
            <Button
              variant="secondary"
              label={t('pdfExport.empty.showYear', { year: latestYear })}
              onPress={() => setRange(getSchoolYearRange(latestYear))}
            />
          )}
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      {/* The key returns to the cover of the first part, and cancels an export in progress. */}
      <BookParts key={[child?.id, range.startDate, range.endDate].join()} books={books} />
    </Screen>
  );
}
