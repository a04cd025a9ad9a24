import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothState, ScanFailure } from '@/lib/bluetooth/BleTransport';
import { type AdvertisedKind, CAPABILITIES, DEVICE_KINDS, type DeviceIdentity } from '@/lib/bluetooth/types';
import type { KeyValueStore } from '@/lib/services/types';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

const deviceSchema = z.object({
  id: z.string(),
  kind: z.enum(DEVICE_KINDS),
  name: z.string(),
  lastConnectedAt: z.number().nullable(),
  preferred: z.boolean(),
  capabilities: z.array(z.enum(CAPABILITIES)).catch([]),
});

export type Device = z.infer<typeof deviceSchema>;

export function createRememberedDeviceStore(keyValueStore: KeyValueStore): PersistedStore<{ devices: Device[] }> {
  return createPersistedStore(keyValueStore, 'devices', z.object({ devices: z.array(deviceSchema).catch([]) }));
}

export interface DeviceConnection {
  deviceId: string;
  name: string;
  status: 'connecting' | 'connected';
  /** The device has not responded for 15 seconds. Retries continue. */
  isOverdue: boolean;
}

export type ConnectionFailure = 'incompatible' | 'unreachable';

/** A kind is null while it has no open or pending connection. */
export interface ConnectionState extends Record<AdvertisedKind, DeviceConnection | null> {
  bluetoothState: BluetoothState;
  /** Why the connection to the last selected device was abandoned. */
  failure: { deviceId: string; reason: ConnectionFailure } | null;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    bluetoothState: 'unknown',
    treadmill: null,
    hr: null,
    unknown: null,
    failure: null,
  }));
}

export interface ScanResult extends DeviceIdentity {
  /** In dBm. */
  rssi: number | null;
  /** The first `rssi`, as a stable sort key. */
  initialRssi: number | null;
}

interface ScanState {
  status: 'idle' | 'requestingPermission' | 'scanning' | ScanFailure;
  /** In order of discovery. */
  results: ScanResult[];
  /** The scan has run long enough to have found any device in range. */
  isSettled: boolean;
}

export function createScanStore(): StoreApi<ScanState> {
  return createStore<ScanState>(() => ({ status: 'idle', results: [], isSettled: false }));
}
