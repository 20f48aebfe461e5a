import type { ScreenProps } from '../../ui';

import { useApi, useAuth } from '../../api';
import { EmailCodeForm } from '../../editors/email';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const api = useApi();
  const { signIn } = useAuth();

  async function signInWithCode(code: string) {
    await signIn(await api.post('/auth/email/verify', { body: { email, code } }));
  }

  return <EmailCodeForm email={email} verifyCode={signInWithCode} />;
}
