import type { FakeSocialState, SocialOutcome } from '@/dev/FakeSocial';
import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import { getExportRecord } from '@/lib/db/exportRecords';
import type { ExportQueue } from '@/lib/export/ExportQueue';
import type { ExportDestination, ExportRecord, SyncDestination } from '@/lib/export/types';
import { DEFAULT_LAP_DISTANCE_M } from '@/lib/workout/laps';
import { DEFAULT_MAX_HR, DEFAULT_ZONE_BOUNDS } from '@/lib/workout/zones';

import type { FakeHealthState, HealthOutcome } from './FakeHealth';

/** Drives the export queue on a simulated phone. */
export class ExportDriver {
  private constructor(readonly phone: SimulatedPhone) {}

  /** A launched app with the social service connected. Health auto-sync comes with its permission. */
  static async createDriver(...autoSyncDestinations: SyncDestination[]): Promise<ExportDriver> {
    const phone = await SimulatedPhone.createPhone();
    const { exportQueue } = await phone.launchApp();
    await exportQueue.connectSocial();
    if (autoSyncDestinations.includes('health')) await phone.services.health.requestPermission();
    for (const destination of autoSyncDestinations) await exportQueue.setAutoSync(destination, true);
    await phone.flushPromises();
    return new ExportDriver(phone);
  }

  get queue(): ExportQueue {
    return this.phone.runtime.exportQueue;
  }

  get health(): FakeHealthState {
    return this.phone.services.health.store.getState();
  }

  get social(): FakeSocialState {
    return this.phone.services.social.store.getState();
  }

  setHealthOutcome(outcome: HealthOutcome): void {
    this.phone.services.health.store.setState({ outcome });
  }

  setSocialOutcome(outcome: SocialOutcome): void {
    this.phone.services.social.store.setState({ outcome });
  }

  setOnline(isOnline: boolean): Promise<void> {
    this.phone.services.network.setState({ isOnline });
    return this.phone.flushPromises();
  }

  /** Records and finishes a workout, whose Summary stays open. */
  async finishWorkout(): Promise<string> {
    const { recorder } = this.phone.runtime;
    const zones = { maxHr: DEFAULT_MAX_HR, bounds: DEFAULT_ZONE_BOUNDS };
    recorder.startWorkout({ sport: 'run', createdByTier: 'free', lapDistanceM: DEFAULT_LAP_DISTANCE_M, zones });
    await this.phone.advanceClock(3000);
    return (await recorder.finishWorkout())!;
  }

  /** Records and finishes a workout, then leaves its Summary. */
  async saveWorkout(): Promise<string> {
    const workoutId = await this.finishWorkout();
    this.queue.releaseAutoSync(workoutId);
    await this.phone.flushPromises();
    return workoutId;
  }

  async requestExport(workoutId: string, destination: SyncDestination): Promise<void> {
    await this.queue.requestExport(workoutId, destination);
    await this.phone.flushPromises();
  }

  getRecord(workoutId: string, destination: ExportDestination): Promise<ExportRecord | undefined> {
    return getExportRecord(this.phone.database, { workoutId, destination });
  }
}
