import type { Services } from '../services/Services';
import type { Store } from './Store';

import { atom, useAtomValue, useStore } from 'jotai';
import { useCallback, useEffect } from 'react';

import { useServices } from '../services/ServicesContext';

type Preference<Value> = [value: Value, update: (getValue: (current: Value) => Value) => void];

/** Creates a hook for a JSON value that stays on the phone until sign-out. It is `defaultValue` until it is read. */
export function createPreferenceHook<Value>(key: string, defaultValue: Value): () => Preference<Value> {
  const storageKey = `preference:${key}`;
  const valueAtom = atom<Value | null>(null);

  async function loadValue(store: Store, { storage, crashReporter }: Services) {
    if (store.get(valueAtom) !== null) return;
    const storedValue: Value | undefined = await storage
      .getItem(storageKey)
      .then((json) => json && JSON.parse(json))
      .catch(crashReporter.reportError);
    store.set(valueAtom, (current) => current ?? storedValue ?? defaultValue);
  }

  async function saveValue(store: Store, services: Services, getValue: (current: Value) => Value) {
    await loadValue(store, services);
    store.set(valueAtom, (current) => getValue(current ?? defaultValue));
    await services.storage.setItem(storageKey, JSON.stringify(store.get(valueAtom)));
  }

  return function usePreference() {
    const store = useStore();
    const services = useServices();
    useEffect(() => void loadValue(store, services), [store, services]);
    const updateValue = useCallback<Preference<Value>[1]>(
      (getValue) => void saveValue(store, services, getValue).catch(services.crashReporter.reportError),
      [store, services],
    );
    return [useAtomValue(valueAtom) ?? defaultValue, updateValue];
  };
}
