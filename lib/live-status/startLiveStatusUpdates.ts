import { formatWorkoutStatus } from '@/lib/activity/workoutNotices';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import type { ReadonlyStore } from '@/lib/services/types';
import type { ConnectionState } from '@/stores/deviceStore';
import { type LiveState, selectActiveWorkout } from '@/stores/liveStore';

import { createLiveStatusContent } from './createLiveStatusContent';
import type { LiveStatusContent } from './LiveStatus';

const UPDATE_INTERVAL_MS = 3000;
/** Unchanged content is sent again, to renew its stale date and to retry after a failure. */
const REFRESH_INTERVAL_MS = 30_000;

interface SentUpdate {
  liveState: LiveState;
  /** A change of this key bypasses the throttle, because iOS may suspend the app right after it. */
  statusKey: string;
  monotonicMs: number;
  content: LiveStatusContent;
}

/** Mirrors the running workout on the lock screen, with one native call in flight at most. Failures are only logged. */
export function startLiveStatusUpdates(
  { services, live, settings }: RuntimeCore,
  connections: ReadonlyStore<ConnectionState>,
): void {
  const { clock, liveStatus, system } = services;
  let lastUpdate: SentUpdate | null = null;
  // A crashed process may have left its status behind.
  let isEnded = false;
  let isSending = false;

  /** Returns null when no call is due. */
  function sendDueUpdate(): Promise<void> | null {
    const liveState = live.getState();
    const { readings } = liveState;
    const workout = selectActiveWorkout(liveState);
    if (!workout) {
      if (isEnded) return null;
      isEnded = true;
      lastUpdate = null;
      return liveStatus.endStatus();
    }
    const { units } = settings.getState();
    const { isForeground } = system.state.getState();
    const status = formatWorkoutStatus(workout, connections.getState());
    const statusKey = [
      workout.id,
      workout.state,
      workout.droppedDevices,
      status.statusText,
      units,
      isForeground,
    ].join();
    const monotonicMs = clock.getMonotonicMs();
    if (lastUpdate?.statusKey === statusKey) {
      const intervalMs = lastUpdate.liveState === liveState ? REFRESH_INTERVAL_MS : UPDATE_INTERVAL_MS;
      if (monotonicMs - lastUpdate.monotonicMs < intervalMs) return null;
    }
    const content = createLiveStatusContent(
      { readings, workout, status },
      units,
      clock.getEpochMs(),
      lastUpdate?.content,
    );
    isEnded = false;
    lastUpdate = { liveState, statusKey, monotonicMs, content };
    return liveStatus.showStatus(content, isForeground);
  }

  function syncStatus(): void {
    const call = isSending ? null : sendDueUpdate();
    if (!call) return;
    isSending = true;
    void call
      .catch((error) => console.warn('Live status call failed', error))
      .then(() => {
        isSending = false;
        syncStatus();
      });
  }

  live.subscribe(syncStatus);
  connections.subscribe(syncStatus);
  settings.subscribe(syncStatus);
  system.state.subscribe(syncStatus);
  // During a pause the live store can stop changing while its last change is still throttled.
  clock.subscribeToTicks(syncStatus);
  syncStatus();
}
