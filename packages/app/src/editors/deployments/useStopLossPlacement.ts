import type { Broker } from '../../api';

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { DEPLOYMENTS_KEY, useApi, useBrokerHeaders } from '../../api';
import { generateUniqueId } from '../../services/uniqueId';
import { getErrorMessage } from '../../ui';
import { useBrokerErrorRedirect } from '../trading/useBrokerErrorRedirect';

/** Places the stop-loss order of a deployment's live position at its broker. */
export function useStopLossPlacement(positionId: string, broker: Broker) {
  const api = useApi();
  const queryClient = useQueryClient();
  const getBrokerHeaders = useBrokerHeaders();
  const redirectOnBrokerError = useBrokerErrorRedirect();
  // The key changes only after a response, so a retry after a timeout places no second order.
  const [idempotencyKey, setIdempotencyKey] = useState(generateUniqueId);
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: async () =>
      api.post('/deployment-positions/{position_id}/stop-loss', {
        params: { path: { position_id: positionId }, header: await getBrokerHeaders(broker) },
        body: { idempotency_key: idempotencyKey },
      }),
    onSuccess() {
      setIdempotencyKey(generateUniqueId());
      return queryClient.invalidateQueries({ queryKey: DEPLOYMENTS_KEY });
    },
    onError: (refusal) => redirectOnBrokerError(refusal, broker),
  });

  const rejectionMessage = data?.status === 'rejected' ? `Stop-loss rejected. ${data.status_message}` : null;
  return {
    placeStopLoss: () => mutate(),
    isPending,
    isPlaced: data !== undefined && !rejectionMessage,
    failureMessage: error ? getErrorMessage(error) : rejectionMessage,
  };
}
