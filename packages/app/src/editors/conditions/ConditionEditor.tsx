import type { Timeframe } from '../../ui';
import type { ConditionErrors } from './conditionErrors';
import type { Condition } from './conditionTypes';

import { Column, FieldMessage, QueryFallback } from '../../ui';
import { useIndicatorCatalogue } from '../indicators/useIndicatorCatalogue';
import { AddConditionButton } from './AddConditionButton';
import { ConditionRow } from './ConditionRow';

interface ConditionEditorProps {
  value: Condition | null;
  onChange: (condition: Condition) => void;
  timeframe: Timeframe;
  errors?: ConditionErrors;
}

/** Edits a single condition. */
export function ConditionEditor({ value, onChange, timeframe, errors = {} }: ConditionEditorProps) {
  const catalogueQuery = useIndicatorCatalogue();
  const catalogue = catalogueQuery.data;
  if (!catalogue) return <QueryFallback query={catalogueQuery} />;
  if (value) {
    return (
      <ConditionRow catalogue={catalogue} timeframe={timeframe} value={value} errors={errors} onChange={onChange} />
    );
  }
  return (
    <Column>
      <AddConditionButton
        label="Choose an indicator"
        variant="secondary"
        catalogue={catalogue}
        timeframe={timeframe}
        onAdd={onChange}
      />
      <FieldMessage error={Object.values(errors)[0]} hint="For example: EMA(9) crosses above EMA(21)" />
    </Column>
  );
}
