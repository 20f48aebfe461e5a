import type { PropsWithChildren } from 'react';

import { StatusBar, useColorScheme } from 'react-native';

import { IsDarkThemeContext } from './theme';

/** Follows the phone's light or dark setting. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const isDarkTheme = useColorScheme() === 'dark';
  return (
    <IsDarkThemeContext value={isDarkTheme}>
      <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
      {children}
    </IsDarkThemeContext>
  );
}
