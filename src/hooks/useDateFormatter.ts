import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, type DateFormat } from '../domain/dateFormats';
import { getYear, shiftDate, type DateRange } from '../domain/dates';
import { resolveLanguage } from '../i18n';
import { useToday } from './useToday';

export function useDateFormatter() {
  const { t, i18n } = useTranslation();
  const language = resolveLanguage(i18n.language);
  const today = useToday();

  return useMemo(() => {
    const yesterday = shiftDate(today, -1);
    const tomorrow = shiftDate(today, 1);

    function format(value: string, dateFormat: DateFormat): string {
      return formatDate(value, dateFormat, language);
    }

    /** "Today", "Yesterday", "Tomorrow", or the date, with its year if that is not this year. */
    function formatRelativeDate(date: string, length: 'short' | 'long' = 'short'): string {
      if (date === today) return t('common.today');
      if (date === yesterday) return t('common.yesterday');
      if (date === tomorrow) return t('common.tomorrow');
      const isThisYear = getYear(date) === getYear(today);
      if (length === 'long') return format(date, isThisYear ? 'weekdayDayMonth' : 'fullDate');
      return format(date, isThisYear ? 'shortWeekdayDayMonth' : 'shortDate');
    }

    function formatRange({ startDate, endDate }: DateRange): string {
      if (startDate === endDate) return format(startDate, 'shortDate');
      const startFormat = getYear(startDate) === getYear(endDate) ? 'shortDayMonth' : 'shortDate';
      return `${format(startDate, startFormat)} – ${format(endDate, 'shortDate')}`;
    }

    return { language, format, formatRelativeDate, formatRange };
  }, [language, t, today]);
}
