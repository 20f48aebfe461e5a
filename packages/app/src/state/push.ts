import type { PushPermission } from '../services/PushService';

import { atom } from 'jotai';

/** Null until it has been read from the operating system. */
export const pushPermissionAtom = atom<PushPermission | null>(null);

/** For each feature that raises alerts, whether it has anything running. */
export const alertSourcesAtom = atom<Record<string, boolean>>({});

export const isExpectingAlertsAtom = atom((get) => Object.values(get(alertSourcesAtom)).includes(true));
