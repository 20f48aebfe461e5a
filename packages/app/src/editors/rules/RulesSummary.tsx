import type { Schemas } from '../../api';
import type { Stat } from '../../ui';

import { formatMoney, formatNumber, SectionLabel, StatGrid } from '../../ui';
import { ConditionLines } from './ConditionLines';
import { SIDE_APPEARANCES } from './labels';
import { RiskRewardBar } from './RiskRewardBar';

type Rules = Schemas['DescribedDefinition'];

interface RulesSummaryProps {
  rules: Rules;
}

/** Every rule of a strategy, a snapshot or a template, for reading. */
export function RulesSummary({ rules }: RulesSummaryProps) {
  return (
    <>
      <SectionLabel>{SIDE_APPEARANCES[rules.side].label} when</SectionLabel>
      <ConditionLines description={rules.entry_description} />
      <SectionLabel>Exit at</SectionLabel>
      <RiskRewardBar stopLossPct={rules.stop_loss_pct} targetPct={rules.target_pct} />
      {rules.exit_description.lines.length > 0 && (
        <>
          <SectionLabel>Or exit when</SectionLabel>
          <ConditionLines description={rules.exit_description} />
        </>
      )}
      <SectionLabel>Position</SectionLabel>
      <StatGrid columnCount={2} stats={listSettings(rules)} />
    </>
  );
}

function listSettings(rules: Rules): Stat[] {
  const squareOff = rules.square_off_time ? `By ${rules.square_off_time}` : 'Before the close';
  return [
    describeSizing(rules),
    { label: 'Capital', value: formatMoney(rules.capital, 0) },
    { label: 'Trailing stop', value: rules.trailing_stop_pct && `${rules.trailing_stop_pct}%` },
    { label: 'Max trades a day', value: rules.max_trades_per_day },
    { label: 'First entry', value: rules.entry_start_time },
    { label: 'Last entry', value: rules.entry_end_time },
    { label: 'Square-off', value: rules.holding_mode === 'intraday' && squareOff },
  ].filter(({ value }) => value);
}

function describeSizing({ sizing, sizing_value, quantity }: Rules): Stat {
  if (sizing === 'fixed_qty') return { label: 'Quantity', value: quantity && formatNumber(quantity) };
  return { label: sizing === 'risk_pct' ? 'Risk per trade' : 'Size per trade', value: `${sizing_value}% of capital` };
}
