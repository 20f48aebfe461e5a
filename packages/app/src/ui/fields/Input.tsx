import type { ReactNode, Ref } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';

import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_FONT_SCALE, TextSlot } from '../content/Text';
import { useColors } from '../theme';
import { useInputStyles } from './inputStyles';

export interface InputProps extends Omit<TextInputProps, 'value' | 'onChange' | 'onBlur' | 'onFocus' | 'style'> {
  label: string;
  value: string | null | undefined;
  onChange: (value: string) => void;
  onBlur?: () => void;
  inputRef?: Ref<TextInputInstance>;
  prefix?: ReactNode;
  suffix?: ReactNode;
  isInvalid?: boolean;
}

/** A text input in its box. `label` is only read by screen readers. */
export function Input({ label, value, onChange, onBlur, inputRef, prefix, suffix, isInvalid, ...props }: InputProps) {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      <TextSlot color="textMuted">{prefix}</TextSlot>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        style={[styles.value, styles.textInput]}
        {...props}
      />
      <TextSlot color="textMuted">{suffix}</TextSlot>
    </View>
  );
}
