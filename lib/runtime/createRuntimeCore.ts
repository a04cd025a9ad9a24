import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import { DatabaseClient } from '@/lib/db/DatabaseClient';
import type { Services } from '@/lib/services/Services';
import type { PersistedStore } from '@/stores/createPersistedStore';
import { createEntitlementStore, type Entitlement } from '@/stores/entitlementStore';
import { createLayoutStore, type LayoutState } from '@/stores/layoutStore';
import { createLiveStore, type LiveState } from '@/stores/liveStore';
import { createSettingsStore, type Settings } from '@/stores/settingsStore';
import { createStartLogStore, type StartLog } from '@/stores/startLogStore';

/** The state that the long-lived parts of the app share. */
export interface RuntimeCore {
  services: Services;
  database: DatabaseClient;
  queryClient: QueryClient;
  live: StoreApi<LiveState>;
  settings: PersistedStore<Settings>;
  layouts: PersistedStore<LayoutState>;
  entitlement: PersistedStore<Entitlement>;
  startLog: PersistedStore<StartLog>;
}

export function createRuntimeCore(services: Services): RuntimeCore {
  const { keyValueStore, system } = services;
  return {
    services,
    database: new DatabaseClient(() => services.openDatabase()),
    // Queries read local data, which changes only through the app's own invalidations.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, staleTime: Infinity },
        mutations: { networkMode: 'always' },
      },
    }),
    live: createLiveStore(),
    settings: createSettingsStore(keyValueStore, system.getLocaleUnits()),
    layouts: createLayoutStore(keyValueStore),
    entitlement: createEntitlementStore(keyValueStore),
    startLog: createStartLogStore(keyValueStore),
  };
}
