import { DEVICE_KINDS } from '@/lib/bluetooth/types';
import { formatDuration } from '@/lib/format/quantities';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import type { ReadonlyStore } from '@/lib/services/types';
import type { LiveLap } from '@/lib/workout/LiveLapTracker';
import type { ConnectionState } from '@/stores/deviceStore';
import { type LiveState, type LiveWorkout, selectActiveWorkout } from '@/stores/liveStore';

import { DEVICE_LABELS } from './workoutNotices';

function shouldKeepAwake(state: LiveState): boolean {
  return selectActiveWorkout(state) !== null;
}

function hasClosedLap(workout: LiveWorkout, previous: LiveWorkout): boolean {
  return workout.currentLap.index > previous.currentLap.index;
}

function describeLap(label: string, { index, durationSec }: LiveLap): string {
  return `${label} ${index + 1}, ${formatDuration(durationSec).spoken}`;
}

function listAnnouncements(workout: LiveWorkout, previous: LiveWorkout): string[] {
  const messages: string[] = [];
  if (workout.pauseReason !== previous.pauseReason)
    messages.push(workout.pauseReason ? 'Workout paused' : 'Workout resumed');
  const { intervals, lastLap } = workout;
  if (intervals && intervals.last.index !== previous.intervals?.last.index)
    messages.push(describeLap('Interval', intervals.last));
  else if (lastLap && hasClosedLap(workout, previous)) messages.push(describeLap('Lap', lastLap));
  for (const kind of workout.droppedDevices) {
    if (!previous.droppedDevices.includes(kind)) messages.push(`${DEVICE_LABELS[kind]} disconnected`);
  }
  if (workout.hasWriteError && !previous.hasWriteError) messages.push('Couldn’t save your workout. Trying again');
  return messages;
}

/** Keeps the screen awake during a workout, and gives its events a haptic and an announcement, on any screen. */
export function subscribeToWorkoutFeedback(
  { live, services: { system } }: RuntimeCore,
  connections: ReadonlyStore<ConnectionState>,
): void {
  live.subscribe((state, previous) => {
    if (shouldKeepAwake(state) !== shouldKeepAwake(previous)) system.setKeepAwake(shouldKeepAwake(state));
    if (!previous.workout) return;
    if (!state.workout) return system.playHaptic('finish');
    if (hasClosedLap(state.workout, previous.workout)) system.playHaptic('lap');
    const messages = listAnnouncements(state.workout, previous.workout);
    // A second announcement would interrupt the first.
    if (messages.length > 0) system.announceMessage(messages.join('. '));
  });
  connections.subscribe((state, previous) => {
    if (!live.getState().workout) return;
    for (const kind of DEVICE_KINDS) {
      if (state[kind]?.status === 'connected' && previous[kind]?.status !== 'connected')
        system.announceMessage(`${DEVICE_LABELS[kind]} connected`);
    }
  });
}
