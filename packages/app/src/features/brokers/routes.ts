import type { Broker } from '../../api';
import type { FeatureRoutes } from '../../ui';
import type { LoginPurpose } from './useBrokerLogin';

import { BrokerLinkPrompt } from './BrokerLinkPrompt';
import { BrokerLinkScreen } from './BrokerLinkScreen';
import { BrokerLoginScreen } from './BrokerLoginScreen';
import { BrokerSignInButtons } from './BrokerSignInButtons';
import { HoldingsAuthorisationScreen } from './HoldingsAuthorisationScreen';
import { LinkedBrokersScreen } from './LinkedBrokersScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      BrokerLogin: { broker: Broker; purpose: LoginPurpose };
      /** Closes after a login. The screen that opened it stays mounted, so its draft is kept. */
      BrokerLink: { broker?: Broker } | undefined;
      LinkedBrokers: undefined;
      HoldingsAuthorisation: { broker: Broker };
    }
  }
}

export const brokerRoutes: FeatureRoutes = {
  screens: {
    BrokerLink: BrokerLinkScreen,
    BrokerLogin: BrokerLoginScreen,
    HoldingsAuthorisation: HoldingsAuthorisationScreen,
    LinkedBrokers: LinkedBrokersScreen,
  },
  signedOutScreens: { BrokerLogin: BrokerLoginScreen },
  links: { LinkedBrokers: 'brokers' },
  Listener: BrokerLinkPrompt,
  SignInOption: BrokerSignInButtons,
};
