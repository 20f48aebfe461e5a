import type { ColorName } from '../../../ui';

import { Column, ProgressBar, Row, SignedText, Text } from '../../../ui';

interface BarRowProps {
  label: string;
  pnl: number;
  fraction: number;
  color: ColorName;
}

export function BarRow({ label, pnl, fraction, color }: BarRowProps) {
  return (
    <Column gap="xs">
      <Row accessible justify="space-between" rowGap="none" isWrapping>
        <Text>{label}</Text>
        <SignedText value={pnl} />
      </Row>
      <ProgressBar label={label} fraction={fraction} color={color} />
    </Column>
  );
}
