import type { RequestSender } from '../api/http';
import type { PlanService } from '../services/PlanService';

import { createApiClient } from '../api/client';

export function createServerPlanService(apiUrl: string, sendAuthorizedRequest: RequestSender): PlanService {
  const api = createApiClient(apiUrl, sendAuthorizedRequest);
  return { getPlan: () => api.get('/plan') };
}
