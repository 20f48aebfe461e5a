import type { PressableProps, ViewProps } from 'react-native';

import { Pressable } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  /** Receives no event, and its result is ignored. */
  onPress?: () => void;
  /** How a press shows: `highlight` changes the background, and `fade` suits a control with its own fill. */
  feedback?: 'highlight' | 'fade';
  style?: ViewProps['style'];
}

/** The base of everything that can be tapped: a full-size touch target with pressed and disabled states. */
export function Touchable({
  feedback = 'highlight',
  role = 'button',
  disabled,
  onPress,
  style,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.4 },
  highlight: { backgroundColor: colors.surfaceSelected },
  fade: { opacity: 0.7 },
}));
