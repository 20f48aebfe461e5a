import type { Schemas } from '../../../api';

import { Column, formatCount, NO_VALUE, SignedText, StatGrid, Text } from '../../../ui';
import { formatProfitFactor } from '../formatting';
import { BuyAndHoldComparison } from './BuyAndHoldComparison';
import { Costs } from './Costs';
import { ExitReasons } from './ExitReasons';
import { PeriodComparison } from './PeriodComparison';
import { Section } from './Section';

export interface AnalysisProps {
  backtest: Schemas['Backtest'];
  summary: Schemas['BacktestSummary'];
  breakdown: Schemas['BacktestBreakdown'];
}

export function Analysis({ backtest, summary, breakdown }: AnalysisProps) {
  return (
    <>
      <BuyAndHoldComparison summary={summary} />
      {summary.trade_count > 0 && (
        <>
          <PeriodComparison periods={breakdown.periods} />
          <WinsAndLosses summary={summary} />
          <ExitReasons totals={breakdown.exit_reasons} tradeCount={summary.trade_count} />
          <Costs backtest={backtest} amounts={summary} charges={breakdown.charges} />
        </>
      )}
      <Column isPadded>
        <Text variant="caption">A backtest shows the past. Live results can be worse.</Text>
      </Column>
    </>
  );
}

function WinsAndLosses({ summary }: Pick<AnalysisProps, 'summary'>) {
  const renderAmount = (amount: number | null) => (amount === null ? NO_VALUE : <SignedText value={amount} />);
  return (
    <Section
      title="Wins and losses"
      note="Profit factor is all the wins divided by all the losses. Below 1, the strategy lost money."
    >
      <StatGrid
        isFlush
        columnCount={2}
        stats={[
          { label: 'Average win', value: renderAmount(summary.average_win) },
          { label: 'Average loss', value: renderAmount(summary.average_loss) },
          { label: 'Max gain', value: renderAmount(summary.max_gain) },
          { label: 'Max loss', value: renderAmount(summary.max_loss) },
          { label: 'Longest winning streak', value: formatCount(summary.longest_winning_streak, 'trade') },
          { label: 'Longest losing streak', value: formatCount(summary.longest_losing_streak, 'trade') },
          { label: 'Profit factor', value: formatProfitFactor(summary) },
        ]}
      />
    </Section>
  );
}
