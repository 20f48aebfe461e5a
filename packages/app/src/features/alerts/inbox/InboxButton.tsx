import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../ui';
import { useUnreadCount } from './queries';

export function InboxButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton icon={faBell} label="Alerts" badgeCount={unreadCount} onPress={() => navigation.navigate('Inbox')} />
  );
}
