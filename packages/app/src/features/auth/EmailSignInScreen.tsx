import type { ScreenProps } from '../../ui';

import { EmailAddressForm } from '../../editors/email';
import { useRequestSignInCode } from './useRequestSignInCode';

export function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>) {
  const requestCode = useRequestSignInCode();
  return (
    <EmailAddressForm
      title="Sign in with email"
      requestCode={requestCode}
      onCodeSent={(email) => navigation.navigate('CodeEntry', { email })}
    />
  );
}
