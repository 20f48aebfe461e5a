import type { PropsWithChildren } from 'react';
import type { ChoiceProps, OptionValue } from '../controls/options';
import type { FieldProps } from './Field';

import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Field } from './Field';
import { useInputStyles } from './inputStyles';
import { Dropdown, getSelectedLabel, WheelSheet } from './OptionPickers';
import { PickedValue } from './PressableField';

interface SelectFieldProps<Value extends OptionValue> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
}

export function SelectField<Value extends OptionValue>({
  error,
  hint,
  placeholder,
  ...choice
}: SelectFieldProps<Value>) {
  const inputStyles = useInputStyles();
  return (
    <Field label={choice.label} error={error} hint={hint}>
      <Select {...choice}>
        <View style={[inputStyles.box, Boolean(error) && inputStyles.invalidBox]}>
          <PickedValue text={getSelectedLabel(choice)} placeholder={placeholder} />
        </View>
      </Select>
    </Field>
  );
}

/** Opens the platform's picker when `children` is tapped: a wheel in a sheet on iOS, and a dropdown menu on Android. */
export function Select<Value extends OptionValue>({ children, ...choice }: PropsWithChildren<ChoiceProps<Value>>) {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  if (Platform.OS !== 'ios') return <Dropdown {...choice}>{children}</Dropdown>;

  function openWheel() {
    Keyboard.dismiss();
    setIsWheelOpen(true);
  }

  return (
    <View>
      <Touchable
        aria-label={choice.label}
        aria-valuetext={getSelectedLabel(choice)}
        feedback="fade"
        onPress={openWheel}
      >
        {children}
      </Touchable>
      {isWheelOpen && <WheelSheet {...choice} onClose={() => setIsWheelOpen(false)} />}
    </View>
  );
}
