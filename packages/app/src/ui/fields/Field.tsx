import type { PropsWithChildren } from 'react';

import { Text } from '../content/Text';
import { Column } from '../layout/Stack';

export interface FieldProps {
  label: string;
  /** Shown below the control, in place of the hint. */
  error?: string;
  hint?: string;
}

/** Frames a control with its label above, and its error or hint below. */
export function Field({ label, error, hint, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="xs">
      <Text variant="caption" color="text">
        {label}
      </Text>
      {children}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function FieldMessage({ error, hint }: Omit<FieldProps, 'label'>) {
  if (error) {
    return (
      <Text variant="caption" color="loss" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  }
  return hint ? <Text variant="caption">{hint}</Text> : null;
}
