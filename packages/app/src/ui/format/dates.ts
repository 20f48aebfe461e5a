import type { Dayjs } from 'dayjs';

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const IST_OFFSET_MINUTES = 330;
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** An ISO 8601 date or date-time, or Unix seconds. */
export type Instant = string | number;

/** Returns a value whose fields read as IST. dayjs's `utcOffset` is an hour off around the phone's DST changes. */
function convertToIst(instant: Instant): Dayjs {
  return dayjs.utc(typeof instant === 'number' ? instant * 1000 : instant).add(IST_OFFSET_MINUTES, 'minute');
}

/** Returns the date in India at `instant`, as `YYYY-MM-DD`. */
export function getIstDate(instant: Instant = Date.now() / 1000): string {
  return convertToIst(instant).format(ISO_DATE_FORMAT);
}

export function shiftDate(date: string, amount: number, unit: 'day' | 'month' | 'year'): string {
  return dayjs.utc(date).add(amount, unit).format(ISO_DATE_FORMAT);
}

/** 5 Jan 2024 */
export function formatDate(instant: Instant): string {
  return convertToIst(instant).format('D MMM YYYY');
}

/** 15:25 */
export function formatTime(instant: Instant): string {
  return convertToIst(instant).format('HH:mm');
}

/** 5 Jan 2024, 15:25 */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** Omits the date if it is today's, and the year if it is this year's. */
export function formatRecentTime(instant: Instant): string {
  const today = getIstDate();
  if (getIstDate(instant) === today) return formatTime(instant);
  const time = convertToIst(instant);
  return time.year() === convertToIst(today).year() ? time.format('D MMM, HH:mm') : formatDateTime(instant);
}
