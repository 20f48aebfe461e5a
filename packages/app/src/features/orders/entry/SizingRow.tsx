import type { Schemas } from '../../../api';
import type { SizingPreference } from './useSizingPreference';

import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useState } from 'react';

import { formatQuantity } from '../../../editors/trading/labels';
import { ActionRow, Button, Column, formatMoney, Icon, Row, Text } from '../../../ui';
import { SizingSheet } from './SizingSheet';
import { useSizingPreference } from './useSizingPreference';

interface SizingRowProps {
  preview: Schemas['OrderPreview'];
  onApply: (quantity: number) => void;
}

export function SizingRow({ preview: { suggested_quantity: quantity, instrument }, onApply }: SizingRowProps) {
  const { sizing, saveSizing } = useSizingPreference();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ActionRow
        onPress={() => setIsEditing(true)}
        action={
          quantity ? (
            <Button
              variant="text"
              label="Use"
              accessibilityLabel="Use suggested quantity"
              onPress={() => onApply(quantity)}
            />
          ) : (
            <Button
              variant="text"
              label="Change"
              accessibilityLabel="Change position sizing"
              onPress={() => setIsEditing(true)}
            />
          )
        }
      >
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
      {isEditing && <SizingSheet sizing={sizing} onSave={saveSizing} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function describeSizing({ mode, capital, sizing_value, stop_loss_pct }: SizingPreference): string {
  if (mode === 'fixed_qty') return 'You choose the quantity';
  const amount = `${sizing_value}% of ${formatMoney(capital, 0)}`;
  return mode === 'risk_pct' ? `Risk ${amount}, ${stop_loss_pct}% stop` : `Invest ${amount}`;
}
