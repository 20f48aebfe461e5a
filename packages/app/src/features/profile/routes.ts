import type { FeatureRoutes } from '../../ui';

import { AddEmailCodeScreen, AddEmailScreen } from './account/AddEmailScreens';
import { DeleteAccountScreen } from './account/DeleteAccountScreen';
import { EditNameScreen } from './account/EditNameScreen';
import { HomeBanners } from './HomeBanners';
import { PlanListener } from './plan/PlanListener';
import { ProfileButton } from './ProfileButton';
import { ProfileScreen } from './ProfileScreen';
import { ReferralCodeScreen } from './referrals/ReferralCodeScreen';
import { TutorialScreen } from './tutorial/TutorialScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Profile: undefined;
      EditName: undefined;
      AddEmail: undefined;
      AddEmailCode: { email: string };
      DeleteAccount: undefined;
      ReferralCode: { code: string } | undefined;
      Tutorial: undefined;
    }
  }
}

export const profileRoutes: FeatureRoutes = {
  screens: {
    AddEmail: AddEmailScreen,
    AddEmailCode: AddEmailCodeScreen,
    DeleteAccount: DeleteAccountScreen,
    EditName: EditNameScreen,
    Profile: ProfileScreen,
    ReferralCode: ReferralCodeScreen,
    Tutorial: TutorialScreen,
  },
  links: { Profile: 'profile', ReferralCode: 'referral/:code' },
  HeaderButton: ProfileButton,
  HomeBanner: HomeBanners,
  Listener: PlanListener,
};
