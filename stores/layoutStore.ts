import { z } from 'zod';

import type { KeyValueStore } from '@/lib/services/types';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export type LayoutState = object;

export function createLayoutStore(keyValueStore: KeyValueStore): PersistedStore<LayoutState> {
  return createPersistedStore(keyValueStore, 'layouts', z.object({}));
}
