import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import type { PlanEntry } from '../../domain/plan/entries';
import { buildDay, listOverdueEntries } from '../../domain/plan/views';
import { useRescheduleActions } from '../../hooks/plan/useRescheduleActions';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectPlanIndex } from '../../store/planSelectors';
import { ActionSheet } from '../ui/ActionSheet';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { SectionLabel } from '../ui/SectionLabel';
import { TextLink } from '../ui/TextLink';
import { AddItemButton } from './AddItemButton';
import { PlanChildFilter } from './ChildFilter';
import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import { PlanIllustration } from './PlanIllustration';
import { TodayCard } from './TodayCard';

type TodayRow = 'overdueHeader' | 'pendingHeader' | PlanEntry;

function buildSection(header: TodayRow, entries: PlanEntry[]): TodayRow[] {
  return entries.length > 0 ? [header, ...entries] : [];
}

export function TodayView() {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const today = useToday();
  const index = useAppSelector(selectPlanIndex);
  const day = useMemo(() => buildDay(index, today, today), [index, today]);
  const overdueEntries = useMemo(() => listOverdueEntries(index, today), [index, today]);
  const emptyReason = day.status === 'done' ? 'done' : day.isDayOff ? 'dayOff' : 'unplanned';

  function renderRow(row: TodayRow) {
    if (row === 'overdueHeader') return <OverdueHeader entries={overdueEntries} />;
    if (row === 'pendingHeader') return <DayHeader label={t('plan.today.toDo')} day={day} />;
    return <EntryRow entry={row} />;
  }

  return (
    <List
      items={[
        ...buildSection('overdueHeader', overdueEntries),
        ...buildSection('pendingHeader', day.pendingEntries),
      ]}
      getKey={(row) => (typeof row === 'string' ? row : row.item.id)}
      getItemType={(row) => (typeof row === 'string' ? row : 'entry')}
      renderItem={renderRow}
      header={
        <>
          <TodayCard day={day} />
          <PlanChildFilter />
        </>
      }
      empty={
        <EmptyState
          illustration={<PlanIllustration />}
          title={t(`plan.today.empty.${emptyReason}.title`)}
          message={t(`plan.today.empty.${emptyReason}.message`)}
        />
      }
      footer={<AddItemButton date={today} />}
      onRefresh={sync.synchronize}
      bottomPadding={spacing.gutter}
    />
  );
}

function OverdueHeader({ entries }: { entries: PlanEntry[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { resumeAction, moveOverdueAction } = useRescheduleActions(entries);
  return (
    <>
      <SectionLabel
        color="danger"
        label={`${t('plan.today.overdue')} · ${entries.length}`}
        accessory={<TextLink label={t('plan.reschedule')} onPress={() => setIsOpen(true)} />}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('plan.reschedule')}
        actions={[resumeAction, moveOverdueAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
