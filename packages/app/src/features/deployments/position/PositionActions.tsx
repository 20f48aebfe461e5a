import type { Broker } from '../../../api';
import type { Position } from '../queries';

import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BROKER_NAMES, DEPLOYMENTS_KEY, useApi, useBrokerHeaders } from '../../../api';
import { useBrokerErrorRedirect } from '../../../editors/trading/useBrokerErrorRedirect';
import { usePaperExit } from '../../../editors/trading/usePaperExit';
import { generateUniqueId } from '../../../services/uniqueId';
import { Banner, Button, getErrorMessage } from '../../../ui';
import { useDeploymentMutation } from '../queries';

interface PositionActionsProps {
  position: Position;
}

/** The actions on an open position: a stop-loss order at the broker, and an exit by hand. */
export function PositionActions({ position }: PositionActionsProps) {
  if (position.broker) return <LiveActions position={position} broker={position.broker} />;
  const { paper_position_id: positionId, instrument } = position;
  return positionId && <PaperExitButton positionId={positionId} symbol={instrument.symbol} />;
}

function PaperExitButton(position: { positionId: string; symbol: string }) {
  return <Button variant="secondary" label="Exit now" {...usePaperExit({ ...position, queryKey: DEPLOYMENTS_KEY })} />;
}

interface LiveActionsProps extends PositionActionsProps {
  broker: Broker;
}

function LiveActions({ position, broker }: LiveActionsProps) {
  const navigation = useNavigation();

  function openExitOrder() {
    navigation.navigate('OrderEntry', {
      symbol: position.instrument.symbol,
      side: position.side === 'buy' ? 'sell' : 'buy',
      quantity: position.open_quantity,
      product: position.product,
      broker,
      isExit: true,
    });
  }

  return (
    <>
      {!position.stop_order && <StopLossButton position={position} broker={broker} />}
      <Button variant="secondary" label="Exit now" requiresConnection onPress={openExitOrder} />
    </>
  );
}

function StopLossButton({ position, broker }: LiveActionsProps) {
  const api = useApi();
  const getBrokerHeaders = useBrokerHeaders();
  const redirectOnBrokerError = useBrokerErrorRedirect();
  // The key changes only after a response, so a retry after a timeout places no second order.
  const [idempotencyKey, setIdempotencyKey] = useState(generateUniqueId);
  const {
    data: order,
    error,
    isPending,
    mutate,
  } = useDeploymentMutation(async () => {
    const placedOrder = await api.post('/deployment-positions/{position_id}/stop-loss', {
      params: { path: { position_id: position.id }, header: await getBrokerHeaders(broker) },
      body: { idempotency_key: idempotencyKey },
    });
    setIdempotencyKey(generateUniqueId());
    return placedOrder;
  });

  return (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {order?.status === 'rejected' && <Banner tone="error" message={`Stop-loss rejected. ${order.status_message}`} />}
      <Button
        icon={faShieldHalved}
        label={`Place stop-loss at ${BROKER_NAMES[broker]}`}
        isLoading={isPending}
        requiresConnection
        onPress={() => mutate(undefined, { onError: (refusal) => redirectOnBrokerError(refusal, broker) })}
      />
    </>
  );
}
