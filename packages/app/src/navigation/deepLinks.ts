import type { FeatureRoutes } from '../ui';

import { getStateFromPath } from '@react-navigation/native';

const LINK_PREFIX = 'niyam://';

export interface LinkedRoute {
  name: string;
  params?: object;
}

/** Returns the screen that `url` opens, or undefined if no feature declares its path. */
export function parseDeepLink(url: string, features: FeatureRoutes[]): LinkedRoute | undefined {
  if (!url.startsWith(LINK_PREFIX)) return undefined;
  // Any app can send a link, so it sets only the parameters that the path pattern names.
  const [path] = url.slice(LINK_PREFIX.length).split(/[?#]/);
  const screens = Object.fromEntries(features.flatMap((feature) => Object.entries(feature.links ?? {})));
  const route = getStateFromPath<Record<string, undefined>>(path, { screens })?.routes[0];
  return route && route.name in screens ? { name: route.name, params: route.params } : undefined;
}
