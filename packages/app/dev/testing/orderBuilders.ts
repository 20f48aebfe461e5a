import type { Schemas } from '../../src/api';

import { buildInstrument, buildQuote } from './marketBuilders';

export function buildLinkedBroker(overrides: Partial<Schemas['PartnerBroker']> = {}): Schemas['PartnerBroker'] {
  return {
    broker: 'zerodha',
    segments: ['equity', 'currency_fut', 'commodity_fut'],
    link: {
      id: 'link-1',
      broker_user_id: 'AB1234',
      broker_user_name: 'Asha',
      status: 'active',
      linked_at: '2024-01-01T09:00:00+05:30',
      token_expires_at: '2024-01-02T06:00:00+05:30',
    },
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Schemas['Order']> = {}): Schemas['Order'] {
  return {
    id: 'order-1',
    created_at: '2024-01-01T10:00:00+05:30',
    source: 'manual',
    is_paper: false,
    is_exit: false,
    broker: 'zerodha',
    broker_order_id: '240101000000001',
    symbol: 'RELIANCE',
    instrument: buildInstrument(),
    side: 'buy',
    product: 'intraday',
    order_type: 'market',
    requested_quantity: 10,
    quantity: 10,
    limit_price: null,
    trigger_price: null,
    status: 'complete',
    status_message: '',
    is_outcome_unknown: false,
    is_cancellable: false,
    filled_quantity: 10,
    average_price: 500,
    ...overrides,
  };
}

export function buildOrderPreview(overrides: Partial<Schemas['OrderPreview']> = {}): Schemas['OrderPreview'] {
  return {
    instrument: buildInstrument({ tick_size: 0.05 }),
    quote: buildQuote({ last_price: 500 }),
    order_value: 500,
    charges: null,
    suggested_quantity: 100,
    refusal_message: null,
    needs_currency_declaration: false,
    cancels_stop_loss: false,
    ...overrides,
  };
}
