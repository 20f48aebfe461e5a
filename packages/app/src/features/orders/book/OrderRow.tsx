import type { Order } from '../queries';

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { BROKER_NAMES } from '../../../api';
import { SIDE_APPEARANCES } from '../../../editors/rules/labels';
import { formatProduct } from '../../../editors/trading/labels';
import { ActionRow, Badge, Button, Column, formatPrice, formatTime, Row, Text } from '../../../ui';
import { formatOrderQuantity, getStatusAppearance, ORDER_TYPE_LABELS, UNKNOWN_OUTCOME_LABEL } from './orderText';
import { useOrderCancellation } from './useOrderCancellation';

interface OrderRowProps {
  order: Order;
}

export const OrderRow = memo(function OrderRow({ order }: OrderRowProps) {
  const navigation = useNavigation();
  const { segment } = order.instrument;
  const status = getStatusAppearance(order);
  const price = order.average_price ?? order.trigger_price ?? order.limit_price;
  const note = order.is_outcome_unknown ? UNKNOWN_OUTCOME_LABEL : order.status_message;
  const terms = [
    ORDER_TYPE_LABELS[order.order_type],
    formatProduct(order.product, segment),
    order.broker && BROKER_NAMES[order.broker],
  ];

  return (
    <ActionRow
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      action={order.is_cancellable && <CancelButton order={order} />}
    >
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Row>
            <Badge {...SIDE_APPEARANCES[order.side]} />
            {order.is_paper && <Badge label="Paper" color="warning" />}
            <Text variant="caption">{formatOrderQuantity(order)}</Text>
          </Row>
          <Badge label={status.label} color={status.color} />
        </Row>
        <Row justify="space-between">
          <Text variant="heading">{order.symbol}</Text>
          {price !== null && <Text variant="strong">{formatPrice(price, segment)}</Text>}
        </Row>
        <Row justify="space-between" isWrapping>
          <Text variant="caption">{terms.filter(Boolean).join(' · ')}</Text>
          <Text variant="caption">{formatTime(order.created_at)}</Text>
        </Row>
        {note !== '' && (
          <Text variant="caption" color={status.color} numberOfLines={3}>
            {note}
          </Text>
        )}
      </Column>
    </ActionRow>
  );
});

function CancelButton({ order }: OrderRowProps) {
  const { cancelOrder, isCancelling } = useOrderCancellation(order);
  return (
    <Button
      variant="text"
      label="Cancel"
      accessibilityLabel={`Cancel ${order.symbol} order`}
      isDisabled={isCancelling}
      requiresConnection
      onPress={cancelOrder}
    />
  );
}
