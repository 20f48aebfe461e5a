import type { ScreenProps } from '../../../ui';

import { QueryFallback, Screen } from '../../../ui';
import { useBacktestOptions } from '../queries';
import { SetupForm } from './SetupForm';

export function BacktestSetupScreen({ route, navigation }: ScreenProps<'BacktestSetup'>) {
  const { strategyId, settings } = route.params;
  const query = useBacktestOptions(strategyId);
  if (!query.data) {
    return (
      <Screen title="New backtest">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <SetupForm
      strategyId={strategyId}
      options={query.data}
      initialSettings={settings}
      onStarted={(backtestId) => navigation.replace('BacktestResult', { backtestId })}
    />
  );
}
