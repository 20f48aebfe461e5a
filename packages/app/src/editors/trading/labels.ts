import type { Schemas } from '../../api';

import { formatCount } from '../../ui';
import { HOLDING_MODE_LABELS } from '../rules/labels';

type Segment = Schemas['Instrument']['segment'];

/** 10 shares, 1 lot */
export function formatQuantity(quantity: number, segment: Segment): string {
  return formatCount(quantity, segment === 'equity' ? 'share' : 'lot');
}

/** Names a product as the brokers do. */
export function formatProduct(product: Schemas['Order']['product'], segment: Segment | undefined): string {
  return product === 'overnight' && segment === 'equity' ? 'Delivery' : HOLDING_MODE_LABELS[product];
}
