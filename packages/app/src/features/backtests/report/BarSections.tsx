import type { Schemas } from '../../../api';
import type { ColorName } from '../../../ui';

import { EXIT_REASON_LABELS } from '../../../editors/trading/labels';
import { Column, formatCount, getSignColor, ProgressBar, Row, SignedText, Text } from '../../../ui';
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

interface ExitReasonsProps {
  totals: Schemas['ExitReasonTotal'][];
  tradeCount: number;
}

export function ExitReasons({ totals, tradeCount }: ExitReasonsProps) {
  return (
    <Section title="How trades ended">
      {totals.map(({ exit_reason, trade_count, pnl }) => (
        <BarRow
          key={exit_reason}
          label={`${EXIT_REASON_LABELS[exit_reason]} · ${formatCount(trade_count, 'trade')}`}
          pnl={pnl}
          fraction={trade_count / tradeCount}
          color="accent"
        />
      ))}
    </Section>
  );
}

interface BarRowProps {
  label: string;
  pnl: number;
  fraction: number;
  color: ColorName;
}

function BarRow({ label, pnl, fraction, color }: BarRowProps) {
  return (
    <Column gap="xs">
      <Row accessible justify="space-between">
        <Text>{label}</Text>
        <SignedText value={pnl} />
      </Row>
      <ProgressBar label={label} fraction={fraction} color={color} />
    </Column>
  );
}
