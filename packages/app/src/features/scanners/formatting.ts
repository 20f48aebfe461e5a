import type { Schemas } from '../../api';
import type { Timeframe } from '../../ui';

import { formatCount, formatDate, formatNumber, formatRecentTime } from '../../ui';

const MIN_WHOLE_NUMBER_MAGNITUDE = 100_000;

/** No matches; 12 matches, 3 new */
export function formatMatchCounts({ match_count, new_match_count }: Schemas['LastScanRun']): string {
  if (match_count === 0) return 'No matches';
  return formatCount(match_count, 'match', 'matches') + (new_match_count > 0 ? `, ${new_match_count} new` : '');
}

/** 5m candle of 10:05; 1D candle of 5 Jan 2024 */
export function formatCandle(timestamp: number, timeframe: Timeframe): string {
  return `${timeframe} candle of ${timeframe === '1D' ? formatDate(timestamp) : formatRecentTime(timestamp)}`;
}

/** Pairs each operand's name with its formatted value in `match`. */
export function listMatchValues(match: Schemas['ScanMatch'], operands: Schemas['ScanOperand'][]) {
  function formatValue(value: number | null, isPattern: boolean) {
    if (value === null) return '–';
    if (isPattern) return value > 0 ? 'Yes' : 'No';
    return formatNumber(value, Math.abs(value) < MIN_WHOLE_NUMBER_MAGNITUDE ? match.price_decimals : 0);
  }
  return operands.map(({ name, is_pattern }, index) => ({ name, text: formatValue(match.values[index], is_pattern) }));
}
