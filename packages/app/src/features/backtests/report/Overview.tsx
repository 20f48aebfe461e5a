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

const MIN_REPORTED_LEVERAGE = 1.1;

interface OverviewProps {
  summary: Schemas['BacktestSummary'];
  /** Names the instrument whose drawdown a combined summary shows. */
  drawdownSymbol?: string;
  /** The curves, which are omitted if there are no trades. */
  children: ReactNode;
}

export function Overview({ summary, drawdownSymbol, children }: OverviewProps) {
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
        {summary.warm_up_day_count > 0 && (
          <Text variant="caption" color="warning">
            Includes up to {formatCount(summary.warm_up_day_count, 'day')} of indicator warm-up
          </Text>
        )}
      </Column>
      {summary.trade_count > 0 && children}
      <StatGrid
        stats={[
          { label: 'Trades', value: formatNumber(summary.trade_count) },
          { label: 'Win rate', value: formatWinRate(summary) },
          {
            label: 'Max drawdown',
            value: (
              <>
                <Text variant="strong">{formatPercent(summary.max_drawdown_pct)}</Text>
                {drawdownSymbol && (
                  <Text variant="caption" numberOfLines={1}>
                    in {drawdownSymbol}
                  </Text>
                )}
              </>
            ),
          },
        ]}
      />
      {getWarnings(summary).map((message) => (
        <Banner key={message} message={message} />
      ))}
    </>
  );
}

function getWarnings(summary: Schemas['BacktestSummary']): string[] {
  const { trade_count, skipped_entry_count, has_too_few_trades, max_leverage, max_drawdown_pct } = summary;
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
  if (max_leverage >= MIN_REPORTED_LEVERAGE) {
    warnings.push(`Positions reached ${formatNumber(max_leverage, 1)} times the capital, so this return needs margin.`);
  }
  if (max_drawdown_pct >= 100) {
    warnings.push('A drawdown of 100% or more means that the capital ran out. Lower the position size.');
  }
  return warnings;
}
