import type { TreadmillReading } from '@/lib/bluetooth/types';

import type { TreadmillIncrement } from './TreadmillSensor';

/** Above the coarsest counter step, 0.1 mi. */
const STALLED_COUNTER_THRESHOLD_M = 200;

/** A workout's running totals, each null until the treadmill has reported it. */
export interface Odometer {
  distanceM: number | null;
  kcal: number | null;
  /** Integrated distance since the counter last rose. */
  pendingM: number;
  /** The counter is absent or stalled, so `pendingM` is credited as it grows. */
  isIntegrating: boolean;
}

export function createOdometer(): Odometer {
  return { distanceM: null, kcal: null, pendingM: 0, isIntegrating: false };
}

/** Credits `fraction` of one record, 0 during a pause, and returns the distance that it added. */
export function creditIncrement(
  odometer: Odometer,
  reading: TreadmillReading,
  increment: TreadmillIncrement,
  fraction: number,
): number {
  const riseM = increment.distanceRiseM * fraction;
  const integratedM = increment.integratedM * fraction;
  let addedM = 0;
  if (increment.distanceRiseM > 0) {
    // A stalled counter that rises again is a new baseline: only what it gained in a drop is not credited yet.
    const excessM = Math.max(0, riseM - odometer.pendingM);
    if (!odometer.isIntegrating) addedM = riseM;
    else addedM = increment.outage || excessM >= STALLED_COUNTER_THRESHOLD_M ? excessM : integratedM;
    odometer.isIntegrating = false;
    odometer.pendingM = 0;
  } else if (integratedM > 0) {
    odometer.pendingM += integratedM;
    if (odometer.isIntegrating) addedM = integratedM;
    else if (increment.isDistanceAbsent || odometer.pendingM >= STALLED_COUNTER_THRESHOLD_M) addedM = odometer.pendingM;
    odometer.isIntegrating = addedM > 0;
  }
  if (addedM > 0 || (reading.distanceM ?? reading.speedMps) != null)
    odometer.distanceM = (odometer.distanceM ?? 0) + addedM;
  if (increment.kcalRise > 0 || reading.kcal != null)
    odometer.kcal = (odometer.kcal ?? 0) + Math.round(increment.kcalRise * fraction);
  return addedM;
}
