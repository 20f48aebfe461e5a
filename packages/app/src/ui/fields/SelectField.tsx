import type { PickerProps } from '@react-native-picker/picker';
import type { ChoiceProps, OptionValue } from '../controls/options';
import type { FieldProps } from './Field';

import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { createThemedStyles, FONT_SIZE } from '../theme';
import { Field } from './Field';
import { useInputStyles } from './inputStyles';
import { PickedValue, PressableField } from './PressableField';

interface SelectFieldProps<Value extends OptionValue> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
}

/** Selects an option with the platform's picker: a wheel in a sheet on iOS, and a dropdown menu on Android. */
export function SelectField<Value extends OptionValue>(props: SelectFieldProps<Value>) {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DropdownSelect {...props} />;
}

function WheelSelect<Value extends OptionValue>({ error, hint, placeholder, ...choice }: SelectFieldProps<Value>) {
  const styles = useStyles();
  // The wheel's position while the sheet is open.
  const [pendingValue, setPendingValue] = useState<Value>();

  function confirmValue() {
    if (pendingValue !== undefined) choice.onChange(pendingValue);
    setPendingValue(undefined);
  }

  return (
    <PressableField
      label={choice.label}
      error={error}
      hint={hint}
      text={getSelectedLabel(choice)}
      placeholder={placeholder}
      onPress={() => setPendingValue(choice.value ?? choice.options.at(0)?.value)}
    >
      <Sheet
        isVisible={pendingValue !== undefined}
        title={choice.label}
        onClose={() => setPendingValue(undefined)}
        footer={<Button label="Done" onPress={confirmValue} />}
        layout="fixed"
      >
        <OptionPicker
          label={`${choice.label} options`}
          options={choice.options}
          value={pendingValue}
          onChange={setPendingValue}
          itemStyle={styles.wheelItem}
        />
      </Sheet>
    </PressableField>
  );
}

function DropdownSelect<Value extends OptionValue>({ error, hint, placeholder, ...choice }: SelectFieldProps<Value>) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  return (
    <Field label={choice.label} error={error} hint={hint}>
      <View>
        <View aria-hidden style={[inputStyles.box, Boolean(error) && inputStyles.invalidBox]}>
          <PickedValue text={getSelectedLabel(choice)} placeholder={placeholder} />
        </View>
        <View style={styles.dropdownOverlay}>
          <OptionPicker {...choice} style={styles.dropdown} />
        </View>
      </View>
    </Field>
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

function getSelectedLabel<Value extends OptionValue>({ options, value }: ChoiceProps<Value>): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

const useStyles = createThemedStyles((colors) => ({
  wheelItem: { fontSize: FONT_SIZE.title, color: colors.textStrong },
  // The native control cannot be styled like the other fields, so it lies invisible on top and takes the taps.
  dropdownOverlay: { position: 'absolute', inset: 0, opacity: 0 },
  dropdown: { flex: 1, color: colors.textStrong, backgroundColor: colors.surface },
}));
