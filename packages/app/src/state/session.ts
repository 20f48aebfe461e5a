import type { components } from '../generated/api';

import { atom, useAtomValue } from 'jotai';

export type Session = components['schemas']['Session'];

export const sessionAtom = atom<Session | null>(null);

const userAtom = atom((get) => get(sessionAtom)?.user ?? null);

export const userIdAtom = atom((get) => get(userAtom)?.id ?? null);

/** Set when the user signs in. Null when the session was restored at launch. */
export const freshSignInAtom = atom<{ isNewUser: boolean } | null>(null);

export function useUser(): Session['user'] | null {
  return useAtomValue(userAtom);
}
