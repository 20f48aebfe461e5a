import type { Schemas } from '../../api';

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi } from '../../api';
import { useDebouncedValue } from '../../ui';

const SEARCH_DEBOUNCE_MS = 150;

export type Instrument = Schemas['Instrument'];
export type InstrumentGroup = Schemas['InstrumentGroup'];

/** An empty `text` lists the most prominent instruments. */
export function useInstrumentSearch(text: string) {
  const api = useApi();
  const search = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: ['instruments', search],
    queryFn: ({ signal }) => api.get('/instruments', { params: { query: { search } }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useInstrumentGroups() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['instrumentGroups'],
    queryFn: ({ signal }) => api.get('/instrument-groups', { signal }),
  });
}

export function useGroupMembers({ kind, name }: Pick<InstrumentGroup, 'kind' | 'name'>) {
  const api = useApi();
  return useQuery({
    queryKey: ['instrumentGroups', kind, name],
    queryFn: ({ signal }) => api.get('/instrument-groups/members', { params: { query: { kind, name } }, signal }),
  });
}
