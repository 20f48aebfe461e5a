import type { Order } from '../queries';
import type { OrderDraft, OrderTerms } from './orderValues';

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode, isBrokerLinkError } from '../../../api';
import { useBrokerErrorRedirect } from '../../../editors/trading/useBrokerErrorRedirect';
import { generateUniqueId } from '../../../services/uniqueId';
import { getOrderKey } from '../queries';

export type OrderSender = (draft: OrderDraft) => Promise<Order>;
export type OrderSubmission = ReturnType<typeof useOrderSubmission>;

/** The refusals that an order in the order book causes. */
export const WORKING_ORDER_CODES = [
  'order_already_submitted',
  'order_unconfirmed',
  'signal_already_executed',
  'exit_in_progress',
  'stop_loss_open',
] as const;

/**
 * Submits one draft. Every attempt has the same idempotency key, even after an edit, so the draft places at most one
 * order. Only a rejection, which proves that the key's order will never fill, starts a new key.
 */
export function useOrderSubmission(sendOrder: OrderSender) {
  const redirectOnBrokerError = useBrokerErrorRedirect();
  const queryClient = useQueryClient();
  const [idempotencyKey, setIdempotencyKey] = useState(generateUniqueId);

  return useMutation({
    mutationFn: (terms: OrderTerms) => sendOrder({ ...terms, idempotency_key: idempotencyKey }),
    onSuccess(order) {
      queryClient.setQueryData(getOrderKey(order.id), order);
      if (order.status === 'rejected') setIdempotencyKey(generateUniqueId());
    },
    onError: (error, { broker }) => redirectOnBrokerError(error, broker),
  });
}

/** Returns true if the request failed in a way that leaves open whether the order was placed. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'unreachable', 'server_error', 'service_unavailable');
}

/** Returns true if an exit has certainly failed, and a stop-loss order could be placed for its position instead. */
export function hasExitFailed({ data: order, error }: OrderSubmission): boolean {
  if (!error) return order?.status === 'rejected';
  return (
    !isOutcomeUnknown(error) &&
    !isBrokerLinkError(error) &&
    !hasErrorCode(error, 'validation_error', 'market_closed', 'position_closed', ...WORKING_ORDER_CODES)
  );
}
