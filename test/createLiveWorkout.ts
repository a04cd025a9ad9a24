import { DEFAULT_MAX_HR, DEFAULT_ZONE_BOUNDS } from '@/lib/workout/zones';
import type { LiveWorkout } from '@/stores/liveStore';

/** A workout at 18:37 and 3.42 km, in its fourth lap. */
export function createLiveWorkout(overrides: Partial<LiveWorkout> = {}): LiveWorkout {
  return {
    id: 'workout',
    state: 'recording',
    pauseReason: null,
    areDevicesReleased: false,
    zones: { maxHr: DEFAULT_MAX_HR, bounds: DEFAULT_ZONE_BOUNDS },
    durationSec: 1117,
    distanceM: 3420,
    kcal: 246,
    droppedDevices: [],
    isTreadmillDataStale: false,
    hasWriteError: false,
    currentLap: { index: 3, durationSec: 134, distanceM: 420 },
    lastLap: { index: 2, durationSec: 321, distanceM: 1000 },
    intervals: null,
    lastMileSec: 520,
    ...overrides,
  };
}
