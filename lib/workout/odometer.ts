import type { TreadmillReading } from '@/lib/bluetooth/types';

import type { TreadmillIncrement } from './TreadmillSensor';

/** Above the coarsest counter step, 0.1 mi. */
const STUCK_COUNTER_THRESHOLD_M = 200;

/** A workout's running totals, each null until the treadmill has reported it. */
export interface Odometer {
  distanceM: number | null;
  kcal: number | null;
  /** Integrated distance since the counter last rose, not yet credited. */
  pendingM: number;
  /** The counter is absent or stuck, so integrated speed counts instead. */
  isIntegrating: boolean;
}

export function createOdometer(): Odometer {
  return { distanceM: null, kcal: null, pendingM: 0, isIntegrating: false };
}

/** Credits one record and returns the distance that it added. */
export function creditIncrement(odometer: Odometer, reading: TreadmillReading, increment: TreadmillIncrement): number {
  const { distanceRiseM, kcalRise, integratedM, isDistanceAbsent } = increment;
  let addedM = 0;
  if (distanceRiseM > 0) {
    // A counter that rises again is a new baseline: what it missed is credited already.
    addedM = odometer.isIntegrating ? integratedM : distanceRiseM;
    odometer.isIntegrating = false;
    odometer.pendingM = 0;
  } else if (integratedM > 0) {
    odometer.pendingM += integratedM;
    odometer.isIntegrating ||= isDistanceAbsent || odometer.pendingM >= STUCK_COUNTER_THRESHOLD_M;
    if (odometer.isIntegrating) [addedM, odometer.pendingM] = [odometer.pendingM, 0];
  }
  if ((reading.distanceM ?? reading.speedMps) != null) odometer.distanceM = (odometer.distanceM ?? 0) + addedM;
  if (reading.kcal != null) odometer.kcal = (odometer.kcal ?? 0) + kcalRise;
  return addedM;
}

/** A record during a pause adds nothing, but a rise still shows that the counter works. */
export function skipIncrement(odometer: Odometer, { distanceRiseM }: TreadmillIncrement): void {
  if (distanceRiseM > 0) Object.assign(odometer, { pendingM: 0, isIntegrating: false });
}
