import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/async/createTaskQueue';
import type { KeyValueStore, ReadonlyStore } from '@/lib/services/types';

export interface PersistedStore<State> extends ReadonlyStore<State> {
  loadState(): Promise<void>;
  /** Changes the state once the write has succeeded, and rejects otherwise. Calls apply in order. */
  saveState(update: Partial<State> | ((state: State) => Partial<State>)): Promise<void>;
}

/** `schema` gives every field a `.catch()` default, so that a missing or invalid field leaves the others whole. */
export function createPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: ZodType<State>,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => schema.parse({}));
  const enqueueTask = createTaskQueue();
  function parseState(json: string | null): State {
    try {
      return schema.parse(JSON.parse(json ?? '{}'));
    } catch {
      // No retry can repair a corrupt value, and a rejection would fail every launch.
      return store.getInitialState();
    }
  }

  return {
    ...store,
    loadState: () => enqueueTask(async () => setState(parseState(await keyValueStore.getItem(key)))),
    saveState: (update) =>
      enqueueTask(async () => {
        const state = { ...store.getState(), ...(typeof update === 'function' ? update(store.getState()) : update) };
        await keyValueStore.setItem(key, JSON.stringify(state));
        setState(state);
      }),
  };
}
