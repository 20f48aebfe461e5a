import type { Schemas } from '../../api';
import type { ColorName } from '../../ui';
import type { Deployment, Position, Signal } from './queries';

import { EXIT_REASON_LABELS, formatQuantity } from '../../editors/trading/labels';
import { formatCount, formatNumber, formatPrice, formatRecentTime } from '../../ui';

const MAX_DECIMAL_COUNT = 6;
const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const SIGNAL_STATUS_APPEARANCES: Record<Signal['status'], { label: string; color: ColorName }> = {
  actionable: { label: 'Act now', color: 'accent' },
  order_working: { label: 'Order open', color: 'warning' },
  filled: { label: 'Filled', color: 'text' },
  expired: { label: 'Expired', color: 'text' },
  position_closed: { label: 'Closed', color: 'text' },
};

/** When the deployment ended, or will end. */
export function describeEnd({ state, stopped_at, expires_at }: Deployment): { label: string; value: string } {
  if (stopped_at) return { label: 'Stopped', value: formatRecentTime(stopped_at) };
  return { label: state === 'expired' ? 'Expired' : 'Runs until', value: formatRecentTime(expires_at) };
}

/** 10 shares at 1,500.00 */
export function describeOpenSize({ side, open_quantity, entry_price, instrument: { segment } }: Position): string {
  return `${side === 'sell' ? 'Short ' : ''}${formatQuantity(open_quantity, segment)} at ${formatPrice(entry_price, segment)}`;
}

export function formatExitReason(reason: Position['exit_reason']): string {
  return reason === '' || reason === 'entry_condition' ? 'Closed without an alert' : EXIT_REASON_LABELS[reason];
}

/** 42 s ago, 5 min ago, 3 hours ago or 2 days ago */
export function formatAge(seconds: number): string {
  if (seconds < MINUTE_SECONDS) return `${Math.max(seconds, 0)} s ago`;
  if (seconds < HOUR_SECONDS) return `${Math.floor(seconds / MINUTE_SECONDS)} min ago`;
  if (seconds < DAY_SECONDS) return `${formatCount(Math.floor(seconds / HOUR_SECONDS), 'hour')} ago`;
  return `${formatCount(Math.floor(seconds / DAY_SECONDS), 'day')} ago`;
}

/** 4:05 */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / MINUTE_SECONDS)}:${String(seconds % MINUTE_SECONDS).padStart(2, '0')}`;
}

/** Formats both sides of a condition, with as many decimals as it takes to tell unequal values apart. */
export function formatOperands(condition: Schemas['ConditionResult'], minDecimalCount: number) {
  const { left_label, left_value, right_label, right_value } = condition;
  let decimalCount = minDecimalCount;
  const formatValue = (value: number | null) => (value === null ? 'no value' : formatNumber(value, decimalCount));
  const isAmbiguous = () => left_value !== right_value && formatValue(left_value) === formatValue(right_value);
  while (decimalCount < MAX_DECIMAL_COUNT && isAmbiguous()) decimalCount++;

  const left = { label: left_label, value: formatValue(left_value) };
  if (right_label === null) return [left];
  // The label of a constant is the number itself.
  return [left, { label: /[a-z]/i.test(right_label) ? right_label : 'Level', value: formatValue(right_value) }];
}
