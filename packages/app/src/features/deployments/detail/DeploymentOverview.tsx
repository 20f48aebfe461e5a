import type { Schemas } from '../../../api';

import { PnlSummary } from '../../../editors/trading/PnlSummary';
import { Banner, formatCompactMoney, SignedText } from '../../../ui';
import { DeploymentBadges } from '../DeploymentBadges';
import { describeEnd } from '../formatting';
import { EntryBlockBanner } from '../limits/EntryBlockBanner';
import { useLivePnl } from '../position/useLivePnl';
import { ExpiredBrokerBanner } from './ExpiredBrokerBanner';

interface DeploymentOverviewProps {
  detail: Schemas['DeploymentDetail'];
}

export function DeploymentOverview({ detail: { deployment, is_strategy_changed } }: DeploymentOverviewProps) {
  const openPnl = useLivePnl(deployment.open_positions);
  const isRunning = deployment.state === 'active' || deployment.state === 'paused';
  return (
    <>
      {isRunning && deployment.type === 'live' && <ExpiredBrokerBanner />}
      {isRunning && <EntryBlockBanner type={deployment.type} />}
      {isRunning && is_strategy_changed && (
        <Banner tone="info" message="You have edited this strategy. This deployment keeps the rules it started with." />
      )}
      <PnlSummary
        label="P&L, after charges"
        pnl={deployment.realised_pnl + openPnl}
        trailing={<DeploymentBadges deployment={deployment} />}
        stats={[
          { label: 'Open', value: <SignedText value={openPnl} format={formatCompactMoney} /> },
          { label: 'Closed', value: <SignedText value={deployment.realised_pnl} format={formatCompactMoney} /> },
          describeEnd(deployment),
        ]}
      />
    </>
  );
}
