import type { UnfinishedWorkout } from '@/lib/db/checkpoints';
import type { Clock } from '@/lib/services/Clock';
import { Recording } from '@/lib/workout/Recording';
import type { Sensors } from '@/lib/workout/Sensors';
import { TreadmillSensor } from '@/lib/workout/TreadmillSensor';

/** Continues a workout from its last write. The downtime becomes a drop; a paused workout resumes from now. */
export function recoverRecording(
  { workout, samples, checkpoint }: UnfinishedWorkout,
  sensors: Sensors,
  clock: Clock,
): Recording {
  const nowMs = clock.getMonotonicMs();
  const wallDowntimeMs = clock.getEpochMs() - checkpoint.epochMs;
  // The monotonic clock restarts at boot. Only then does the wall clock, which the runner can change, give the downtime.
  const hasRebooted = nowMs < checkpoint.monotonicMs || nowMs < wallDowntimeMs;
  const offsetMs = hasRebooted ? nowMs - Math.max(wallDowntimeMs, nowMs) - checkpoint.monotonicMs : 0;

  if (sensors.connectedIds.treadmill === null) sensors.treadmill = new TreadmillSensor(workout.treadmillId);
  if (sensors.treadmill.deviceId === workout.treadmillId)
    sensors.treadmill.restoreCounters(checkpoint.counters, offsetMs);

  const recording = new Recording(workout, checkpoint.recording, [...samples], sensors, checkpoint.startMs + offsetMs);
  recording.fillDowntime(nowMs);
  if (recording.state.pause?.reason === 'manual' || recording.areDevicesReleased()) {
    // The stored baselines predate the pause, so each counter takes its next value instead.
    Object.assign(sensors.treadmill.counters, { distanceM: null, kcal: null });
    recording.resumeTimer(nowMs);
  }
  return recording;
}
