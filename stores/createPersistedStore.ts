import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import { startTimer } from '@/lib/async/clockTimers';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import type { Clock } from '@/lib/services/Clock';
import type { KeyValueStore, ReadonlyStore, Unsubscribe } from '@/lib/services/types';

const WRITE_RETRY_DELAY_MS = 5000;

type StateUpdate<State> = Partial<State> | ((state: State) => Partial<State>);

export interface PersistedStore<State> extends ReadonlyStore<State> {
  loadState(): Promise<void>;
  /** Changes the state once the write has succeeded, and rejects otherwise. Calls apply in order. */
  saveState(update: StateUpdate<State>): Promise<void>;
  /** For what has already happened: changes the state even if the write fails, and retries the write on `clock`. */
  forceState(update: StateUpdate<State>, clock: Clock): Promise<void>;
}

/** `schema` gives every field a `.catch()` default, so that a missing or invalid field does not reset the others. */
export function createPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: ZodType<State>,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => schema.parse({}));
  const enqueueTask = createTaskQueue();
  let cancelRetry: Unsubscribe | undefined;

  function parseState(json: string | null): State {
    try {
      return schema.parse(JSON.parse(json ?? '{}'));
    } catch {
      // No retry can repair a corrupt value, and a rejection would fail every launch.
      return store.getInitialState();
    }
  }

  function forceState(update: StateUpdate<State>, clock: Clock): Promise<void> {
    return enqueueTask(async () => {
      cancelRetry?.();
      setState(update);
      await keyValueStore.setItem(key, JSON.stringify(store.getState())).catch(() => {
        cancelRetry = startTimer(clock, WRITE_RETRY_DELAY_MS, () => void forceState({}, clock));
      });
    });
  }

  return {
    ...store,
    forceState,
    loadState: () => enqueueTask(async () => setState(parseState(await keyValueStore.getItem(key)))),
    saveState: (update) =>
      enqueueTask(async () => {
        const state = { ...store.getState(), ...(typeof update === 'function' ? update(store.getState()) : update) };
        await keyValueStore.setItem(key, JSON.stringify(state));
        setState(state);
      }),
  };
}
