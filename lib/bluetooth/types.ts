export const DEVICE_KINDS = ['treadmill', 'hr'] as const;

export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** `unknown`: the device advertises neither service, so only its characteristics determine its kind. */
export type AdvertisedKind = DeviceKind | 'unknown';

export const ADVERTISED_KINDS: readonly AdvertisedKind[] = [...DEVICE_KINDS, 'unknown'];

export interface DeviceIdentity {
  id: string;
  kind: AdvertisedKind;
  name: string;
}

/** Every treadmill reports speed, so an empty list of capabilities means that they are not known yet. */
export const CAPABILITIES = ['speed', 'distance', 'incline', 'energy'] as const;

export type Capability = (typeof CAPABILITIES)[number];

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
  /** `isIntentional` is true when the runner disconnected or forgot the device. */
  | { type: 'disconnected'; kind: DeviceKind; isIntentional: boolean }
  /** One whole Treadmill Data record, with its More Data fragments merged. */
  | { type: 'treadmillRecord'; reading: TreadmillReading }
  /** A Heart Rate Measurement from either device. `hr` is null for 0 bpm and for no skin contact. */
  | { type: 'heartRate'; kind: DeviceKind; hr: number | null };
