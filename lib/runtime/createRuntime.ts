import { createStore } from 'zustand/vanilla';

import { subscribeToWorkoutFeedback } from '@/lib/activity/subscribeToWorkoutFeedback';
import { EntitlementManager } from '@/lib/billing/EntitlementManager';
import { DeviceManager } from '@/lib/bluetooth/DeviceManager';
import { ConnectionLog } from '@/lib/connection-log/ConnectionLog';
import { LoggingRecorder } from '@/lib/connection-log/LoggingRecorder';
import { subscribeToTreadmillSports } from '@/lib/corrections/treadmillSports';
import { ExportQueue } from '@/lib/export/ExportQueue';
import { startLiveStatusUpdates } from '@/lib/live-status/startLiveStatusUpdates';
import { backfillBestEfforts } from '@/lib/progress/backfillBestEfforts';
import type { Recorder } from '@/lib/recorder/Recorder';
import type { Services } from '@/lib/services/Services';
import type { ReadonlyStore } from '@/lib/services/types';
import { selectActiveWorkout } from '@/stores/liveStore';

import { createRuntimeCore, type RuntimeCore } from './createRuntimeCore';

interface LaunchState {
  status: 'loading' | 'ready' | 'failed';
  error?: unknown;
}

/** The whole app apart from its screens. It lives outside React, for as long as the process. */
export interface Runtime extends RuntimeCore {
  devices: DeviceManager;
  connectionLog: ConnectionLog;
  recorder: Recorder;
  entitlementManager: EntitlementManager;
  exportQueue: ExportQueue;
  launchState: ReadonlyStore<LaunchState>;
  /** Loads the stored data and starts the background work. Never rejects; call it again after a failure. */
  launchApp(): Promise<void>;
}

function subscribeToLifecycle({ services, live, devices, recorder }: Runtime): void {
  const { clock, system } = services;
  const updateDevicesEnabled = (): void => {
    devices.setEnabled(system.state.getState().isForeground || selectActiveWorkout(live.getState()) !== null);
  };
  clock.subscribeToTicks(() => {
    recorder.advanceClock();
    devices.advanceClock();
  });
  system.state.subscribe((state, previous) => {
    if (state.isForeground === previous.isForeground) return;
    recorder.flushSamples();
    updateDevicesEnabled();
    devices.advanceClock();
  });
  live.subscribe((state, previous) => {
    updateDevicesEnabled();
    if (previous.workout && !state.workout) devices.restoreAutoConnect();
  });
  updateDevicesEnabled();
}

export function createRuntime(services: Services): Runtime {
  const core = createRuntimeCore(services);
  const launchState = createStore<LaunchState>(() => ({ status: 'loading' }));
  const entitlementManager = new EntitlementManager(core);
  const exportQueue = new ExportQueue(core);
  const connectionLog = new ConnectionLog(core);
  const recorder = new LoggingRecorder(core, connectionLog, {
    onComplete: (transaction, workoutId) => exportQueue.enqueueAutoSync(transaction, workoutId),
    disconnectDevice: (kind) => devices.disconnectDevice(kind),
  });
  const devices: DeviceManager = new DeviceManager(services, connectionLog, (event) => {
    connectionLog.handleDeviceEvent(event);
    recorder.handleDeviceEvent(event);
    // While timers are suspended, one device's packets drive the other's reconnection.
    devices.advanceClock();
  });

  async function launchApp(): Promise<void> {
    launchState.setState({ status: 'loading' });
    try {
      const stores = [core.settings, core.layouts, core.entitlement, core.startLog, devices.remembered];
      await Promise.all([...stores.map((store) => store.loadState()), recorder.loadUnfinishedWorkout()]);
    } catch (error) {
      return launchState.setState({ status: 'failed', error });
    }
    subscribeToLifecycle(runtime);
    subscribeToWorkoutFeedback(core, devices.connections);
    subscribeToTreadmillSports(core);
    startLiveStatusUpdates(core, devices.connections);
    entitlementManager.startUpdates();
    exportQueue.startProcessing();
    launchState.setState({ status: 'ready' });
    // Trends marks best efforts as incomplete until a later launch finishes a failed backfill.
    backfillBestEfforts(core).catch((error) => console.warn('Failed to backfill best efforts', error));
  }

  const runtime: Runtime = {
    ...core,
    devices,
    connectionLog,
    recorder,
    entitlementManager,
    exportQueue,
    launchState,
    launchApp,
  };
  return runtime;
}
