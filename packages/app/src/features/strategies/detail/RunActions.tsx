import type { Strategy } from '../queries';

import { useNavigation } from '@react-navigation/native';

import { DEPLOY_LABELS } from '../../../editors/deployments/labels';
import { Button, EqualColumns } from '../../../ui';

interface RunActionsProps {
  strategy: Strategy;
}

/** The ways to run a saved strategy. */
export function RunActions({ strategy }: RunActionsProps) {
  const navigation = useNavigation();
  return (
    <>
      <Button
        label="Backtest"
        requiresConnection
        onPress={() => navigation.navigate('BacktestSetup', { strategyId: strategy.id })}
      />
      <EqualColumns>
        {(['paper', 'live'] as const).map((type) => (
          <Button
            key={type}
            variant="secondary"
            label={DEPLOY_LABELS[type]}
            requiresConnection
            onPress={() => navigation.navigate('Deploy', { strategyId: strategy.id, type })}
          />
        ))}
      </EqualColumns>
    </>
  );
}
