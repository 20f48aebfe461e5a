import type { Strategy } from '../queries';

import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../ui';

interface RunActionsProps {
  strategy: Strategy;
}

/** The ways to run a saved strategy. */
export function RunActions({ strategy }: RunActionsProps) {
  const navigation = useNavigation();
  return (
    <Button
      label="Backtest"
      requiresConnection
      onPress={() => navigation.navigate('BacktestSetup', { strategyId: strategy.id })}
    />
  );
}
