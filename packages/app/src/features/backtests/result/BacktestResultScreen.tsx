import type { ScreenProps } from '../../../ui';

import { isBacktestUnfinished } from '../../../api/backtests';
import { QueryView, Screen } from '../../../ui';
import { HistoryButton } from '../HistoryButton';
import { useBacktest } from '../queries';
import { getSetupParams } from '../setup/settings';
import { FailureView } from './FailureView';
import { ProgressView } from './ProgressView';
import { ResultActions } from './ResultActions';
import { ResultList } from './ResultList';

export function BacktestResultScreen({ route, navigation }: ScreenProps<'BacktestResult'>) {
  const query = useBacktest(route.params.backtestId);
  const backtest = query.data;

  return (
    <Screen
      title="Backtest result"
      subtitle={backtest && `${backtest.timeframe} · ${backtest.strategy_name}`}
      headerRight={backtest && <HistoryButton strategyId={backtest.strategy_id} />}
      layout="fixed"
      footer={
        backtest?.summary && (
          <ResultActions
            backtest={backtest}
            onRerun={() => navigation.push('BacktestSetup', getSetupParams(backtest))}
          />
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
