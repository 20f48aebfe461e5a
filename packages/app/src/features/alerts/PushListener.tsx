import type { PushMessage } from '../../services/PushService';

import { useAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { NOTIFICATIONS_KEY, useInvalidateOnMessage } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { pushPermissionAtom } from '../../state/push';
import { showToast } from '../../ui';
import { useOpenNotification } from './inbox/useOpenNotification';

/** Opens pressed notifications, and shows an alert as a toast when the operating system cannot display it. */
export function PushListener() {
  const { push } = useServices();
  const permission = useTrackedPermission();
  const handleOpen = useEffectEvent(useOpenNotification());
  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (permission !== 'granted') showToast(message.title, 'warning', () => handleOpen(message));
  });

  useEffect(() => push.onOpen((message) => handleOpen(message)), [push]);
  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
  useInvalidateOnMessage('notifications', () => NOTIFICATIONS_KEY);
  return null;
}

/** Reads the permission again whenever the app returns, because the user can change it in the system settings. */
function useTrackedPermission() {
  const { push, crashReporter } = useServices();
  const [permission, setPermission] = useAtom(pushPermissionAtom);
  useEffect(() => {
    const readPermission = () => void push.getPermission().then(setPermission, crashReporter.reportError);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [push, crashReporter, setPermission]);
  return permission;
}
