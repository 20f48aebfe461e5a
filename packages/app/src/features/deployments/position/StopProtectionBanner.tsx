import type { Position } from '../queries';

import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useNavigation } from '@react-navigation/native';

import { BROKER_NAMES } from '../../../api';
import { Banner, formatPrice } from '../../../ui';

const UNMONITORED_MESSAGE = 'The deployment is stopped, so this position gets no exit alerts.';

interface StopProtectionBannerProps {
  position: Position;
}

/** Says whether the stop of an open live position is an order at the broker, or only an alert. */
export function StopProtectionBanner({ position }: StopProtectionBannerProps) {
  const navigation = useNavigation();
  const { broker, stop_order: stopOrder, instrument } = position;
  if (!broker || position.closed_at) return null;
  if (!stopOrder && !position.is_monitored) return <Banner message={UNMONITORED_MESSAGE} />;
  if (!stopOrder) {
    return <Banner message="Your stop-loss is only an alert. If you miss it, nothing closes this position." />;
  }

  const action = { label: 'View', onPress: () => navigation.navigate('OrderDetail', { orderId: stopOrder.id }) };
  if (stopOrder.status !== 'open') {
    return <Banner message={`${BROKER_NAMES[broker]} has not confirmed your stop-loss order yet.`} action={action} />;
  }
  const triggerPrice = formatPrice(stopOrder.trigger_price ?? position.stop_price, instrument.segment);
  const sentences = [
    `A stop-loss order at ${triggerPrice} is with ${BROKER_NAMES[broker]}.`,
    stopOrder.quantity - stopOrder.filled_quantity < position.open_quantity && 'It covers only part of this position.',
    position.is_monitored && position.has_stop_trailed && 'It does not trail: the trailing stop is only an alert.',
    position.product === 'overnight' && 'It lapses at today’s close.',
    !position.is_monitored && UNMONITORED_MESSAGE,
  ];
  return <Banner tone="info" icon={faShieldHalved} message={sentences.filter(Boolean).join(' ')} action={action} />;
}
