import { i18n, type Language } from '../i18n';
import { countDaysBetween, padTwoDigits, parseDate, type DateInput } from './calendarDate';

export interface Formatters {
  /** "9 Ocak", with the year when it is not the current one. */
  formatDate: (value: DateInput) => string;
  /** "9 Oca", where there is little room. */
  formatShortDate: (value: DateInput) => string;
  /** "9 Ocak 2027" */
  formatFullDate: (value: DateInput) => string;
  /** "Bugün", "Dün", "Yarın" or the date. */
  formatDay: (value: DateInput) => string;
  /** "Pzt" */
  formatWeekday: (value: DateInput) => string;
  /** "19.05" */
  formatTime: (value: DateInput) => string;
  /** "Dün 19.05"; with `midSentence`, "dün 19.05". */
  formatDateTime: (value: DateInput, options?: { midSentence: boolean }) => string;
  /** "19.05" today, then "Dün", then "9 Oca": the timestamp of a list row. */
  formatTimeOrDay: (value: DateInput) => string;
  /** "1:05" for 65 seconds. */
  formatDuration: (seconds: number) => string;
  /** "1.250,5" */
  formatNumber: (value: number) => string;
  /** "%64" for a `fraction` of 0.64. */
  formatPercent: (fraction: number) => string;
  /** "0,75×" */
  formatSpeed: (playbackRate: number) => string;
  /** "2,4 MB" */
  formatFileSize: (byteCount: number) => string;
}

const LOCALE_SETTINGS = {
  // Turkish spelling separates hours and minutes with a full stop, where Intl uses a colon.
  tr: { locale: 'tr-TR', timeSeparator: '.' },
  en: { locale: 'en-GB', timeSeparator: ':' },
};

const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function formatDuration(seconds: number): string {
  const wholeSeconds = Number.isFinite(seconds) ? Math.max(0, Math.floor(seconds)) : 0;
  return `${Math.floor(wholeSeconds / 60)}:${padTwoDigits(wholeSeconds % 60)}`;
}

/** Uses only Intl.DateTimeFormat and Intl.NumberFormat: Hermes has no Intl.RelativeTimeFormat. */
export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const { locale, timeSeparator } = LOCALE_SETTINGS[language];
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long' });
  const shortDateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'short' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  function formatDate(value: DateInput): string {
    const date = parseDate(value);
    const isCurrentYear = date.getFullYear() === new Date().getFullYear();
    return (isCurrentYear ? dateFormat : fullDateFormat).format(date);
  }

  function findRelativeDay(value: DateInput): string | undefined {
    const key = RELATIVE_DAY_KEYS.get(countDaysBetween(new Date(), value));
    return key && t(`dates.${key}`);
  }

  function formatTime(value: DateInput): string {
    const date = parseDate(value);
    return [date.getHours(), date.getMinutes()].map(padTwoDigits).join(timeSeparator);
  }

  return {
    formatDate,
    formatTime,
    formatDuration,
    formatShortDate: (value) => shortDateFormat.format(parseDate(value)),
    formatFullDate: (value) => fullDateFormat.format(parseDate(value)),
    formatDay: (value) => findRelativeDay(value) ?? formatDate(value),
    formatWeekday: (value) => weekdayFormat.format(parseDate(value)),
    formatDateTime: (value, options) => {
      const relativeDay = findRelativeDay(value);
      const day = options?.midSentence ? relativeDay?.toLowerCase() : relativeDay;
      return `${day ?? formatDate(value)} ${formatTime(value)}`;
    },
    formatTimeOrDay: (value) =>
      countDaysBetween(new Date(), value) === 0
        ? formatTime(value)
        : (findRelativeDay(value) ?? shortDateFormat.format(parseDate(value))),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatSpeed: (playbackRate) => `${numberFormat.format(playbackRate)}×`,
    formatFileSize: (byteCount) =>
      byteCount < MEGABYTE
        ? `${Math.ceil(byteCount / KILOBYTE)} KB`
        : `${numberFormat.format(Math.round((byteCount / MEGABYTE) * 10) / 10)} MB`,
  };
}
