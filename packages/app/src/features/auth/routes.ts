import type { FeatureRoutes } from '../../ui';

import { CodeEntryScreen } from './CodeEntryScreen';
import { EmailSignInScreen } from './EmailSignInScreen';
import { SignInScreen } from './SignInScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      EmailSignIn: undefined;
      CodeEntry: { email: string };
    }
  }
}

export const authRoutes: FeatureRoutes = {
  signedOutScreens: { SignIn: SignInScreen, EmailSignIn: EmailSignInScreen, CodeEntry: CodeEntryScreen },
};
