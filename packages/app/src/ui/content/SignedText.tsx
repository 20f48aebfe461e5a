import type { ColorName } from '../theme';
import type { TextProps } from './Text';

import { formatMoney, formatSigned, getDisplayedSign } from '../format/numbers';
import { Text } from './Text';

interface SignedTextProps extends Omit<TextProps, 'children' | 'color'> {
  value: number;
  format?: (value: number) => string;
}

/** A gain or a loss, told by its sign as well as its colour. */
export function SignedText({ value, format = formatMoney, variant = 'strong', ...props }: SignedTextProps) {
  return (
    <Text variant={variant} color={getSignColor(getDisplayedSign(value, format))} {...props}>
      {formatSigned(value, format)}
    </Text>
  );
}

export function getSignColor(value: number): ColorName {
  if (value === 0) return 'text';
  return value > 0 ? 'gain' : 'loss';
}
