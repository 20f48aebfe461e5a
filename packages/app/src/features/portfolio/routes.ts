import type { FeatureRoutes } from '../../ui';

import { faBriefcase } from '@fortawesome/free-solid-svg-icons/faBriefcase';

import { PortfolioScreen } from './PortfolioScreen';

declare global {
  namespace ReactNavigation {
    interface HomeTabParamList {
      Portfolio: undefined;
    }
  }
}

export const portfolioRoutes: FeatureRoutes = {
  tab: { name: 'Portfolio', icon: faBriefcase, component: PortfolioScreen },
};
