import type { CandleChartProps } from '@niyam/chart';
import type { Schemas } from '../../api';
import type { Timeframe } from '../../ui';

import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LiveChart, useChartData } from '../../editors/chart';
import { QueryFallback } from '../../ui';

const CHART_HEIGHT = 220;

interface StrategyChartProps extends Pick<CandleChartProps, 'levels' | 'markers' | 'focusRange'> {
  symbol: string;
  timeframe: Timeframe;
  operands: Schemas['Operand'][];
}

/** An instrument with a strategy's indicators. It follows the live price unless it has a `focusRange`. */
export function StrategyChart({ symbol, timeframe, operands, ...annotations }: StrategyChartProps) {
  const { focusRange } = annotations;
  const isLive = useIsFocused() && !focusRange;
  const { query, loadOlder } = useChartData({ symbol, timeframe, operands, focusRange, isLive });
  if (!query.data) {
    return (
      <View style={styles.placeholder}>
        <QueryFallback query={query} />
      </View>
    );
  }
  return (
    <LiveChart {...annotations} symbol={symbol} data={query.data} height={CHART_HEIGHT} onReachStart={loadOlder} />
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: CHART_HEIGHT },
});
