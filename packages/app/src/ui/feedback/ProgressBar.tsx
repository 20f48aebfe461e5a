import type { ColorName } from '../theme';

import { View } from 'react-native';

import { createThemedStyles, useColors } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const percentage = fraction > 0 ? Math.round(Math.min(fraction, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.surfaceSelected },
  fill: { height: '100%', borderRadius: 3 },
}));
