import type { Schemas } from '../../../api';

import { HOLDING_MODE_OPTIONS } from '../../../editors/rules';
import { EqualColumns, Field, FormField, NumberField, SegmentedField, Text, TimeField } from '../../../ui';
import { FormSection } from './FormSection';
import { getHoldingMode } from './strategyValues';
import { usePreview } from './usePreview';
import { useStrategyForm, useStrategyValue } from './useStrategyForm';

const TIME_FIELD_NAMES = ['entry_start_time', 'entry_end_time', 'square_off_time'] as const;

export function TimingSection() {
  const { control } = useStrategyForm();
  const { preview } = usePreview();
  const isAdvanced = useStrategyValue('mode') === 'advanced';
  const timeframe = useStrategyValue('timeframe');
  const isDaily = timeframe === '1D';
  const isIntraday = getHoldingMode({ timeframe, holding_mode: useStrategyValue('holding_mode') }) === 'intraday';

  return (
    <FormSection title="Timing">
      <FormField control={control} name="holding_mode">
        {(field) =>
          isDaily ? (
            <Field label="Holding" error={field.error} hint="A strategy on 1D candles always holds overnight.">
              <Text variant="strong">Overnight</Text>
            </Field>
          ) : (
            <SegmentedField
              {...field}
              label="Holding"
              options={HOLDING_MODE_OPTIONS}
              hint={isIntraday ? describeSquareOffs(preview?.square_offs) : 'A position can stay open for days.'}
            />
          )
        }
      </FormField>
      {isAdvanced && !isDaily && (
        <>
          <EqualColumns>
            <OptionalTimeField name="entry_start_time" label="First entry" placeholder="Any time" />
            <OptionalTimeField name="entry_end_time" label="Last entry" placeholder="Any time" />
          </EqualColumns>
          <EqualColumns>
            {isIntraday && <OptionalTimeField name="square_off_time" label="Square-off" placeholder="Automatic" />}
            <FormField control={control} name="max_trades_per_day">
              {(field) => (
                <NumberField
                  {...field}
                  label="Max trades a day"
                  placeholder="No limit"
                  hint="For each instrument"
                  isInteger
                />
              )}
            </FormField>
          </EqualColumns>
        </>
      )}
    </FormSection>
  );
}

interface OptionalTimeFieldProps {
  name: (typeof TIME_FIELD_NAMES)[number];
  label: string;
  placeholder: string;
}

function OptionalTimeField({ name, ...props }: OptionalTimeFieldProps) {
  const { control } = useStrategyForm();
  return (
    <FormField control={control} name={name} dependents={[...TIME_FIELD_NAMES]}>
      {(field) => <TimeField {...field} {...props} onClear={() => field.onChange(null)} />}
    </FormField>
  );
}

function describeSquareOffs(squareOffs: Schemas['SquareOffPreview'][] = []): string {
  const times = squareOffs.map(({ time, exchange }) => `at ${time} IST on ${exchange}`);
  return `Positions are squared off ${times.join(', ') || 'before the close'}.`;
}
