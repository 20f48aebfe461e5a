import type { FeatureRoutes } from '../ui';

import { alertRoutes } from '../features/alerts/routes';
import { authRoutes } from '../features/auth/routes';
import { backtestRoutes } from '../features/backtests/routes';
import { brokerRoutes } from '../features/brokers/routes';
import { deploymentRoutes } from '../features/deployments/routes';
import { orderRoutes } from '../features/orders/routes';
import { portfolioRoutes } from '../features/portfolio/routes';
import { profileRoutes } from '../features/profile/routes';
import { scannerRoutes } from '../features/scanners/routes';
import { strategyRoutes } from '../features/strategies/routes';
import { technicalsRoutes } from '../features/technicals/routes';

/** Every feature of the app. Header buttons and banners appear in this order. */
export const FEATURES: FeatureRoutes[] = [
  alertRoutes,
  authRoutes,
  backtestRoutes,
  brokerRoutes,
  deploymentRoutes,
  orderRoutes,
  portfolioRoutes,
  scannerRoutes,
  technicalsRoutes,
  strategyRoutes,
  profileRoutes,
];
