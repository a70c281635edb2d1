import { useTranslation } from 'react-i18next';
import { usePlanLink } from '../../hooks/plan/usePlanLink';
import type { RecordForm } from '../../hooks/records/useRecordDraft';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { Chip, ChipGroup } from '../ui/Chip';

/** For an overdue item, dates the record on the planned day or today in one tap. */
export function CompletionDateChips({ form }: { form: RecordForm }) {
  const { t } = useTranslation();
  const { format } = useDateFormatter();
  const today = useToday();
  const { date, linkedEntry, setDate } = usePlanLink(form);
  const dueDate = linkedEntry?.item.dueDate;
  if (!dueDate || dueDate >= today) return null;

  return (
    <ChipGroup>
      <Chip
        role="radio"
        label={t('plan.link.doneToday')}
        isSelected={date === today}
        onPress={() => setDate(today)}
      />
      <Chip
        role="radio"
        label={t('plan.link.plannedDate', { date: format(dueDate, 'shortDayMonth') })}
        isSelected={date === dueDate}
        onPress={() => setDate(dueDate)}
      />
    </ChipGroup>
  );
}
