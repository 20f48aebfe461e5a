import type { components } from '../generated/api';

export type Plan = components['schemas']['Plan'];

/** Reports the signed-in user's plan. It has no purchase flow, because a plan changes outside the app. */
export interface PlanService {
  getPlan(): Promise<Plan>;
}

/** `sendAuthorizedRequest` sends a request to Niyam's server as the signed-in user. */
export type PlanServiceFactory = (sendAuthorizedRequest: (request: Request) => Promise<Response>) => PlanService;
