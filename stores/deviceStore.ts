import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '@/lib/bluetooth/BleTransport';
import type { DeviceKind } from '@/lib/bluetooth/types';
import type { KeyValueStore } from '@/lib/services/types';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

const deviceSchema = z.object({
  id: z.string(),
  kind: z.enum(['treadmill', 'hr']),
  name: z.string(),
  lastConnectedAt: z.number().nullable(),
  preferred: z.boolean(),
  capabilities: z.array(z.string()),
});

export type Device = z.infer<typeof deviceSchema>;

export function createRememberedDeviceStore(keyValueStore: KeyValueStore): PersistedStore<{ devices: Device[] }> {
  return createPersistedStore(keyValueStore, 'devices', z.object({ devices: z.array(deviceSchema).catch([]) }));
}

export interface DeviceConnection {
  deviceId: string;
  name: string;
  status: 'connecting' | 'connected';
}

/** A kind is null while the app neither holds nor seeks a connection to one. */
export interface ConnectionState extends Record<DeviceKind, DeviceConnection | null> {
  bluetoothState: BluetoothState;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({ bluetoothState: 'unknown', treadmill: null, hr: null }));
}
