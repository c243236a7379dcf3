import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { uz } from 'date-fns/locale/uz';
import { upperFirst } from 'es-toolkit';
import type { AgeRange } from '../../domain/family/age';
import type { Language } from '../../domain/language';
import { formatMoney } from '../../domain/money';
import {
  countDaysBetween,
  formatCenterTime,
  getCenterDay,
  toLocalDate,
  type Day,
  type Instant,
  type Month,
} from '../../domain/time';
import type { Translate } from './resources';

const DATE_FORMATS = {
  en: { locale: enGB, weekday: 'EEE', dayAndMonth: 'd MMMM', fullDate: 'd MMMM yyyy' },
  ru: { locale: ru, weekday: 'EEEEEE', dayAndMonth: 'd MMMM', fullDate: 'd MMMM yyyy' },
  uz: { locale: uz, weekday: 'EEE', dayAndMonth: 'd-MMMM', fullDate: "yyyy-'yil' d-MMMM" },
};

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** Every day and time is the center's, whatever zone the phone is in. */
export function createFormatters(t: Translate, language: Language, today: Day) {
  const { locale, weekday, dayAndMonth, fullDate } = DATE_FORMATS[language];
  const formatPattern = (day: Day, pattern: string) =>
    format(toLocalDate(day), pattern, { locale });

  /** `2 March`, with the year unless it is the current one. */
  function formatDate(day: Day): string {
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    const text = formatPattern(day, isThisYear ? dayAndMonth : fullDate);
    return language === 'uz' ? text.toLowerCase() : text;
  }

  const formatShortWeekday = (day: Day) => upperFirst(formatPattern(day, weekday));

  /** `Today`, `Tomorrow` or `Tue, 2 March`. */
  function formatDay(day: Day): string {
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, day) + 1];
    return relativeKey ? t(relativeKey) : `${formatShortWeekday(day)}, ${formatDate(day)}`;
  }

  function formatAge(ageInMonths: number): string {
    const years = t('common.years', { count: Math.floor(ageInMonths / 12) });
    const months = t('common.months', { count: ageInMonths % 12 });
    if (ageInMonths < 12) return months;
    return ageInMonths % 12 === 0 ? years : `${years} ${months}`;
  }

  /** 36..47 months reads `3–4 yrs`. A range that does not span whole years is given in months. */
  function formatAgeRange({ minMonths, maxMonths }: AgeRange): string {
    const endMonths = maxMonths + 1;
    return minMonths % 12 === 0 && endMonths % 12 === 0
      ? t('common.yearRange', { from: minMonths / 12, count: endMonths / 12 })
      : t('common.monthRange', { from: minMonths, to: maxMonths });
  }

  /** Rounds up, so that the stated wait is always long enough. */
  function formatDuration(seconds: number): string {
    if (seconds < 60) return t('common.seconds', { count: seconds });
    const minutes = Math.ceil(seconds / 60);
    return minutes < 120
      ? t('common.minutes', { count: minutes })
      : t('common.hours', { count: Math.ceil(minutes / 60) });
  }

  return {
    formatDate,
    formatDay,
    formatShortWeekday,
    formatAge,
    formatAgeRange,
    formatDuration,
    formatWeekday: (day: Day) => upperFirst(formatPattern(day, 'EEEE')),
    formatMonth: (month: Month) => upperFirst(formatPattern(`${month}-01`, 'LLLL yyyy')),
    formatShortMonth: (month: Month) => upperFirst(formatPattern(`${month}-01`, 'LLL')),
    formatDecimal: (value: number) => value.toFixed(1).replace('.', language === 'en' ? '.' : ','),
    formatDayAndTime: (instant: Instant) =>
      `${formatDay(getCenterDay(instant))}, ${formatCenterTime(instant)}`,
    formatTimeRange: ({ start, end }: { start: Instant; end: Instant }) =>
      `${formatCenterTime(start)}–${formatCenterTime(end)}`,
    formatMoney: (amount: number) => formatMoney(amount, language),
  };
}
