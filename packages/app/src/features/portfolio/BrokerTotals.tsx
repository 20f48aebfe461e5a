import type { BrokerPosition } from './positions';

import { PnlSummary } from '../../editors/trading/PnlSummary';
import { formatCompactMoney, formatPercent, NO_VALUE, SignedText } from '../../ui';
import { useLiveTotals } from './useLiveTotals';

interface TotalsProps {
  positions: BrokerPosition[];
}

export function PositionTotals({ positions }: TotalsProps) {
  const { pnl, cost } = useLiveTotals(positions);
  const openCount = positions.filter(({ quantity }) => quantity !== 0).length;
  const stats = [
    { label: 'Open', value: openCount },
    { label: 'Closed today', value: positions.length - openCount },
    { label: 'Exposure', value: formatCompactMoney(cost) },
  ];
  return <PnlSummary label="Total P&L, before charges" pnl={pnl} stats={stats} />;
}

export function HoldingTotals({ positions }: TotalsProps) {
  const { pnl, cost } = useLiveTotals(positions);
  const stats = [
    { label: 'Invested', value: formatCompactMoney(cost) },
    { label: 'Current value', value: formatCompactMoney(cost + pnl) },
    { label: 'Return', value: cost > 0 ? <SignedText value={(pnl / cost) * 100} format={formatPercent} /> : NO_VALUE },
  ];
  return <PnlSummary label="Total P&L" pnl={pnl} stats={stats} />;
}
