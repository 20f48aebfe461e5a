import { atom, useAtomValue } from 'jotai';

export const hasNetworkAtom = atom(true);

/** False from a request that got no response until the server is heard from again. */
export const isServerReachableAtom = atom(true);

export const isOnlineAtom = atom((get) => get(hasNetworkAtom) && get(isServerReachableAtom));

export const isSocketConnectedAtom = atom(false);

/** False when the phone has no network or the server is unreachable. */
export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}

/** True while the WebSocket is open and authenticated. */
export function useIsSocketConnected(): boolean {
  return useAtomValue(isSocketConnectedAtom);
}
