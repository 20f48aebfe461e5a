import type { ChoiceProps, Option, OptionValue } from './options';

import { View } from 'react-native';

import { Text } from '../content/Text';
import { createThemedStyles, getTint, RADIUS, SPACING, useColors } from '../theme';
import { Touchable } from './Touchable';

/** Selects one of two to four short options. */
export function SegmentedControl<Value extends OptionValue>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface SegmentProps {
  option: Option<OptionValue>;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({ option: { label, color = 'accent' }, isSelected, onPress }: SegmentProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, isSelected && { borderColor: colors[color], backgroundColor: getTint(colors[color]) }]}
    >
      <Text variant="strong" color={isSelected ? color : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    // The selected segment's border covers the track's.
    margin: -1,
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
  },
}));
