import type { ReactNode } from 'react';
import type { BodyProps } from './Body';

import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../brand/Logo';
import { IconButton } from '../controls/IconButton';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../theme';
import { Body } from './Body';
import { FeatureSlot } from './FeatureSlot';
import { Header } from './Header';

interface ScreenFrameProps extends BodyProps {
  /** Without a title, the screen has no header. */
  title?: string;
  subtitle?: string;
  headerRight?: ReactNode;
}

/** The frame of every screen: header, offline banner, content and actions, clear of the system bars and keyboard. */
export function Screen({ title, subtitle, headerRight, ...bodyProps }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  // KeyboardAvoidingView measures itself against its parent, so it must start at the top of the window.
  return (
    <View style={[styles.screen, { paddingBottom: isTab ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {title !== undefined && (
          <Header
            title={title}
            subtitle={subtitle}
            leading={isTab ? <HeaderLogo /> : <BackButton />}
            trailing={
              <>
                {headerRight}
                {isTab && <FeatureSlot name="HeaderButton" />}
              </>
            }
          />
        )}
        <OfflineBanner />
        {isTab && <FeatureSlot name="HomeBanner" />}
        <Body {...bodyProps} />
      </KeyboardAvoidingView>
    </View>
  );
}

function HeaderLogo() {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <Logo size={26} />
    </View>
  );
}

function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon={faArrowLeft} label="Back" color="textStrong" onPress={() => navigation.goBack()} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  logo: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
}));
