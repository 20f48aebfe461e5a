import type { ScreenProps } from '../../../ui';

import { useMutation } from '@tanstack/react-query';

import { hasErrorCode, useApi, useAuth } from '../../../api';
import { Banner, Button, Column, getErrorMessage, Screen, showToast, Text, useConfirm } from '../../../ui';

const CONSEQUENCES = [
  {
    title: 'Everything in Niyam is erased',
    text: 'Your strategies, backtests, scanners, alerts, paper trades and order history are deleted at once, and any days left on your plan are lost.',
  },
  {
    title: 'Your positions stay open',
    text: 'Niyam unlinks your broker and sells nothing. Deployments stop, so you get no more stop-loss or target alerts. Manage what you hold in your broker’s app.',
  },
  {
    title: 'Open orders must finish first',
    text: 'Cancel any order placed through Niyam that is still open, including stop-loss orders.',
  },
  {
    title: 'What we keep',
    text: 'Only a scrambled form of your broker ID, so that it cannot earn a second referral reward.',
  },
];

const DELETION_CONFIRMATION = {
  title: 'Delete your account?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete forever',
  cancelLabel: 'Keep account',
  isDestructive: true,
};

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const api = useApi();
  const confirm = useConfirm();
  const { signOut } = useAuth();
  const deletion = useMutation({
    mutationFn: () => api.delete('/profile'),
    async onSuccess() {
      await signOut();
      showToast('Your account has been deleted.');
    },
  });
  const ordersAction = { label: 'Orders', onPress: () => navigation.popTo('Home', { screen: 'Orders' }) };

  async function confirmDeletion() {
    if (await confirm(DELETION_CONFIRMATION)) deletion.mutate();
  }

  return (
    <Screen
      title="Delete account"
      layout="form"
      footer={
        <>
          {deletion.isError && (
            <Banner
              tone="error"
              message={getErrorMessage(deletion.error)}
              action={hasErrorCode(deletion.error, 'orders_still_open') ? ordersAction : undefined}
            />
          )}
          <Button
            label="Delete my account"
            variant="danger"
            requiresConnection
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      {CONSEQUENCES.map(({ title, text }) => (
        <Column key={title} gap="xs">
          <Text variant="heading">{title}</Text>
          <Text>{text}</Text>
        </Column>
      ))}
    </Screen>
  );
}
