import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Text, TextSlot } from '../content/Text';
import { createThemedStyles, HAIRLINE_WIDTH, SPACING } from '../theme';

export const HEADER_HEIGHT = 52;

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, subtitle, leading, trailing }: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {leading}
      <View style={[styles.titles, !leading && styles.indented]}>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <TextSlot variant="caption" numberOfLines={1}>
          {subtitle}
        </TextSlot>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: HAIRLINE_WIDTH,
    borderBottomColor: colors.divider,
  },
  titles: { flex: 1, paddingRight: SPACING.sm },
  indented: { paddingLeft: SPACING.md },
}));
