import { useQuery } from '@tanstack/react-query';

import { usePlanService } from './hooks';
import { PERSISTED_QUERY } from './queryPersistence';

/** The user's plan, for explanations only: the server decides what the plan allows. */
export function usePlan() {
  const planService = usePlanService();
  return useQuery({ ...PERSISTED_QUERY, queryKey: ['plan'], queryFn: () => planService.getPlan() });
}
