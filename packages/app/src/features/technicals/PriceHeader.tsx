import type { QuotedInstrument } from './useLatestQuote';

import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../state/connection';
import { Banner, Column, formatMoney, formatNumber, formatPercent, Row, SignedText, SPACING, Text } from '../../ui';
import { getDayChange } from './dayChange';
import { QuoteStatus } from './QuoteStatus';
import { useLatestQuote } from './useLatestQuote';

export function PriceHeader(props: QuotedInstrument) {
  const quote = useLatestQuote(props);
  const isOnline = useIsOnline();
  if (!quote) return <Banner tone="info" message="Niyam has no prices for this instrument yet." />;

  const decimalCount = props.instrument.price_decimals;
  const change = getDayChange(quote);
  return (
    <>
      {isOnline && quote.state === 'stale' && (
        <Banner message="Live prices are delayed. Buy and Sell are off until they are back." />
      )}
      <Row justify="space-between" isWrapping style={styles.header}>
        <Column gap="none">
          <Text variant="price" testID="last-price">
            {formatMoney(quote.last_price, decimalCount)}
          </Text>
          {change && (
            <Row>
              <SignedText value={change.amount} format={(amount) => formatNumber(amount, decimalCount)} />
              <SignedText value={change.percentage} format={formatPercent} />
            </Row>
          )}
        </Column>
        <Column gap="xs" align="flex-end">
          <QuoteStatus quote={quote} />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
