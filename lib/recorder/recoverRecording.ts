import type { TreadmillReading } from '@/lib/bluetooth/types';
import type { UnfinishedWorkout } from '@/lib/db/checkpoints';
import type { Clock } from '@/lib/services/Clock';
import { Recording } from '@/lib/workout/Recording';
import type { Sensors } from '@/lib/workout/Sensors';
import { TreadmillSensor } from '@/lib/workout/TreadmillSensor';

export interface TimedRecord {
  reading: TreadmillReading;
  timeMs: number;
}

/** Continues a workout from its last write. The downtime becomes a drop; a paused workout resumes from now. */
export function recoverRecording(
  { workout, samples, checkpoint }: UnfinishedWorkout,
  recordsSinceLaunch: readonly TimedRecord[],
  sensors: Sensors,
  clock: Clock,
): Recording {
  const nowMs = clock.getMonotonicMs();
  const wallDowntimeMs = clock.getEpochMs() - checkpoint.epochMs;
  // The monotonic clock restarts at boot. Only then does the wall clock, which the runner can change, give the downtime.
  const hasRebooted = nowMs < checkpoint.monotonicMs || nowMs < wallDowntimeMs;
  const offsetMs = hasRebooted ? nowMs - Math.max(wallDowntimeMs, nowMs) - checkpoint.monotonicMs : 0;

  const recording = new Recording(workout, checkpoint.recording, [...samples], sensors, checkpoint.startMs + offsetMs);
  const isOtherTreadmill = (sensors.connectedIds.treadmill ?? workout.treadmillId) !== workout.treadmillId;
  if (!isOtherTreadmill && recording.state.usedDevices.includes('treadmill')) {
    sensors.treadmill = new TreadmillSensor(workout.treadmillId);
    sensors.treadmill.restoreCounters(checkpoint.counters, checkpoint.monotonicMs, offsetMs);
    // The console may have been cleared between the launch and the tap on Resume.
    for (const { reading, timeMs } of recordsSinceLaunch) {
      recording.fillDowntime(timeMs);
      recording.applyTreadmillRecord(reading, timeMs);
    }
    if (sensors.connectedIds.treadmill === null) sensors.treadmill.handleDisconnection();
  }
  recording.fillDowntime(nowMs);
  recording.resumeTimer(nowMs);
  return recording;
}
