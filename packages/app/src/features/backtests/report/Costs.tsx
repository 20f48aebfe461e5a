import type { Schemas } from '../../../api';

import { BROKER_NAMES } from '../../../api';
import { ChargeRows } from '../../../editors/charges/ChargeRows';
import { Divider, KeyValueRow, SectionLabel, SignedText } from '../../../ui';

interface CostsProps {
  backtest: Schemas['Backtest'];
  /** Those of one trade, or the totals of many. */
  amounts: Pick<Schemas['BacktestTrade'], 'gross_pnl' | 'charges' | 'slippage' | 'pnl'>;
  charges: Schemas['OrderCharges'];
}

export function Costs({ backtest, amounts, charges }: CostsProps) {
  return (
    <>
      <SectionLabel>From gross to net</SectionLabel>
      <KeyValueRow label="Gross P&L" value={<SignedText value={amounts.gross_pnl} />} />
      <KeyValueRow label="Charges" value={<SignedText value={-amounts.charges} />} />
      <KeyValueRow label={`Slippage at ${backtest.slippage_pct}%`} value={<SignedText value={-amounts.slippage} />} />
      <Divider />
      <KeyValueRow label="Net P&L" value={<SignedText value={amounts.pnl} />} />
      <SectionLabel trailing={`${BROKER_NAMES[backtest.broker]} rates`}>Charges in detail</SectionLabel>
      <ChargeRows charges={charges} />
    </>
  );
}
