import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { SectionLabel } from '../ui/SectionLabel';

export function RecordDateHeader({ date }: { date: string }) {
  const { format, formatRelativeDate } = useDateFormatter();
  const label = formatRelativeDate(date, 'long');
  const isToday = date === useToday();
  return (
    <SectionLabel label={isToday ? `${label} · ${format(date, 'shortWeekdayDayMonth')}` : label} />
  );
}
