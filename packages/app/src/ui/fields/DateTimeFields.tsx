import type { DateTimePickerProps } from '../../services/Services';
import type { FieldProps } from './Field';

import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { formatDate, getIstDate } from '../format/dates';
import { PressableField } from './PressableField';

const MARKET_OPEN_TIME = '09:15';

interface DateTimeFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (value: string) => void;
  onClear?: () => void;
  placeholder?: string;
}

interface DateFieldProps extends DateTimeFieldProps {
  maxDate?: string;
}

/** Picks a date as `YYYY-MM-DD`. */
export function DateField({ value, maxDate, ...props }: DateFieldProps) {
  const initialValue = value ?? maxDate ?? getIstDate();
  return (
    <PickerField
      {...props}
      text={value && formatDate(value)}
      picker={{ mode: 'date', initialValue, maxValue: maxDate }}
    />
  );
}

/** Picks a time of day as `HH:mm`. Seconds in `value` are ignored. */
export function TimeField({ value, ...props }: DateTimeFieldProps) {
  const time = value?.slice(0, 'HH:mm'.length);
  return <PickerField {...props} text={time} picker={{ mode: 'time', initialValue: time ?? MARKET_OPEN_TIME }} />;
}

interface PickerFieldProps extends Omit<DateTimeFieldProps, 'value'> {
  text: string | null | undefined;
  picker: Pick<DateTimePickerProps, 'mode' | 'initialValue' | 'maxValue'>;
}

function PickerField({ picker, onChange, ...props }: PickerFieldProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(value: string) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <PressableField {...props} icon={picker.mode === 'date' ? faCalendar : faClock} onPress={() => setIsOpen(true)}>
      {isOpen && (
        <DateTimePicker {...picker} title={props.label} onConfirm={handleConfirm} onCancel={() => setIsOpen(false)} />
      )}
    </PressableField>
  );
}
