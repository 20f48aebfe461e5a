import type { FieldProps } from './Field';

import { StyleSheet, Switch, View } from 'react-native';

import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Stack';
import { LIGHT_COLORS, SPACING, useColors } from '../theme';
import { FieldMessage } from './Field';

interface SwitchRowProps extends FieldProps {
  value: boolean | undefined;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, error, hint, value = false, onChange, isDisabled }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      feedback="fade"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" isFlexible>
        <Text variant="strong">{label}</Text>
        <FieldMessage error={error} hint={hint} />
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
          thumbColor={LIGHT_COLORS.surface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  indicator: { pointerEvents: 'none' },
});
