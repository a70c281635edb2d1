import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dateRangeSchema, getMonthRange } from '../domain/dateRanges';
import type { DateRange } from '../domain/dates';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { useToday } from '../hooks/useToday';
import { Button } from './ui/Button';
import { Chip } from './ui/Chip';
import { DateField } from './ui/DateField';
import { FieldRow } from './ui/FieldRow';
import { OptionList } from './ui/OptionSheet';
import { SectionLabel } from './ui/SectionLabel';
import { Sheet } from './ui/Sheet';

interface DateRangeChipProps<Range extends DateRange | null> {
  presets: { label: string; range: Range }[];
  value: Range | DateRange;
  isSelected?: boolean;
  hasChevron?: boolean;
  onChange: (range: Range | DateRange) => void;
}

/** A chip that opens a sheet of preset ranges and a custom one. */
export function DateRangeChip<Range extends DateRange | null>(props: DateRangeChipProps<Range>) {
  const { presets, value, onChange, ...chipProps } = props;
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const selectedPreset = presets.find(
    ({ range }) => range?.startDate === value?.startDate && range?.endDate === value?.endDate,
  );

  function selectRange(range: Range | DateRange) {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <>
      <Chip
        {...chipProps}
        icon="calendar-outline"
        label={selectedPreset?.label ?? (value ? formatRange(value) : '')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('dateRanges.title')} onClose={() => setIsOpen(false)}>
        <OptionList
          options={presets.map((preset) => ({ value: preset, label: preset.label }))}
          value={selectedPreset ?? null}
          onSelect={(preset) => selectRange(preset.range)}
        />
        <CustomRangeForm initialRange={value ?? getMonthRange(today)} onSubmit={selectRange} />
      </Sheet>
    </>
  );
}

function CustomRangeForm(props: { initialRange: DateRange; onSubmit: (range: DateRange) => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: props.initialRange,
  });
  return (
    <>
      <SectionLabel label={t('dateRanges.custom')} />
      <FieldRow>
        <DateField control={control} name="startDate" label={t('dateRanges.from')} />
        <DateField control={control} name="endDate" label={t('dateRanges.to')} />
      </FieldRow>
      <Button
        variant="secondary"
        label={t('dateRanges.apply')}
        onPress={handleSubmit((range) => props.onSubmit(range))}
      />
    </>
  );
}
