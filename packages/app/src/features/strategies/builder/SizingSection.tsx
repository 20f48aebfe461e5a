import type { Option } from '../../../ui';
import type { StrategyValues } from './strategyValues';

import { EqualColumns, FormField, NumberField, SelectField, SliderField } from '../../../ui';
import { FormSection } from './FormSection';
import { QuantityPreview } from './QuantityPreview';
import { useStrategyForm, useStrategyValue } from './useStrategyForm';

type Sizing = StrategyValues['sizing'];

const SIZING_OPTIONS: Option<Sizing>[] = [
  { value: 'fixed_qty', label: 'Fixed quantity' },
  { value: 'capital_pct', label: 'Percent of capital' },
  { value: 'risk_pct', label: 'Percent at risk' },
];

const SLIDER_PROPS_BY_SIZING = {
  capital_pct: {
    label: 'Size per trade',
    hint: 'The share of capital that one position uses.',
    min: 1,
    max: 100,
    step: 1,
  },
  risk_pct: {
    label: 'Risk per trade',
    hint: 'The share of capital lost at the stop-loss price.',
    min: 0.1,
    max: 10,
    step: 0.1,
  },
};

const INITIAL_VALUE_BY_SIZING = { fixed_qty: null, capital_pct: 25, risk_pct: 1 };

export function SizingSection() {
  const { control, setValue } = useStrategyForm();
  const isAdvanced = useStrategyValue('mode') === 'advanced';
  const sizing = useStrategyValue('sizing');

  // The percentage does not carry over: 25% of capital is ordinary, but 25% at risk is not.
  function changeSizing(newSizing: Sizing) {
    if (newSizing === sizing) return;
    setValue('sizing_value', INITIAL_VALUE_BY_SIZING[newSizing]);
    setValue('sizing', newSizing, { shouldDirty: true });
  }

  return (
    <FormSection title="Position size">
      {isAdvanced && <SelectField label="Sizing" options={SIZING_OPTIONS} value={sizing} onChange={changeSizing} />}
      <EqualColumns>
        {sizing === 'fixed_qty' && (
          <FormField control={control} name="quantity">
            {(field) => <NumberField {...field} label="Quantity" hint="Shares, or futures lots" isInteger />}
          </FormField>
        )}
        <FormField control={control} name="capital">
          {(field) => <NumberField {...field} label="Capital" hint="For each instrument" prefix="₹" isInteger />}
        </FormField>
      </EqualColumns>
      {sizing !== 'fixed_qty' && (
        <FormField control={control} name="sizing_value">
          {(field) => (
            <SliderField {...field} {...SLIDER_PROPS_BY_SIZING[sizing]} formatValue={(value) => `${value}%`} />
          )}
        </FormField>
      )}
      <QuantityPreview />
    </FormSection>
  );
}
