import type { Schemas } from '../../../api';

import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi } from '../../../api';

const UNIVERSES_KEY = ['universes'];

function getParams(listId: string) {
  return { path: { list_id: listId } };
}

export function useUniverseOptions() {
  const api = useApi();
  return useQuery({
    queryKey: UNIVERSES_KEY,
    queryFn: ({ signal }) => api.get('/universes', { signal }),
    ...PERSISTED_QUERY,
  });
}

/** The list is not cached, because a form must not start from an outdated copy. */
export function useSavedList(listId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['savedLists', listId],
    queryFn: listId
      ? ({ signal }) => api.get('/saved-lists/{list_id}', { params: getParams(listId), signal })
      : skipToken,
    gcTime: 0,
  });
}

function useListMutation<Variables, Result>(mutationFn: (variables: Variables) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: UNIVERSES_KEY }) });
}

/** Replaces the list with `listId`, or creates one if it is undefined. */
export function useSaveList(listId: string | undefined) {
  const api = useApi();
  return useListMutation((body: Schemas['SaveListRequest']) =>
    listId
      ? api.put('/saved-lists/{list_id}', { params: getParams(listId), body })
      : api.post('/saved-lists', { body }),
  );
}

export function useDeleteList() {
  const api = useApi();
  return useListMutation((listId: string) => api.delete('/saved-lists/{list_id}', { params: getParams(listId) }));
}

export function useParseSymbols() {
  const api = useApi();
  return useMutation({ mutationFn: (text: string) => api.post('/saved-lists/parse', { body: { text } }) });
}
