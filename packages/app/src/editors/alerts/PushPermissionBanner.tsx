import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useAtomValue } from 'jotai';

import { isExpectingAlertsAtom, pushPermissionAtom } from '../../state/push';
import { Banner } from '../../ui';
import { useEnableNotifications } from './useEnableNotifications';

/** Stays for as long as notifications are off and a deployment or scanner can raise an alert. */
export function PushPermissionBanner() {
  const permission = useAtomValue(pushPermissionAtom);
  const isExpectingAlerts = useAtomValue(isExpectingAlertsAtom);
  const enableNotifications = useEnableNotifications();
  if (permission !== 'denied' || !isExpectingAlerts) return null;
  return (
    <Banner
      icon={faBellSlash}
      message={'Notifications are off.\nAlerts only appear in-app.'}
      action={{ label: 'Turn on', onPress: enableNotifications }}
    />
  );
}
