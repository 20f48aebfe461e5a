import type { Strategy } from '../queries';

import { useNavigation } from '@react-navigation/native';

import { isBacktestOutdated, useLatestBacktest } from '../../../api/backtests';
import { formatCount, formatDate, formatPercent, ListRow, SignedText, Text } from '../../../ui';

interface LastBacktestProps {
  strategy: Strategy;
}

export function LastBacktest({ strategy }: LastBacktestProps) {
  const navigation = useNavigation();
  const { data: backtest, isError, refetch } = useLatestBacktest(strategy.id);
  const title = <Text variant="label">Last backtest</Text>;

  if (backtest === null) {
    return <ListRow title={title} subtitle="None yet. Run one to see how these rules would have traded." />;
  }
  if (backtest === undefined) {
    return isError ? (
      <ListRow title={title} subtitle="Could not be loaded. Tap to try again." onPress={refetch} />
    ) : (
      <ListRow title={title} subtitle="Loading…" />
    );
  }

  const { summary } = backtest;
  return (
    <ListRow
      title={title}
      hasChevron
      onPress={() => navigation.navigate('BacktestResult', { backtestId: backtest.id })}
    >
      {summary ? (
        <>
          <SignedText variant="price" value={summary.pnl} />
          <Text>
            {formatCount(summary.trade_count, 'trade')}
            {summary.win_rate_pct !== null && ` · ${formatPercent(summary.win_rate_pct, 1)} won`} · after charges
          </Text>
        </>
      ) : (
        <Text variant="strong">{backtest.status === 'failed' ? 'Failed. Open it to retry.' : 'Running…'}</Text>
      )}
      <Text variant="caption">
        {formatDate(summary?.first_candle_time ?? backtest.start_date)} to{' '}
        {formatDate(summary?.last_candle_time ?? backtest.end_date)}
      </Text>
      {isBacktestOutdated(backtest, strategy) && (
        <Text variant="caption" color="warning">
          You edited the strategy after this backtest.
        </Text>
      )}
    </ListRow>
  );
}
