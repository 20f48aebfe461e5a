import type { Schemas } from '../../api';
import type { Timeframe } from '../../ui';

import { View } from 'react-native';

import {
  createThemedStyles,
  getTint,
  HAIRLINE_WIDTH,
  Icon,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  useColors,
} from '../../ui';
import { getRatingAppearance } from './ratings';

interface TimeframeRatingsProps {
  ratings: Schemas['TimeframeRating'][];
  value: Timeframe;
  onChange: (timeframe: Timeframe) => void;
}

/** Selects the time frame, and shows the rating of each. */
export function TimeframeRatings({ ratings, value, onChange }: TimeframeRatingsProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="tablist" aria-label="Time frame" style={styles.list}>
      {ratings.map(({ timeframe, rating }) => {
        const { label, color, icon } = getRatingAppearance(rating);
        return (
          <Touchable
            key={timeframe}
            role="tab"
            aria-label={`${timeframe}, ${label}`}
            aria-selected={timeframe === value}
            onPress={() => onChange(timeframe)}
            style={[styles.cell, timeframe === value && styles.selectedCell]}
          >
            <Text variant="strong" color={timeframe === value ? 'accent' : 'textMuted'}>
              {timeframe}
            </Text>
            <View style={[styles.rating, { backgroundColor: getTint(colors[color]) }]}>
              <Icon icon={icon} color={color} size={12} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: HAIRLINE_WIDTH, borderColor: colors.divider },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: colors.accent },
  rating: { paddingHorizontal: SPACING.md, paddingVertical: 3, borderRadius: RADIUS.button },
}));
