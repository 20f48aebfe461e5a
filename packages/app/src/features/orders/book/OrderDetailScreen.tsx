import type { ScreenProps } from '../../../ui';
import type { Order } from '../queries';

import { BROKER_NAMES } from '../../../api';
import { SIDE_APPEARANCES } from '../../../editors/rules/labels';
import { formatProduct, formatQuantity } from '../../../editors/trading/labels';
import {
  Button,
  Column,
  Divider,
  EqualColumns,
  formatDateTime,
  formatPrice,
  Icon,
  KeyValueRow,
  QueryView,
  Screen,
  Text,
} from '../../../ui';
import { useOrder } from '../queries';
import { ExpiredLinkBanners } from './ExpiredLinkBanners';
import {
  getOrderNotes,
  getStatusAppearance,
  ORDER_TYPE_LABELS,
  SOURCE_LABELS,
  UNKNOWN_OUTCOME_LABEL,
} from './orderText';
import { useOrderCancellation } from './useOrderCancellation';

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const query = useOrder(route.params.orderId);
  return (
    <Screen
      title={query.data?.symbol ?? 'Order'}
      subtitle={query.data?.instrument.name}
      onRefresh={query.refetch}
      footer={
        <EqualColumns>
          {query.data?.is_cancellable && <CancelButton order={query.data} />}
          <Button label="Done" onPress={navigation.goBack} />
        </EqualColumns>
      }
    >
      <QueryView query={query}>
        {(order) => (
          <>
            <ExpiredLinkBanners orders={[order]} />
            <OrderOutcome order={order} />
            <Divider />
            <OrderTerms order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface OrderProps {
  order: Order;
}

function OrderOutcome({ order }: OrderProps) {
  const { label, color, icon } = getStatusAppearance(order);
  const title = `${order.is_paper ? 'Paper order' : 'Order'} ${label.toLowerCase()}`;
  return (
    <Column isPadded align="center" aria-live="polite">
      <Icon icon={icon} color={color} size={36} />
      <Text variant="title" align="center">
        {order.is_outcome_unknown ? UNKNOWN_OUTCOME_LABEL : title}
      </Text>
      <Text variant="strong" align="center">
        {`${SIDE_APPEARANCES[order.side].label} ${formatQuantity(order.quantity, order.instrument.segment)} of ${order.symbol}`}
      </Text>
      {getOrderNotes(order).map((note) => (
        <Text key={note} align="center">
          {note}
        </Text>
      ))}
    </Column>
  );
}

function OrderTerms({ order }: OrderProps) {
  const { segment } = order.instrument;
  const formatOptionalPrice = (price: number | null) => price !== null && `₹${formatPrice(price, segment)}`;
  const valueByLabel = {
    Filled: formatQuantity(order.filled_quantity, segment),
    'Average price': formatOptionalPrice(order.average_price),
    'Order type': ORDER_TYPE_LABELS[order.order_type],
    'Trigger price': formatOptionalPrice(order.trigger_price),
    'Limit price': formatOptionalPrice(order.limit_price),
    Product: formatProduct(order.product, segment),
    Source: SOURCE_LABELS[order.source],
    Placed: formatDateTime(order.created_at),
    Broker: order.broker && BROKER_NAMES[order.broker],
    'Broker’s order number': order.broker_order_id,
  };
  return Object.entries(valueByLabel).map(([label, value]) =>
    value ? <KeyValueRow key={label} label={label} value={value} /> : null,
  );
}

function CancelButton({ order }: OrderProps) {
  const { cancelOrder, isCancelling } = useOrderCancellation(order);
  return (
    <Button variant="danger" label="Cancel order" isLoading={isCancelling} requiresConnection onPress={cancelOrder} />
  );
}
