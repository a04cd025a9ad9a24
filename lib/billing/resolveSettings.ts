import { DEFAULT_LAP_DISTANCE_M } from '@/lib/workout/laps';
import { DEFAULT_ZONE_BOUNDS } from '@/lib/workout/zones';
import type { Settings } from '@/stores/settingsStore';

import { canUseFeature, type Tier } from './tier';

/** The settings that apply on `tier`. Custom values stay stored, so a renewal restores them. */
export function resolveSettings(settings: Settings, tier: Tier): Settings {
  return {
    ...settings,
    zoneBounds: canUseFeature(tier, 'customZones') ? settings.zoneBounds : DEFAULT_ZONE_BOUNDS,
    lapDistanceM: canUseFeature(tier, 'customLapDistance') ? settings.lapDistanceM : DEFAULT_LAP_DISTANCE_M,
    backgroundAnim: canUseFeature(tier, 'backgrounds') ? settings.backgroundAnim : null,
  };
}
