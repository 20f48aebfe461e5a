import type { ScreenProps } from '../../../ui';

import { isBacktestUnfinished } from '../../../api/backtests';
import { Button, EqualColumns, QueryView, Screen } from '../../../ui';
import { HistoryButton } from '../HistoryButton';
import { useBacktest } from '../queries';
import { getSetupParams } from '../setup/settings';
import { FailureView } from './FailureView';
import { ProgressView } from './ProgressView';
import { ResultList } from './ResultList';

export function BacktestResultScreen({ route, navigation }: ScreenProps<'BacktestResult'>) {
  const query = useBacktest(route.params.backtestId);
  const backtest = query.data;
  const openSetup = () => backtest && navigation.push('BacktestSetup', getSetupParams(backtest));

  return (
    <Screen
      title="Backtest result"
      subtitle={backtest && `${backtest.strategy_name} · ${backtest.timeframe}`}
      headerRight={backtest && <HistoryButton strategyId={backtest.strategy_id} />}
      layout="fixed"
      footer={
        backtest?.summary && (
          <EqualColumns>
            <Button
              variant="secondary"
              label="Edit strategy"
              onPress={() => navigation.navigate('StrategyBuilder', { strategyId: backtest.strategy_id })}
            />
            <Button variant="secondary" label="Backtest again" requiresConnection onPress={openSetup} />
          </EqualColumns>
        )
      }
    >
      {backtest?.summary && backtest.breakdown ? (
        <ResultList query={query} backtest={backtest} summary={backtest.summary} breakdown={backtest.breakdown} />
      ) : (
        <QueryView query={query}>
          {(data) =>
            isBacktestUnfinished(data) ? (
              <ProgressView backtest={data} />
            ) : (
              <FailureView
                backtest={data}
                onRetried={(backtestId) => navigation.setParams({ backtestId })}
                onChangeDates={() => navigation.replace('BacktestSetup', getSetupParams(data))}
              />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
