import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '../../components/records/RecordCard';
import { RecordDateHeader } from '../../components/records/RecordDateHeader';
import { RecordFilters } from '../../components/records/RecordFilters';
import { RecordListPlaceholder } from '../../components/records/RecordListPlaceholder';
import { YearSummaryCard } from '../../components/records/YearSummaryCard';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { TabHeader } from '../../components/TabHeader';
import { NoMatchState } from '../../components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/ui/FloatingButton';
import { List } from '../../components/ui/List';
import { Screen, ScrollScreen } from '../../components/ui/Screen';
import { insertDateHeaders } from '../../domain/records/list';
import { EMPTY_RECORD_FILTER, filterRecords } from '../../domain/records/search';
import { foldText } from '../../domain/text';
import { useRecordFilter } from '../../hooks/records/useRecordFilter';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/types';
import { selectRecords } from '../../store/entitySelectors';

export function RecordListScreen({ navigation }: TabScreenProps<'Record'>) {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const records = useAppSelector(selectRecords);
  const [filter, setFilter] = useRecordFilter();
  // Not deferred: FlashList keeps the row indices of an interrupted render, and then throws.
  const rows = useMemo(() => insertDateHeaders(filterRecords(records, filter)), [records, filter]);
  const foldedQuery = foldText(filter.query);

  function openNewRecord() {
    const { childId, subject } = filter;
    const prefill = childId === null ? { subject } : { subject, childIds: [childId] };
    navigation.navigate('RecordEditor', { prefill });
  }

  const header = (
    <>
      <TabHeader title={t('tabs.Record')} />
      <SyncBanner />
    </>
  );

  if (records.length === 0) {
    return (
      <ScrollScreen header={header}>
        <RecordListPlaceholder />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <List
        items={rows}
        getKey={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={(row) =>
          typeof row === 'string' ? (
            <RecordDateHeader date={row} />
          ) : (
            <RecordCard record={row} foldedQuery={foldedQuery} />
          )
        }
        header={
          <>
            {filter.query === '' && (
              <YearSummaryCard records={records} exportChildId={filter.childId} />
            )}
            <RecordFilters filter={filter} onChange={setFilter} />
          </>
        }
        empty={<NoMatchState query={filter.query} onClear={() => setFilter(EMPTY_RECORD_FILTER)} />}
        onRefresh={sync.synchronize}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      {rows.length > 0 && <FloatingButton label={t('records.new')} onPress={openNewRecord} />}
    </Screen>
  );
}
