import type { Schemas } from '../../api';

import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { BROKER_NAMES, getBrokerTokenKey, useApi } from '../../api';
import { useServices } from '../../services/ServicesContext';
import {
  Badge,
  Button,
  Column,
  Divider,
  EqualColumns,
  formatDateTime,
  showErrorToast,
  Text,
  useConfirm,
} from '../../ui';
import { BrokerRow } from './BrokerRow';

interface LinkedBrokerSectionProps {
  partner: Schemas['PartnerBroker'];
  link: Schemas['BrokerLink'];
}

export function LinkedBrokerSection({ partner, link }: LinkedBrokerSectionProps) {
  const { broker } = partner;
  const brokerName = BROKER_NAMES[broker];
  const isActive = link.status === 'active';
  const api = useApi();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { secureStore } = useServices();

  const unlinking = useMutation({
    async mutationFn() {
      await api.delete('/broker-links/{broker}', { params: { path: { broker } } });
      await secureStore.removeItem(getBrokerTokenKey(broker));
    },
    onError: showErrorToast,
    // Funds, orders and the portfolio depend on the link too.
    onSettled: () => queryClient.invalidateQueries(),
  });

  async function confirmUnlinking() {
    const isConfirmed = await confirm({
      title: `Unlink ${brokerName}?`,
      message: `Your positions and holdings stay at ${brokerName}, but you will not be able to see or exit them in Niyam, or sign in with this account.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed) unlinking.mutate();
  }

  return (
    <>
      <BrokerRow
        partner={partner}
        action={isActive ? <Badge label="Active" color="gain" /> : <Badge label="Expired" color="warning" />}
      >
        <Text variant="caption">
          {isActive ? `Until ${formatDateTime(link.token_expires_at)}` : 'Log in to trade today'}
        </Text>
      </BrokerRow>
      <Column isPadded>
        <EqualColumns>
          <Button
            label="Unlink"
            accessibilityLabel={`Unlink ${brokerName}`}
            variant="danger"
            requiresConnection
            isLoading={unlinking.isPending}
            onPress={() => void confirmUnlinking()}
          />
          <Button
            label="Log in again"
            accessibilityLabel={`Log in again to ${brokerName}`}
            variant={isActive ? 'secondary' : 'primary'}
            requiresConnection
            onPress={() => navigation.navigate('BrokerLogin', { broker, purpose: 'link' })}
          />
        </EqualColumns>
      </Column>
      <Divider />
    </>
  );
}
