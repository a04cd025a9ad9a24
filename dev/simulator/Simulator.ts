import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { insertCompletedWorkout } from '@/lib/db/workoutData';
import { getWorkout } from '@/lib/db/workouts';
import { queryKeys } from '@/lib/hooks/queryKeys';
import { createRuntime } from '@/lib/runtime/createRuntime';
import { readLocalTime } from '@/lib/services/Clock';

import { createFakeFilePicker } from '../createFakeFilePicker';
import { createFakeServices } from '../createFakeServices';
import { FakeClock } from '../FakeClock';
import { FakeFileSharer } from '../FakeFileSharer';
import { generateWorkout, type GeneratorOptions } from '../generateWorkout';
import { planTrainingYear } from '../planTrainingYear';
import { chooseFile, downloadFile } from './browser';
import { createBrowserStorage } from './createBrowserStorage';
import { iterateSeconds } from './iterateSeconds';
import { advanceCounters, MONITOR, SimulatedDevices, TREADMILL } from './SimulatedDevices';
import { createSimulatorStore } from './simulatorStore';
import { TracePlayer } from './TracePlayer';

const TICK_INTERVAL_MS = 250;
/** Each yield renders the app. An advance yields every second for this long, and then once in this many seconds. */
const YIELD_INTERVAL_SEC = 120;
/** Workouts per transaction. In a browser, a commit costs more than a workout's inserts. */
const FILL_BATCH_SIZE = 16;

/** Runs the app in a browser, with a treadmill and a monitor that send a packet a second. */
export class Simulator {
  readonly store = createSimulatorStore();
  readonly clock = new FakeClock();
  readonly services = {
    ...createFakeServices(this.clock, AsyncStorage),
    ...createBrowserStorage(() => this.store.getState().isDiskFull),
    clock: this.clock,
    filePicker: createFakeFilePicker(chooseFile),
    files: new FakeFileSharer(downloadFile),
  };
  readonly runtime = createRuntime(this.services);
  private readonly devices = new SimulatedDevices(this.store, this.services.bluetooth);
  private readonly tracePlayer = new TracePlayer(this);
  /** Everything that moves time runs here, so that two advances never interleave. */
  private readonly enqueueTask = createTaskQueue();

  async startSimulation(): Promise<void> {
    const updateDiskSpace = (): void => {
      this.services.files.freeByteCount = this.store.getState().isDiskFull ? 0 : Infinity;
    };
    updateDiskSpace();
    this.store.subscribe(updateDiskSpace);
    this.restoreTime();
    this.devices.startUpdates();
    let previousRealMs = performance.now();
    setInterval(() => {
      const realMs = performance.now();
      void this.advanceTime(Math.round((realMs - previousRealMs) * this.store.getState().timeScale));
      previousRealMs = realMs;
    }, TICK_INTERVAL_MS);
    const { playback } = this.store.getState();
    await (playback ? this.enqueueTask(() => this.tracePlayer.restorePlayback(playback)) : this.runtime.launchApp());
  }

  fastForward(durationSec: number): Promise<void> {
    return this.advanceTime(durationSec * 1000);
  }

  /** Pairs both devices as tapping them in Devices would. */
  pairDevices(): void {
    this.runtime.devices.connectDevice(TREADMILL);
    this.runtime.devices.connectDevice(MONITOR);
  }

  /** Stores a generated workout and returns its id. */
  async insertWorkout(options: GeneratorOptions): Promise<string> {
    const { workout, samples } = generateWorkout(options);
    await this.runtime.database.runTransaction((transaction) => insertCompletedWorkout(transaction, workout, samples));
    await this.runtime.queryClient.invalidateQueries({ queryKey: queryKeys.workouts });
    return workout.id;
  }

  /** Stores a year of varied workouts that ends yesterday, and returns how many were not stored already. */
  async fillHistory(onProgress?: (fraction: number) => void): Promise<number> {
    const plan = planTrainingYear(readLocalTime(this.clock));
    let addedCount = 0;
    for (let index = 0; index < plan.length; index += FILL_BATCH_SIZE) {
      onProgress?.(index / plan.length);
      await this.runtime.database.runTransaction(async (transaction) => {
        for (const { workout, samples } of plan.slice(index, index + FILL_BATCH_SIZE).map(generateWorkout)) {
          if (await getWorkout(transaction, workout.id)) continue;
          await insertCompletedWorkout(transaction, workout, samples);
          addedCount += 1;
        }
      });
    }
    await this.runtime.queryClient.invalidateQueries({ queryKey: queryKeys.workouts });
    return addedCount;
  }

  /** The trace then plays as simulated time passes. */
  playTrace(file: File): Promise<void> {
    return this.enqueueTask(() => this.tracePlayer.startPlayback(file));
  }

  skipTrace(): Promise<void> {
    return this.enqueueTask(async () => {
      const { playback } = this.store.getState();
      if (playback) this.store.setState({ playback: { ...playback, isSkipping: true } });
    });
  }

  saveTime(): void {
    const { monotonicMs, epochMs } = this.clock;
    this.store.setState({ time: { monotonicMs, epochMs, realEpochMs: Date.now() } });
  }

  /** The clocks and the belt ran on while the page was closed, unless a trace was playing. */
  private restoreTime(): void {
    const { time, timeScale, playback, counters, speedKmh } = this.store.getState();
    this.clock.utcOffsetSec = -new Date().getTimezoneOffset() * 60;
    this.clock.epochMs = time?.epochMs ?? Date.now();
    if (!time) return;
    const downtimeMs = playback ? 0 : Math.max(0, Date.now() - time.realEpochMs) * Math.min(timeScale, 1);
    this.clock.monotonicMs = time.monotonicMs;
    this.clock.advanceTime(downtimeMs);
    this.store.setState({ counters: advanceCounters(counters, speedKmh, downtimeMs / 1000) });
  }

  private advanceTime(durationMs: number): Promise<void> {
    return this.enqueueTask(async () => {
      const { playback } = this.store.getState();
      const endMs = this.clock.monotonicMs + durationMs;
      await (playback ? this.tracePlayer.playEvents(playback, endMs) : this.runDevices(endMs));
      this.saveTime();
    });
  }

  private async runDevices(endMs: number): Promise<void> {
    // A copy, because each change of the store writes to localStorage.
    const state = { ...this.store.getState() };
    let stepCount = 0;
    for (const isWholeSecond of iterateSeconds(this.clock, endMs)) {
      if (isWholeSecond) {
        state.counters = advanceCounters(state.counters, state.speedKmh, 1);
        this.devices.emitPackets(state);
      }
      this.clock.emitTick();
      stepCount += 1;
      // Lets the promises of connections and timeouts settle.
      if (stepCount < YIELD_INTERVAL_SEC || stepCount % YIELD_INTERVAL_SEC === 0) await Promise.resolve();
    }
    this.store.setState({ counters: state.counters });
  }
}
