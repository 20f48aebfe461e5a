import type { FieldProps } from './Field';
import type { InputProps } from './Input';

import { Field } from './Field';
import { Input } from './Input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'isInvalid'>;

export function TextField({ error, hint, ...inputProps }: TextFieldProps) {
  return (
    <Field label={inputProps.label} error={error} hint={hint}>
      <Input isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
