import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '@/lib/bluetooth/BleTransport';
import type { Device } from '@/stores/deviceStore';
import type { StartLog } from '@/stores/startLogStore';

export interface TracePlayback {
  fileName: string;
  /** The monotonic time of `tMs` 0. */
  originMs: number;
  durationMs: number;
  /** The next event to apply. */
  eventIndex: number;
  isSkipping: boolean;
  /** Restored when the trace ends. */
  preferredDevices: Device[];
  startLog: StartLog;
  pausesWithBelt: boolean;
}

/** The simulated devices, storage and clocks. It persists in localStorage across a reload. */
export interface SimulatorState {
  speedKmh: number;
  inclinePct: number;
  hr: number;
  treadmillProfile: 'full' | 'noIncline' | 'speedOnly' | 'coarseDistance';
  /** What Fitness Machine Feature (0x2ACC) claims. On real treadmills it often contradicts the packets. */
  featureBits: 'accurate' | 'all' | 'none';
  isTreadmillInRange: boolean;
  isMonitorInRange: boolean;
  isSecondTreadmillInRange: boolean;
  isUnadvertisedTreadmillInRange: boolean;
  bluetoothState: BluetoothState;
  isDiskFull: boolean;
  /** Simulated seconds a real second. At 0 only `fastForward` moves time. */
  timeScale: number;
  /** The treadmill's console. */
  counters: { distanceM: number; kcal: number; elapsedSec: number };
  /** The simulated clocks, and the real time at which they last moved. */
  time: { monotonicMs: number; epochMs: number; realEpochMs: number } | null;
  playback: TracePlayback | null;
}

export const ZERO_COUNTERS = { distanceM: 0, kcal: 0, elapsedSec: 0 };

const INITIAL_STATE: SimulatorState = {
  speedKmh: 10.8,
  inclinePct: 1.5,
  hr: 143,
  treadmillProfile: 'full',
  featureBits: 'accurate',
  isTreadmillInRange: true,
  isMonitorInRange: true,
  isSecondTreadmillInRange: false,
  isUnadvertisedTreadmillInRange: false,
  bluetoothState: 'poweredOn',
  isDiskFull: false,
  timeScale: 1,
  counters: ZERO_COUNTERS,
  time: null,
  playback: null,
};

export function createSimulatorStore(): StoreApi<SimulatorState> {
  return createStore(persist(() => INITIAL_STATE, { name: 'simulator' }));
}
