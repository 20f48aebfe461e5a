import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Row } from '../layout/Stack';
import { SPACING } from '../theme';
import { Text, TextSlot } from './Text';

interface KeyValueRowProps {
  label: string;
  value: ReactNode;
  /** Omits the padding, for use inside a padded container. */
  isFlush?: boolean;
}

export function KeyValueRow({ label, value, isFlush }: KeyValueRowProps) {
  return (
    <Row accessible align="flex-start" justify="space-between" gap="lg" style={!isFlush && styles.padded}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <TextSlot variant="strong" align="right">
        {value}
      </TextSlot>
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  label: { flexShrink: 0, maxWidth: '60%' },
});
