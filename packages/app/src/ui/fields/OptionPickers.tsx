import type { PickerProps } from '@react-native-picker/picker';
import type { PropsWithChildren } from 'react';
import type { ChoiceProps, OptionValue } from '../controls/options';

import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { createThemedStyles, FONT_SIZE } from '../theme';

interface WheelSheetProps<Value extends OptionValue> extends ChoiceProps<Value> {
  onClose: () => void;
}

/** The iOS picker: a wheel in a sheet, which reports its value on Done. */
export function WheelSheet<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  onClose,
}: WheelSheetProps<Value>) {
  const styles = useStyles();
  const [pendingValue, setPendingValue] = useState(value ?? options.at(0)?.value);

  function confirmValue() {
    if (pendingValue !== undefined) onChange(pendingValue);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={label}
      onClose={onClose}
      footer={<Button label="Done" onPress={confirmValue} />}
      layout="fixed"
    >
      <OptionPicker
        label={`${label} options`}
        options={options}
        value={pendingValue}
        onChange={setPendingValue}
        itemStyle={styles.wheelItem}
      />
    </Sheet>
  );
}

/** The Android picker: a dropdown menu that opens when `children` is tapped. */
export function Dropdown<Value extends OptionValue>({ children, ...choice }: PropsWithChildren<ChoiceProps<Value>>) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden>{children}</View>
      <View style={styles.dropdownOverlay}>
        <OptionPicker {...choice} style={styles.dropdown} />
      </View>
    </View>
  );
}

type OptionPickerProps<Value extends OptionValue> = ChoiceProps<Value> & Pick<PickerProps, 'style' | 'itemStyle'>;

function OptionPicker<Value extends OptionValue>({ style, itemStyle, ...choice }: OptionPickerProps<Value>) {
  const hasSelection = getSelectedLabel(choice) !== undefined;

  function handleValueChange(pickedValue: string) {
    const option = choice.options.find(({ value }) => String(value) === pickedValue);
    if (option) choice.onChange(option.value);
  }

  return (
    <Picker
      accessibilityLabel={choice.label}
      mode="dropdown"
      selectedValue={hasSelection ? String(choice.value) : ''}
      onValueChange={handleValueChange}
      style={style}
      itemStyle={itemStyle}
    >
      {/* A picker always has a selected item, and picking that one again reports no change. */}
      {!hasSelection && <Picker.Item label="Select" value="" enabled={false} />}
      {choice.options.map(({ value, label }) => (
        <Picker.Item key={value} label={label} value={String(value)} />
      ))}
    </Picker>
  );
}

export function getSelectedLabel<Value extends OptionValue>({
  options,
  value,
}: ChoiceProps<Value>): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

const useStyles = createThemedStyles((colors) => ({
  wheelItem: { fontSize: FONT_SIZE.title, color: colors.textStrong },
  // The native control cannot be styled like the other fields, so it lies invisible on top and takes the taps.
  dropdownOverlay: { position: 'absolute', inset: 0, opacity: 0 },
  dropdown: { flex: 1, color: colors.textStrong, backgroundColor: colors.surface },
}));
