import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Text, TextSlot } from './Text';

export interface Stat {
  label: string;
  value: ReactNode;
}

interface StatGridProps {
  stats: Stat[];
  columnCount?: number;
  /** Omits the padding, for use inside a padded container. */
  isFlush?: boolean;
}

export function StatGrid({ stats, columnCount = 3, isFlush }: StatGridProps) {
  const fittingColumnCount = useIsLargeText() ? Math.min(columnCount, 2) : columnCount;
  return (
    <View style={[styles.grid, !isFlush && styles.padded]}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={[styles.cell, { width: `${Math.floor(100 / fittingColumnCount)}%` }]}>
          <Text variant="caption">{label}</Text>
          <TextSlot variant="strong">{value}</TextSlot>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  cell: { gap: 2, paddingRight: SPACING.xs },
});
