import type { BacktestDetail } from './queries';

import { useQueryClient } from '@tanstack/react-query';

import { useApi, useServerMessage } from '../../api';
import { BACKTEST_LISTS_KEY, isBacktestUnfinished } from '../../api/backtests';
import { getBacktestQueryOptions } from './queries';

/** Applies each progress message to the cached backtest, and fetches the result after the last one. */
export function ProgressListener() {
  const api = useApi();
  const queryClient = useQueryClient();

  useServerMessage('backtest_progress', (message) => {
    const { queryKey } = getBacktestQueryOptions(api, message.backtest_id);
    if (isBacktestUnfinished(message)) {
      queryClient.setQueryData(queryKey, (backtest) => backtest && markRowDone(backtest, message.symbol));
      return;
    }
    void queryClient.invalidateQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey: BACKTEST_LISTS_KEY });
  });
  return null;
}

function markRowDone(backtest: BacktestDetail, symbol: string | null): BacktestDetail {
  // Several workers send messages, so one can arrive after the result.
  if (!isBacktestUnfinished(backtest)) return backtest;
  return {
    ...backtest,
    status: 'running',
    results: backtest.results.map((row) => (row.symbol === symbol ? { ...row, status: 'done' } : row)),
  };
}
