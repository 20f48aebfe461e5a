import type { Schemas } from '../../../api';
import type { ScreenProps } from '../../../ui';

import { EXIT_REASON_LABELS, formatCandleTime, formatQuantity } from '../../../editors/trading/labels';
import {
  Badge,
  Button,
  Column,
  EqualColumns,
  formatNumber,
  formatPrice,
  KeyValueRow,
  QueryView,
  Row,
  Screen,
  SignedText,
  StatGrid,
  Text,
} from '../../../ui';
import { useTradeReport } from '../queries';
import { Costs } from '../report/Costs';
import { TradeChart } from './TradeChart';

export function BacktestTradeScreen({ route, navigation }: ScreenProps<'BacktestTrade'>) {
  const { rowId, tradeNumber } = route.params;
  const query = useTradeReport(rowId, tradeNumber);
  const report = query.data;
  const renderStepButton = (label: string, number: number) => (
    <Button
      variant="secondary"
      label={label}
      accessibilityLabel={`${label} trade`}
      isDisabled={number < 1 || number > (report?.trade_count ?? tradeNumber)}
      onPress={() => navigation.setParams({ tradeNumber: number })}
    />
  );

  return (
    <Screen
      title={report?.symbol ?? 'Trade'}
      subtitle={
        report &&
        `Trade ${formatNumber(report.trade.number)} of ${formatNumber(report.trade_count)} · ${report.backtest.timeframe}`
      }
      footer={
        <EqualColumns>
          {renderStepButton('Previous', tradeNumber - 1)}
          {renderStepButton('Next', tradeNumber + 1)}
        </EqualColumns>
      }
    >
      <QueryView query={query}>{(data) => <TradeDetails report={data} />}</QueryView>
    </Screen>
  );
}

interface TradeDetailsProps {
  report: Schemas['TradeReport'];
}

function TradeDetails({ report }: TradeDetailsProps) {
  const { backtest, trade, segment } = report;
  const quantity = formatQuantity(trade.quantity, segment);
  const buildFillStat = (isBuy: boolean, time: string, price: number) => ({
    label: `${isBuy ? 'Bought' : 'Sold'} ${quantity} at`,
    value: (
      <>
        <Text variant="strong">{formatPrice(price, segment)}</Text>
        <Text variant="caption">{formatCandleTime(time, backtest.timeframe)} candle</Text>
      </>
    ),
  });

  return (
    <>
      <Column isPadded>
        <Row justify="space-between" isWrapping>
          <SignedText variant="price" value={trade.pnl} />
          <Badge label={EXIT_REASON_LABELS[trade.exit_reason]} color="text" />
        </Row>
        <StatGrid
          isFlush
          columnCount={2}
          stats={[
            buildFillStat(backtest.side === 'buy', trade.entry_time, trade.entry_price),
            buildFillStat(backtest.side === 'sell', trade.exit_time, trade.exit_price),
          ]}
        />
      </Column>
      <TradeChart key={trade.number} report={report} />
      <KeyValueRow label="Stop at exit" value={formatPrice(trade.stop_price, segment)} />
      <KeyValueRow label="Target" value={formatPrice(trade.target_price, segment)} />
      <Costs backtest={backtest} amounts={trade} charges={report.charges} />
    </>
  );
}
