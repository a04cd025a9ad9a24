import { router } from 'expo-router';
import type { StoreApi } from 'zustand/vanilla';

import { DEVICE_KINDS } from '@/lib/bluetooth/types';
import type { Runtime } from '@/lib/runtime/createRuntime';

import type { FakeServices } from '../createFakeServices';
import type { FakeClock } from '../FakeClock';
import { iterateSeconds } from './iterateSeconds';
import type { SimulatorState, TracePlayback } from './simulatorStore';
import { applyTraceEvent, connectTraceDevices, listTraceDevices, type TraceTarget } from '../trace/applyTraceEvent';
import { assertTraceSize, parseTrace, type TraceEvent } from '../trace/parseTrace';

/** The trace outlives a reload in Cache Storage, because it may exceed the quota of localStorage. */
const CACHE_NAME = 'simulator';
const CACHE_KEY = '/trace.json';
/** Longer than the recorder's write interval. */
const KILL_LOOKAHEAD_MS = 10_000;

interface TraceHost {
  store: StoreApi<SimulatorState>;
  clock: FakeClock;
  runtime: Runtime;
  services: FakeServices;
  saveTime(): void;
}

function openTab(path: '/' | '/history'): void {
  // dismissTo does nothing when no screen lies above the tabs.
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Plays a trace into the app in the browser, in place of the simulated devices. A `kill` event reloads the page. */
export class TracePlayer implements TraceTarget {
  readonly runtime: Runtime;
  readonly services: FakeServices;
  traceId = 0;
  private events: TraceEvent[] = [];

  constructor(private readonly host: TraceHost) {
    this.runtime = host.runtime;
    this.services = host.services;
  }

  isAppRunning(): boolean {
    return this.runtime.launchState.getState().status !== 'loading';
  }

  killApp(): Promise<never> {
    this.host.saveTime();
    location.assign('/');
    return new Promise(() => undefined);
  }

  launchApp(): Promise<void> {
    return this.runtime.launchApp();
  }

  /** Rejects with a message for the panel if `file` cannot be played. */
  async startPlayback(file: File): Promise<void> {
    const { store, clock, runtime, services } = this.host;
    assertTraceSize(file.size);
    const events = parseTrace(await file.text());
    if (!events.some(({ type }) => type === 'start')) throw new Error('the trace has no start event');
    if (runtime.recorder.hasUnfinishedWorkout()) throw new Error('finish the current workout first');
    await (await caches.open(CACHE_NAME)).put(CACHE_KEY, new Response(file));
    const startLog = runtime.startLog.getState();
    const { pausesWithBelt } = runtime.settings.getState();
    await runtime.settings.saveState({ pausesWithBelt: false });
    // An open Activity screen would start a workout as soon as the treadmill connects.
    openTab('/');
    await this.waitForWrites();
    this.events = events;
    // As in replay, ticks fall on the trace's whole seconds.
    clock.advanceTime(1000 - (clock.monotonicMs % 1000));
    this.host.saveTime();
    store.setState({
      bluetoothState: 'poweredOn',
      playback: {
        fileName: file.name,
        originMs: clock.monotonicMs,
        durationMs: events[events.length - 1].tMs,
        eventIndex: 0,
        isSkipping: false,
        preferredDevices: runtime.devices.remembered.getState().devices.filter(({ preferred }) => preferred),
        startLog,
        pausesWithBelt,
      },
    });
    services.system.state.setState({ isForeground: true });
    this.selectTraceDevices(clock.monotonicMs);
    await this.waitForWrites();
  }

  /** After a reload, returns the trace's devices to their state at `eventIndex` and launches the app. */
  async restorePlayback(playback: TracePlayback): Promise<void> {
    const response = await caches.match(CACHE_KEY);
    this.events = response ? parseTrace(await response.text()) : [];
    this.selectTraceDevices(playback.originMs);
    for (const event of this.events.slice(0, playback.eventIndex)) if ('device' in event) applyTraceEvent(this, event);
    if (this.events[playback.eventIndex - 1]?.type !== 'kill') await this.launchApp();
    await this.playEvents(playback, this.host.clock.monotonicMs);
  }

  /** Applies the events up to `endMs`. It goes further while skipping, and while the app is killed. */
  async playEvents(playback: TracePlayback, endMs: number): Promise<void> {
    const { events, host } = this;
    for (let index = playback.eventIndex; index < events.length; index += 1) {
      const event = events[index];
      const eventMs = playback.originMs + event.tMs;
      const isDue = eventMs <= endMs || playback.isSkipping || !this.isAppRunning();
      const clockSteps = iterateSeconds(host.clock, isDue ? eventMs : endMs);
      while (!clockSteps.next().done) {
        host.clock.emitTick();
        // What survives a kill depends on the time of the last write, so writes must keep pace before one.
        if (this.isKillImminent(playback, index)) await this.waitForWrites();
      }
      if (!isDue) return host.store.setState({ playback: { ...playback, eventIndex: index } });
      if (event.type === 'packet') {
        applyTraceEvent(this, event);
        continue;
      }
      await this.waitForWrites();
      host.store.setState({ playback: { ...playback, eventIndex: index + 1 } });
      await applyTraceEvent(this, event);
      await this.waitForWrites();
      if (['start', 'resume'].includes(event.type) && this.runtime.live.getState().workout)
        router.navigate('/activity');
    }
    await this.endPlayback(playback);
  }

  private selectTraceDevices(originMs: number): void {
    this.traceId = originMs;
    for (const kind of DEVICE_KINDS) this.runtime.devices.disconnectDevice(kind);
    connectTraceDevices(this, this.events);
  }

  private isKillImminent({ originMs }: TracePlayback, startIndex: number): boolean {
    const horizonMs = this.host.clock.monotonicMs - originMs + KILL_LOOKAHEAD_MS;
    for (let index = startIndex; this.events[index]?.tMs <= horizonMs; index += 1) {
      if (this.events[index].type === 'kill') return true;
    }
    return false;
  }

  /** The database runs its tasks in order. The round trip also lets pending connections settle. */
  private async waitForWrites(): Promise<void> {
    await this.runtime.database.execAsync('SELECT 1');
  }

  private async endPlayback({ preferredDevices, startLog, pausesWithBelt }: TracePlayback): Promise<void> {
    const { runtime } = this;
    this.host.store.setState({ playback: null });
    if (!this.isAppRunning()) await this.launchApp();
    await runtime.recorder.finishWorkout();
    for (const device of listTraceDevices(this, this.events)) {
      await runtime.devices.forgetDevice(device);
      this.services.bluetooth.setInRange(device.id, false);
    }
    for (const device of preferredDevices) runtime.devices.connectDevice(device);
    await runtime.startLog.saveState(startLog);
    await runtime.settings.saveState({ pausesWithBelt });
    openTab('/history');
  }
}
