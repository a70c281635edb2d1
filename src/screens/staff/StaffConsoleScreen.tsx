import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STAFF_QUERY_OPTIONS } from '../../api/staffEndpoints';
import { ActionLog } from '../../components/staff/ActionLog';
import { ApplicationQueue } from '../../components/staff/ApplicationQueue';
import { DeletionQueue } from '../../components/staff/DeletionQueue';
import { MemberSearch } from '../../components/staff/MemberSearch';
import { ReportQueue } from '../../components/staff/ReportQueue';
import { TicketQueue } from '../../components/staff/TicketQueue';
import { OfflineBanner } from '../../components/ui/Banner';
import { Chip, ChipGroup, ChipRow } from '../../components/ui/Chip';
import { StackHeader } from '../../components/ui/Header';
import { Screen, Toolbar } from '../../components/ui/Screen';
import { useGetQueueCountsQuery } from '../../generated/api';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const SECTIONS = {
  tickets: TicketQueue,
  reports: ReportQueue,
  deletions: DeletionQueue,
  applications: ApplicationQueue,
  members: MemberSearch,
  log: ActionLog,
};

type SectionName = keyof typeof SECTIONS;

export function StaffConsoleScreen() {
  const { t } = useTranslation();
  const [sectionName, setSectionName] = useState<SectionName>('tickets');
  const countsQuery = useGetQueueCountsQuery(undefined, STAFF_QUERY_OPTIONS);
  const counts: Partial<Record<SectionName, number>> = countsQuery.data ?? {};
  const Section = SECTIONS[sectionName];
  // Wrapped, the chips show every queue's count. At large text they would fill the screen.
  const SectionChips = useIsLargeText() ? ChipRow : ChipGroup;

  function openSection(name: SectionName) {
    setSectionName(name);
    void countsQuery.refetch();
  }

  return (
    <Screen header={<StackHeader title={t('staff.title')} />}>
      <Toolbar>
        <OfflineBanner />
        <SectionChips>
          {(Object.keys(SECTIONS) as SectionName[]).map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`staff.sections.${name}`)}
              count={counts[name]}
              isSelected={name === sectionName}
              onPress={() => openSection(name)}
            />
          ))}
        </SectionChips>
      </Toolbar>
      <Section />
    </Screen>
  );
}
