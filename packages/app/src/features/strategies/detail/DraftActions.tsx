import type { Strategy } from '../queries';

import { useNavigation } from '@react-navigation/native';

import { hasErrorCode } from '../../../api';
import { Button, Column, Row, showErrorToast } from '../../../ui';
import { getSavedValues } from '../builder/strategyValues';
import { useSaveStrategy } from '../queries';

interface DraftActionsProps {
  strategy: Strategy;
}

export function DraftActions({ strategy }: DraftActionsProps) {
  const navigation = useNavigation();
  const save = useSaveStrategy(strategy.id);
  const openBuilder = () => navigation.navigate('StrategyBuilder', { strategyId: strategy.id });

  // A successful save unmounts this component, which would drop the callbacks of `mutate`.
  async function saveAndBacktest() {
    try {
      await save.mutateAsync({ ...getSavedValues(strategy), is_draft: false });
      navigation.navigate('BacktestSetup', { strategyId: strategy.id });
    } catch (error) {
      showErrorToast(error);
      if (hasErrorCode(error, 'validation_error')) openBuilder();
    }
  }

  if (strategy.instruments.length === 0 || strategy.entry.conditions.length === 0) {
    return <Button label="Finish building" onPress={openBuilder} />;
  }
  return (
    <Row gap="md">
      <Button variant="secondary" label="Customise" onPress={openBuilder} />
      <Column isFlexible>
        <Button label="Save and backtest" requiresConnection isLoading={save.isPending} onPress={saveAndBacktest} />
      </Column>
    </Row>
  );
}
