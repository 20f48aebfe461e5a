import type { Schemas } from '../../api';

import { Fragment } from 'react';

import { Column, createThemedStyles, RADIUS, SPACING, Text } from '../../ui';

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
          <Text variant="strong">{line}</Text>
        </Fragment>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
}));
