import type { Schemas } from '../../../api';
import type { SizingPreference } from './useSizingPreference';

import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';

import { formatQuantity } from '../../../editors/trading/labels';
import { ActionRow, Button, Column, formatMoney, Icon, Row, Text } from '../../../ui';

interface SizingRowProps {
  preview: Schemas['OrderPreview'];
  sizing: SizingPreference;
  onEdit: () => void;
  onApply: (quantity: number) => void;
}

export function SizingRow({ preview, sizing, onEdit, onApply }: SizingRowProps) {
  const { suggested_quantity: quantity, instrument } = preview;
  const buttonProps = quantity
    ? { label: 'Use', accessibilityLabel: 'Use suggested quantity', onPress: () => onApply(quantity) }
    : { label: 'Change', accessibilityLabel: 'Change position sizing', onPress: onEdit };
  return (
    <ActionRow onPress={onEdit} action={<Button variant="text" {...buttonProps} />}>
      <Row gap="md">
        <Icon icon={faSliders} color="accent" />
        <Column gap="none" isFlexible>
          <Text variant="strong" color={quantity === 0 ? 'warning' : undefined}>
            {quantity === null ? 'Position sizing' : `Suggested: ${formatQuantity(quantity, instrument.segment)}`}
          </Text>
          <Text variant="caption">{describeSizing(sizing)}</Text>
        </Column>
      </Row>
    </ActionRow>
  );
}

function describeSizing({ mode, capital, sizing_value, stop_loss_pct }: SizingPreference): string {
  if (mode === 'fixed_qty') return 'You choose the quantity';
  const amount = `${sizing_value}% of ${formatMoney(capital, 0)}`;
  return mode === 'risk_pct' ? `Risk ${amount}, ${stop_loss_pct}% stop` : `Invest ${amount}`;
}
