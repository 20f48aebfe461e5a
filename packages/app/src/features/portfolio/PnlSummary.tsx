import type { Stat } from '../../ui';

import { Column, Divider, SignedText, StatGrid, Text } from '../../ui';

interface PnlSummaryProps {
  label: string;
  pnl: number;
  stats: Stat[];
}

export function PnlSummary({ label, pnl, stats }: PnlSummaryProps) {
  return (
    <>
      <Column isPadded gap="md">
        <Column accessible gap="none">
          <Text variant="caption">{label}</Text>
          <SignedText variant="price" value={pnl} />
        </Column>
        <StatGrid stats={stats} isFlush />
      </Column>
      <Divider />
    </>
  );
}
