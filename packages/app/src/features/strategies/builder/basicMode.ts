import type { Condition, ConditionGroup } from '../../../editors/conditions/conditionTypes';
import type { StrategyValues } from './strategyValues';

export function listConditions(group: ConditionGroup): Condition[] {
  return group.conditions.flatMap((item) => ('conditions' in item ? item.conditions : [item]));
}

/** Names, for the user, each setting that `convertToBasic` would remove. */
export function listAdvancedSettings(values: StrategyValues): string[] {
  const isSetByName = {
    'Every entry condition after the first': listConditions(values.entry).length > 1,
    'Exit conditions': listConditions(values.exit).length > 0,
    'Trailing stop': values.trailing_stop_pct !== null,
    'Sizing by percentage': values.sizing !== 'fixed_qty',
    'Entry times': values.entry_start_time !== null || values.entry_end_time !== null,
    'Square-off time': values.square_off_time !== null,
    'Max trades a day': values.max_trades_per_day !== null,
  };
  return Object.entries(isSetByName).flatMap(([name, isSet]) => (isSet ? [name] : []));
}

export function convertToBasic(values: StrategyValues): StrategyValues {
  return {
    ...values,
    mode: 'basic',
    entry: { ...values.entry, conditions: listConditions(values.entry).slice(0, 1) },
    exit: { ...values.exit, conditions: [] },
    trailing_stop_pct: null,
    sizing: 'fixed_qty',
    entry_start_time: null,
    entry_end_time: null,
    square_off_time: null,
    max_trades_per_day: null,
  };
}
