import { StyleSheet, View } from 'react-native';

import { Column, Row, SPACING, Text, useColors } from '../../ui';

interface RiskRewardBarProps {
  stopLossPct: number;
  targetPct: number;
}

/** The distances from the entry price to the stop-loss and to the target, drawn to scale. */
export function RiskRewardBar({ stopLossPct, targetPct }: RiskRewardBarProps) {
  const colors = useColors();
  // Flex factors that sum to less than 1 would not fill the row.
  const rewardRatio = targetPct / stopLossPct;
  return (
    <Column style={styles.container}>
      <Row justify="space-between">
        <Text variant="strong" color="stopLoss">
          Stop-loss {stopLossPct}%
        </Text>
        <Text variant="strong" color="gain">
          Target {targetPct}%
        </Text>
      </Row>
      <Row gap="xs" aria-hidden>
        <View style={[styles.segment, { flex: 1, backgroundColor: colors.stopLoss }]} />
        <View style={[styles.segment, { flex: rewardRatio, backgroundColor: colors.gain }]} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  segment: { minWidth: SPACING.xs, height: SPACING.xs, borderRadius: SPACING.xs / 2 },
});
