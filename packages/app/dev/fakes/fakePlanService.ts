import type { Plan } from '../../src/services/PlanService';

const PAST_TIME = '2024-01-08T09:15:00+05:30';
const FUTURE_TIME = '2100-01-08T09:15:00+05:30';

const PLAN_BY_STATE: Record<Plan['state'], Plan> = {
  trial: { state: 'trial', trial_ends_at: FUTURE_TIME, ends_at: FUTURE_TIME, remaining_day_count: 7 },
  paid: { state: 'paid', trial_ends_at: PAST_TIME, ends_at: null, remaining_day_count: null },
  expired: { state: 'expired', trial_ends_at: PAST_TIME, ends_at: PAST_TIME, remaining_day_count: 0 },
};

/** Reports a trial until a test sets another plan. */
export function createFakePlanService() {
  let plan = PLAN_BY_STATE.trial;
  return {
    getPlan: async () => plan,
    setPlan(state: Plan['state'], overrides: Partial<Plan> = {}) {
      plan = { ...PLAN_BY_STATE[state], ...overrides };
    },
  };
}
