import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { StackActions, useNavigation } from '@react-navigation/native';

import { flattenPages } from '../../../api';
import { PushPermissionBanner } from '../../../editors/alerts/PushPermissionBanner';
import { Button, EmptyState, formatNumber, QueryList, Screen, showErrorToast } from '../../../ui';
import { NotificationRow } from './NotificationRow';
import { useMarkAllRead, useNotifications, useUnreadCount } from './queries';
import { useOpenNotification } from './useOpenNotification';

export function InboxScreen() {
  const navigation = useNavigation();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const notifications = flattenPages(query.data);
  const hasUnread = unreadCount > 0 && notifications.length > 0;

  return (
    <Screen
      title="Alerts"
      subtitle={hasUnread ? `${formatNumber(unreadCount)} unread` : undefined}
      layout="fixed"
      headerRight={
        hasUnread && (
          <Button
            variant="text"
            label="Mark all read"
            isLoading={markAllRead.isPending}
            requiresConnection
            onPress={() => markAllRead.mutate(notifications[0].created_at, { onError: showErrorToast })}
          />
        )
      }
    >
      <PushPermissionBanner />
      <QueryList
        query={query}
        items={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            onPress={() => openNotification({ link: item.link, notificationId: item.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={faBell}
            title="No alerts yet"
            message="Deploy a strategy or take a scanner live, and its alerts collect here."
            action={{
              label: 'Open my strategies',
              onPress: () => navigation.dispatch(StackActions.popTo('Home', { screen: 'Strategies' })),
            }}
          />
        }
      />
    </Screen>
  );
}
