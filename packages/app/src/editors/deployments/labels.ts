import type { Schemas } from '../../api';

import { BROKER_NAMES } from '../../api';
import { formatQuantity } from '../trading/labels';

export const TYPE_APPEARANCES = {
  live: { label: 'Live', color: 'accent' },
  paper: { label: 'Paper', color: 'warning' },
} as const;

export const DEPLOY_LABELS = { live: 'Deploy Live', paper: 'Paper Trade' };

/** Names the positions that stay open when their deployments stop. Returns undefined if there are none. */
export function describeUnmonitoredPositions(positions: Schemas['PositionSummary'][]): string | undefined {
  if (positions.length === 0) return undefined;
  const lines = positions.map(({ instrument, open_quantity, broker, stop_order }) => {
    const account = broker ? `at ${BROKER_NAMES[broker]}` : 'on paper';
    const note = stop_order ? ', where its stop-loss order stays' : '';
    return `• ${instrument.symbol}: ${formatQuantity(open_quantity, instrument.segment)} ${account}${note}`;
  });
  return `Still open:\n${lines.join('\n')}\n\nMonitoring ends, so no stop-loss, target or exit alert will come. Exit from Portfolio yourself.`;
}
