import type { PropsWithChildren } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import type { SpacingName } from '../theme';

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  /** The gap between the lines of a wrapping row. Defaults to `gap`. */
  rowGap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isPadded?: boolean;
  /** Fills the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'sm',
  rowGap = gap,
  align,
  justify,
  isPadded,
  isFlexible,
  style,
  ...props
}: StackProps) {
  return (
    <View
      style={[
        { columnGap: SPACING[gap], rowGap: SPACING[rowGap], alignItems: align, justifyContent: justify },
        isPadded && styles.padded,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({ align = 'center', isWrapping, style, ...props }: RowProps) {
  return <Column align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

/** Lays out its children side by side with equal widths. */
export function EqualColumns({ children }: PropsWithChildren) {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => child && <View style={styles.flexible}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  padded: { padding: SPACING.lg },
  flexible: { flex: 1 },
});
