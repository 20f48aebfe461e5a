import type { Timeframe } from '../../ui';
import type { Condition } from './conditionTypes';

import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api';

/** Has the server put a condition into words and check it against the time frame. */
export function useConditionDescription(condition: Condition | null, timeframe: Timeframe) {
  const api = useApi();
  return useQuery({
    queryKey: ['conditionDescription', condition, timeframe],
    queryFn: condition
      ? async ({ signal }) => ({
          ...(await api.post('/conditions/describe', { body: { condition, timeframe }, signal })),
          condition,
        })
      : skipToken,
    staleTime: Infinity,
    // The last description stays while the next loads, so that the sentence does not flicker on each keystroke.
    placeholderData: (previousDescription) => previousDescription,
  });
}
