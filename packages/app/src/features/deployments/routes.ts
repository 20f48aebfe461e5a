import type { FeatureRoutes } from '../../ui';
import type { DeploymentType } from './queries';

import { withActivePlan } from '../../editors/plan';
import { DeployScreen } from './deploy/DeployScreen';
import { DeploymentListener } from './DeploymentListener';
import { BotDetailScreen } from './detail/BotDetailScreen';
import { DeploymentDetailScreen } from './detail/DeploymentDetailScreen';
import { RiskLimitsScreen } from './limits/RiskLimitsScreen';
import { DeploymentsScreen } from './list/DeploymentsScreen';
import { AlertDetailScreen } from './signal/AlertDetailScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AlertDetail: { signalId: string };
      BotDetail: { botId: number };
      Deploy: { strategyId: string; type: DeploymentType };
      DeploymentDetail: { deploymentId: string };
      Deployments: undefined;
      RiskLimits: undefined;
    }
  }
}

export const deploymentRoutes: FeatureRoutes = {
  screens: {
    AlertDetail: AlertDetailScreen,
    BotDetail: BotDetailScreen,
    Deploy: withActivePlan(DeployScreen, 'Deploy'),
    DeploymentDetail: DeploymentDetailScreen,
    Deployments: DeploymentsScreen,
    RiskLimits: RiskLimitsScreen,
  },
  links: {
    AlertDetail: 'alerts/:signalId',
    DeploymentDetail: 'deployments/:deploymentId',
    Deployments: 'deployments',
    RiskLimits: 'risk-limits',
  },
  Listener: DeploymentListener,
};
