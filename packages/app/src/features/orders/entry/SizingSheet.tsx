import type { Option } from '../../../ui';
import type { SizingPreference } from './useSizingPreference';

import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm, useWatch } from 'react-hook-form';

import {
  Button,
  DISCARD_CONFIRMATION,
  EqualColumns,
  FormField,
  NumberField,
  SegmentedField,
  Sheet,
  useConfirm,
} from '../../../ui';

type SizingMode = SizingPreference['mode'];

const MODE_OPTIONS: Option<SizingMode>[] = [
  { value: 'risk_pct', label: 'Risk' },
  { value: 'capital_pct', label: 'Capital' },
  { value: 'fixed_qty', label: 'Quantity' },
];

const HINT_BY_MODE: Record<SizingMode, string> = {
  risk_pct: 'Limits what you lose if you exit at your stop-loss. It does not place a stop-loss order.',
  capital_pct: 'Limits the order value to a share of your capital.',
  fixed_qty: 'You type the quantity, and Niyam suggests none.',
};

const SIZING_SCHEMA = Joi.object<SizingPreference>({
  mode: Joi.string(),
  capital: Joi.number().min(1).max(10_000_000_000).messages({ '*': 'Enter ₹1 to ₹1,000 crore.' }),
  sizing_value: Joi.number().min(0.01).max(100).messages({ '*': 'Enter 0.01% to 100%.' }),
  stop_loss_pct: Joi.number().min(0.1).max(50).messages({ '*': 'Enter 0.1% to 50%.' }),
});

interface SizingSheetProps {
  sizing: SizingPreference;
  onSave: (sizing: SizingPreference) => void;
  onClose: () => void;
}

export function SizingSheet({ sizing, onSave, onClose }: SizingSheetProps) {
  const confirm = useConfirm();
  // Hidden fields are unregistered, so they are not validated and keep their saved values.
  const form = useForm<SizingPreference>({
    defaultValues: sizing,
    resolver: joiResolver(SIZING_SCHEMA),
    shouldUnregister: true,
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const mode = useWatch({ control, name: 'mode' });

  const submitForm = form.handleSubmit((values) => {
    onSave({ ...sizing, ...values });
    onClose();
  });

  async function closeSheet() {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      isVisible
      title="Position sizing"
      layout="form"
      onClose={closeSheet}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <FormField control={control} name="mode">
        {({ value, onChange }) => (
          <SegmentedField
            label="Size by"
            options={MODE_OPTIONS}
            value={value}
            onChange={onChange}
            hint={HINT_BY_MODE[value]}
          />
        )}
      </FormField>
      {mode !== 'fixed_qty' && (
        <>
          <FormField control={control} name="capital">
            {(field) => <NumberField {...field} label="Trading capital" prefix="₹" />}
          </FormField>
          <EqualColumns>
            <FormField control={control} name="sizing_value">
              {(field) => (
                <NumberField
                  {...field}
                  label={mode === 'risk_pct' ? 'Risk per trade' : 'Capital per trade'}
                  suffix="%"
                />
              )}
            </FormField>
            {mode === 'risk_pct' && (
              <FormField control={control} name="stop_loss_pct">
                {(field) => <NumberField {...field} label="Stop-loss" suffix="%" />}
              </FormField>
            )}
          </EqualColumns>
        </>
      )}
    </Sheet>
  );
}
