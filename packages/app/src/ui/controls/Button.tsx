import type { IconDefinition } from '../content/Icon';
import type { ColorName } from '../theme';

import { ActivityIndicator } from 'react-native';

import { useIsOnline } from '../../state/connection';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { createThemedStyles, getTint, RADIUS, SPACING, useColors } from '../theme';
import { Touchable } from './Touchable';

const LABEL_COLOR_BY_VARIANT = {
  primary: 'onFill',
  buy: 'onFill',
  sell: 'onFill',
  secondary: 'textStrong',
  danger: 'loss',
  text: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLOR_BY_VARIANT;
  icon?: IconDefinition;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the app is offline. */
  requiresConnection?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  requiresConnection = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const labelColor = LABEL_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || (requiresConnection && !isOnline)}
      feedback={variant === 'text' ? 'highlight' : 'fade'}
      onPress={onPress}
      style={[styles.button, styles[variant], isLoading && styles.loading]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={labelColor} size={14} />}
      <Text variant={variant === 'text' ? 'strong' : 'heading'} color={labelColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
  },
  loading: { opacity: 0.8 },
  primary: { backgroundColor: colors.accent },
  buy: { backgroundColor: colors.gain },
  sell: { backgroundColor: colors.loss },
  secondary: { backgroundColor: colors.surfaceSelected },
  danger: { backgroundColor: getTint(colors.loss) },
  text: { backgroundColor: 'transparent' },
}));
