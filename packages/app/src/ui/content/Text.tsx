import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import type { ColorName } from '../theme';

import { Text as NativeText } from 'react-native';

import { createThemedStyles, FONT_SIZE, useColors } from '../theme';

export const MAX_FONT_SCALE = 2;

type TextVariant = 'price' | 'title' | 'heading' | 'strong' | 'body' | 'caption' | 'label';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.base, styles[variant], color && { color: colors[color] }, align && { textAlign: align }, style]}
      {...props}
    />
  );
}

/** Wraps a string or number in `Text`, and renders an element as it is. */
export function TextSlot({ children, ...props }: TextProps): ReactNode {
  return typeof children === 'string' || typeof children === 'number' ? <Text {...props}>{children}</Text> : children;
}

const useStyles = createThemedStyles((colors) => ({
  base: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  price: { fontSize: FONT_SIZE.price, lineHeight: 30, fontWeight: '600', color: colors.textStrong },
  title: { fontSize: FONT_SIZE.title, lineHeight: 22, fontWeight: '600', color: colors.textStrong },
  heading: { fontSize: FONT_SIZE.heading, lineHeight: 20, fontWeight: '600', color: colors.textStrong },
  strong: { fontSize: FONT_SIZE.body, lineHeight: 20, fontWeight: '500', color: colors.textStrong },
  body: { fontSize: FONT_SIZE.body, lineHeight: 20, color: colors.text },
  caption: { fontSize: FONT_SIZE.caption, lineHeight: 18, color: colors.textMuted },
  label: {
    fontSize: FONT_SIZE.label,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: colors.textMuted,
  },
}));
