import { z } from 'zod';

import type { Units } from '@/lib/format/units';
import type { KeyValueStore } from '@/lib/services/types';
import { lapDistanceSchema, maxHrSchema, zoneBoundsSchema } from '@/lib/settings/schemas';
import { DEFAULT_LAP_DISTANCE_M } from '@/lib/workout/laps';
import type { LocalStart } from '@/lib/workout/localTime';
import { DEFAULT_MAX_HR, DEFAULT_ZONE_BOUNDS } from '@/lib/workout/zones';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

/** The settings that a backup carries. The others belong to one installation. */
export const portableSettingsSchema = z.object({
  units: z.enum(['km', 'mi']),
  maxHr: maxHrSchema,
  zoneBounds: zoneBoundsSchema,
  lapDistanceM: lapDistanceSchema,
  pausesWithBelt: z.boolean(),
  backgroundAnim: z.string().nullable(),
});

export type PortableSettings = z.infer<typeof portableSettingsSchema>;

export const PORTABLE_SETTING_KEYS = portableSettingsSchema.keyof().options;

/** As the runner chose them. `resolveSettings` gives the values that the current tier applies. */
export interface Settings extends PortableSettings {
  autoSync: { health: boolean; social: boolean };
  socialConnected: boolean;
  /** The portable settings saved on this installation, to distinguish a chosen default from an unset value. */
  chosenKeys: string[];
  lastBackup: LocalStart | null;
  /** Epoch milliseconds. The backup reminder counts the workouts that started later. */
  backupReminderResetAt: number;
}

export function createSettingsStore(keyValueStore: KeyValueStore, localeUnits: Units): PersistedStore<Settings> {
  const { shape } = portableSettingsSchema;
  const schema = z.object({
    units: shape.units.catch(localeUnits),
    maxHr: shape.maxHr.catch(DEFAULT_MAX_HR),
    zoneBounds: shape.zoneBounds.catch(DEFAULT_ZONE_BOUNDS),
    lapDistanceM: shape.lapDistanceM.catch(DEFAULT_LAP_DISTANCE_M),
    pausesWithBelt: shape.pausesWithBelt.catch(false),
    backgroundAnim: shape.backgroundAnim.catch(null),
    autoSync: z.object({ health: z.boolean(), social: z.boolean() }).catch({ health: false, social: false }),
    socialConnected: z.boolean().catch(false),
    chosenKeys: z.array(z.string()).catch([]),
    lastBackup: z.object({ startedAt: z.number(), utcOffsetSec: z.number() }).nullable().catch(null),
    backupReminderResetAt: z.number().catch(0),
  });
  const store = createPersistedStore<Settings>(keyValueStore, 'settings', schema);
  return {
    ...store,
    saveState: (update) =>
      store.saveState((state) => {
        const changes = typeof update === 'function' ? update(state) : update;
        const chosenKeys = PORTABLE_SETTING_KEYS.filter((key) => key in changes || state.chosenKeys.includes(key));
        return { ...changes, chosenKeys };
      }),
  };
}
