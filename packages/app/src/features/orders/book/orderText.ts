import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ColorName } from '../../../ui';
import type { Order } from '../queries';

import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';

import { formatQuantity } from '../../../editors/trading/labels';
import { formatNumber } from '../../../ui';

interface StatusAppearance {
  label: string;
  color: ColorName;
  icon: IconDefinition;
}

const APPEARANCE_BY_STATUS: Record<Order['status'], StatusAppearance> = {
  pending: { label: 'Pending', color: 'warning', icon: faHourglassHalf },
  open: { label: 'Open', color: 'accent', icon: faClock },
  complete: { label: 'Complete', color: 'gain', icon: faCircleCheck },
  rejected: { label: 'Rejected', color: 'loss', icon: faCircleExclamation },
  cancelled: { label: 'Cancelled', color: 'text', icon: faBan },
};

export const UNKNOWN_OUTCOME_LABEL = 'Checking with your broker';

export const ORDER_TYPE_LABELS: Record<Order['order_type'], string> = {
  market: 'Market',
  limit: 'Limit',
  stop_loss: 'Stop-loss',
};

export const SOURCE_LABELS: Record<Order['source'], string> = {
  manual: 'Manual',
  signal: 'Strategy alert',
  scan: 'Scanner',
};

export function getStatusAppearance({ status, filled_quantity }: Order): StatusAppearance {
  const appearance = APPEARANCE_BY_STATUS[status];
  return status === 'open' && filled_quantity > 0 ? { ...appearance, label: 'Partly filled' } : appearance;
}

/** "10 shares", or "4 of 10 shares" after a partial fill. */
export function formatOrderQuantity({ quantity, filled_quantity, instrument }: Order): string {
  const total = formatQuantity(quantity, instrument.segment);
  return filled_quantity > 0 && filled_quantity < quantity ? `${formatNumber(filled_quantity)} of ${total}` : total;
}

/** Returns what the user must know about `order` beyond its status. */
export function getOrderNotes(order: Order): string[] {
  if (order.is_outcome_unknown) {
    return ['Your broker has not confirmed this order yet. Do not place it again: its status will appear here.'];
  }
  const format = (quantity: number) => formatQuantity(quantity, order.instrument.segment);
  const notes = order.status_message ? [order.status_message] : [];
  if (order.status === 'cancelled' && order.filled_quantity > 0) {
    notes.push(`${format(order.filled_quantity)} traded before the cancellation.`);
  }
  if (order.status === 'open' && order.order_type === 'market') {
    notes.push('Your broker limits the price of a market order, so it can stay open when the price moves fast.');
  }
  if (order.is_exit && order.quantity < order.requested_quantity) {
    notes.push(`Reduced from ${format(order.requested_quantity)} to what was left to exit at your broker.`);
  }
  return notes;
}
