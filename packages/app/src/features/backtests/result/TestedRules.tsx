import type { BacktestDetail } from '../queries';

import { RulesSummary } from '../../../editors/rules';
import { formatDateTime, KeyValueRow, SectionLabel } from '../../../ui';
import { formatDateRange } from '../formatting';

interface TestedRulesProps {
  backtest: BacktestDetail;
}

/** The copy of the strategy that the backtest used, which later edits do not change. */
export function TestedRules({ backtest }: TestedRulesProps) {
  return (
    <>
      <RulesSummary rules={backtest.snapshot} />
      <SectionLabel>Backtest</SectionLabel>
      <KeyValueRow label="Dates chosen" value={formatDateRange(backtest.start_date, backtest.end_date)} />
      <KeyValueRow label="Run on" value={formatDateTime(backtest.created_at)} />
    </>
  );
}
