import type { ColorName } from '../theme';

import { StyleSheet, View } from 'react-native';

import { getTint, RADIUS, useColors } from '../theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
}

export function Badge({ label, color = 'text' }: BadgeProps) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its own size in a parent that stretches its children.
  container: { flexDirection: 'row', alignItems: 'center' },
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.button },
});
