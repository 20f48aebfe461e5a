import type { Schemas } from '../../../api';

import { useState } from 'react';

import { formatQuantity } from '../../../editors/trading/labels';
import { Banner, Button, Column, formatCompactMoney, formatPrice, Row, SectionLabel, Text } from '../../../ui';
import { usePreview } from './usePreview';
import { useStrategyValue } from './useStrategyForm';

const COLLAPSED_ROW_COUNT = 3;

export function QuantityPreview() {
  const { preview, isError, refetch } = usePreview();
  const capital = useStrategyValue('capital');
  const [isExpanded, setIsExpanded] = useState(false);

  if (isError)
    return <Banner message="Quantities could not be loaded." action={{ label: 'Retry', onPress: refetch }} />;
  if (!preview?.quantities.length) return null;

  const { quantities, zero_quantity_warning: warning } = preview;
  // The position that the margin warning describes must be among the collapsed rows.
  const rows = [...quantities].sort((first, second) => (second.position_value ?? 0) - (first.position_value ?? 0));
  const largestValue = rows[0].position_value ?? 0;
  return (
    <Column>
      <SectionLabel isFlush>At the last price</SectionLabel>
      {warning && <Banner message={warning} />}
      {largestValue > capital && (
        <Text variant="caption" color="warning">
          A position of {formatCompactMoney(largestValue)} is more than your capital, so it needs margin.
        </Text>
      )}
      {rows.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((row) => (
        <QuantityRow key={row.instrument.symbol} {...row} />
      ))}
      {quantities.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${quantities.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}

function QuantityRow({ instrument, last_price, quantity, position_value }: Schemas['QuantityPreview']) {
  const hasPrice = last_price !== null && quantity !== null && position_value !== null;
  return (
    <Row accessible justify="space-between" rowGap="none" isWrapping>
      <Text>
        <Text variant="strong">{instrument.symbol}</Text>
        {hasPrice && <Text variant="caption"> {formatPrice(last_price, instrument.segment)}</Text>}
      </Text>
      {hasPrice ? (
        <Text align="right">
          <Text variant="strong" color={quantity === 0 ? 'warning' : 'textStrong'}>
            {formatQuantity(quantity, instrument.segment)}
          </Text>
          <Text variant="caption"> · {formatCompactMoney(position_value)}</Text>
        </Text>
      ) : (
        <Text variant="caption">No price yet</Text>
      )}
    </Row>
  );
}
