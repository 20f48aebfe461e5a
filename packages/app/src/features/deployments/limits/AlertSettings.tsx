import type { Schemas } from '../../../api';

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { PERSISTED_QUERY, useApi } from '../../../api';
import { useEnableNotifications } from '../../../editors/alerts/useEnableNotifications';
import { useServices } from '../../../services/ServicesContext';
import { useIsOnline } from '../../../state/connection';
import { pushPermissionAtom } from '../../../state/push';
import { Column, QueryFallback, SectionLabel, showErrorToast, SwitchRow } from '../../../ui';

const SETTINGS_KEY = ['alertSettings'];

export function AlertSettings() {
  const api = useApi();
  const query = useQuery({
    ...PERSISTED_QUERY,
    queryKey: SETTINGS_KEY,
    queryFn: ({ signal }) => api.get('/notifications/settings', { signal }),
  });
  return (
    <Column isPadded gap="md">
      <SectionLabel isFlush>Alerts</SectionLabel>
      <NotificationSwitch />
      {query.data ? <EmailSwitch settings={query.data} /> : <QueryFallback query={query} />}
    </Column>
  );
}

function NotificationSwitch() {
  const { push } = useServices();
  const isGranted = useAtomValue(pushPermissionAtom) === 'granted';
  const enableNotifications = useEnableNotifications();
  return (
    <SwitchRow
      label="Phone notifications"
      hint={isGranted ? 'Changed in your phone’s settings.' : 'Alerts only appear in-app.'}
      value={isGranted}
      onChange={(isEnabled) => (isEnabled ? enableNotifications() : push.openSettings().catch(showErrorToast))}
    />
  );
}

function EmailSwitch({ settings }: { settings: Schemas['AlertSettings'] }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: (isEnabled: boolean) =>
      api.put('/notifications/settings', { body: { is_email_fallback_enabled: isEnabled } }),
    onSuccess: (newSettings) => queryClient.setQueryData(SETTINGS_KEY, newSettings),
    onError: showErrorToast,
  });
  const { email, email_fallback_delay_seconds: delaySeconds } = settings;
  return (
    <SwitchRow
      label="Email missed alerts"
      hint={
        email
          ? `Sent to ${email} if an alert does not reach your phone in ${delaySeconds} seconds.`
          : 'Add an email address in Profile to use this.'
      }
      value={settings.is_email_fallback_enabled && email !== null}
      isDisabled={!email || !isOnline || mutation.isPending}
      onChange={mutation.mutate}
    />
  );
}
