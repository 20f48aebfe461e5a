import type { Schemas } from '../../api';
import type { QuotedInstrument } from './useLatestQuote';

import { Sparkline } from '@niyam/chart';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Column,
  formatNumber,
  formatPercent,
  getSignColor,
  ListRow,
  NO_VALUE,
  Row,
  SignedText,
  Text,
  useColors,
} from '../../ui';
import { getDayChange } from './dayChange';
import { getRatingAppearance } from './ratings';
import { useLatestQuote } from './useLatestQuote';

interface OverviewRowProps {
  row: Schemas['OverviewRow'];
  onPress: () => void;
}

export function OverviewRow({ row: { instrument, quote, rating, closes }, onPress }: OverviewRowProps) {
  const colors = useColors();
  const trendColor = colors[getSignColor((closes.at(-1) ?? 0) - (closes[0] ?? 0))];
  return (
    <ListRow
      title={instrument.symbol}
      subtitle={
        <Row>
          <Badge {...getRatingAppearance(rating)} />
          <Text variant="caption" numberOfLines={1}>
            {instrument.is_dynamic ? instrument.exchange : instrument.name}
          </Text>
        </Row>
      }
      trailing={
        <Row>
          {closes.length > 1 && <Sparkline values={closes} width={48} height={24} color={trendColor} />}
          <RowPrice instrument={instrument} quote={quote} />
        </Row>
      }
      onPress={onPress}
    />
  );
}

function RowPrice(props: QuotedInstrument) {
  const quote = useLatestQuote(props);
  const change = getDayChange(quote);
  return (
    <Column gap="none" align="flex-end" style={styles.price}>
      <Text variant="strong">{quote ? formatNumber(quote.last_price, props.instrument.price_decimals) : NO_VALUE}</Text>
      {change && <SignedText variant="caption" value={change.percentage} format={formatPercent} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  price: { minWidth: 84 },
});
