import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

import { FITNESS_MACHINE_FEATURE, HEART_RATE_MEASUREMENT, TREADMILL_DATA } from '@/lib/bluetooth/gatt';
import type { TreadmillReading } from '@/lib/bluetooth/types';

import { encodeHeartRate, encodeTreadmillData } from '../encodePackets';
import { createFakePeripheral, type FakeBle, type FakePeripheral } from '../FakeBle';
import type { SimulatorState } from './simulatorStore';

export const TREADMILL = { id: 'simulated-treadmill', kind: 'treadmill', name: 'Home treadmill' } as const;
export const MONITOR = { id: 'simulated-monitor', kind: 'hr', name: 'Chest strap' } as const;

const SECOND_TREADMILL = { ...createFakePeripheral('treadmill', 'simulated-gym', 'Gym treadmill'), rssi: -82 };
const UNADVERTISED_TREADMILL: FakePeripheral = {
  ...createFakePeripheral('treadmill', 'simulated-pad', 'Walking pad'),
  rssi: -68,
  serviceIds: [],
};
const SECOND_TREADMILL_PACKET = encodeTreadmillData({ speedMps: 8 / 3.6, inclinePct: 0 });
const UNADVERTISED_TREADMILL_PACKET = encodeTreadmillData({ speedMps: 4.5 / 3.6 });

const KCAL_PER_METER = 0.07;
const COARSE_DISTANCE_STEP_M = 100;
const FEATURE_BITS = { distanceM: 2, inclinePct: 3, kcal: 9, hr: 10, elapsedSec: 12 };

type Counters = SimulatorState['counters'];

export function advanceCounters(counters: Counters, speedKmh: number, durationSec: number): Counters {
  if (speedKmh === 0) return counters;
  const distanceM = counters.distanceM + (speedKmh / 3.6) * durationSec;
  return { distanceM, kcal: distanceM * KCAL_PER_METER, elapsedSec: counters.elapsedSec + durationSec };
}

export function createReading({ treadmillProfile, speedKmh, inclinePct, counters }: SimulatorState): TreadmillReading {
  const speedMps = speedKmh / 3.6;
  switch (treadmillProfile) {
    case 'full':
      return { ...counters, speedMps, inclinePct };
    case 'noIncline':
      return { ...counters, speedMps };
    case 'speedOnly':
      return { speedMps };
    case 'coarseDistance': {
      const distanceM = counters.distanceM - (counters.distanceM % COARSE_DISTANCE_STEP_M);
      return { ...counters, speedMps, inclinePct, distanceM };
    }
  }
}

function encodeFeatures(state: SimulatorState): Uint8Array {
  const claimedFields = { accurate: createReading(state), all: FEATURE_BITS, none: {} }[state.featureBits];
  let features = 0;
  for (const [field, bit] of Object.entries(FEATURE_BITS)) if (field in claimedFields) features |= 1 << bit;
  // The second uint32 lists the target settings.
  return new Uint8Array(Uint32Array.of(features, 0).buffer);
}

/** Mirrors the simulator's state onto the fake Bluetooth stack. */
export class SimulatedDevices {
  constructor(
    private readonly store: StoreApi<SimulatorState>,
    private readonly bluetooth: FakeBle,
  ) {}

  startUpdates(): void {
    const { bluetooth } = this;
    const peripherals = [
      ['isTreadmillInRange', createFakePeripheral('treadmill', TREADMILL.id, TREADMILL.name)],
      ['isMonitorInRange', createFakePeripheral('hr', MONITOR.id, MONITOR.name)],
      ['isSecondTreadmillInRange', SECOND_TREADMILL],
      ['isUnadvertisedTreadmillInRange', UNADVERTISED_TREADMILL],
    ] as const;
    for (const [key, peripheral] of peripherals) {
      this.observeState(
        (state) => state[key],
        (isInRange) => bluetooth.setPeripheral({ ...peripheral, isInRange }),
      );
    }
    this.observeState(encodeFeatures, (bytes) => bluetooth.emitPacket(TREADMILL.id, FITNESS_MACHINE_FEATURE, bytes));
    this.store.subscribe((state, previous) => {
      if (state.treadmillProfile === previous.treadmillProfile) return;
      // The app determines capabilities once a connection, so another profile needs a new connection.
      bluetooth.setInRange(TREADMILL.id, false);
      bluetooth.setInRange(TREADMILL.id, state.isTreadmillInRange);
    });
    this.observeState(
      (state) => state.bluetoothState,
      (bluetoothState) => bluetooth.setState(bluetoothState),
    );
  }

  emitPackets(state: SimulatorState): void {
    const { bluetooth } = this;
    bluetooth.emitPacket(TREADMILL.id, TREADMILL_DATA, encodeTreadmillData(createReading(state)));
    bluetooth.emitPacket(MONITOR.id, HEART_RATE_MEASUREMENT, encodeHeartRate(state.hr));
    bluetooth.emitPacket(SECOND_TREADMILL.deviceId, TREADMILL_DATA, SECOND_TREADMILL_PACKET);
    bluetooth.emitPacket(UNADVERTISED_TREADMILL.deviceId, TREADMILL_DATA, UNADVERTISED_TREADMILL_PACKET);
    bluetooth.emitAdvertisements();
  }

  /** Calls `listener` now, and whenever the selected value changes. */
  private observeState<Value>(selectValue: (state: SimulatorState) => Value, listener: (value: Value) => void): void {
    listener(selectValue(this.store.getState()));
    this.store.subscribe((state, previous) => {
      if (!shallow(selectValue(state), selectValue(previous))) listener(selectValue(state));
    });
  }
}
