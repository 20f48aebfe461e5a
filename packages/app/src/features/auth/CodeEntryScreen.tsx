import type { ScreenProps } from '../../ui';

import { useApi, useAuth } from '../../api';
import { EmailCodeForm } from '../../editors/email';
import { useRequestSignInCode } from './useRequestSignInCode';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const api = useApi();
  const { signIn } = useAuth();
  const requestCode = useRequestSignInCode();

  async function signInWithCode(code: string) {
    await signIn(await api.post('/auth/email/verify', { body: { email, code } }));
  }

  return <EmailCodeForm email={email} requestCode={requestCode} verifyCode={signInWithCode} />;
}
