import type { components } from '../../generated/api';
import type { Option } from './options';

export type Timeframe = NonNullable<components['schemas']['OperandRequest']['timeframe']>;

const TIMEFRAMES: Timeframe[] = ['1m', '3m', '5m', '10m', '15m', '30m', '1h', '1D'];

export const TIMEFRAME_OPTIONS: Option<Timeframe>[] = TIMEFRAMES.map((value) => ({ value, label: value }));
