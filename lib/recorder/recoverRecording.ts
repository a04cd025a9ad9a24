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

  const recording = new Recording(workout, checkpoint.recording, [...samples], sensors, checkpoint.startMs + offsetMs);
  recording.fillDowntime(nowMs);
  if (recording.state.pause?.reason === 'manual' || recording.areDevicesReleased()) {
    recording.resumeTimer(nowMs);
    return recording;
  }

  if (sensors.treadmill.deviceId !== workout.treadmillId) {
    if (sensors.connectedIds.treadmill !== null) return recording;
    sensors.treadmill = new TreadmillSensor(workout.treadmillId);
  }
  // The console may have been cleared between the launch and the tap on Resume, so what it last showed is applied.
  const latestReading = sensors.treadmill.getLatestCounterReading();
  sensors.treadmill.restoreCounters(checkpoint.counters, offsetMs);
  if (latestReading) recording.applyTreadmillRecord(latestReading, nowMs);
  return recording;
}
