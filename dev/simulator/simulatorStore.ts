import type { BluetoothState } from '@/lib/bluetooth/BleTransport';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The world around the phone. It is kept in localStorage, so that it goes on through a reload. */
export interface SimulatorState {
  speedKmh: number;
  inclinePct: number;
  hr: number;
  treadmillProfile: 'full' | 'noIncline' | 'speedOnly';
  isTreadmillInRange: boolean;
  isMonitorInRange: boolean;
  bluetoothState: BluetoothState;
  /** Simulated seconds a real second. At 0 only `fastForward` moves time. */
  timeScale: number;
  /** The treadmill's console. */
  counters: { distanceM: number; kcal: number; elapsedSec: number };
  /** The simulated clocks, and the real time at which they last moved. */
  time: { monotonicMs: number; epochMs: number; realEpochMs: number } | null;
}

const INITIAL_STATE: SimulatorState = {
  speedKmh: 10.8,
  inclinePct: 1.5,
  hr: 143,
  treadmillProfile: 'full',
  isTreadmillInRange: true,
  isMonitorInRange: true,
  bluetoothState: 'poweredOn',
  timeScale: 1,
  counters: { distanceM: 0, kcal: 0, elapsedSec: 0 },
  time: null,
};

export function createSimulatorStore(): StoreApi<SimulatorState> {
  return createStore(persist(() => INITIAL_STATE, { name: 'simulator' }));
}
