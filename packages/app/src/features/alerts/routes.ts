import type { FeatureRoutes } from '../../ui';

import { PushPermissionBanner } from '../../editors/alerts/PushPermissionBanner';
import { InboxButton } from './inbox/InboxButton';
import { InboxScreen } from './inbox/InboxScreen';
import { PushListener } from './PushListener';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Inbox: undefined;
    }
  }
}

export const alertRoutes: FeatureRoutes = {
  screens: { Inbox: InboxScreen },
  links: { Inbox: 'inbox' },
  Listener: PushListener,
  HeaderButton: InboxButton,
  HomeBanner: PushPermissionBanner,
};
