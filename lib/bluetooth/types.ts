export type DeviceKind = 'treadmill' | 'hr';

export const DEVICE_KINDS: readonly DeviceKind[] = ['treadmill', 'hr'];

/** A key is absent when the packet lacks the field, and null when the packet marks it as not available. */
export interface TreadmillReading {
  speedMps?: number | null;
  inclinePct?: number | null;
  distanceM?: number | null;
  kcal?: number | null;
  hr?: number | null;
  elapsedSec?: number | null;
}

export type DeviceEvent =
  | { type: 'connected'; kind: DeviceKind; deviceId: string }
  /** `isIntentional` is true when the runner disconnected, forgot or replaced the device. */
  | { type: 'disconnected'; kind: DeviceKind; isIntentional: boolean }
  /** One whole Treadmill Data record, with its More Data fragments merged. */
  | { type: 'treadmillRecord'; reading: TreadmillReading }
  /** A Heart Rate Measurement from either device. `hr` is null for 0 bpm and for no skin contact. */
  | { type: 'heartRate'; kind: DeviceKind; hr: number | null };
