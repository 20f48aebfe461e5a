import type { Schemas } from '../../../api';
import type { Strategy } from '../queries';

import { convertToBasic, listAdvancedSettings } from './basicMode';

export type StrategyValues = Required<Schemas['SaveStrategyRequest']>;

/** What another screen, such as a scanner, starts a new strategy with. */
export interface StrategyPrefill extends Pick<StrategyValues, 'name' | 'entry' | 'timeframe'> {
  /** An empty list opens the instrument picker. */
  symbols: string[];
}

const NEW_STRATEGY_VALUES: StrategyValues = {
  name: '',
  mode: 'basic',
  is_draft: false,
  instruments: [],
  side: 'buy',
  timeframe: '5m',
  holding_mode: 'intraday',
  entry: { logic: 'AND', conditions: [] },
  exit: { logic: 'OR', conditions: [] },
  stop_loss_pct: 1,
  target_pct: 2,
  trailing_stop_pct: null,
  sizing: 'fixed_qty',
  sizing_value: null,
  quantity: 1,
  capital: 100_000,
  max_trades_per_day: null,
  entry_start_time: null,
  entry_end_time: null,
  square_off_time: null,
};

export function getNewValues(prefill?: StrategyPrefill): StrategyValues {
  if (!prefill) return NEW_STRATEGY_VALUES;
  const { symbols, ...fields } = prefill;
  const values = { ...NEW_STRATEGY_VALUES, ...fields, instruments: symbols };
  return listAdvancedSettings(values).length > 0 ? { ...values, mode: 'advanced' } : convertToBasic(values);
}

export function getSavedValues(strategy: Strategy): StrategyValues {
  const { id, source_template_id, updated_at, entry_description, exit_description, ...values } = strategy;
  return { ...values, quantity: values.quantity ?? NEW_STRATEGY_VALUES.quantity };
}

export function getHoldingMode({ timeframe, holding_mode }: Pick<StrategyValues, 'timeframe' | 'holding_mode'>) {
  return timeframe === '1D' ? 'overnight' : holding_mode;
}

/**
 * Clears the settings that the time frame, holding mode or sizing mode hides. The form itself keeps them, so they
 * return when the user changes that choice back.
 */
export function clearHiddenSettings(values: StrategyValues): StrategyValues {
  const holdingMode = getHoldingMode(values);
  return {
    ...values,
    holding_mode: holdingMode,
    ...(holdingMode === 'overnight' && { square_off_time: null }),
    ...(values.timeframe === '1D' && { entry_start_time: null, entry_end_time: null, max_trades_per_day: null }),
    ...(values.sizing === 'fixed_qty' ? { sizing_value: null } : { quantity: null }),
  };
}
