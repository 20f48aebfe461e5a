import type { FeatureRoutes } from '../../ui';
import type { StrategyPrefill } from './builder/strategyValues';

import { faChessKnight } from '@fortawesome/free-solid-svg-icons/faChessKnight';

import { withActivePlan } from '../../editors/plan';
import { StrategyBuilderScreen } from './builder/StrategyBuilderScreen';
import { StrategyDetailScreen } from './detail/StrategyDetailScreen';
import { LibraryCategoryScreen } from './library/LibraryCategoryScreen';
import { LibraryScreen } from './library/LibraryScreen';
import { TemplateDetailScreen } from './library/TemplateDetailScreen';
import { StrategiesScreen } from './StrategiesScreen';

declare global {
  namespace ReactNavigation {
    interface HomeTabParamList {
      Strategies: undefined;
    }
    interface RootParamList {
      Library: undefined;
      LibraryCategory: { categoryId: string };
      TemplateDetail: { templateId: string };
      StrategyBuilder: { strategyId?: string; prefill?: StrategyPrefill } | undefined;
      StrategyDetail: { strategyId: string };
    }
  }
}

export const strategyRoutes: FeatureRoutes = {
  tab: { name: 'Strategies', icon: faChessKnight, component: StrategiesScreen },
  screens: {
    Library: LibraryScreen,
    LibraryCategory: LibraryCategoryScreen,
    TemplateDetail: TemplateDetailScreen,
    StrategyBuilder: withActivePlan(StrategyBuilderScreen, 'Builder'),
    StrategyDetail: StrategyDetailScreen,
  },
  links: { Library: 'library', StrategyDetail: 'strategies/:strategyId' },
};
