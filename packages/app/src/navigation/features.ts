import type { FeatureRoutes } from '../ui';

import { authRoutes } from '../features/auth/routes';

/** Every feature of the app. Header buttons and banners appear in this order. */
export const FEATURES: FeatureRoutes[] = [authRoutes];
