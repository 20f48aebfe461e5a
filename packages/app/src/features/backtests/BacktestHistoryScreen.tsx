import type { Schemas } from '../../api';
import type { ScreenProps } from '../../ui';

import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';

import { flattenPages } from '../../api';
import { Badge, EmptyState, formatRecentTime, ListRow, QueryList, Screen, SignedText, Text } from '../../ui';
import { formatCoveredRange, formatDateRange, formatTradeRecord } from './formatting';
import { useBacktestHistory } from './queries';

export function BacktestHistoryScreen({ route, navigation }: ScreenProps<'BacktestHistory'>) {
  const { strategyId } = route.params;
  const query = useBacktestHistory(strategyId);
  const backtests = flattenPages(query.data);
  return (
    <Screen title="Past backtests" subtitle={backtests[0]?.strategy_name} layout="fixed">
      <QueryList
        query={query}
        items={backtests}
        keyExtractor={(backtest) => backtest.id}
        renderItem={({ item }) => (
          <HistoryRow backtest={item} onPress={() => navigation.push('BacktestResult', { backtestId: item.id })} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={faClockRotateLeft}
            title="No backtests yet"
            message="Every backtest of this strategy is kept here, so you can compare your changes."
            action={{ label: 'Set up a backtest', onPress: () => navigation.popTo('BacktestSetup', { strategyId }) }}
          />
        }
      />
    </Screen>
  );
}

interface HistoryRowProps {
  backtest: Schemas['Backtest'];
  onPress: () => void;
}

function HistoryRow({ backtest, onPress }: HistoryRowProps) {
  const { summary, status } = backtest;
  const badge = status === 'failed' ? <Badge label="Failed" color="loss" /> : <Badge label="Running" color="accent" />;
  return (
    <ListRow
      title={summary ? formatCoveredRange(summary) : formatDateRange(backtest.start_date, backtest.end_date)}
      subtitle={summary && formatTradeRecord(summary)}
      trailing={summary ? <SignedText value={summary.pnl} /> : badge}
      onPress={onPress}
    >
      <Text variant="caption">
        {backtest.timeframe} candles · run at {formatRecentTime(backtest.created_at)}
      </Text>
    </ListRow>
  );
}
