import type { Schemas } from '../../../api';

import { StyleSheet } from 'react-native';

import { useLiveQuote } from '../../../api';
import { Column, formatPercent, formatPrice, SignedText, SPACING, Text } from '../../../ui';

interface PriceTickerProps {
  preview: Schemas['OrderPreview'];
}

export function PriceTicker({ preview: { instrument, quote: previewQuote } }: PriceTickerProps) {
  const quote = useLiveQuote(instrument.symbol) ?? previewQuote;
  if (!quote) return null;
  return (
    <Column accessible gap="none" align="flex-end" style={styles.ticker}>
      <Text variant="title">{formatPrice(quote.last_price, instrument.segment)}</Text>
      {quote.previous_close ? (
        <SignedText
          variant="caption"
          value={(quote.last_price / quote.previous_close - 1) * 100}
          format={formatPercent}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  ticker: { paddingHorizontal: SPACING.md },
});
