import type { Schemas } from '../../../api';

import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../services/ServicesContext';
import { showErrorToast } from '../../../ui';

type SizingRequest = Schemas['OrderSizingRequest'];

export interface SizingPreference extends Omit<SizingRequest, 'mode'> {
  mode: SizingRequest['mode'] | 'fixed_qty';
}

const STORAGE_KEY = 'orderSizing';
const DEFAULT_SIZING: SizingPreference = { mode: 'risk_pct', capital: 100_000, sizing_value: 1, stop_loss_pct: 2 };

/** The position sizing of manual orders, which is kept on the phone. */
export function useSizingPreference() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const { data: sizing = DEFAULT_SIZING } = useQuery({
    queryKey: [STORAGE_KEY],
    async queryFn(): Promise<SizingPreference> {
      const json = await storage.getItem(STORAGE_KEY);
      return json ? JSON.parse(json) : DEFAULT_SIZING;
    },
    staleTime: 'static',
  });

  function saveSizing(newSizing: SizingPreference) {
    queryClient.setQueryData([STORAGE_KEY], newSizing);
    storage.setItem(STORAGE_KEY, JSON.stringify(newSizing)).catch(showErrorToast);
  }

  return { sizing, saveSizing };
}

export function toSizingRequest({ mode, ...amounts }: SizingPreference): SizingRequest | undefined {
  return mode === 'fixed_qty' ? undefined : { mode, ...amounts };
}
