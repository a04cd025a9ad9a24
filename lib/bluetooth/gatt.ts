import { type AdvertisedKind, DEVICE_KINDS, type DeviceKind } from './types';

/** Bluetooth SIG assigned numbers, as 16-bit lower-case hex. */
export const SERVICE_IDS: Record<DeviceKind, string> = { treadmill: '1826', hr: '180d' };

export const TREADMILL_DATA = '2acd';
export const FITNESS_MACHINE_FEATURE = '2acc';
export const HEART_RATE_MEASUREMENT = '2a37';

const DATA_CHARACTERISTIC_IDS: Record<DeviceKind, string> = { treadmill: TREADMILL_DATA, hr: HEART_RATE_MEASUREMENT };

/** A treadmill may also have the Heart Rate service, so that kind is matched first. */
export function classifyServices(serviceIds: string[]): AdvertisedKind {
  return DEVICE_KINDS.find((kind) => serviceIds.includes(SERVICE_IDS[kind])) ?? 'unknown';
}

export function classifyCharacteristics(characteristicIds: string[]): DeviceKind | null {
  return DEVICE_KINDS.find((kind) => characteristicIds.includes(DATA_CHARACTERISTIC_IDS[kind])) ?? null;
}

export function expandUuid(assignedId: string): string {
  return `0000${assignedId}-0000-1000-8000-00805f9b34fb`;
}

/** Returns the 16-bit id of a lower-case UUID in the Bluetooth base range. A vendor's UUID is returned unchanged. */
export function shortenUuid(uuid: string): string {
  const assignedId = uuid.slice(4, 8);
  return uuid === expandUuid(assignedId) ? assignedId : uuid;
}
