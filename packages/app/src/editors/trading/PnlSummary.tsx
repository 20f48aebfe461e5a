import type { ReactNode } from 'react';
import type { Stat } from '../../ui';

import { Column, Divider, Row, SignedText, StatGrid, Text } from '../../ui';

interface PnlSummaryProps {
  label: string;
  pnl: number;
  stats: Stat[];
  trailing?: ReactNode;
}

export function PnlSummary({ label, pnl, stats, trailing }: PnlSummaryProps) {
  return (
    <>
      <Column isPadded gap="md">
        <Row justify="space-between" align="flex-start" isWrapping>
          <Column accessible gap="none">
            <Text variant="caption">{label}</Text>
            <SignedText variant="price" value={pnl} />
          </Column>
          {trailing}
        </Row>
        <StatGrid stats={stats} isFlush />
      </Column>
      <Divider />
    </>
  );
}
