import { z } from 'zod';

import type { Units } from '@/lib/format/units';
import type { KeyValueStore } from '@/lib/services/types';
import { lapDistanceSchema, maxHrSchema, zoneBoundsSchema } from '@/lib/settings/schemas';
import { DEFAULT_LAP_DISTANCE_M } from '@/lib/workout/laps';
import { DEFAULT_MAX_HR, DEFAULT_ZONE_BOUNDS } from '@/lib/workout/zones';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

/** As the runner chose them. `resolveSettings` gives the values that the current tier applies. */
export interface Settings {
  units: Units;
  maxHr: number;
  zoneBounds: number[];
  lapDistanceM: number;
  pausesWithBelt: boolean;
  backgroundAnim: string | null;
  autoSync: { health: boolean; social: boolean };
  socialConnected: boolean;
}

export function createSettingsStore(keyValueStore: KeyValueStore, localeUnits: Units): PersistedStore<Settings> {
  const schema = z.object({
    units: z.enum(['km', 'mi']).catch(localeUnits),
    maxHr: maxHrSchema.catch(DEFAULT_MAX_HR),
    zoneBounds: zoneBoundsSchema.catch(DEFAULT_ZONE_BOUNDS),
    lapDistanceM: lapDistanceSchema.catch(DEFAULT_LAP_DISTANCE_M),
    pausesWithBelt: z.boolean().catch(false),
    backgroundAnim: z.string().nullable().catch(null),
    autoSync: z.object({ health: z.boolean(), social: z.boolean() }).catch({ health: false, social: false }),
    socialConnected: z.boolean().catch(false),
  });
  return createPersistedStore<Settings>(keyValueStore, 'settings', schema);
}
