import type { ReactNode } from 'react';
import type { Schemas } from '../../../api';

import {
  Banner,
  Column,
  formatCompactMoney,
  formatCount,
  formatNumber,
  formatPercent,
  formatSigned,
  Row,
  SignedText,
  StatGrid,
  Text,
} from '../../../ui';
import { formatCoveredRange, formatWinRate } from '../formatting';

interface OverviewProps {
  summary: Schemas['BacktestSummary'];
  /** The curves, which are omitted if there are no trades. */
  children: ReactNode;
}

export function Overview({ summary, children }: OverviewProps) {
  return (
    <>
      <Column isPadded gap="xs">
        <Text variant="label">Net P&L after charges</Text>
        <Row isWrapping align="baseline">
          <SignedText variant="price" value={summary.pnl} />
          <Text>
            {formatSigned(summary.return_pct, formatPercent)} on {formatCompactMoney(summary.capital)}
          </Text>
        </Row>
        <Text variant="caption">Tested from {formatCoveredRange(summary)}</Text>
      </Column>
      {summary.trade_count > 0 && children}
      <StatGrid
        stats={[
          { label: 'Trades', value: formatNumber(summary.trade_count) },
          { label: 'Win rate', value: formatWinRate(summary) },
          { label: 'Worst drawdown', value: formatPercent(summary.max_drawdown_pct) },
        ]}
      />
      {getWarnings(summary).map((message) => (
        <Banner key={message} message={message} />
      ))}
    </>
  );
}

function getWarnings({ trade_count, skipped_entry_count, has_too_few_trades }: Schemas['BacktestSummary']): string[] {
  const warnings = [];
  if (trade_count === 0 && skipped_entry_count === 0) {
    warnings.push('The strategy never entered. Try a longer period or looser entry conditions.');
  }
  if (trade_count > 0 && has_too_few_trades) {
    warnings.push(`Only ${formatCount(trade_count, 'trade')}: too few to judge. Try a longer period.`);
  }
  if (skipped_entry_count > 0) {
    const entries = formatCount(skipped_entry_count, 'entry was', 'entries were');
    warnings.push(`${entries} skipped because the quantity came to 0. Raise the capital or the position size.`);
  }
  return warnings;
}
