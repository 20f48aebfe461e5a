import type { Broker } from '../../../api';
import type { Position } from '../queries';

import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useNavigation } from '@react-navigation/native';

import { BROKER_NAMES, DEPLOYMENTS_KEY } from '../../../api';
import { useStopLossPlacement } from '../../../editors/deployments/useStopLossPlacement';
import { usePaperExit } from '../../../editors/trading/usePaperExit';
import { Banner, Button } from '../../../ui';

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
      positionId: position.id,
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
  const { placeStopLoss, isPending, failureMessage } = useStopLossPlacement(position.id, broker);
  return (
    <>
      {failureMessage && <Banner tone="error" message={failureMessage} />}
      <Button
        icon={faShieldHalved}
        label={`Place stop-loss at ${BROKER_NAMES[broker]}`}
        isLoading={isPending}
        requiresConnection
        onPress={placeStopLoss}
      />
    </>
  );
}
