import type { ColorName, IconDefinition } from '../../../ui';
import type { Notification } from './queries';

import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faMagnifyingGlassChart } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassChart';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';

import { formatRecentTime, getTint, Icon, ListRow, RADIUS, Row, SPACING, Text, useColors } from '../../../ui';

const APPEARANCE_BY_KIND: Record<Notification['kind'], { icon: IconDefinition; color: ColorName }> = {
  entry: { icon: faBolt, color: 'accent' },
  exit: { icon: faArrowRightFromBracket, color: 'stopLoss' },
  scan: { icon: faMagnifyingGlassChart, color: 'accent' },
  warning: { icon: faTriangleExclamation, color: 'warning' },
  info: { icon: faCircleInfo, color: 'accent' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const colors = useColors();
  const { kind, title, body, is_read: isRead } = notification;
  const color = isRead ? 'textMuted' : APPEARANCE_BY_KIND[kind].color;
  const time = formatRecentTime(notification.created_at);
  return (
    <ListRow
      accessibilityLabel={`${isRead ? '' : 'Unread. '}${title}. ${body} ${time}`}
      onPress={onPress}
      leading={
        <View style={[styles.iconTile, !isRead && { backgroundColor: getTint(colors[color]) }]}>
          <Icon icon={APPEARANCE_BY_KIND[kind].icon} color={color} />
        </View>
      }
      title={
        <Row justify="space-between" align="flex-start">
          <Text variant={isRead ? 'body' : 'heading'}>{title}</Text>
          <Text variant="caption" color={isRead ? undefined : 'accent'} style={styles.time}>
            {time}
          </Text>
        </Row>
      }
    >
      <Text variant="caption">{body}</Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  iconTile: { alignSelf: 'flex-start', padding: SPACING.sm, borderRadius: RADIUS.input },
  time: { flexShrink: 0 },
});
