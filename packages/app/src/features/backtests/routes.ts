import type { FeatureRoutes } from '../../ui';
import type { BacktestSettings } from './setup/settings';

import { withActivePlan } from '../../editors/plan';
import { BacktestHistoryScreen } from './BacktestHistoryScreen';
import { ProgressListener } from './ProgressListener';
import { BacktestResultScreen } from './result/BacktestResultScreen';
import { BacktestSetupScreen } from './setup/BacktestSetupScreen';
import { BacktestInstrumentScreen } from './trades/BacktestInstrumentScreen';
import { BacktestTradeScreen } from './trades/BacktestTradeScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      BacktestSetup: { strategyId: string; settings?: BacktestSettings };
      BacktestHistory: { strategyId: string };
      BacktestResult: { backtestId: string };
      BacktestInstrument: { rowId: string };
      BacktestTrade: { rowId: string; tradeNumber: number };
    }
  }
}

export const backtestRoutes: FeatureRoutes = {
  screens: {
    BacktestHistory: BacktestHistoryScreen,
    BacktestInstrument: BacktestInstrumentScreen,
    BacktestResult: BacktestResultScreen,
    BacktestSetup: withActivePlan(BacktestSetupScreen, 'New backtest'),
    BacktestTrade: BacktestTradeScreen,
  },
  links: { BacktestResult: 'backtests/:backtestId' },
  Listener: ProgressListener,
};
