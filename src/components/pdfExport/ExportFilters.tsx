import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonthRange } from '../../domain/dateRanges';
import { getSchoolYearRange, getYear, type DateRange } from '../../domain/dates';
import { getQuarterRange, QUARTERS } from '../../domain/pdfExport/book';
import type { Child } from '../../generated/api';
import { useToday } from '../../hooks/useToday';
import { ChildAvatar } from '../children/ChildAvatar';
import { DateRangeChip } from '../DateRangeChip';
import { Chip, ChipGroup } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';

interface ExportFiltersProps {
  childOptions: Child[];
  child: Child;
  range: DateRange;
  onChangeChild: (childId: string) => void;
  onChangeRange: (range: DateRange) => void;
}

export function ExportFilters(props: ExportFiltersProps) {
  const { childOptions, child, range, onChangeChild, onChangeRange } = props;
  const { t } = useTranslation();
  const today = useToday();
  const [isChoosingChild, setIsChoosingChild] = useState(false);
  const presets = [
    ...[getYear(today), getYear(today) - 1].map((year) => ({
      label: t('records.schoolYear', { year }),
      range: getSchoolYearRange(year),
    })),
    ...QUARTERS.map((quarter, index) => ({
      label: t(`pdfExport.quarters.${quarter}`),
      range: getQuarterRange(getYear(today), index + 1),
    })),
    { label: t('dateRanges.thisMonth'), range: getMonthRange(today) },
  ];

  return (
    <>
      <ChipGroup>
        <Chip
          hasChevron
          label={child.name}
          leading={<ChildAvatar child={child} />}
          onPress={() => setIsChoosingChild(true)}
        />
        <DateRangeChip hasChevron presets={presets} value={range} onChange={onChangeRange} />
      </ChipGroup>
      <OptionSheet
        isOpen={isChoosingChild}
        title={t('records.form.child')}
        options={childOptions.map((option) => ({
          value: option.id,
          label: option.name,
          subtitle: option.archivedAt ? t('children.archived') : t(`stages.${option.stage}`),
          leading: <ChildAvatar child={option} size={36} />,
        }))}
        value={child.id}
        onSelect={onChangeChild}
        onClose={() => setIsChoosingChild(false)}
      />
    </>
  );
}
