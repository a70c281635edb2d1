import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRecentRanges } from '../../domain/dateRanges';
import type { RecordFilter } from '../../domain/records/search';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectChildrenWithHistory } from '../../store/entitySelectors';
import { ChildAvatar } from '../children/ChildAvatar';
import { DateRangeChip } from '../DateRangeChip';
import { useSubjectOptions } from '../subjects';
import { Chip, ChipRow } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';
import { SearchField } from '../ui/SearchField';

interface RecordFiltersProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}

export function RecordFilters({ filter, onChange }: RecordFiltersProps) {
  const { t } = useTranslation();
  const children = useAppSelector(selectChildrenWithHistory);
  const subjectOptions = useSubjectOptions();
  const [openSheet, setOpenSheet] = useState<'child' | 'subject' | null>(null);
  const selectedChild = children.find((child) => child.id === filter.childId);
  const datePresets = buildRecentRanges(useToday()).map(({ name, range }) => ({
    label: t(`dateRanges.${name}`),
    range,
  }));

  return (
    <>
      <SearchField
        label={t('records.search')}
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        <Chip
          hasChevron
          label={selectedChild?.name ?? t('records.filters.allChildren')}
          isSelected={filter.childId !== null}
          onPress={() => setOpenSheet('child')}
        />
        <Chip
          hasChevron
          label={filter.subject ? t(`subjects.${filter.subject}`) : t('records.form.subject')}
          isSelected={filter.subject !== null}
          onPress={() => setOpenSheet('subject')}
        />
        <DateRangeChip
          presets={[{ label: t('dateRanges.any'), range: null }, ...datePresets]}
          value={filter.dateRange}
          isSelected={filter.dateRange !== null}
          onChange={(dateRange) => onChange({ ...filter, dateRange })}
        />
      </ChipRow>
      <OptionSheet
        isOpen={openSheet === 'child'}
        title={t('records.form.child')}
        options={[
          { value: null, label: t('records.filters.allChildren'), icon: 'people' },
          ...children.map((child) => ({
            value: child.id,
            label: child.name,
            subtitle: child.archivedAt ? t('children.archived') : undefined,
            leading: <ChildAvatar child={child} size={36} />,
          })),
        ]}
        value={filter.childId}
        onSelect={(childId) => onChange({ ...filter, childId })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isOpen={openSheet === 'subject'}
        title={t('records.form.subject')}
        options={[
          { value: null, label: t('records.filters.allSubjects'), icon: 'apps' },
          ...subjectOptions,
        ]}
        value={filter.subject}
        onSelect={(subject) => onChange({ ...filter, subject })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
