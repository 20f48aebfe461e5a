import type { Schemas } from '../../../api';
import type { Plan } from '../../../services/PlanService';

import { PlanExpiryNotice } from '../../../editors/plan';
import { Badge, Column, Divider, formatCount, formatDateTime, Row, Text } from '../../../ui';
import { QuotaBar } from './QuotaBar';

const LABEL_BY_STATE: Record<Plan['state'], string> = { trial: 'Free trial', paid: 'Paid plan', expired: 'Expired' };

interface PlanSectionProps {
  plan: Plan;
  usage: Schemas['Usage'];
}

export function PlanSection({ plan, usage }: PlanSectionProps) {
  const isExpired = plan.state === 'expired';
  const hasDailyLimit = usage.backtests.limit !== null || usage.scans.limit !== null;
  return (
    <>
      <Column isPadded gap="lg">
        <Column gap="none">
          <Row justify="space-between">
            <Text variant="price">{getHeadline(plan)}</Text>
            <Badge label={LABEL_BY_STATE[plan.state]} color={isExpired ? 'warning' : 'accent'} />
          </Row>
          {plan.ends_at && (
            <Text variant="caption">{`${isExpired ? 'Ended' : 'Ends'} ${formatDateTime(plan.ends_at)}`}</Text>
          )}
        </Column>
        {!isExpired && (
          <Column gap="md">
            <QuotaBar label="Backtests today" usage={usage.backtests} />
            <QuotaBar label="Scans today" usage={usage.scans} />
            <QuotaBar label="Deployments" usage={usage.deployments} />
            {hasDailyLimit && <Text variant="caption">Daily counts reset at midnight IST.</Text>}
          </Column>
        )}
      </Column>
      <Divider />
      {isExpired && <PlanExpiryNotice />}
    </>
  );
}

function getHeadline({ state, remaining_day_count: dayCount }: Plan): string {
  if (state === 'expired') return 'No active plan';
  return dayCount === null ? 'Active' : `${formatCount(dayCount, 'day')} left`;
}
