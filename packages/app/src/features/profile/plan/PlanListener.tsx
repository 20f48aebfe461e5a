import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect } from 'react';

import { hasErrorCode, usePlan } from '../../../api';

// Allows for a phone clock that is ahead of the server's.
const EXPIRY_MARGIN_MS = 5000;

/** Reloads the plan when it ends, and when the server refuses an action because it has. */
export function PlanListener() {
  const queryClient = useQueryClient();
  const { data: plan, refetch } = usePlan();
  const lastDayEnd = plan?.remaining_day_count === 1 ? plan.ends_at : null;

  useEffect(() => {
    if (!lastDayEnd) return;
    const timer = setTimeout(() => void refetch(), dayjs(lastDayEnd).diff() + EXPIRY_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [lastDayEnd, refetch]);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ type, mutation }) => {
        if (type === 'updated' && hasErrorCode(mutation.state.error, 'plan_expired')) void refetch();
      }),
    [queryClient, refetch],
  );

  return null;
}
