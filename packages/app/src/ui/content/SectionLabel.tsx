import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Row } from '../layout/Stack';
import { SPACING } from '../theme';
import { Text, TextSlot } from './Text';

interface SectionLabelProps {
  children: ReactNode;
  trailing?: ReactNode;
  /** Omits the padding, for use inside a padded container. */
  isFlush?: boolean;
}

export function SectionLabel({ children, trailing, isFlush }: SectionLabelProps) {
  return (
    <Row justify="space-between" rowGap="none" isWrapping style={!isFlush && styles.padded}>
      <Text variant="label" role="heading">
        {children}
      </Text>
      <TextSlot variant="caption">{trailing}</TextSlot>
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
