import type { TextFieldProps } from './TextField';

import { useState } from 'react';
import { Platform } from 'react-native';

import { formatNumber } from '../format/numbers';
import { TextField } from './TextField';

const MAX_TEXT_LENGTH = 15;
// Also matches the incomplete forms of a number, such as "-" and "1.".
const NUMBER_PATTERN = /^-?[\d,]*\.?\d*$/;
// The decimal keypad of some regions has a comma. It is a decimal point wherever it cannot group digits.
const DECIMAL_COMMA_PATTERN = /^-?(\d*,\d{1,2}|\d*,\d{4,}|0?,\d+)$/;

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Receives null when the field is empty. */
  onChange: (value: number | null) => void;
  /** `isInteger` and `isSigned` choose the keypad. The form's schema checks the value. */
  isInteger?: boolean;
  isSigned?: boolean;
}

export function NumberField({ value = null, onChange, isInteger, isSigned, ...props }: NumberFieldProps) {
  const [typedText, setTypedText] = useState('');
  // The typed text, such as "0.50", stays for as long as it means `value`.
  const text = parseNumber(typedText, isInteger) === value ? typedText : formatValue(value, isInteger);

  function handleChange(newText: string) {
    if (!NUMBER_PATTERN.test(newText)) return;
    setTypedText(newText);
    onChange(parseNumber(newText, isInteger));
  }

  return (
    <TextField
      value={text}
      onChange={handleChange}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      // The numeric keypads on iOS have no return key. With this hint, they get a Done button.
      enterKeyHint="done"
      {...getKeypadProps(isInteger, isSigned)}
      {...props}
    />
  );
}

function formatValue(value: number | null, isInteger = false): string {
  if (value === null) return '';
  return isInteger && Number.isInteger(value) ? formatNumber(value) : String(value);
}

function parseNumber(text: string, isInteger = false): number | null {
  const hasDecimalComma = !isInteger && DECIMAL_COMMA_PATTERN.test(text);
  const number = Number.parseFloat(text.replaceAll(',', hasDecimalComma ? '.' : ''));
  return Number.isNaN(number) ? null : number;
}

function getKeypadProps(isInteger = false, isSigned = false): Pick<TextFieldProps, 'inputMode' | 'keyboardType'> {
  // No numeric keypad on iOS has a minus key.
  if (isSigned) return { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' };
  return { inputMode: isInteger ? 'numeric' : 'decimal' };
}
