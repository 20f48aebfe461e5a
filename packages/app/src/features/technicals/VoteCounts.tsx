import type { Schemas } from '../../api';

import { View } from 'react-native';

import { Column, createThemedStyles, Row, Text, useColors } from '../../ui';
import { getRatingAppearance } from './ratings';

const VOTES = ['sell', 'neutral', 'buy'] as const;

interface VoteCountsProps {
  title: string;
  group: Schemas['GroupRating'];
}

/** How many indicators of a group vote sell, neutral and buy. */
export function VoteCounts({ title, group }: VoteCountsProps) {
  const styles = useStyles();
  const colors = useColors();
  const tallies = VOTES.map((vote) => ({ ...getRatingAppearance(vote), count: group[`${vote}_count`] }));
  const description = tallies.map(({ count, label }) => `${count} ${label}`).join(', ');
  return (
    <Column gap="xs" accessible role="img" aria-label={`${title}: ${description}`}>
      <Text variant="label">{title}</Text>
      <View style={styles.bar}>
        {tallies.map(({ label, color, count }) => (
          <View
            key={label}
            style={{ flexGrow: count, backgroundColor: color === 'text' ? undefined : colors[color] }}
          />
        ))}
      </View>
      <Row gap="xs" justify="space-between" isWrapping>
        {tallies.map(({ label, color, count }) => (
          <Text key={label} variant="caption" color={count ? color : 'textMuted'}>{`${count} ${label}`}</Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.divider },
}));
