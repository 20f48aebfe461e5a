import { InstrumentsField } from '../../../editors/instruments';
import { INSTRUMENT_LIMIT_MESSAGE, MAX_INSTRUMENT_COUNT, SIDE_OPTIONS } from '../../../editors/rules';
import {
  Column,
  EqualColumns,
  FormField,
  MAX_NAME_LENGTH,
  SegmentedField,
  SelectField,
  TextField,
  TIMEFRAME_OPTIONS,
} from '../../../ui';
import { useStrategyForm } from './useStrategyForm';

interface GeneralSectionProps {
  isPickerInitiallyOpen: boolean;
}

export function GeneralSection({ isPickerInitiallyOpen }: GeneralSectionProps) {
  const { control } = useStrategyForm();
  return (
    <Column isPadded gap="md">
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label="Name" placeholder="Morning breakout" maxLength={MAX_NAME_LENGTH} />}
      </FormField>
      <FormField control={control} name="instruments" dependents={['holding_mode']}>
        {({ value, onChange, error }) => (
          <InstrumentsField
            value={value}
            onChange={onChange}
            error={error}
            maxCount={MAX_INSTRUMENT_COUNT}
            limitMessage={INSTRUMENT_LIMIT_MESSAGE}
            isInitiallyOpen={isPickerInitiallyOpen}
          />
        )}
      </FormField>
      <EqualColumns>
        <FormField control={control} name="side" dependents={['holding_mode']}>
          {(field) => <SegmentedField {...field} label="Side" options={SIDE_OPTIONS} />}
        </FormField>
        <FormField control={control} name="timeframe" dependents={['entry', 'exit', 'holding_mode']}>
          {(field) => <SelectField {...field} label="Time frame" options={TIMEFRAME_OPTIONS} />}
        </FormField>
      </EqualColumns>
    </Column>
  );
}
