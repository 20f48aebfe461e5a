import type { ComponentType } from 'react';

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';

import { userIdAtom } from '../state/session';
import { FeatureSlotsContext } from '../ui';
import { FEATURES } from './features';
import { HomeScreen } from './HomeScreen';
import { renderScreenLayout } from './screenLayout';
import { useReceiveLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator();

/** Shows the signed-in or the signed-out screens. Each screen draws its own header with `Screen`. */
export function RootNavigator() {
  const isSignedIn = useAtomValue(userIdAtom) !== null;
  const screenGroup = isSignedIn ? 'screens' : 'signedOutScreens';
  const screens = FEATURES.flatMap((feature) => Object.entries(feature[screenGroup] ?? {}));
  useReceiveLinks();

  return (
    <FeatureSlotsContext value={FEATURES}>
      <Stack.Navigator
        initialRouteName={isSignedIn ? 'Home' : 'SignIn'}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {isSignedIn && <Stack.Screen name="Home" component={HomeScreen} />}
        {/* A new key closes a screen that is in both groups when the user signs in. */}
        <Stack.Group navigationKey={screenGroup}>
          {screens.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </FeatureSlotsContext>
  );
}
