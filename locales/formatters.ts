import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import {
  countDaysBetween,
  MINUTES_PER_DAY,
  toClockTime,
  toInstant,
  type CalendarDate,
} from '@/utils/calendarDate';
import { createTranslate, type Language } from './translate';

const DATE_PATTERNS = {
  /** Monday, 11 January */
  long: 'EEEE, d MMMM',
  /** Monday, 11 January 2027 */
  full: 'EEEE, d MMMM yyyy',
  /** Mon, 11 Jan */
  medium: 'EEE, d MMM',
  /** 11 Jan */
  short: 'd MMM',
  /** 11 Jan 2027 */
  shortWithYear: 'd MMM yyyy',
  month: 'MMMM yyyy',
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayNarrow: 'EEEEE',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatters {
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** Today, Tomorrow, Yesterday, or the date, with its year when that is not `today`'s. */
  formatRelativeDate(date: CalendarDate, today: CalendarDate): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort' | 'weekdayNarrow'): string;
  formatTime(minuteOfDay: number): string;
  /** A label for a whole hour, such as "8 AM". */
  formatHour(hour: number): string;
  /** A compact range without AM and PM, such as "11:00 – 12:30". */
  formatTimeRange(startMin: number, endMin: number): string;
  formatDuration(durationMin: number): string;
  /** Counts 1,000 bytes per KB, as the file managers of Android and iOS do. */
  formatFileSize(sizeBytes: number): string;
  formatNumber(value: number): string;
}

function getDayPeriod(hour: number): 'lateNight' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 999_500) return `${Math.max(Math.round(sizeBytes / 1e3), Math.sign(sizeBytes))} KB`;
  if (sizeBytes < 999_950_000) return `${Number((sizeBytes / 1e6).toFixed(1))} MB`;
  return `${Number((sizeBytes / 1e9).toFixed(1))} GB`;
}

export function createFormatters(language: Language, uses24HourClock: boolean): Formatters {
  const t = createTranslate(language);
  const numberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 2 });
  const locale = { en: enUS, hi }[language];

  function formatDate(date: CalendarDate, style: DateStyle): string {
    // Hindi month names are short and are not usually abbreviated.
    const pattern = language === 'hi' ? DATE_PATTERNS[style].replace(/M+/, 'MMMM') : DATE_PATTERNS[style];
    return format(toInstant(date), pattern, { locale });
  }

  function formatDigits(minuteOfDay: number): string {
    const clockTime = toClockTime(minuteOfDay % MINUTES_PER_DAY);
    return uses24HourClock ? clockTime : `${Math.floor(minuteOfDay / 60) % 12 || 12}${clockTime.slice(2)}`;
  }

  const addDayPeriod = (time: string, hour: number): string =>
    uses24HourClock ? time : t(`common.time.${getDayPeriod(hour % 24)}`, { time });

  return {
    formatDate,
    formatRelativeDate(date, today) {
      const dayOffset = countDaysBetween(today, date);
      if (dayOffset === 0) return t('common.today');
      if (Math.abs(dayOffset) === 1) return t(dayOffset > 0 ? 'common.tomorrow' : 'common.yesterday');
      return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'shortWithYear');
    },
    // 1 January 2023 was a Sunday.
    formatWeekday: (weekday, style) =>
      format(new Date(2023, 0, 1 + weekday), DATE_PATTERNS[style], { locale }),
    formatTime: (minuteOfDay) => addDayPeriod(formatDigits(minuteOfDay), Math.floor(minuteOfDay / 60)),
    formatHour: (hour) =>
      addDayPeriod(uses24HourClock ? formatDigits(hour * 60) : `${hour % 12 || 12}`, hour),
    formatTimeRange: (startMin, endMin) => `${formatDigits(startMin)} – ${formatDigits(endMin)}`,
    formatDuration(durationMin) {
      const hours = t('common.time.hours', { count: Math.floor(durationMin / 60) });
      const minutes = t('common.time.minutes', { count: durationMin % 60 });
      if (durationMin < 60) return minutes;
      return durationMin % 60 === 0 ? hours : `${hours} ${minutes}`;
    },
    formatFileSize,
    formatNumber: (value) => numberFormat.format(value),
  };
}
