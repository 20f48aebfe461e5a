import type { Schemas } from '../../src/api';

import { buildInstrument } from './marketBuilders';

export function buildNotification(overrides: Partial<Schemas['Notification']> = {}): Schemas['Notification'] {
  return {
    id: 'notification-1',
    created_at: '2024-06-13T10:00:00+05:30',
    kind: 'entry',
    title: 'Buy RELIANCE at ₹500.00',
    body: 'RSI recovery',
    link: 'niyam://alerts/signal-1',
    is_paper: false,
    is_read: false,
    ...overrides,
  };
}

export function buildConditionResult(overrides: Partial<Schemas['ConditionResult']> = {}): Schemas['ConditionResult'] {
  return {
    sentence: 'Close is above EMA(20)',
    left_label: 'Close',
    left_value: 500,
    right_label: 'EMA(20)',
    right_value: 498.25,
    is_met: true,
    ...overrides,
  };
}

export function buildSignalDetail(
  signalOverrides: Partial<Schemas['Signal']> = {},
  overrides: Partial<Schemas['SignalDetail']> = {},
): Schemas['SignalDetail'] {
  const signal: Schemas['Signal'] = {
    id: 'signal-1',
    deployment_id: 'deployment-1',
    bot_id: 1,
    strategy_name: 'RSI recovery',
    timeframe: '5m',
    product: 'intraday',
    is_paper: false,
    symbol: 'RELIANCE',
    instrument: buildInstrument(),
    kind: 'entry',
    reason: 'entry_condition',
    reason_label: 'Entry condition',
    side: 'buy',
    price: 500,
    quantity: 10,
    candle_timestamp: 1718252700,
    triggered_at: '2024-06-13T10:00:00+05:30',
    expires_at: '2024-06-13T10:05:00+05:30',
    status: 'actionable',
    acted: false,
    ...signalOverrides,
  };
  const conditions = [buildConditionResult()];
  return {
    signal,
    conditions,
    order: null,
    position: null,
    stop_price: 495,
    target_price: 510,
    operands: [],
    ...overrides,
  };
}
