import { format, parseISO, type Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { Language } from '../generated/api';

const LOCALES: Record<Language, Locale> = {
  en: enGB,
  'pt-BR': {
    ...ptBR,
    localize: {
      ...ptBR.localize,
      // date-fns omits the accent of "sáb".
      day: (day, options) => ptBR.localize.day(day, options).replace(/^sab$/, 'sáb'),
    },
  },
};

const PATTERNS = {
  day: { en: 'd', 'pt-BR': 'd' },
  weekday: { en: 'EEEE', 'pt-BR': 'EEEE' },
  shortWeekday: { en: 'EEE', 'pt-BR': 'EEEEEE' },
  narrowWeekday: { en: 'EEEEE', 'pt-BR': 'EEEEE' },
  month: { en: 'MMMM', 'pt-BR': 'MMMM' },
  shortMonth: { en: 'MMM', 'pt-BR': 'MMM' },
  monthYear: { en: 'MMMM yyyy', 'pt-BR': "MMMM 'de' yyyy" },
  dayMonth: { en: 'd MMMM', 'pt-BR': "d 'de' MMMM" },
  shortDayMonth: { en: 'd MMM', 'pt-BR': 'd MMM' },
  weekdayDayMonth: { en: 'EEEE d MMMM', 'pt-BR': "EEEE, d 'de' MMMM" },
  shortWeekdayDayMonth: { en: 'EEE d MMM', 'pt-BR': 'EEEEEE, d MMM' },
  shortDate: { en: 'd MMM yyyy', 'pt-BR': 'd MMM yyyy' },
  longDate: { en: 'd MMMM yyyy', 'pt-BR': "d 'de' MMMM 'de' yyyy" },
  fullDate: { en: 'EEEE d MMMM yyyy', 'pt-BR': "EEEE, d 'de' MMMM 'de' yyyy" },
  time: { en: 'HH:mm', 'pt-BR': 'HH:mm' },
};

export type DateFormat = keyof typeof PATTERNS;

/** `value` is a calendar date, or an ISO instant, which is shown in the device's time zone. */
export function formatDate(value: string, dateFormat: DateFormat, language: Language): string {
  const text = format(parseISO(value), PATTERNS[dateFormat][language], {
    locale: LOCALES[language],
  });
  return text.charAt(0).toUpperCase() + text.slice(1);
}
