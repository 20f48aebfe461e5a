import { EqualColumns, FormField, NumberField, SectionLabel } from '../../../ui';
import { ConditionsField } from './ConditionsField';
import { FormSection } from './FormSection';
import { useStrategyForm, useStrategyValue } from './useStrategyForm';

export function ExitSection() {
  const { control } = useStrategyForm();
  const isAdvanced = useStrategyValue('mode') === 'advanced';
  const isBuy = useStrategyValue('side') === 'buy';
  return (
    <FormSection title="Exit">
      <EqualColumns>
        <FormField control={control} name="stop_loss_pct">
          {(field) => (
            <NumberField
              {...field}
              label="Stop-loss"
              suffix="%"
              hint={isBuy ? 'Below your buy price' : 'Above your sell price'}
            />
          )}
        </FormField>
        <FormField control={control} name="target_pct">
          {(field) => (
            <NumberField
              {...field}
              label="Target"
              suffix="%"
              hint={isBuy ? 'Above your buy price' : 'Below your sell price'}
            />
          )}
        </FormField>
      </EqualColumns>
      {isAdvanced && (
        <>
          <FormField control={control} name="trailing_stop_pct">
            {(field) => (
              <NumberField
                {...field}
                label="Trailing stop"
                suffix="%"
                placeholder="None"
                hint="Follows the best price since entry at this distance."
              />
            )}
          </FormField>
          <SectionLabel isFlush>Or exit when</SectionLabel>
          <ConditionsField
            name="exit"
            label="Exit"
            emptyText="Optional. Closes a trade before its stop-loss or target."
          />
        </>
      )}
    </FormSection>
  );
}
