import type { Schemas } from '../../../api';
import type { Option } from '../../../ui';

import Joi from 'joi';

import { getIstDate, shiftDate } from '../../../ui';

type BacktestOptions = Schemas['BacktestOptions'];
type DateRange = Pick<BacktestSettings, 'start_date' | 'end_date'>;

export type BacktestSettings = Pick<Schemas['Backtest'], 'start_date' | 'end_date' | 'slippage_pct'>;

const MONTHS_PER_YEAR = 12;
const PRESET_MONTH_COUNTS = [1, 3, 6, 12, 36, 60, 120, 240];
const DEFAULT_INTRADAY_MONTH_COUNT = 3;
const DEFAULT_DAILY_MONTH_COUNT = 60;
const MAX_SLIPPAGE_PCT = 5;

export const SETTINGS_SCHEMA = Joi.object<BacktestSettings>({
  start_date: Joi.string().required(),
  end_date: Joi.string().required(),
  slippage_pct: Joi.number()
    .min(0)
    .max(MAX_SLIPPAGE_PCT)
    .required()
    .messages({ '*': `Slippage must be from 0% to ${MAX_SLIPPAGE_PCT}%.` }),
});

/** Each option's value is a number of months. */
export function getPresetOptions({ max_range_years }: BacktestOptions): Option<number>[] {
  return PRESET_MONTH_COUNTS.filter((monthCount) => monthCount <= max_range_years * MONTHS_PER_YEAR).map((value) => ({
    value,
    label: value < MONTHS_PER_YEAR ? `${value}M` : `${value / MONTHS_PER_YEAR}Y`,
  }));
}

/** A preset ends on the last date that has prices. */
export function getPresetRange(monthCount: number, options: BacktestOptions): DateRange {
  const endDate = options.last_candle_date ?? getIstDate();
  return { start_date: shiftDate(shiftDate(endDate, 1, 'day'), -monthCount, 'month'), end_date: endDate };
}

export function findPreset(range: Partial<DateRange>, options: BacktestOptions): number | undefined {
  return PRESET_MONTH_COUNTS.find((monthCount) => {
    const preset = getPresetRange(monthCount, options);
    return preset.start_date === range.start_date && preset.end_date === range.end_date;
  });
}

export function getDefaultSettings(options: BacktestOptions): BacktestSettings {
  const monthCount = options.timeframe === '1D' ? DEFAULT_DAILY_MONTH_COUNT : DEFAULT_INTRADAY_MONTH_COUNT;
  return { ...getPresetRange(monthCount, options), slippage_pct: options.default_slippage_pct };
}

/** Returns the route parameters that open the setup screen with the settings of `backtest`. */
export function getSetupParams({ strategy_id, start_date, end_date, slippage_pct }: Schemas['Backtest']) {
  return { strategyId: strategy_id, settings: { start_date, end_date, slippage_pct } };
}
