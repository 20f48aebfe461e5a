import type { Parameter } from './catalogue';

import { NumberField } from '../../ui';
import { findParameterError } from './operands';

interface ParameterFieldProps {
  parameter: Parameter;
  /** Undefined shows the parameter's default, and NaN an empty field. */
  value: number | undefined;
  onChange: (value: number) => void;
  /** Tells this field apart from another with the same label. */
  labelPrefix?: string;
  hint?: string;
}

export function ParameterField({
  parameter,
  value = parameter.default,
  onChange,
  labelPrefix = '',
  hint,
}: ParameterFieldProps) {
  return (
    <NumberField
      label={labelPrefix + parameter.label}
      value={Number.isNaN(value) ? null : value}
      onChange={(number) => onChange(number ?? Number.NaN)}
      isInteger={parameter.type === 'integer'}
      isSigned={parameter.minimum < 0}
      error={findParameterError(parameter, value)}
      hint={hint}
    />
  );
}
