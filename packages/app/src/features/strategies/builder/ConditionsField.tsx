import { useController } from 'react-hook-form';

import { ConditionEditor } from '../../../editors/conditions/ConditionEditor';
import { ConditionGroupEditor } from '../../../editors/conditions/ConditionGroupEditor';
import { flattenFormError } from '../../../ui';
import { listConditions } from './basicMode';
import { useStrategyForm, useStrategyValue } from './useStrategyForm';

interface ConditionsFieldProps {
  name: 'entry' | 'exit';
  label: string;
  emptyText: string;
}

/** Edits a condition group, or its only condition in basic mode. */
export function ConditionsField({ name, ...groupProps }: ConditionsFieldProps) {
  const { field, fieldState } = useController({ control: useStrategyForm().control, name });
  const { value, onChange } = field;
  const mode = useStrategyValue('mode');
  const editorProps = { timeframe: useStrategyValue('timeframe'), errors: flattenFormError(fieldState.error) };

  if (mode === 'advanced')
    return <ConditionGroupEditor {...editorProps} {...groupProps} value={value} onChange={onChange} />;
  return (
    <ConditionEditor
      {...editorProps}
      value={listConditions(value).at(0) ?? null}
      onChange={(condition) => onChange({ ...value, conditions: [condition] })}
    />
  );
}
