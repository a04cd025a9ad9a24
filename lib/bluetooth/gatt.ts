import type { DeviceKind } from './types';

/** Bluetooth SIG assigned numbers, as 16-bit lower-case hex. */
export const SERVICE_IDS: Record<DeviceKind, string> = { treadmill: '1826', hr: '180d' };

export const TREADMILL_DATA = '2acd';
export const FITNESS_MACHINE_FEATURE = '2acc';
export const HEART_RATE_MEASUREMENT = '2a37';
