import type { InfiniteData } from '@tanstack/react-query';
import type { Schemas } from '../../api';

import { skipToken, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  CURSOR_PAGINATION,
  flattenPages,
  PERSISTED_QUERY,
  useApi,
  useBackgroundConnection,
  useInvalidateOnMessage,
} from '../../api';

export type Scanner = Schemas['Scanner'];
export type ScanRun = Schemas['ScanRun'];
export type ScanMatch = Schemas['ScanMatch'];

const SCANNERS_KEY = ['scanners'];
const LIST_KEY = [...SCANNERS_KEY, 'list'];

function getScannerKey(scannerId: string) {
  return [...SCANNERS_KEY, 'detail', scannerId];
}

// A run never changes, so its key is outside SCANNERS_KEY.
function getRunKey(runId: string | undefined) {
  return ['scanRuns', runId];
}

function getParams(scannerId: string) {
  return { path: { scanner_id: scannerId } };
}

/** Keeps the scanners current, and the app connected in the background while one of them is live. */
export function ScannerListener() {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...SCANNERS_KEY, 'live'],
    queryFn: ({ signal }) => api.get('/scanners', { params: { query: { state: 'live' } }, signal }),
    ...PERSISTED_QUERY,
  });
  useBackgroundConnection('scanners', Boolean(data?.results.length));
  useInvalidateOnMessage('scanner_updated', () => SCANNERS_KEY);
  return null;
}

export function useScanners() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam, signal }) => api.get('/scanners', { params: { query: { cursor: pageParam } }, signal }),
    ...CURSOR_PAGINATION,
    ...PERSISTED_QUERY,
  });
}

export function useScanner(scannerId: string) {
  const api = useApi();
  const list = useQueryClient().getQueryState<InfiniteData<Schemas['PaginatedScannerList']>>(LIST_KEY);
  return useQuery({
    queryKey: getScannerKey(scannerId),
    queryFn: ({ signal }) => api.get('/scanners/{scanner_id}', { params: getParams(scannerId), signal }),
    initialData: () => flattenPages(list?.data).find(({ id }) => id === scannerId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
  });
}

export function useScanRun(runId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: getRunKey(runId),
    queryFn: runId
      ? ({ signal }) => api.get('/scan-runs/{run_id}', { params: { path: { run_id: runId } }, signal })
      : skipToken,
    staleTime: 'static',
  });
}

export function useScanRuns(scannerId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...SCANNERS_KEY, 'runs', scannerId],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/scanners/{scanner_id}/runs', { params: { ...getParams(scannerId), query: { cursor } }, signal }),
    ...CURSOR_PAGINATION,
  });
}

export function useLiveForecast(scannerId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...SCANNERS_KEY, 'forecast', scannerId],
    queryFn: ({ signal }) => api.get('/scanners/{scanner_id}/live-forecast', { params: getParams(scannerId), signal }),
    gcTime: 0,
  });
}

export function useScannerTemplates() {
  const api = useApi();
  return useQuery({
    queryKey: ['scannerTemplates'],
    queryFn: ({ signal }) => api.get('/scanner-templates', { signal }),
    ...PERSISTED_QUERY,
  });
}

function useScannerMutation<Variables = void>(mutationFn: (variables: Variables) => Promise<Scanner>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (scanner) => {
      queryClient.setQueryData(getScannerKey(scanner.id), scanner);
      void queryClient.invalidateQueries({ queryKey: SCANNERS_KEY });
    },
  });
}

/** Replaces the scanner with `scannerId`, or creates one if it is undefined. */
export function useSaveScanner(scannerId: string | undefined) {
  const api = useApi();
  return useScannerMutation((body: Schemas['SaveScannerRequest']) =>
    scannerId
      ? api.put('/scanners/{scanner_id}', { params: getParams(scannerId), body })
      : api.post('/scanners', { body }),
  );
}

export function useGoLive(scannerId: string) {
  const api = useApi();
  return useScannerMutation((body: Schemas['GoLiveRequest']) =>
    api.put('/scanners/{scanner_id}/live', { params: getParams(scannerId), body }),
  );
}

export function useStopLive(scannerId: string) {
  const api = useApi();
  return useScannerMutation(() => api.delete('/scanners/{scanner_id}/live', { params: getParams(scannerId) }));
}

export function useScan(scannerId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/scanners/{scanner_id}/runs', { params: getParams(scannerId) }),
    onSuccess: (run) => {
      queryClient.setQueryData(getRunKey(run.id), run);
      queryClient.setQueryData<Scanner>(
        getScannerKey(scannerId),
        (scanner) => scanner && { ...scanner, last_run: run },
      );
      void queryClient.invalidateQueries({ queryKey: SCANNERS_KEY });
    },
  });
}

export function useDeleteScanner(scannerId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/scanners/{scanner_id}', { params: getParams(scannerId) }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: LIST_KEY }),
  });
}
