import type { PropsWithChildren } from 'react';

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useColors, useIsDarkTheme } from '../ui';

/** Gives the navigators the theme's background, which shows during transitions. */
export function ThemedNavigationContainer({ children }: PropsWithChildren) {
  const { background } = useColors();
  const theme = { ...DefaultTheme, dark: useIsDarkTheme(), colors: { ...DefaultTheme.colors, background } };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
