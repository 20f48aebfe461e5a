import type { BacktestDetail } from '../queries';

import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getStrategyQueryOptions, useApi } from '../../../api';
import { isBacktestOutdated } from '../../../api/backtests';
import { DEPLOY_LABELS } from '../../../editors/deployments/labels';
import { Button, Column, Row } from '../../../ui';

interface ResultActionsProps {
  backtest: BacktestDetail;
  onRerun: () => void;
}

export function ResultActions({ backtest, onRerun }: ResultActionsProps) {
  const navigation = useNavigation();
  const strategyId = backtest.strategy_id;
  const { data: strategy } = useQuery(getStrategyQueryOptions(useApi(), strategyId));
  // A deployment copies the current rules, which an outdated result does not describe.
  const isOutdated = strategy && isBacktestOutdated(backtest, strategy);
  const rerunAction = { label: 'Rerun', requiresConnection: true, onPress: onRerun };

  return (
    <Row>
      <Button
        variant="secondary"
        label="Edit"
        accessibilityLabel="Edit strategy"
        onPress={() => navigation.navigate('StrategyBuilder', { strategyId })}
      />
      {!isOutdated && <Button variant="secondary" {...rerunAction} />}
      <Column isFlexible>
        {isOutdated ? (
          <Button {...rerunAction} label="Rerun with your edits" />
        ) : (
          <Button
            label={DEPLOY_LABELS.paper}
            requiresConnection
            isDisabled={!strategy}
            onPress={() => navigation.navigate('Deploy', { strategyId, type: 'paper' })}
          />
        )}
      </Column>
    </Row>
  );
}
