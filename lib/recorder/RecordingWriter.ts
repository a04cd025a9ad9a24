import { deleteCheckpoint, saveCheckpoint } from '@/lib/db/checkpoints';
import type { Database } from '@/lib/db/Database';
import type { DatabaseClient } from '@/lib/db/DatabaseClient';
import { insertSamples } from '@/lib/db/samples';
import { saveDerivedData } from '@/lib/db/workoutData';
import { saveWorkout } from '@/lib/db/workouts';
import type { Clock } from '@/lib/services/Clock';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';
import type { Recording } from '@/lib/workout/Recording';
import type { Sensors } from '@/lib/workout/Sensors';

const WRITE_INTERVAL_SEC = 5;

export type CompletionHook = (transaction: Database, workoutId: string) => Promise<void>;

/** Writes one recording. A write holds all that is not yet committed, so a failed one loses nothing. */
export class RecordingWriter {
  hasError = false;
  private lastAttemptSec: number;

  constructor(
    private readonly database: DatabaseClient,
    private readonly clock: Clock,
    private readonly sensors: Sensors,
    private readonly recording: Recording,
    private committedCount: number,
  ) {
    this.lastAttemptSec = recording.state.t;
  }

  isWriteDue(): boolean {
    const { samples, state } = this.recording;
    return (
      state.t - this.lastAttemptSec >= WRITE_INTERVAL_SEC && (this.hasError || samples.length > this.committedCount)
    );
  }

  writeProgress(): Promise<void> {
    return this.runWrite(async (transaction, writeSamples) => {
      // Packets arrive between statements, so the checkpoint is copied in the same turn as the samples.
      const checkpoint = structuredClone({
        monotonicMs: this.clock.getMonotonicMs(),
        epochMs: this.clock.getEpochMs(),
        startMs: this.recording.startMs,
        recording: this.recording.state,
        counters: this.sensors.treadmill.counters,
      });
      await saveCheckpoint(transaction, await writeSamples(), checkpoint);
    });
  }

  writeCompletion(onComplete: CompletionHook): Promise<void> {
    return this.runWrite(async (transaction, writeSamples) => {
      const workoutId = await writeSamples();
      await saveDerivedData(transaction, deriveWorkoutData(this.recording.getWorkout(), this.recording.samples));
      await deleteCheckpoint(transaction, workoutId);
      await onComplete(transaction, workoutId);
    });
  }

  /** `writeSamples` stores the workout row and the uncommitted samples, and resolves to the workout id. */
  private async runWrite(
    write: (transaction: Database, writeSamples: () => Promise<string>) => Promise<void>,
  ): Promise<void> {
    const { samples, state } = this.recording;
    let sampleCount = 0;
    this.lastAttemptSec = state.t;
    try {
      await this.database.runTransaction((transaction) =>
        write(transaction, async () => {
          const workout = this.recording.getWorkout();
          const newSamples = samples.slice(this.committedCount);
          sampleCount = samples.length;
          await saveWorkout(transaction, workout);
          await insertSamples(transaction, workout.id, newSamples);
          return workout.id;
        }),
      );
      this.committedCount = sampleCount;
      this.hasError = false;
    } catch (error) {
      this.hasError = true;
      throw error;
    }
  }
}
