import { faCircleUser } from '@fortawesome/free-solid-svg-icons/faCircleUser';
import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../ui';

export function ProfileButton() {
  const navigation = useNavigation();
  return <IconButton icon={faCircleUser} label="Profile" onPress={() => navigation.navigate('Profile')} />;
}
