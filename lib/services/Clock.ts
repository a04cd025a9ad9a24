import type { LocalStart } from '@/lib/workout/localTime';

import type { Unsubscribe } from './types';

export interface Clock {
  /** Time since boot, sleep included. It survives a relaunch, and no clock or time-zone change moves it. */
  getMonotonicMs(): number;
  getEpochMs(): number;
  /** Positive east of UTC. */
  getUtcOffsetSec(): number;
  /** Calls `listener` a few times a second. The system may suspend ticks for any length of time. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}

export function readLocalTime(clock: Clock): LocalStart {
  return { startedAt: clock.getEpochMs(), utcOffsetSec: clock.getUtcOffsetSec() };
}
