import type { ScreenProps } from '../../../ui';

import { useApi, useAuth } from '../../../api';
import { EmailAddressForm, EmailCodeForm } from '../../../editors/email';
import { showToast } from '../../../ui';

const FLOW_SCREEN_COUNT = 2;

export function AddEmailScreen({ navigation }: ScreenProps<'AddEmail'>) {
  return (
    <EmailAddressForm
      title="Add email"
      introduction="You can then sign in without your broker, and any alert that your phone misses reaches you by email."
      onCodeSent={(email) => navigation.navigate('AddEmailCode', { email })}
    />
  );
}

export function AddEmailCodeScreen({ route, navigation }: ScreenProps<'AddEmailCode'>) {
  const { email } = route.params;
  const api = useApi();
  const { updateUser } = useAuth();

  async function addEmail(code: string) {
    await updateUser(await api.post('/profile/email', { body: { email, code } }));
    showToast('Email added.', 'success');
    if (navigation.isFocused()) navigation.pop(FLOW_SCREEN_COUNT);
  }

  return <EmailCodeForm email={email} verifyCode={addEmail} />;
}
