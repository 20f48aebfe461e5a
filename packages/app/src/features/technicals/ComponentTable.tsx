import type { Schemas } from '../../api';

import {
  Badge,
  createThemedStyles,
  formatNumber,
  HAIRLINE_WIDTH,
  NO_VALUE,
  Row,
  SectionLabel,
  SPACING,
  Text,
} from '../../ui';
import { getRatingAppearance } from './ratings';

interface ComponentTableProps {
  title: string;
  group: Schemas['GroupRating'];
  decimalCount: number;
}

export function ComponentTable({ title, group, decimalCount }: ComponentTableProps) {
  const styles = useStyles();
  return (
    <>
      <SectionLabel trailing={<Badge {...getRatingAppearance(group.rating)} />}>{title}</SectionLabel>
      {group.components.map(({ name, value, vote }) => {
        const { label, color } = getRatingAppearance(vote);
        return (
          <Row key={name} accessible style={styles.row}>
            <Text style={styles.name}>{name}</Text>
            <Text variant="strong">{value === null ? NO_VALUE : formatNumber(value, decimalCount)}</Text>
            <Text color={color} align="right" style={styles.vote}>
              {vote ? label : 'No vote'}
            </Text>
          </Row>
        );
      })}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: HAIRLINE_WIDTH,
    borderBottomColor: colors.divider,
  },
  name: { flex: 1 },
  vote: { minWidth: 56 },
}));
