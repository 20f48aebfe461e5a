import type { AxisLabel, ChartCandle } from '../types';
import type { IndexScale } from '../viewport/indexScale';

import { convertIndexToX } from '../viewport/indexScale';
import { MIN_TIME_LABEL_SPACING_PX } from './dimensions';

const IST_OFFSET_SECONDS = 19_800;
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const ROUND_MINUTE_INTERVALS = [5, 15, 30, 60, 120];
const DAY_PRIORITY = 10;
const MONTH_PRIORITY = 20;
const YEAR_PRIORITY = 30;
const MID_MONTH_DAY = 15;

/** dayjs cannot run on the UI thread, so the fields are read from a shifted UTC date. */
function getIstFields(timestamp: number): { year: number; month: string; day: number; minuteOfDay: number } {
  'worklet';
  const date = new Date((timestamp + IST_OFFSET_SECONDS) * 1000);
  return {
    year: date.getUTCFullYear(),
    month: MONTH_NAMES[date.getUTCMonth()],
    day: date.getUTCDate(),
    minuteOfDay: date.getUTCHours() * 60 + date.getUTCMinutes(),
  };
}

function formatMinuteOfDay(minuteOfDay: number): string {
  'worklet';
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function formatCandleDate(timestamp: number): string {
  'worklet';
  const { year, month, day } = getIstFields(timestamp);
  return `${day} ${month} ${year}`;
}

/** Formats a candle's start in IST. A daily candle starts at midnight and has no time of day. */
export function formatCandleTime(timestamp: number): string {
  'worklet';
  const { minuteOfDay } = getIstFields(timestamp);
  const date = formatCandleDate(timestamp);
  return minuteOfDay === 0 ? date : `${date} ${formatMinuteOfDay(minuteOfDay)}`;
}

/** Names the largest calendar unit that starts at `timestamp`. Larger units and rounder times have priority. */
function describeBoundary(previousTimestamp: number, timestamp: number): { text: string; priority: number } {
  'worklet';
  const previous = getIstFields(previousTimestamp);
  const { year, month, day, minuteOfDay } = getIstFields(timestamp);
  if (year !== previous.year) return { text: String(year), priority: YEAR_PRIORITY };
  if (month !== previous.month) return { text: month, priority: MONTH_PRIORITY };
  if (day !== previous.day) {
    const isMidMonth = previous.day < MID_MONTH_DAY && day >= MID_MONTH_DAY;
    return { text: `${day} ${month}`, priority: isMidMonth ? DAY_PRIORITY + 1 : DAY_PRIORITY };
  }
  const priority = ROUND_MINUTE_INTERVALS.filter((interval) => minuteOfDay % interval === 0).length;
  return { text: formatMinuteOfDay(minuteOfDay), priority };
}

export function getTimeLabels(candles: readonly ChartCandle[], scale: IndexScale): AxisLabel[] {
  'worklet';
  const candidates = [];
  for (let index = scale.firstVisibleIndex; index <= scale.lastVisibleIndex; index += 1) {
    const { text, priority } = describeBoundary(candles[Math.max(0, index - 1)].timestamp, candles[index].timestamp);
    candidates.push({ x: convertIndexToX(scale, index), text, priority });
  }
  candidates.sort((first, second) => second.priority - first.priority || first.x - second.x);

  const labels: AxisLabel[] = [];
  for (const { x, text } of candidates) {
    const isClipped = x < MIN_TIME_LABEL_SPACING_PX / 4;
    if (!isClipped && labels.every((label) => Math.abs(label.position - x) >= MIN_TIME_LABEL_SPACING_PX)) {
      labels.push({ position: x, text });
    }
  }
  return labels;
}
