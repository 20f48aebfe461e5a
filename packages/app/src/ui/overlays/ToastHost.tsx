import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import type { Tone } from '../feedback/tones';

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { APPEARANCE_BY_TONE } from '../feedback/tones';
import { HEADER_HEIGHT } from '../layout/Header';
import { createThemedStyles, RADIUS, SPACING } from '../theme';

const TOAST_CONFIG: ToastConfig = Object.fromEntries(
  Object.keys(APPEARANCE_BY_TONE).map((tone) => [tone, (params) => <ToastMessage {...params} />]),
);

/** Displays toasts below the header. A modal needs its own host, because it covers the app's. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT + SPACING.sm} />;
}

function ToastMessage({ type, text1, isVisible, onPress }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Touchable role="alert" feedback="fade" onPress={onPress} style={styles.toast}>
      <Icon {...APPEARANCE_BY_TONE[type as Tone]} />
      <Text variant="strong">{text1}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0 4px 16px #00000040',
  },
}));
