import type { ReactNode } from 'react';
import type { BodyProps } from '../layout/Body';

import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { Body } from '../layout/Body';
import { Header } from '../layout/Header';
import { createThemedStyles, MOTION_DURATION_MS, RADIUS, SPACING } from '../theme';
import { OverlayHost } from './OverlayHost';

const SLIDE_DISTANCE = 48;

interface SheetProps extends BodyProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Keeps the height constant while the content changes, as a search needs. */
  isFullHeight?: boolean;
}

/** A modal panel at the bottom of the screen. Its content is mounted only while it is visible. */
export function Sheet({ isVisible, ...props }: SheetProps) {
  // A modal covers the whole stack, so it would hide a screen that a notification or a link pushes.
  const isScreenFocused = useIsFocused();
  return isVisible && isScreenFocused ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  headerRight,
  onClose,
  isFullHeight,
  ...bodyProps
}: Omit<SheetProps, 'isVisible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle();
  const headerButtons = (
    <>
      {headerRight}
      <IconButton icon={faXmark} label="Close" onPress={onClose} />
    </>
  );

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => onClose()}>
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={[!isFullHeight && styles.flexible, { minHeight: insets.top + SPACING.xl }]}
          />
          <Animated.View style={[styles.panel, isFullHeight && styles.flexible, entranceStyle]}>
            <Header title={title} subtitle={subtitle} trailing={headerButtons} />
            <Body {...bodyProps} />
          </Animated.View>
        </KeyboardAvoidingView>
        <View style={[styles.bottomInset, { height: insets.bottom }]} />
        <OverlayHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

function useEntranceStyle() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [progress]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }] }));
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  flexible: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  bottomInset: { backgroundColor: colors.surface },
}));
