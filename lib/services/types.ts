import type { StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

/** A value that changes outside the app. Components read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type NetworkMonitor = ReadonlyStore<{ isOnline: boolean }>;

export type ExternalDisplay = ReadonlyStore<{ isConnected: boolean }>;
