import { atom } from 'jotai';

/** A `niyam://` link to open. It waits here while no user is signed in. */
export const pendingLinkAtom = atom<string | null>(null);
