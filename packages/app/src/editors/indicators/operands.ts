import type { Schemas } from '../../api';
import type { Catalogue, Indicator, Parameter } from './catalogue';

import Joi from 'joi';

import { formatNumber } from '../../ui';
import { findIndicator } from './catalogue';

/** While an operand is being edited, NaN stands for a number field that is empty. */
export type Operand = Schemas['Operand'];

export function createOperand({ key, params, outputs }: Indicator): Operand {
  return {
    key,
    ...(params.length > 0 && { params: Object.fromEntries(params.map((param) => [param.name, param.default])) }),
    ...(outputs.length > 1 && { output: outputs[0]?.key }),
  };
}

export function findParameterError(
  { type, minimum, maximum }: Parameter,
  value: number | undefined,
): string | undefined {
  const isInteger = type === 'integer';
  const schema = (isInteger ? Joi.number().integer() : Joi.number()).min(minimum).max(maximum);
  if (!schema.validate(value).error) return undefined;
  return `Enter a ${isInteger ? 'whole number' : 'number'} from ${formatLimit(minimum)} to ${formatLimit(maximum)}.`;
}

export function isOperandValid(catalogue: Catalogue, operand: Operand): boolean {
  const indicator = findIndicator(catalogue, operand.key);
  return (
    indicator !== undefined &&
    !indicator.params.some((parameter) => findParameterError(parameter, operand.params?.[parameter.name])) &&
    areMoreFieldsValid(catalogue, operand)
  );
}

/** Checks the fields that the form shows under "More". */
export function areMoreFieldsValid(catalogue: Catalogue, { offset, scale_factor, source }: Operand): boolean {
  return (
    !findParameterError(catalogue.offset, offset) &&
    !findParameterError(catalogue.scale_factor, scale_factor) &&
    (!source || isOperandValid(catalogue, source))
  );
}

function formatLimit(limit: number): string {
  return Number.isInteger(limit) ? formatNumber(limit) : String(limit);
}
