import type { CandleChartProps } from '@niyam/chart';
import type { Schemas } from '../../../api';

import { CandleChart } from '@niyam/chart';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChartData } from '../../../editors/chart';
import { QueryFallback, useColors } from '../../../ui';

const CHART_HEIGHT = 300;

type TradeReport = Schemas['TradeReport'];

interface TradeChartProps {
  report: TradeReport;
}

export function TradeChart({ report }: TradeChartProps) {
  const colors = useColors();
  const annotations = useMemo(() => buildAnnotations(report), [report]);
  const { query, loadOlder } = useChartData({
    symbol: report.symbol,
    timeframe: report.backtest.timeframe,
    operands: report.operands,
    focusRange: annotations.focusRange,
  });

  return (
    <View style={styles.container}>
      {query.data ? (
        <CandleChart
          {...annotations}
          candles={query.data.candles}
          indicators={query.data.indicators}
          priceDecimals={query.data.priceDecimals}
          colors={colors}
          height={CHART_HEIGHT}
          onReachStart={loadOlder}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </View>
  );
}

function buildAnnotations({
  trade,
  backtest: { side },
}: TradeReport): Pick<CandleChartProps, 'focusRange' | 'levels' | 'markers'> {
  const startTimestamp = dayjs(trade.entry_time).unix();
  const endTimestamp = dayjs(trade.exit_time).unix();
  return {
    focusRange: { startTimestamp, endTimestamp },
    levels: [
      { kind: 'entry', price: trade.entry_price },
      { kind: 'stop', price: trade.stop_price },
      { kind: 'target', price: trade.target_price },
    ],
    markers: [
      { kind: 'entry', side, timestamp: startTimestamp, price: trade.entry_price },
      { kind: 'exit', side: side === 'buy' ? 'sell' : 'buy', timestamp: endTimestamp, price: trade.exit_price },
    ],
  };
}

const styles = StyleSheet.create({
  container: { minHeight: CHART_HEIGHT },
});
