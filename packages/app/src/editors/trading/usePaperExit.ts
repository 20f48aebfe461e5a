import type { QueryKey } from '@tanstack/react-query';

import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api';
import { formatSigned, showErrorToast, showToast, useConfirm } from '../../ui';

interface PaperExitOptions {
  positionId: string;
  symbol: string;
  /** The queries that show the position. */
  queryKey: QueryKey;
}

/** Returns the props of a button that closes a paper position after a confirmation. */
export function usePaperExit({ positionId, symbol, queryKey }: PaperExitOptions) {
  const api = useApi();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const exit = useMutation({
    mutationFn: () =>
      api.post('/portfolio/paper/{position_id}/exit', { params: { path: { position_id: positionId } } }),
    onSuccess: ({ pnl }) => showToast(`Paper position closed: ${formatSigned(pnl)} after charges`, 'success'),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });

  async function confirmExit() {
    const isConfirmed = await confirm({
      title: `Exit ${symbol}?`,
      message: 'This paper position closes at the live price. Nothing is sent to your broker.',
      confirmLabel: 'Exit position',
    });
    if (isConfirmed) exit.mutate();
  }

  return { onPress: confirmExit, isDisabled: exit.isPending, requiresConnection: true };
}
