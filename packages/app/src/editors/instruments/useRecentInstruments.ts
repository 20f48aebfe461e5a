import type { Instrument } from './instrumentQueries';

import { useCallback } from 'react';

import { createPreferenceHook } from '../../state/preferences';
import { getIstDate } from '../../ui';

const MAX_RECENT_COUNT = 10;

const useStoredInstruments = createPreferenceHook<Instrument[]>('recentInstruments', []);

/** The instruments that the user last picked or viewed, newest first, without expired contracts. */
export function useRecentInstruments() {
  const [instruments, updateInstruments] = useStoredInstruments();
  const addRecentInstrument = useCallback(
    (instrument: Instrument) =>
      updateInstruments((current) =>
        [instrument, ...current.filter(({ symbol }) => symbol !== instrument.symbol)].slice(0, MAX_RECENT_COUNT),
      ),
    [updateInstruments],
  );
  const recentInstruments = instruments.filter(({ expiry }) => !expiry || expiry >= getIstDate());
  return { recentInstruments, addRecentInstrument };
}
