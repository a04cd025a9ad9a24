import assert from 'node:assert/strict';

import type { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import { SYNC_DESTINATIONS, type SyncDestination } from '@/lib/export/types';

/** Which exports the runner has asked for. It checks each delivery when the destination receives it. */
export class ExportModel {
  private readonly requestedIds = { health: new Set<string>(), social: new Set<string>() };
  private readonly autoSyncIds = { health: new Set<string>(), social: new Set<string>() };
  private readonly violations: string[] = [];
  /** The workout whose Summary is open. */
  heldWorkoutId: string | null = null;

  constructor(private readonly phone: SimulatedPhone) {
    const { health, social } = phone.services;
    health.store.subscribe(({ saveRequests }, previous) => {
      for (const { workoutId } of saveRequests.slice(previous.saveRequests.length))
        this.checkDelivery('health', workoutId);
    });
    social.store.subscribe(({ uploads }, previous) => {
      for (const { idempotencyKey } of uploads.slice(previous.uploads.length)) {
        const [result] = phone.database.connection.exec(
          'SELECT workoutId FROM exportRecords WHERE instr(idempotencyKeys, ?)',
          [idempotencyKey],
        );
        this.checkDelivery('social', String(result?.values[0][0]));
      }
    });
  }

  recordRequest(workoutId: string, destination: SyncDestination): void {
    this.requestedIds[destination].add(workoutId);
  }

  recordFinish(workoutId: string): void {
    const { autoSync } = this.phone.runtime.settings.getState();
    for (const destination of SYNC_DESTINATIONS)
      if (autoSync[destination]) this.autoSyncIds[destination].add(workoutId);
    this.heldWorkoutId = workoutId;
  }

  recordAutoSyncDisabled(destination: SyncDestination): void {
    this.autoSyncIds[destination].clear();
  }

  assertNoViolation(): void {
    assert.equal(this.violations.join(), '', 'exports that the runner did not ask for');
  }

  private checkDelivery(destination: SyncDestination, workoutId: string): void {
    const isAutoSync = this.autoSyncIds[destination].has(workoutId) && workoutId !== this.heldWorkoutId;
    if (!isAutoSync && !this.requestedIds[destination].has(workoutId))
      this.violations.push(`${destination} ${workoutId}`);
  }
}
