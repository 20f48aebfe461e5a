import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldPathValue, FieldValues, RefCallBack } from 'react-hook-form';

import { useController } from 'react-hook-form';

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

/** Returns the first message in a react-hook-form error. */
export function findErrorMessage(error: unknown): string | undefined {
  return Object.values(flattenFormError(error)).at(0);
}

/** Returns the messages of a react-hook-form error by dotted path. It is a tree if the field holds an object or a list. */
export function flattenFormError(error: unknown, path: string[] = []): Record<string, string> {
  if (typeof error !== 'object' || error === null) return {};
  if ('message' in error && typeof error.message === 'string') return { [path.join('.')]: error.message };
  return Object.fromEntries(
    Object.entries(error)
      .filter(([key]) => key !== 'ref')
      .flatMap(([key, child]) => Object.entries(flattenFormError(child, [...path, key]))),
  );
}
