import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/fr';
import utc from 'dayjs/plugin/utc';

import { i18n } from '.';

dayjs.extend(utc);

const UTC_OFFSET_PATTERN = /([+-])(\d{2}):(\d{2})$/;
// Hebrew, Arabic and their neighbouring blocks, and their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

function formatCalendarDate(time: Dayjs): string {
  return time.locale(i18n.language).format(i18n.language === 'de' ? 'D. MMM YYYY' : 'D MMM YYYY');
}

function formatDateTime(time: Dayjs): string {
  return `${formatCalendarDate(time)}, ${time.format('HH:mm:ss')}`;
}

function parseUtcOffsetMinutes(timestamp: string): number {
  const [, sign, hours = 0, minutes = 0] = UTC_OFFSET_PATTERN.exec(timestamp) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minuteSuffix = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minuteSuffix}`;
}

/** Formats an RFC 3339 timestamp in the device's time zone: "12 Jan 2026". */
export function formatDate(timestamp: string): string {
  return formatCalendarDate(dayjs(timestamp));
}

/** Formats an RFC 3339 timestamp in UTC: "12 Jan 2026, 09:41:07 UTC". */
export function formatServerTime(timestamp: string): string {
  return `${formatDateTime(dayjs.utc(timestamp))} UTC`;
}

/** Formats an RFC 3339 timestamp in its own offset: "12 Jan 2026, 10:12:44 (UTC+1)". */
export function formatDeviceTime(timestamp: string): string {
  const offsetMinutes = parseUtcOffsetMinutes(timestamp);
  return `${formatDateTime(dayjs.utc(timestamp).add(offsetMinutes, 'minute'))} (${formatUtcOffset(offsetMinutes)})`;
}

/** Localizes the separator of a decimal string and keeps every digit, leading and trailing zeros included. */
export function formatDecimal(decimal: string): string {
  // Hermes on iOS has no NumberFormat.formatToParts.
  const separator = new Intl.NumberFormat(i18n.language).format(1.5).charAt(1);
  return decimal.replace('.', separator);
}

function formatMagnitude(value: number): string {
  return formatDecimal(String(value < 10 ? Math.round(value * 10) / 10 : Math.round(value)));
}

/** Formats a size in decimal units, with one fraction digit below 10: "2.4 MB", "44 MB". */
export function formatByteCount(byteCount: number): string {
  // Each threshold is where the smaller unit would round to 1000.
  if (byteCount >= 999.5e6) return i18n.t('common.byteCount.gigabytes', { value: formatMagnitude(byteCount / 1e9) });
  if (byteCount >= 999.5e3) return i18n.t('common.byteCount.megabytes', { value: formatMagnitude(byteCount / 1e6) });
  return i18n.t('common.byteCount.kilobytes', { value: formatMagnitude(byteCount / 1e3) });
}

/** Wraps right-to-left text in a Unicode bidi isolate, so that it does not reorder a number that follows it. */
function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text;
}

/** Joins independent facts into one line, leaving out the absent ones: "18 photos · 12 Jan 2026". */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.flatMap((detail) => (detail ? isolateDirection(detail) : [])).join(' · ');
}
