import type { Stat } from '../../../ui';
import type { Position } from '../queries';

import { formatQuantity } from '../../../editors/trading/labels';
import { formatMoney, formatPrice, formatRecentTime, SectionLabel, SignedText, StatGrid } from '../../../ui';
import { formatExitReason } from '../formatting';
import { useLivePnl } from './useLivePnl';

interface PositionSectionProps {
  position: Position;
}

export function PositionSection({ position }: PositionSectionProps) {
  const { closed_at: closedAt, deadline_timestamp: deadline } = position;
  const timing = closedAt
    ? `${formatExitReason(position.exit_reason)} · ${formatRecentTime(closedAt)}`
    : deadline && `${formatExitReason(position.deadline_reason)} ${formatRecentTime(deadline)}`;
  return (
    <>
      <SectionLabel trailing={timing}>{closedAt ? 'Closed position' : 'Open position'}</SectionLabel>
      <StatGrid stats={listStats(position)} />
    </>
  );
}

export function PositionPnl({ position }: PositionSectionProps) {
  return <SignedText value={useLivePnl([position])} />;
}

function listStats(position: Position): Stat[] {
  const { segment } = position.instrument;
  const isOpen = !position.closed_at;
  const buildPriceStat = (label: string, price: number | null) => ({
    label,
    value: price && formatPrice(price, segment),
  });
  const openStats = [
    buildPriceStat(position.has_stop_trailed ? 'Trailing stop' : 'Stop-loss', position.stop_price),
    buildPriceStat('Target', position.target_price),
  ];
  const closedStats = [
    buildPriceStat('Exit', position.exit_price),
    { label: 'Charges', value: formatMoney(position.charges) },
  ];
  return [
    { label: 'Net P&L', value: <PositionPnl position={position} /> },
    {
      label: position.side === 'buy' ? 'Long' : 'Short',
      value: formatQuantity(isOpen ? position.open_quantity : position.quantity, segment),
    },
    buildPriceStat('Entry', position.entry_price),
    ...(isOpen ? openStats : closedStats),
  ].filter(({ value }) => value);
}
