import type { Schemas } from '../../../api';

import { getSignColor } from '../../../ui';
import { BarRow } from './BarRow';
import { Section } from './Section';

interface BuyAndHoldComparisonProps {
  summary: Schemas['BacktestSummary'];
}

export function BuyAndHoldComparison({ summary }: BuyAndHoldComparisonProps) {
  const largestAmount = Math.max(Math.abs(summary.pnl), Math.abs(summary.buy_and_hold_pnl));
  const renderBar = (label: string, pnl: number) => (
    <BarRow label={label} pnl={pnl} fraction={Math.abs(pnl) / largestAmount} color={getSignColor(pnl)} />
  );
  return (
    <Section
      title="Against buy and hold"
      note="Buy and hold buys your position size on the first day and sells on the last, with the same costs."
    >
      {renderBar('This strategy', summary.pnl)}
      {renderBar('Buy and hold', summary.buy_and_hold_pnl)}
    </Section>
  );
}
