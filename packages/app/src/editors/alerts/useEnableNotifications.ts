import { useRequestPushPermission } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../ui';

/** Returns a function that prompts for the permission, and opens the system settings if it stays denied. */
export function useEnableNotifications(): () => Promise<void> {
  const { push } = useServices();
  const requestPermission = useRequestPushPermission();
  return async () => {
    if ((await requestPermission()) === 'denied') await push.openSettings().catch(showErrorToast);
  };
}
