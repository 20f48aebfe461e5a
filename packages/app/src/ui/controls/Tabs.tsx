import type { ChoiceProps, OptionValue } from './options';

import { View } from 'react-native';

import { Text } from '../content/Text';
import { createThemedStyles, HAIRLINE_WIDTH, SPACING } from '../theme';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Touchable } from './Touchable';

/** Switches between the views of one screen. */
export function Tabs<Value extends OptionValue>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" aria-label={label} style={styles.list}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, !isLargeText && styles.equalTab, option.value === value && styles.selectedTab]}
        >
          <Text variant="strong" color={option.value === value ? 'accent' : 'textMuted'} align="center">
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexDirection: 'row', borderBottomWidth: HAIRLINE_WIDTH, borderBottomColor: colors.divider },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  equalTab: { flexBasis: 0 },
  selectedTab: { borderBottomColor: colors.accent },
}));
