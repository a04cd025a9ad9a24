import { z } from 'zod';

import type { KeyValueStore } from '@/lib/services/types';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export interface StartLog {
  /** Starts by week key. Earlier weeks are kept, because a change of time zone can return to one. */
  counts: Record<string, number>;
}

export function createStartLogStore(keyValueStore: KeyValueStore): PersistedStore<StartLog> {
  return createPersistedStore(
    keyValueStore,
    'startLog',
    z.object({ counts: z.record(z.string(), z.number()).catch({}) }),
  );
}
