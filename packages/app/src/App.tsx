import type { PropsWithChildren } from 'react';
import type { Services } from './services/Services';

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RuntimeProvider } from './api/RuntimeProvider';
import { CrashBoundary } from './navigation/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { ServicesContext } from './services/ServicesContext';
import { OverlayHost, ThemeProvider } from './ui';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <AppProviders services={services}>
      <ThemedNavigationContainer>
        <RootNavigator />
      </ThemedNavigationContainer>
    </AppProviders>
  );
}

export function AppProviders({ services, children }: PropsWithChildren<AppProps>) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <CrashBoundary>
              <RuntimeProvider>
                {children}
                <OverlayHost />
              </RuntimeProvider>
            </CrashBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
