import type { DateTimePickerProps } from '../services/Services';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button, Column, ISO_DATE_FORMAT, Sheet, useColors } from '../ui';

export const NativeDateTimePicker = Platform.OS === 'ios' ? SheetPicker : DialogPicker;

function SheetPicker(props: DateTimePickerProps) {
  const { mode, title, initialValue, onConfirm, onCancel } = props;
  const colors = useColors();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet isVisible title={title} onClose={onCancel} footer={<Button label="Done" onPress={() => onConfirm(value)} />}>
      <Column align="center">
        <DateTimePicker
          {...getPickerOptions(props, value)}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          onValueChange={(_event, date) => setValue(formatValue(mode, date))}
        />
      </Column>
    </Sheet>
  );
}

function DialogPicker(props: DateTimePickerProps) {
  const { mode, initialValue, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props, initialValue),
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(formatValue(mode, date)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

// Values are parsed and formatted in the phone's zone, so the picker shows the same date or time in every zone.
function getPickerOptions({ mode, maxValue }: DateTimePickerProps, value: string) {
  const parseValue = (text: string) => dayjs(mode === 'date' ? text : `2000-01-01 ${text}`).toDate();
  return {
    mode,
    value: parseValue(value),
    maximumDate: maxValue ? parseValue(maxValue) : undefined,
  };
}

function formatValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return dayjs(date).format(mode === 'date' ? ISO_DATE_FORMAT : 'HH:mm');
}
