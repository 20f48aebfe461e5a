import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldPathValue, FieldValues, RefCallBack } from 'react-hook-form';

import { useController } from 'react-hook-form';

import { findErrorMessage } from './formErrors';

/** The props that connect a field component to a form. */
export interface FieldBinding<Value> {
  value: Value;
  /** Accepts null, because a field can be empty until the form is validated. */
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  error: string | undefined;
  /** Lets the form focus its first invalid input. */
  inputRef: RefCallBack;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  /** Other fields to validate again when this one changes, which clears their outdated server errors. */
  dependents?: NoInfer<FieldPath<Values>>[];
  children: (field: FieldBinding<FieldPathValue<Values, Name>>) => ReactNode;
}

export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  dependents,
  children: renderField,
}: FormFieldProps<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependents } });
  const { value, onChange, onBlur, ref: inputRef } = field;
  return renderField({ value, onChange, onBlur, inputRef, error: findErrorMessage(fieldState.error) });
}
