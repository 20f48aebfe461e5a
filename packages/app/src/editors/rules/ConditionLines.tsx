import type { Schemas } from '../../api';

import { Fragment } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, RADIUS, Row, SPACING, Text } from '../../ui';

interface ConditionLinesProps {
  description: Schemas['GroupDescription'];
}

export function ConditionLines({ description: { lines, logic } }: ConditionLinesProps) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.container}>
      {lines.length === 0 && <Text color="textMuted">No condition yet</Text>}
      {lines.map((line, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="label" color="accent">
              {logic}
            </Text>
          )}
          <Row align="stretch">
            {isNestedGroup(line) && <View style={styles.bracket} />}
            <Text variant="strong">{line}</Text>
          </Row>
        </Fragment>
      ))}
    </Column>
  );
}

/** The server puts a line break between the conditions of a nested group. */
function isNestedGroup(line: string): boolean {
  return line.includes('\n');
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  bracket: { width: SPACING.xs, borderWidth: 1, borderRightWidth: 0, borderColor: colors.accent },
}));
