import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { IconDefinition } from '../ui';

import { View } from 'react-native';

import { createThemedStyles, FONT_SIZE, HAIRLINE_WIDTH, Icon, SPACING, Text, Touchable } from '../ui';

interface TabBarProps extends BottomTabBarProps {
  /** In the order of the navigator's routes. */
  tabs: { name: string; icon: IconDefinition }[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} size={18} />
            <Text color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: HAIRLINE_WIDTH,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  label: { fontSize: FONT_SIZE.label, lineHeight: 14, fontWeight: '500' },
}));
