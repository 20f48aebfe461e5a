import type { Broker, Schemas } from '../../../api';
import type { OrderEntryParams } from './orderValues';

import { BROKER_NAMES, flattenPages, useDeployments } from '../../../api';
import { useStopLossPlacement } from '../../../editors/deployments/useStopLossPlacement';
import { formatQuantity } from '../../../editors/trading/labels';
import { Banner } from '../../../ui';

type Position = Schemas['PositionSummary'];

interface UnprotectedPositionsProps {
  params: OrderEntryParams;
  broker: Broker;
}

/** Offers a stop-loss order for each deployment's position that a failed exit has left without one. */
export function UnprotectedPositions({ params, broker }: UnprotectedPositionsProps) {
  const { data } = useDeployments({ is_monitoring: true });
  const positions = flattenPages(data).flatMap(({ open_positions }) => open_positions);
  return positions
    .filter((position) => position.broker === broker && isExitTarget(position, params))
    .map((position) => <ProtectionBanner key={position.id} position={position} broker={broker} />);
}

function isExitTarget({ id, instrument, product, side }: Position, params: OrderEntryParams): boolean {
  if (params.positionId) return id === params.positionId;
  return instrument.symbol === params.symbol && product === params.product && side !== params.side;
}

function ProtectionBanner({ position, broker }: { position: Position; broker: Broker }) {
  const { placeStopLoss, isPending, isPlaced, failureMessage } = useStopLossPlacement(position.id, broker);
  if (isPending) return <Banner tone="info" message="Placing your stop-loss order…" />;
  if (position.stop_order) {
    return isPlaced && <Banner tone="info" message={`Your stop-loss order was sent to ${BROKER_NAMES[broker]}.`} />;
  }
  const quantity = formatQuantity(position.open_quantity, position.instrument.segment);
  const explanation = failureMessage ?? `It has no stop-loss order at ${BROKER_NAMES[broker]}.`;
  return (
    <Banner
      message={`Your position of ${quantity} is unprotected. ${explanation}`}
      action={{ label: 'Place stop-loss', onPress: placeStopLoss }}
    />
  );
}
