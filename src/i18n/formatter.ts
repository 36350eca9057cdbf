import { countDaysBetween, getBusinessDate, getZonedTime } from '@constancia/domain';
import type { DateRange, Language } from '@constancia/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { I18N_BY_LANGUAGE } from './i18n';

type Instant = Date | string | number;

/** A `date` is `YYYY-MM-DD`. An `instant` is shown in the company's time zone. */
export interface Formatter {
  language: Language;
  today: string;
  /** 10:47 */
  formatTime: (instant: Instant) => string;
  /** 10:47:12 */
  formatTimeWithSeconds: (instant: Instant) => string;
  /** Today 10:47, or 5 Jan 10:47 */
  formatDateTime: (instant: Instant) => string;
  /** just now, 48 min ago, 13:20, or Yesterday 17:05 */
  formatRelativeTime: (instant: Instant, nowMs?: number) => string;
  /** 5 Jan, with the year unless it is the current one */
  formatDate: (date: string) => string;
  /** Today, Yesterday, Tomorrow, or 5 Jan */
  formatDay: (date: string) => string;
  /** Today, 7 Jan, or Tue, 12 Jan */
  formatDayWithDate: (date: string) => string;
  /** Thursday, 7 January */
  formatLongDate: (date: string) => string;
  /** Thu */
  formatWeekday: (date: string) => string;
  /** Today, or 1 Jan – 7 Jan */
  formatDateRange: (range: DateRange) => string;
  /** 1,260 */
  formatNumber: (value: number) => string;
  /** 83 %, or – for null */
  formatPercent: (percent: number | null) => string;
  /** 512 m, or 1.2 km */
  formatDistance: (distanceM: number) => string;
}

const LOCALE_FORMATS = {
  en: { locale: enGB, numberLocale: 'en-GB', longDate: 'EEEE, d MMMM', longYear: ' y' },
  es: { locale: es, numberLocale: 'es-419', longDate: "EEEE d 'de' MMMM", longYear: " 'de' y" },
};

const RELATIVE_DAY_KEYS = ['dates.yesterday', 'dates.today', 'dates.tomorrow'] as const;
const MINUTE_MS = 60_000;

const capitalizeText = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
const joinClockFields = (...fields: number[]): string =>
  fields.map((field) => String(field).padStart(2, '0')).join(':');

export function createFormatter({
  language,
  timeZone,
  today,
}: {
  language: Language;
  timeZone: string;
  today: string;
}): Formatter {
  const t = I18N_BY_LANGUAGE[language].getFixedT(language, 'common');
  const { locale, numberLocale, longDate, longYear } = LOCALE_FORMATS[language];
  const numberFormat = new Intl.NumberFormat(numberLocale, { maximumFractionDigits: 1 });

  function formatPattern(date: string, pattern: string, yearSuffix = ''): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    // parseISO and format both use the phone's time zone, so the calendar date is preserved.
    return capitalizeText(
      format(parseISO(date), isCurrentYear ? pattern : pattern + yearSuffix, { locale }),
    );
  }

  const relativeDayNames = RELATIVE_DAY_KEYS.map((key) => t(key));
  const getRelativeDayName = (date: string): string | undefined =>
    relativeDayNames[countDaysBetween(today, date) + 1];
  const formatDate = (date: string): string => formatPattern(date, 'd MMM', ' y');
  const formatWeekday = (date: string): string => formatPattern(date, 'EEE');
  const formatDay = (date: string): string => getRelativeDayName(date) ?? formatDate(date);
  const formatNumber = (value: number): string => numberFormat.format(value);

  function formatTime(instant: Instant): string {
    const { hour, minute } = getZonedTime(instant, timeZone);
    return joinClockFields(hour, minute);
  }

  function formatDateTime(instant: Instant): string {
    const { date, hour, minute } = getZonedTime(instant, timeZone);
    return `${formatDay(date)} ${joinClockFields(hour, minute)}`;
  }

  return {
    language,
    today,
    formatTime,
    formatDateTime,
    formatDate,
    formatDay,
    formatWeekday,
    formatNumber,
    formatTimeWithSeconds(instant) {
      const { hour, minute, second } = getZonedTime(instant, timeZone);
      return joinClockFields(hour, minute, second);
    },
    formatRelativeTime(instant, nowMs = Date.now()) {
      const elapsedMinutes = Math.trunc((nowMs - new Date(instant).getTime()) / MINUTE_MS);
      if (elapsedMinutes === 0) return t('dates.justNow');
      if (elapsedMinutes > 0 && elapsedMinutes < 60)
        return t('dates.minutesAgo', { minutes: elapsedMinutes });
      return getBusinessDate(instant, timeZone) === today
        ? formatTime(instant)
        : formatDateTime(instant);
    },
    formatDayWithDate: (date) =>
      `${getRelativeDayName(date) ?? formatWeekday(date)}, ${formatDate(date)}`,
    formatLongDate: (date) => formatPattern(date, longDate, longYear),
    formatDateRange({ from, to }) {
      if (from === to) return formatDay(from);
      const isSameYear = from.slice(0, 4) === to.slice(0, 4);
      return `${isSameYear ? formatPattern(from, 'd MMM') : formatDate(from)} – ${formatDate(to)}`;
    },
    formatPercent: (percent) => (percent === null ? '–' : `${Math.round(percent)} %`),
    formatDistance: (distanceM) =>
      Math.round(distanceM) < 1000
        ? `${Math.round(distanceM)} m`
        : `${formatNumber(distanceM / 1000)} km`,
  };
}
