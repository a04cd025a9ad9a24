import { setImmediate } from 'node:timers/promises';

import { createRuntime, type Runtime } from '@/lib/runtime/createRuntime';
import type { Services } from '@/lib/services/Services';
import type { KeyValueStore } from '@/lib/services/types';

import { createFakeFilePicker } from '../createFakeFilePicker';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { FakeClock } from '../FakeClock';
import { FakeFileSharer } from '../FakeFileSharer';
import { type AppProcess, bindToProcess } from './bindToProcess';
import { SqlJsDatabase } from './SqlJsDatabase';

const TICK_INTERVAL_MS = 1000;

/** Runs the app without screens in Node, on a fake clock. Its storage and stand-ins outlive a kill. */
export class SimulatedPhone {
  readonly clock = new FakeClock();
  readonly storage = new Map<string, string>();
  readonly sharedFiles: File[] = [];
  readonly services: Services & FakeServices & { files: FakeFileSharer };
  areTimersSuspended = false;
  /** What the runner chooses in the file picker; null dismisses it. */
  fileToPick: Blob | null = null;
  /** The latest process's runtime. */
  runtime!: Runtime;
  private process: AppProcess = { isAlive: false };

  private constructor(readonly database: SqlJsDatabase) {
    const keyValueStore: KeyValueStore = {
      getItem: async (key) => this.storage.get(key) ?? null,
      setItem: async (key, value) => void this.storage.set(key, value),
    };
    this.services = {
      ...createFakeServices(this.clock, keyValueStore),
      clock: this.clock,
      filePicker: createFakeFilePicker(async () => this.fileToPick),
      files: new FakeFileSharer((file) => this.sharedFiles.push(file)),
      keyValueStore,
      openDatabase: async () => bindToProcess(database, this.process),
    };
  }

  /** A fresh install, or one with the given database file. The app is not yet launched. */
  static async createPhone(databaseBytes?: Uint8Array): Promise<SimulatedPhone> {
    return new SimulatedPhone(await SqlJsDatabase.openDatabase(databaseBytes));
  }

  isAppRunning(): boolean {
    return this.process.isAlive;
  }

  /** Starts a new process, killing the running one first. */
  async launchApp(overrides: Partial<Services> = {}): Promise<Runtime> {
    this.killApp();
    this.process = { isAlive: true };
    this.runtime = createRuntime(bindToProcess({ ...this.services, ...overrides }, this.process));
    void this.runtime.launchApp();
    await this.flushPromises();
    return this.runtime;
  }

  /** Ends the process with no last write. */
  killApp(): void {
    this.process.isAlive = false;
    this.services.bluetooth.disconnectAllDevices();
    this.database.discardOpenTransaction();
  }

  /** Lets the app finish all the work that waits for no time to pass. */
  flushPromises(): Promise<void> {
    return setImmediate();
  }

  async advanceClock(durationMs: number): Promise<void> {
    const endMs = this.clock.monotonicMs + durationMs;
    await this.flushPromises();
    while (this.clock.monotonicMs < endMs) {
      const nextTickMs = (Math.floor(this.clock.monotonicMs / TICK_INTERVAL_MS) + 1) * TICK_INTERVAL_MS;
      if (this.areTimersSuspended || nextTickMs > endMs) return this.clock.advanceTime(endMs - this.clock.monotonicMs);
      this.clock.advanceTime(nextTickMs - this.clock.monotonicMs);
      this.clock.emitTick();
      await this.flushPromises();
    }
  }
}
