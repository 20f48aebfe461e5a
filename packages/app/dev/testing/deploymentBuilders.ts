import type { Schemas } from '../../src/api';

import { buildInstrument } from './marketBuilders';
import { buildStrategy } from './strategyBuilders';

export function buildDeployment(overrides: Partial<Schemas['Deployment']> = {}): Schemas['Deployment'] {
  return {
    id: 'deployment-1',
    strategy_id: 'strategy-1',
    strategy_name: 'RSI recovery',
    timeframe: '5m',
    side: 'buy',
    symbols: ['RELIANCE'],
    type: 'live',
    state: 'active',
    validity: '7_days',
    deployed_at: '2024-06-13T09:30:00+05:30',
    expires_at: '2024-06-20T15:30:00+05:30',
    stopped_at: null,
    trade_count: 0,
    realised_pnl: 0,
    pnl: 0,
    open_positions: [],
    ...overrides,
  };
}

export function buildDeploymentPosition(
  overrides: Partial<Schemas['DeploymentPosition']> = {},
): Schemas['DeploymentPosition'] {
  return {
    id: 'position-1',
    deployment_id: 'deployment-1',
    bot_id: 1,
    instrument: buildInstrument(),
    side: 'buy',
    broker: 'zerodha',
    product: 'intraday',
    is_paper: false,
    paper_position_id: null,
    quantity: 10,
    open_quantity: 10,
    entry_price: 500,
    opened_at: '2024-06-13T10:00:00+05:30',
    stop_price: 495,
    target_price: 510,
    has_stop_trailed: false,
    deadline_timestamp: null,
    deadline_reason: '',
    stop_order: null,
    is_monitored: true,
    exit_price: null,
    exit_reason: '',
    closed_at: null,
    charges: 0,
    last_price: 500,
    pnl: -5,
    ...overrides,
  };
}

export function buildBot(overrides: Partial<Schemas['Bot']> = {}): Schemas['Bot'] {
  return {
    id: 1,
    symbol: 'RELIANCE',
    instrument: buildInstrument(),
    status: 'watching',
    status_message: 'Watching for an entry.',
    signal_id: null,
    position: null,
    skip_reason: '',
    skip_message: '',
    skipped_candle_timestamp: null,
    ...overrides,
  };
}

export function buildDeploymentDetail(overrides: Partial<Schemas['Deployment']> = {}): Schemas['DeploymentDetail'] {
  return {
    deployment: buildDeployment(overrides),
    snapshot: buildStrategy(),
    is_strategy_changed: false,
    bots: [buildBot()],
  };
}
