import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';

import { useUser } from '../../../state/session';
import { ActionRow, Banner, IconButton, Text } from '../../../ui';

export function IdentityRow() {
  const navigation = useNavigation();
  const user = useUser();
  if (!user) return null;
  return (
    <>
      <ActionRow action={<IconButton icon={faPen} label="Edit name" onPress={() => navigation.navigate('EditName')} />}>
        <Text variant="title" numberOfLines={2}>
          {user.display_name}
        </Text>
        <Text variant="caption">{user.email ?? 'Signed in with your broker'}</Text>
      </ActionRow>
      {user.email === null && (
        <Banner
          tone="info"
          message="Get alerts by email when your phone misses them."
          action={{ label: 'Add email', onPress: () => navigation.navigate('AddEmail') }}
        />
      )}
    </>
  );
}
