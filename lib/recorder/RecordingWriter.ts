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
  private wasPausedAtLastAttempt = false;
  /** A queued write will include all later samples, so a slow database builds no backlog. */
  private isWriteQueued = false;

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
    const hasPauseChanged = (state.pause !== null) !== this.wasPausedAtLastAttempt;
    const hasUnwrittenData = this.hasError || samples.length > this.committedCount;
    return (
      !this.isWriteQueued &&
      (hasPauseChanged || (hasUnwrittenData && state.t - this.lastAttemptSec >= WRITE_INTERVAL_SEC))
    );
  }

  async writeProgress(): Promise<void> {
    const { recording, clock } = this;
    this.committedCount = await this.runTransaction(async (transaction) => {
      // Packets arrive between statements, so all that is written is copied before the first one.
      const workout = recording.getWorkout();
      const sampleCount = recording.samples.length;
      const newSamples = recording.samples.slice(this.committedCount);
      const checkpoint = structuredClone({
        monotonicMs: clock.getMonotonicMs(),
        epochMs: clock.getEpochMs(),
        startMs: recording.startMs,
        recording: recording.state,
        counters: this.sensors.treadmill.counters,
      });
      await saveWorkout(transaction, workout);
      await insertSamples(transaction, workout.id, newSamples);
      await saveCheckpoint(transaction, workout.id, checkpoint);
      return sampleCount;
    });
  }

  writeCompletion(onComplete: CompletionHook): Promise<void> {
    const samples = this.recording.getFinalSamples();
    const data = deriveWorkoutData(this.recording.getWorkout(), samples);
    const { id } = data.workout;
    return this.runTransaction(async (transaction) => {
      await saveDerivedData(transaction, data);
      await insertSamples(transaction, id, samples.slice(Math.min(this.committedCount, samples.length - 1)));
      await deleteCheckpoint(transaction, id);
      await onComplete(transaction, id);
    });
  }

  private async runTransaction<Result>(task: (transaction: Database) => Promise<Result>): Promise<Result> {
    this.lastAttemptSec = this.recording.state.t;
    this.wasPausedAtLastAttempt = this.recording.state.pause !== null;
    this.isWriteQueued = true;
    try {
      const result = await this.database.runTransaction((transaction) => {
        this.isWriteQueued = false;
        return task(transaction);
      });
      this.hasError = false;
      return result;
    } catch (error) {
      this.isWriteQueued = false;
      this.hasError = true;
      throw error;
    }
  }
}
