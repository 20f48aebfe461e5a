import type { CrashBoundaryProps } from './CrashBoundary';

import { CrashBoundary } from './CrashBoundary';

/** Confines a rendering error to its screen, so that the rest of the app keeps working. */
export function renderScreenLayout({ navigation, children }: CrashBoundaryProps) {
  return <CrashBoundary navigation={navigation}>{children}</CrashBoundary>;
}
