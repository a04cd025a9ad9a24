import type { Database } from '@/lib/db/Database';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';

export class ExportQueue {
  constructor(private readonly core: RuntimeCore) {}
  startProcessing(): void {}
  /** Runs inside the transaction that completes the workout. */
  async enqueueAutoSync(transaction: Database, workoutId: string): Promise<void> {}
  /** Called when Summary is left: what auto-sync queued for the workout may now be sent. */
  releaseAutoSync(workoutId: string): void {}
}
