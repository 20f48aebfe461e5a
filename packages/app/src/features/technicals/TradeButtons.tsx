import type { QuotedInstrument } from './useLatestQuote';

import { useNavigation } from '@react-navigation/native';

import { Button, EqualColumns } from '../../ui';
import { useLatestQuote } from './useLatestQuote';

interface TradeButtonsProps extends QuotedInstrument {
  hasRefreshFailed: boolean;
}

export function TradeButtons({ hasRefreshFailed, ...quotedInstrument }: TradeButtonsProps) {
  const navigation = useNavigation();
  const quote = useLatestQuote(quotedInstrument);
  const isDisabled = hasRefreshFailed || !quote || quote.state === 'stale';

  const renderButton = (side: 'buy' | 'sell', label: string) => (
    <Button
      variant={side}
      label={label}
      requiresConnection
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('OrderEntry', { symbol: quotedInstrument.instrument.symbol, side })}
    />
  );
  return (
    <EqualColumns>
      {renderButton('buy', 'Buy')}
      {renderButton('sell', 'Sell')}
    </EqualColumns>
  );
}
