import type { Schemas } from '../../../api';

import { EXIT_REASON_LABELS } from '../../../editors/trading/labels';
import { formatCount } from '../../../ui';
import { BarRow } from './BarRow';
import { Section } from './Section';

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
