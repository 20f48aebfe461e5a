import type { Resolver } from 'react-hook-form';
import type { ConditionGroup } from '../../../editors/conditions/conditionTypes';
import type { StrategyValues } from './strategyValues';

import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';

import { INSTRUMENT_LIMIT_MESSAGE, MAX_INSTRUMENT_COUNT } from '../../../editors/rules';
import { buildNameSchema, formatNumber } from '../../../ui';
import { listConditions } from './basicMode';
import { clearHiddenSettings } from './strategyValues';

const MIN_PCT = 0.1;

function buildPercentSchema(name: string, max: number) {
  return Joi.number()
    .min(MIN_PCT)
    .max(max)
    .messages({ '*': `${name} must be from ${MIN_PCT}% to ${max}%.` });
}

function buildCountSchema(name: string, max: number) {
  return Joi.number()
    .integer()
    .min(1)
    .max(max)
    .messages({ '*': `${name} must be a whole number from 1 to ${formatNumber(max)}.` });
}

/** The ranges of the fields that the preview depends on. */
export const POSITION_SCHEMA = Joi.object<StrategyValues>({
  instruments: Joi.array().max(MAX_INSTRUMENT_COUNT).message(INSTRUMENT_LIMIT_MESSAGE),
  stop_loss_pct: buildPercentSchema('Stop-loss', 50),
  quantity: Joi.when('sizing', { is: 'fixed_qty', then: buildCountSchema('Quantity', 1_000_000) }),
  capital: Joi.number().min(1).max(10_000_000_000).messages({ '*': 'Capital must be from ₹1 to ₹1,000 crore.' }),
}).unknown();

const DRAFT_SCHEMA = POSITION_SCHEMA.keys({
  name: buildNameSchema('strategy'),
  target_pct: buildPercentSchema('Target', 100),
  trailing_stop_pct: buildPercentSchema('Trailing stop', 50).allow(null),
  max_trades_per_day: buildCountSchema('Max trades a day', 1000).allow(null),
});

const RUNNABLE_SCHEMA = DRAFT_SCHEMA.concat(
  Joi.object({
    instruments: Joi.array().min(1).message('Add at least one instrument.'),
    entry: Joi.custom((entry: ConditionGroup, { message }) =>
      listConditions(entry).length > 0 ? entry : message({ custom: 'Add at least one entry condition.' }),
    ),
  }),
);

/** Checks ranges for immediate feedback, and resolves to the request body. The server has the full rules. */
export const resolveStrategy: Resolver<StrategyValues> = (values, context, options) =>
  joiResolver(values.is_draft ? DRAFT_SCHEMA : RUNNABLE_SCHEMA)(clearHiddenSettings(values), context, options);
