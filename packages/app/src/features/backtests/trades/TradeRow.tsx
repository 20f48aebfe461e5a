import type { Schemas } from '../../../api';

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { EXIT_REASON_LABELS, formatCandleTime } from '../../../editors/trading/labels';
import { formatNumber, formatPrice, ListRow, SignedText, Text } from '../../../ui';

interface TradeRowProps {
  rowId: string;
  report: Schemas['InstrumentReport'];
  trade: Schemas['BacktestTrade'];
}

export const TradeRow = memo(function TradeRow({ rowId, report: { backtest, segment }, trade }: TradeRowProps) {
  const navigation = useNavigation();
  const order = `${backtest.side === 'buy' ? 'Buy' : 'Sell'} ${formatNumber(trade.quantity)}`;
  return (
    <ListRow
      title={formatCandleTime(trade.entry_time, backtest.timeframe)}
      subtitle={`${order} at ${formatPrice(trade.entry_price, segment)}, exit ${formatPrice(trade.exit_price, segment)}`}
      trailing={
        <>
          <SignedText value={trade.pnl} />
          <Text variant="caption">{EXIT_REASON_LABELS[trade.exit_reason]}</Text>
        </>
      }
      hasChevron
      onPress={() => navigation.navigate('BacktestTrade', { rowId, tradeNumber: trade.number })}
    />
  );
});
