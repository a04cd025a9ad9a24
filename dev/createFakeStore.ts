import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/lib/services/types';

/** The state of a stand-in, kept across a force-quit of the app. */
export function createFakeStore<State>(
  keyValueStore: KeyValueStore,
  name: string,
  initialState: State,
): StoreApi<State> {
  const storage = createJSONStorage<State>(() => ({ ...keyValueStore, removeItem: () => undefined }));
  return createStore(persist(() => initialState, { name, storage }));
}
