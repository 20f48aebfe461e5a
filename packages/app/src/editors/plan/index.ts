export { PlanExpiryNotice } from './PlanExpiryNotice';
export { withActivePlan } from './withActivePlan';
