import { MutationObserver } from '@tanstack/react-query';

import { startTimer } from '@/lib/async/clockTimers';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import type { Database } from '@/lib/db/Database';
import {
  deleteUnsentExports,
  getExportRecord,
  getExportRecords,
  getPendingExports,
  insertExportRecord,
  requeueFailedExports,
  updateExportRecord,
} from '@/lib/db/exportRecords';
import { getWorkoutData } from '@/lib/db/workoutData';
import { getWorkout } from '@/lib/db/workouts';
import { queryKeys } from '@/lib/hooks/queryKeys';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import type { Unsubscribe } from '@/lib/services/types';

import { attemptExport } from './attemptExport';
import { isAutoSyncEnabled, isDestinationConnected, isDestinationReachable } from './destinations';
import { shareFitFile } from './fitFile';
import {
  type ExportKey,
  type ExportRecord,
  type QueuedExport,
  SocialConnectionError,
  SYNC_DESTINATIONS,
  type SyncDestination,
} from './types';
import { getWorkoutRevision } from './workoutRevision';

const DATABASE_RETRY_DELAY_MS = 30_000;

export function getExportMutationKey({ workoutId, destination }: ExportKey): string[] {
  return [...queryKeys.exportRecords(workoutId), destination];
}

/** Sends the pending ExportRecords, one at a time for each destination. */
export class ExportQueue {
  private readonly taskQueues = { health: createTaskQueue(), social: createTaskQueue() };
  /** Workouts whose Summary is open. A new process holds none, so the next launch sends them. */
  private readonly heldWorkoutIds = new Set<string>();
  /** Workouts whose health export the runner requested in this process. Only these may raise the prompt. */
  private readonly promptWorkoutIds = new Set<string>();
  private cancelRetryTimer: Unsubscribe | null = null;

  constructor(private readonly core: RuntimeCore) {}

  startProcessing(): void {
    const { database, services, settings } = this.core;
    services.network.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) this.processExports();
    });
    settings.subscribe(({ autoSync, socialConnected }, previous) => {
      if (autoSync !== previous.autoSync || socialConnected !== previous.socialConnected) this.processExports();
    });
    requeueFailedExports(database).catch((error) => console.warn('Failed to requeue failed exports', error));
    this.processExports();
  }

  /** Runs inside the transaction that completes the workout. */
  async enqueueAutoSync(transaction: Database, workoutId: string): Promise<void> {
    for (const destination of SYNC_DESTINATIONS) {
      if (!isAutoSyncEnabled(this.core, destination)) continue;
      this.heldWorkoutIds.add(workoutId);
      await insertExportRecord(transaction, { workoutId, destination, status: 'pending', isAutoSync: true });
    }
  }

  /** Called when Summary is left: what auto-sync queued for the workout may now be sent. */
  releaseAutoSync(workoutId: string): void {
    if (!this.heldWorkoutIds.delete(workoutId)) return;
    this.processExports();
    void this.invalidateRecords();
  }

  async getQueuedExports(workoutId: string): Promise<QueuedExport[]> {
    const { database } = this.core;
    const records = await getExportRecords(database, workoutId);
    const workout = await getWorkout(database, workoutId);
    const currentRevision = workout && getWorkoutRevision(workout);
    return records.map((record) => ({ ...record, currentRevision, isHeld: this.isExportHeld(record) }));
  }

  /** Queues an export, or retries a failed one; a sent one is not changed. Resolves once the request is stored. */
  requestExport(workoutId: string, destination: SyncDestination): Promise<void> {
    return this.enqueueManualExport({ workoutId, destination }, false);
  }

  /** Like `requestExport`, but a sent export is sent again. The social service gets a new upload. */
  resendExport(workoutId: string, destination: SyncDestination): Promise<void> {
    return this.enqueueManualExport({ workoutId, destination }, true);
  }

  /** Opens the share sheet at once, and is never retried automatically. */
  async shareFit(workoutId: string): Promise<void> {
    const { database, queryClient, services } = this.core;
    const key = { workoutId, destination: 'fit' } as const;
    if (queryClient.isMutating({ mutationKey: getExportMutationKey(key) })) return;
    await this.runMutation(key, async () => {
      const data = await getWorkoutData(database, workoutId);
      if (!data) return;
      const result = await shareFitFile(services.files, data).then(
        () => ({ status: 'sent', error: null, sentRevision: getWorkoutRevision(data.workout) }) as const,
        () => ({ status: 'failed', error: 'Export failed' }) as const,
      );
      const update = { ...result, isAutoSync: false, attemptedAt: services.clock.getEpochMs() };
      const record = await getExportRecord(database, key);
      await (record
        ? updateExportRecord(database, record, update)
        : insertExportRecord(database, { ...key, ...update }));
    });
  }

  async setAutoSync(destination: SyncDestination, isEnabled: boolean): Promise<void> {
    // If an earlier cancellation failed to write, enabling must not send its exports.
    if (isEnabled) await this.deleteCancelledExports(destination);
    await this.core.settings.saveState(({ autoSync }) => ({ autoSync: { ...autoSync, [destination]: isEnabled } }));
  }

  /** Resolves to false if the runner cancels the sign-in. */
  async connectSocial(): Promise<boolean> {
    await this.deleteCancelledExports('social');
    const result = await this.core.services.social?.connect().catch((cause: unknown) => {
      throw new SocialConnectionError('SocialUploader.connect rejected', { cause });
    });
    if (result !== 'connected') return false;
    await this.core.settings.saveState({ socialConnected: true });
    return true;
  }

  /** Also turns auto-sync off, because the next connection may be to another account. */
  async disconnectSocial(): Promise<void> {
    const { services, settings } = this.core;
    await settings.saveState(({ autoSync }) => ({ socialConnected: false, autoSync: { ...autoSync, social: false } }));
    await services.social?.disconnect();
  }

  private isExportHeld({ isAutoSync, workoutId }: ExportRecord): boolean {
    return isAutoSync && this.heldWorkoutIds.has(workoutId);
  }

  private async enqueueManualExport(key: ExportKey, canResend: boolean): Promise<void> {
    const { database, services } = this.core;
    const request = { status: 'pending', error: null, isAutoSync: false, isManualAttempt: true } as const;
    await database.runTransaction(async (transaction) => {
      const record = await getExportRecord(transaction, key);
      if (!record) return insertExportRecord(transaction, { ...key, ...request });
      if (record.status !== 'sent') return updateExportRecord(transaction, record, request);
      if (!canResend) return;
      await updateExportRecord(transaction, record, {
        ...request,
        requestId: services.system.createUuid(),
        remoteId: null,
        sentRevision: null,
        automaticAttemptCount: 0,
      });
    });
    if (key.destination === 'health') this.promptWorkoutIds.add(key.workoutId);
    this.processExports();
    await this.invalidateRecords();
  }

  /** Cancellation derives from the stored settings, so a kill after their write only postpones it to the launch. */
  private async deleteCancelledExports(destination: SyncDestination): Promise<void> {
    if (isAutoSyncEnabled(this.core, destination)) return;
    const scope = isDestinationConnected(this.core, destination) ? 'autoSync' : 'all';
    await deleteUnsentExports(this.core.database, destination, scope);
    void this.invalidateRecords();
  }

  private processExports(): void {
    for (const destination of SYNC_DESTINATIONS) {
      this.deleteCancelledExports(destination)
        .then(() => this.taskQueues[destination](() => this.sendPendingExports(destination)))
        .catch(() => {
          // Only the database rejects here, and the records are still pending.
          this.cancelRetryTimer?.();
          this.cancelRetryTimer = startTimer(this.core.services.clock, DATABASE_RETRY_DELAY_MS, () =>
            this.processExports(),
          );
        });
    }
  }

  private async sendPendingExports(destination: SyncDestination): Promise<void> {
    const { core } = this;
    const isExportDue = (record: ExportRecord): boolean =>
      !this.isExportHeld(record) &&
      (!record.isAutoSync || record.remoteId !== null || isAutoSyncEnabled(core, destination));
    while (isDestinationReachable(core, destination)) {
      const record = (await getPendingExports(core.database, destination)).find(isExportDue);
      if (!record) return;
      const canPrompt =
        destination === 'health' && this.promptWorkoutIds.delete(record.workoutId) && record.isManualAttempt;
      await this.runMutation(record, () => attemptExport(core, record, canPrompt));
      if (canPrompt) void core.queryClient.invalidateQueries({ queryKey: queryKeys.healthPermission });
    }
  }

  /** Screens observe the mutation to show that an export is being sent. */
  private runMutation(key: ExportKey, mutationFn: () => Promise<void>): Promise<void> {
    const observer = new MutationObserver(this.core.queryClient, {
      mutationKey: getExportMutationKey(key),
      mutationFn,
      onSettled: () => this.invalidateRecords(),
    });
    // The cache keeps a mutation for as long as it has an observer.
    return observer.mutate().finally(() => observer.reset());
  }

  private async invalidateRecords(): Promise<void> {
    const { queryClient } = this.core;
    // An invalidation alone does not restart a query's first fetch, which may have read the earlier records.
    await queryClient.cancelQueries({ queryKey: queryKeys.exports });
    await queryClient.invalidateQueries({ queryKey: queryKeys.exports });
  }
}
