import type { FeatureRoutes, Timeframe } from '../../ui';

import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';

import { InstrumentTechnicalsScreen } from './InstrumentTechnicalsScreen';
import { TechnicalsScreen } from './TechnicalsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      InstrumentTechnicals: { symbol: string; timeframe?: Timeframe };
    }
    interface HomeTabParamList {
      Technicals: undefined;
    }
  }
}

export const technicalsRoutes: FeatureRoutes = {
  tab: { name: 'Technicals', icon: faGaugeHigh, component: TechnicalsScreen },
  screens: { InstrumentTechnicals: InstrumentTechnicalsScreen },
};
