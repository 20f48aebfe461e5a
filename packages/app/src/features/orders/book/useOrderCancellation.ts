import type { Broker } from '../../../api';
import type { Order } from '../queries';

import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { isBrokerLinkError, useApi, useBrokerHeaders } from '../../../api';
import { SIDE_APPEARANCES } from '../../../editors/rules/labels';
import { formatQuantity } from '../../../editors/trading/labels';
import { showErrorToast, showToast, useConfirm } from '../../../ui';
import { ORDERS_KEY } from '../queries';

export function useOrderCancellation(order: Order) {
  const api = useApi();
  const confirm = useConfirm();
  const getBrokerHeaders = useBrokerHeaders();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const cancellation = useMutation({
    mutationFn: async (broker: Broker) =>
      api.post('/orders/{order_id}/cancel', {
        params: { path: { order_id: order.id }, header: await getBrokerHeaders(broker) },
      }),
    onSuccess({ status }) {
      if (status === 'cancelled') showToast('Order cancelled', 'success');
      else showToast('Cancellation requested. The order can still fill until your broker confirms it.');
    },
    onError(error, broker) {
      if (isBrokerLinkError(error)) navigation.navigate('BrokerLink', { broker });
      else showErrorToast(error);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ORDERS_KEY }),
  });

  async function cancelOrder() {
    const quantity = formatQuantity(order.quantity - order.filled_quantity, order.instrument.segment);
    const warning = order.order_type === 'stop_loss' ? ' Your position will have no stop-loss at the broker.' : '';
    const isConfirmed = await confirm({
      title: 'Cancel this order?',
      message: `${SIDE_APPEARANCES[order.side].label} ${quantity} of ${order.symbol}.${warning}`,
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (isConfirmed && order.broker) cancellation.mutate(order.broker);
  }

  return { cancelOrder, isCancelling: cancellation.isPending };
}
