import type { Schemas } from '../../../api';

import { faFlask } from '@fortawesome/free-solid-svg-icons/faFlask';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useNavigation } from '@react-navigation/native';

import { BROKER_NAMES } from '../../../api';
import { formatQuantity } from '../../../editors/trading/labels';
import { Banner, formatPrice, ListRow } from '../../../ui';
import { StopProtectionBanner } from '../position/StopProtectionBanner';

type Order = Schemas['Order'];

interface SignalOutcomeProps {
  detail: Schemas['SignalDetail'];
}

/** The signal's order, and what the user must know about its state. */
export function SignalOutcome({ detail: { signal, order, position } }: SignalOutcomeProps) {
  const navigation = useNavigation();
  const { status, kind } = signal;
  return (
    <>
      {order && (
        <ListRow
          icon={order.is_paper ? faFlask : faReceipt}
          title={describeOrder(order)}
          subtitle={
            order.broker ? order.status_message || BROKER_NAMES[order.broker] : 'Simulated. Nothing went to a broker.'
          }
          hasChevron
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        />
      )}
      {status === 'expired' && <Banner tone="info" message="This alert has expired and can no longer be executed." />}
      {status === 'position_closed' && (
        <Banner tone="info" message="This position is closed. There is nothing to exit." />
      )}
      {status === 'actionable' && kind === 'exit' && (
        <Banner message="This position is still open. Execute to exit it." />
      )}
      {position && kind === 'entry' && <StopProtectionBanner position={position} />}
    </>
  );
}

function describeOrder({ status, filled_quantity, average_price, instrument: { segment } }: Order): string {
  if (filled_quantity > 0 && average_price !== null) {
    return `Filled ${formatQuantity(filled_quantity, segment)} at ${formatPrice(average_price, segment)}`;
  }
  return status === 'rejected' || status === 'cancelled' ? `Order ${status}` : 'Order sent, not filled yet';
}
