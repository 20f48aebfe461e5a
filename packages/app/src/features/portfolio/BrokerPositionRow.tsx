import type { BrokerPosition } from './positions';

import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { BROKER_NAMES, useApi } from '../../api';
import { useIsOnline } from '../../state/connection';
import { showToast } from '../../ui';
import { PositionRow } from './PositionRow';
import { listBrokerPositions } from './positions';
import { getBrokerPortfolioQueryOptions } from './queries';

interface BrokerPositionRowProps {
  position: BrokerPosition;
}

export function BrokerPositionRow({ position }: BrokerPositionRowProps) {
  const exit = useExit(position);
  return (
    <PositionRow
      position={position}
      brokerName={BROKER_NAMES[position.broker]}
      exitButton={position.exit_quantity > 0 ? { onPress: exit.mutate, isDisabled: exit.isPending } : undefined}
    />
  );
}

/** Opens Order Entry with the broker's current quantity, or with the cached one if the broker cannot be read. */
function useExit(position: BrokerPosition) {
  const api = useApi();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  async function fetchCurrentPosition(): Promise<BrokerPosition | undefined> {
    const portfolios = isOnline
      ? await queryClient.fetchQuery(getBrokerPortfolioQueryOptions(api)).catch(() => [])
      : [];
    const portfolio = portfolios.find(({ broker }) => broker === position.broker);
    if (!portfolio || portfolio.error_message) return position;
    return listBrokerPositions([portfolio], position.section).find(
      ({ id, exit_quantity }) => id === position.id && exit_quantity > 0,
    );
  }

  function openOrderEntry(currentPosition: BrokerPosition | undefined) {
    if (!currentPosition?.product) return showToast(`Your ${position.symbol} position is already closed.`);
    const { symbol, broker, product, quantity, exit_quantity } = currentPosition;
    const side = quantity > 0 ? 'sell' : 'buy';
    navigation.navigate('OrderEntry', { symbol, side, broker, product, quantity: exit_quantity, isExit: true });
  }

  return useMutation({ mutationFn: fetchCurrentPosition, onSuccess: openOrderEntry });
}
