import { useTranslation } from 'react-i18next';
import { shiftDate } from '../../domain/dates';
import { getEntryStatus, type PlanEntry } from '../../domain/plan/entries';
import { useDateFormatter } from '../useDateFormatter';
import { useToday } from '../useToday';

export function useEntryLabels(entry: PlanEntry) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormatter();
  const today = useToday();
  const { item, lesson, unit, child } = entry;
  const status = getEntryStatus(entry, today);
  const stepLabel = t(`plan.steps.${item.step}`);

  function describeDueDate(): string {
    if (item.dueDate === shiftDate(today, -1)) return t('plan.dueYesterday');
    return t('plan.dueOn', { date: formatRelativeDate(item.dueDate) });
  }

  const parts = [lesson.title, stepLabel, unit.title, child.name, t(`plan.statuses.${status}`)];
  return {
    status,
    stepLabel,
    overdueLabel: status === 'overdue' ? describeDueDate() : null,
    accessibleLabel: parts.join(', '),
    accessibleHint: t(status === 'done' ? 'plan.hints.openRecord' : 'plan.hints.complete'),
  };
}
