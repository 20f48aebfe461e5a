import type { BacktestDetail } from '../queries';

import { formatDateTime, formatMoney, KeyValueRow, ListRow, SectionLabel, Text } from '../../../ui';
import { formatDateRange } from '../formatting';

interface TestedRulesProps {
  backtest: BacktestDetail;
}

/** The copy of the strategy that the backtest used, which later edits do not change. */
export function TestedRules({ backtest }: TestedRulesProps) {
  const { snapshot } = backtest;
  return (
    <>
      <ListRow title="Entry">
        <Text>{snapshot.entry_description.sentence}</Text>
      </ListRow>
      <SectionLabel>Backtest</SectionLabel>
      <KeyValueRow label="Dates chosen" value={formatDateRange(backtest.start_date, backtest.end_date)} />
      <KeyValueRow label="Run on" value={formatDateTime(backtest.created_at)} />
    </>
  );
}
