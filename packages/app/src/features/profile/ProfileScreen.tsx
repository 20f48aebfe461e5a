import { usePlan } from '../../api';
import { LastUpdated, QueryFallback, Screen } from '../../ui';
import { AccountRows } from './account/AccountRows';
import { IdentityRow } from './account/IdentityRow';
import { PlanSection } from './plan/PlanSection';
import { useReferrals, useUsage } from './queries';
import { ReferralSection } from './referrals/ReferralSection';
import { TradingRows } from './TradingRows';

export function ProfileScreen() {
  const planQuery = usePlan();
  const usageQuery = useUsage();
  const referralsQuery = useReferrals();
  const queries = [planQuery, usageQuery, referralsQuery];
  const emptyQuery = queries.find((query) => query.data === undefined);
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));

  // The rows need no server data, so a user can always sign out.
  return (
    <Screen title="Profile" onRefresh={refetch}>
      <LastUpdated query={{ ...usageQuery, refetch }} />
      <IdentityRow />
      {planQuery.data && usageQuery.data && <PlanSection plan={planQuery.data} usage={usageQuery.data} />}
      {emptyQuery && <QueryFallback query={{ ...emptyQuery, refetch }} />}
      <TradingRows />
      {referralsQuery.data && <ReferralSection summary={referralsQuery.data} />}
      <AccountRows />
    </Screen>
  );
}
