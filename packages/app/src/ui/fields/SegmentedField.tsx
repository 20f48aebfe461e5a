import type { ChoiceProps, OptionValue } from '../controls/options';
import type { FieldProps } from './Field';

import { SegmentedControl } from '../controls/SegmentedControl';
import { Field } from './Field';

export function SegmentedField<Value extends OptionValue>({ error, hint, ...choice }: FieldProps & ChoiceProps<Value>) {
  return (
    <Field label={choice.label} error={error} hint={hint}>
      <SegmentedControl {...choice} />
    </Field>
  );
}
