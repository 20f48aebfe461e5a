import type { StrategyValues } from './strategyValues';

import { useFormContext, useWatch } from 'react-hook-form';

export function useStrategyForm() {
  return useFormContext<StrategyValues>();
}

/** Returns one field's current value, and renders again when it changes. */
export function useStrategyValue<Name extends keyof StrategyValues>(name: Name) {
  return useWatch<StrategyValues, Name>({ name });
}
