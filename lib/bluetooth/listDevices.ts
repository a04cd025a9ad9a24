import type { ConnectionFailure, ConnectionState, Device, DeviceConnection, ScanResult } from '@/stores/deviceStore';

import { ADVERTISED_KINDS, type Capability, type DeviceIdentity } from './types';

export interface DeviceEntry extends ScanResult {
  isRemembered: boolean;
  isNearby: boolean;
  capabilities: Capability[];
  connection: DeviceConnection | null;
  failure: ConnectionFailure | null;
}

/**
 * Lists each remembered, linked or discovered device once: `leadingIds` first, then the rest in order of discovery.
 * So a row does not move when it is connected or its signal changes.
 */
export function listDevices(
  remembered: Device[],
  connections: ConnectionState,
  results: ScanResult[],
  leadingIds: string[],
): DeviceEntry[] {
  const linked = ADVERTISED_KINDS.flatMap((kind) => {
    const connection = connections[kind];
    return connection ? [{ id: connection.deviceId, kind, name: connection.name }] : [];
  });
  // A later identity replaces an earlier one: a connection shows the kind more reliably than an advertisement.
  const identities = new Map<string, DeviceIdentity>(
    [...results, ...linked, ...remembered].map((device) => [device.id, device]),
  );
  return [...new Set([...leadingIds, ...identities.keys()])]
    .flatMap((id) => identities.get(id) ?? [])
    .map(({ id, kind, name }) => {
      const result = results.find((device) => device.id === id);
      const rememberedDevice = remembered.find((device) => device.id === id);
      return {
        id,
        kind,
        name,
        rssi: result?.rssi ?? null,
        initialRssi: result?.initialRssi ?? null,
        isRemembered: rememberedDevice !== undefined,
        isNearby: result !== undefined,
        capabilities: rememberedDevice?.capabilities ?? [],
        connection: connections[kind]?.deviceId === id ? connections[kind] : null,
        failure: connections.failure?.deviceId === id ? connections.failure.reason : null,
      };
    });
}

/** Below the range that Bluetooth reports, so that a device with no signal sorts last. */
const MISSING_RSSI_DBM = -128;

/** The treadmills that Start offers, nearest first. */
export function listTreadmillChoices(entries: DeviceEntry[]): DeviceEntry[] {
  return entries
    .filter(({ kind, isRemembered }) => kind === 'treadmill' && isRemembered)
    .sort((left, right) => (right.initialRssi ?? MISSING_RSSI_DBM) - (left.initialRssi ?? MISSING_RSSI_DBM));
}
