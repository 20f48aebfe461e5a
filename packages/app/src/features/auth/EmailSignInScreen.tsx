import type { ScreenProps } from '../../ui';

import { EmailAddressForm } from '../../editors/email';

export function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>) {
  return (
    <EmailAddressForm
      title="Sign in with email"

      onCodeSent={(email) => navigation.navigate('CodeEntry', { email })}
    />
  );
}
