import type { UseFormReturn } from 'react-hook-form';
import type { Schemas } from '../../../api';
import type { BacktestSettings } from './settings';

import { useWatch } from 'react-hook-form';

import {
  ChipGroup,
  Column,
  DateField,
  EqualColumns,
  formatCount,
  FormField,
  getIstDate,
  SectionLabel,
  Text,
} from '../../../ui';
import { formatDateRange } from '../formatting';
import { findPreset, getPresetOptions, getPresetRange } from './settings';

interface RangeFieldsProps {
  form: UseFormReturn<BacktestSettings>;
  options: Schemas['BacktestOptions'];
}

export function RangeFields({ form, options }: RangeFieldsProps) {
  const settings = useWatch({ control: form.control });
  const { first_candle_date: firstDate, last_candle_date: lastDate } = options;
  const today = getIstDate();

  function applyPreset(monthCount: number) {
    const range = getPresetRange(monthCount, options);
    form.setValue('start_date', range.start_date, { shouldValidate: true });
    form.setValue('end_date', range.end_date, { shouldValidate: true });
  }

  return (
    <Column>
      <SectionLabel
        isFlush
        trailing={`Up to ${formatCount(options.max_range_years, 'year')} on ${options.timeframe} candles`}
      >
        Period
      </SectionLabel>
      <ChipGroup
        isFlush
        label="Period"
        options={getPresetOptions(options)}
        value={findPreset(settings, options)}
        onChange={applyPreset}
      />
      <EqualColumns>
        <FormField control={form.control} name="start_date">
          {(field) => <DateField {...field} label="From" maxDate={today} />}
        </FormField>
        <FormField control={form.control} name="end_date" dependents={['start_date']}>
          {(field) => <DateField {...field} label="To" maxDate={today} />}
        </FormField>
      </EqualColumns>
      {firstDate && lastDate ? (
        <Text variant="caption">We have prices from {formatDateRange(firstDate, lastDate)}.</Text>
      ) : (
        <Text variant="caption" color="warning">
          We have no {options.timeframe} prices for these instruments yet.
        </Text>
      )}
    </Column>
  );
}
