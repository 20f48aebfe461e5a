import type { ButtonProps } from '../../ui';
import type { Position } from './positions';

import { useNavigation } from '@react-navigation/native';

import { useLiveQuote } from '../../api';
import { formatProduct, formatQuantity } from '../../editors/trading/labels';
import {
  ActionRow,
  Badge,
  Button,
  Column,
  formatNumber,
  formatPercent,
  formatPrice,
  Row,
  SignedText,
  Text,
} from '../../ui';
import { valuePosition } from './positions';

interface PositionRowProps {
  position: Position;
  /** Undefined for a paper position. */
  brokerName?: string;
  exitButton?: Omit<ButtonProps, 'label'>;
}

/** Subscribes to its own price, so that a tick re-renders no other row. */
export function PositionRow({ position, brokerName, exitButton }: PositionRowProps) {
  const navigation = useNavigation();
  const { symbol, instrument, product, quantity } = position;
  const { price, pnl, cost } = valuePosition(position, useLiveQuote(instrument?.symbol));
  const account = [product && formatProduct(product, instrument?.segment), brokerName].filter(Boolean).join(' · ');

  return (
    <ActionRow
      onPress={instrument ? () => navigation.navigate('InstrumentTechnicals', { symbol }) : undefined}
      action={
        exitButton && <Button variant="text" label="Exit" accessibilityLabel={`Exit ${symbol}`} {...exitButton} />
      }
    >
      <Column gap="xs">
        <Row justify="space-between" rowGap="none" isWrapping>
          <Text variant="heading" color={quantity === 0 ? 'textMuted' : undefined}>
            {symbol}
          </Text>
          <SignedText variant="heading" value={pnl} />
        </Row>
        <Row justify="space-between" rowGap="none" isWrapping>
          <Text variant="caption" color="text">
            {describeSize(position)}
          </Text>
          {cost > 0 && <SignedText variant="caption" value={(pnl / cost) * 100} format={formatPercent} />}
        </Row>
        <Row justify="space-between" rowGap="none" isWrapping>
          <Row>
            {!brokerName && <Badge label="Paper" color="warning" />}
            <Text variant="caption">{account}</Text>
          </Row>
          <Text variant="caption">{`LTP ${formatPrice(price, instrument?.segment)}`}</Text>
        </Row>
      </Column>
    </ActionRow>
  );
}

function describeSize({ quantity, average_price, instrument }: Position): string {
  if (quantity === 0) return 'Closed';
  const size = instrument ? formatQuantity(Math.abs(quantity), instrument.segment) : formatNumber(Math.abs(quantity));
  return `${quantity < 0 ? 'Short ' : ''}${size} at ${formatPrice(average_price, instrument?.segment)}`;
}
