import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';

import { version as appVersion } from '../../../../package.json';
import { useAuth } from '../../../api';
import { Column, ListRow, SectionLabel, Text, useConfirm } from '../../../ui';

const SIGN_OUT_CONFIRMATION = {
  title: 'Sign out?',
  message: 'Your deployments and live scanners keep running, but this phone will not get their alerts.',
  confirmLabel: 'Sign out',
};

export function AccountRows() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { signOut } = useAuth();

  async function confirmSignOut() {
    if (await confirm(SIGN_OUT_CONFIRMATION)) await signOut();
  }

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <ListRow icon={faRightFromBracket} title="Sign out of this phone" onPress={confirmSignOut} />
      <ListRow icon={faTrash} title="Delete account" hasChevron onPress={() => navigation.navigate('DeleteAccount')} />
      <Column isPadded>
        <Text variant="caption" align="center">
          Niyam {appVersion}
        </Text>
      </Column>
    </>
  );
}
