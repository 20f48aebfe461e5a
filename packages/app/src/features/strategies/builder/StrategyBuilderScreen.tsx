import type { ScreenProps } from '../../../ui';

import { QueryFallback, Screen } from '../../../ui';
import { useStrategy } from '../queries';
import { StrategyForm } from './StrategyForm';

export function StrategyBuilderScreen({ route }: ScreenProps<'StrategyBuilder'>) {
  const { strategyId, prefill } = route.params ?? {};
  return strategyId ? <SavedStrategyForm strategyId={strategyId} /> : <StrategyForm prefill={prefill} />;
}

interface SavedStrategyFormProps {
  strategyId: string;
}

function SavedStrategyForm({ strategyId }: SavedStrategyFormProps) {
  const query = useStrategy(strategyId);
  if (query.data) return <StrategyForm key={strategyId} strategy={query.data} />;
  return (
    <Screen title="Edit strategy">
      <QueryFallback query={query} />
    </Screen>
  );
}
