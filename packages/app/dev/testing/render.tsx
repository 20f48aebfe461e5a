import type { ReactNode } from 'react';
import type { RouteName, RouteParams } from '../../src/ui';
import type { FakeServices } from '../fakes/fakeServices';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { render, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SESSION_KEY } from '../../src/api/auth';
import { AppProviders } from '../../src/App';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { createFakeServices } from '../fakes/fakeServices';
import { buildSession } from './sessionBuilders';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

export type Route = { [Name in RouteName]: [name: Name, params?: RouteParams[Name]] }[RouteName];

interface RenderOptions {
  services?: FakeServices;
  isSignedIn?: boolean;
  /** A screen to open on top of the first one. */
  route?: Route;
}

/** Renders the whole app with fake services. */
export function renderApp(options?: RenderOptions) {
  return renderComponent(<RootNavigator />, options);
}

/** Renders `element` inside the app's providers. */
export async function renderComponent(element: ReactNode, options: RenderOptions = {}) {
  const { services = createFakeServices(), isSignedIn = true, route } = options;
  if (isSignedIn && !services.secureStore.items.has(SESSION_KEY)) {
    await services.secureStore.setItem(SESSION_KEY, JSON.stringify(buildSession()));
  }
  const navigation = createNavigationContainerRef<RouteParams>();
  const { unmount } = await render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <AppProviders services={services}>
        <NavigationContainer ref={navigation} initialState={route && getInitialState(route, isSignedIn)}>
          {element}
        </NavigationContainer>
      </AppProviders>
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(navigation.current).not.toBeNull());
  return { services, navigation, unmount };
}

function getInitialState([name, params]: Route, isSignedIn: boolean) {
  const firstName = isSignedIn ? 'Home' : 'SignIn';
  return { routes: name === firstName ? [{ name, params }] : [{ name: firstName }, { name, params }] };
}
