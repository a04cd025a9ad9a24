import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceKind } from '@/lib/bluetooth/types';
import type { LiveLaps } from '@/lib/workout/LiveLapTracker';
import type { PauseReason } from '@/lib/workout/Recording';
import type { Readings } from '@/lib/workout/Sensors';
import type { Workout, WorkoutState } from '@/lib/workout/types';
import type { ZoneConfig } from '@/lib/workout/zones';

export interface LiveWorkout extends LiveLaps {
  id: string;
  state: Exclude<WorkoutState, 'completed'>;
  /** `idle`: nothing moved for 30 minutes. No pause ends automatically once `areDevicesReleased`. */
  pauseReason: PauseReason | null;
  /** True after 4 hours of pause: the devices and the background service are no longer held for this workout. */
  areDevicesReleased: boolean;
  zones: ZoneConfig;
  durationSec: number;
  /** Null until a treadmill has reported speed or distance. */
  distanceM: number | null;
  kcal: number | null;
  /** The devices of this workout that are disconnected. */
  droppedDevices: readonly DeviceKind[];
  /** The treadmill is connected but has sent nothing for 5 seconds. */
  isTreadmillDataStale: boolean;
  /** The last write failed. Its samples are kept and written again. */
  hasWriteError: boolean;
}

export interface LiveState {
  /** What the devices report now, with or without a workout. A missing or expired value is null. */
  readings: Readings;
  workout: LiveWorkout | null;
  /** An unfinished workout found at launch, with its totals up to the last write. */
  recoverableWorkout: Workout | null;
  /** The workout finished last since launch, until the next start. It may have been deleted since. */
  finishedWorkoutId: string | null;
}

/** Only the recorder writes it. An object in it keeps its identity until one of its values changes. */
export function createLiveStore(): StoreApi<LiveState> {
  return createStore<LiveState>(() => ({
    readings: { speedMps: null, inclinePct: null, hr: null },
    workout: null,
    recoverableWorkout: null,
    finishedWorkoutId: null,
  }));
}

export function hasUnfinishedWorkout({ workout, recoverableWorkout }: LiveState): boolean {
  return workout !== null || recoverableWorkout !== null;
}

/** The workout that needs the devices, the background service and the screen kept on. */
export function selectActiveWorkout({ workout }: LiveState): LiveWorkout | null {
  return workout?.areDevicesReleased ? null : workout;
}
