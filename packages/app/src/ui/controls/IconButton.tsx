import type { IconDefinition } from '../content/Icon';
import type { ColorName } from '../theme';

import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../theme';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', badgeCount = 0, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} color={color} size={18} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="onFill" align="center" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    minWidth: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.accent,
  },
}));
