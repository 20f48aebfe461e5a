import type { Schemas } from '../../api';

import { useMutation, useQueryClient } from '@tanstack/react-query';

import { BROKER_NAMES, getBrokerTokenKey, useApi } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { Badge, Button, Column, EqualColumns, formatDateTime, Row, showErrorToast, Text, useConfirm } from '../../ui';
import { BrokerLoginButton } from './BrokerLoginButton';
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
    <BrokerRow partner={partner}>
      <Column gap="md">
        <Row isWrapping>
          {isActive ? <Badge label="Active" color="accent" /> : <Badge label="Expired" color="warning" />}
          <Text variant="caption">
            {isActive ? `until ${formatDateTime(link.token_expires_at)}` : 'Log in to trade today'}
          </Text>
        </Row>
        <EqualColumns>
          <Button
            label="Unlink"
            accessibilityLabel={`Unlink ${brokerName}`}
            variant="danger"
            requiresConnection
            isLoading={unlinking.isPending}
            onPress={() => void confirmUnlinking()}
          />
          <BrokerLoginButton partner={partner} variant={isActive ? 'secondary' : 'primary'} isCompact />
        </EqualColumns>
      </Column>
    </BrokerRow>
  );
}
