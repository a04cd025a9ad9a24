import { replaceEqualDeep } from '@tanstack/react-query';

import type { Services } from '@/lib/services/Services';
import type { ReadonlyStore, Unsubscribe } from '@/lib/services/types';
import { type ConnectionState, createScanStore, type ScanResult } from '@/stores/deviceStore';

import type { Advertisement, ScanFailure } from './BleTransport';
import { classifyServices, SERVICE_IDS } from './gatt';
import { DEVICE_KINDS } from './types';

/** A device advertises many times a second. Changes to a listed one are published at this interval. */
const REFRESH_INTERVAL_MS = 1000;
const STALE_TIMEOUT_MS = 15_000;
const SETTLE_TIMEOUT_MS = 10_000;

interface ScanEntry extends Advertisement {
  initialRssi: number | null;
  lastSeenMs: number;
}

function createScanResult({ deviceId, name, rssi, initialRssi, serviceIds }: ScanEntry): ScanResult {
  const idSuffix = deviceId.replace(/\W/g, '').slice(-4).toUpperCase();
  return {
    id: deviceId,
    kind: classifyServices(serviceIds),
    name: name ?? `Unnamed device ${idSuffix}`,
    rssi,
    initialRssi,
  };
}

/** Runs the app's one scan, while a screen asks for it, the app is in the foreground and Bluetooth is on. */
export class DeviceScanner {
  readonly state = createScanStore();
  private readonly entries = new Map<string, ScanEntry>();
  private request: { isUnfiltered: boolean; subscriptions: Unsubscribe[] } | null = null;
  private scan: { startMs: number; refreshMs: number; stopScan: Unsubscribe } | null = null;

  constructor(
    private readonly services: Services,
    private readonly connections: ReadonlyStore<ConnectionState>,
    private readonly observeBluetoothState: () => void,
  ) {}

  /** Asks for permission, then scans until the returned function is called or another request replaces this one. */
  requestScan(isUnfiltered: boolean): Unsubscribe {
    this.cancelRequest();
    const { bluetooth, clock, system } = this.services;
    const subscriptions = [
      system.state.subscribe(() => this.updateScan()),
      this.connections.subscribe(() => this.updateScan()),
      clock.subscribeToTicks(() => this.refreshResults()),
    ];
    const request = (this.request = { isUnfiltered, subscriptions });
    this.state.setState({ status: 'requestingPermission' });
    void bluetooth
      .requestPermission()
      .catch((error) => console.warn('Failed to request the Bluetooth permission', error))
      .then(() => {
        if (this.request !== request) return;
        this.observeBluetoothState();
        this.resumeScan();
      });
    return () => {
      if (this.request === request) this.cancelRequest();
    };
  }

  /** Tries again after a failure. */
  resumeScan(): void {
    this.stopScan('idle');
    this.updateScan();
  }

  private cancelRequest(): void {
    this.request?.subscriptions.forEach((removeSubscription) => removeSubscription());
    this.request = null;
    this.stopScan('idle');
  }

  private updateScan(): void {
    const { bluetooth, clock, system } = this.services;
    const { status } = this.state.getState();
    if (!this.request || status === 'requestingPermission') return;
    const canScan = system.state.getState().isForeground && this.connections.getState().bluetoothState === 'poweredOn';
    // This also clears a failure, so a return from the system settings tries again.
    if (!canScan) return this.stopScan('idle');
    if (status !== 'idle') return;
    this.state.setState({ status: 'scanning' });
    const stopScan = bluetooth.startScan(
      this.request.isUnfiltered ? null : Object.values(SERVICE_IDS),
      (advertisement) => this.upsertEntry(advertisement),
      (failure) => this.stopScan(failure),
    );
    this.scan = { startMs: clock.getMonotonicMs(), refreshMs: -Infinity, stopScan };
    this.refreshResults();
  }

  private stopScan(status: 'idle' | ScanFailure): void {
    this.scan?.stopScan();
    this.scan = null;
    this.entries.clear();
    this.state.setState({ ...this.state.getInitialState(), status });
  }

  /** The name and the services may come in separate advertising packets. */
  private upsertEntry({ deviceId, name, rssi, serviceIds }: Advertisement): void {
    const previous = this.entries.get(deviceId);
    this.entries.set(deviceId, {
      deviceId,
      name: name ?? previous?.name ?? null,
      rssi: rssi ?? previous?.rssi ?? null,
      initialRssi: previous?.initialRssi ?? rssi,
      serviceIds: [...new Set([...serviceIds, ...(previous?.serviceIds ?? [])])],
      lastSeenMs: this.services.clock.getMonotonicMs(),
    });
    if (!previous) this.publishResults();
  }

  private refreshResults(): void {
    const { scan } = this;
    const nowMs = this.services.clock.getMonotonicMs();
    if (!scan || nowMs - scan.refreshMs < REFRESH_INTERVAL_MS) return;
    scan.refreshMs = nowMs;
    for (const { deviceId, lastSeenMs } of this.entries.values()) {
      if (nowMs - lastSeenMs >= STALE_TIMEOUT_MS) this.entries.delete(deviceId);
    }
    for (const kind of DEVICE_KINDS) {
      const connection = this.connections.getState()[kind];
      if (connection?.status !== 'connected') continue;
      this.services.bluetooth.readRssi(connection.deviceId).then(
        (rssi) => this.scan === scan && this.upsertEntry({ ...connection, rssi, serviceIds: [SERVICE_IDS[kind]] }),
        // The read fails when the device has just dropped.
        () => undefined,
      );
    }
    this.publishResults();
  }

  private publishResults(): void {
    const results = [...this.entries.values()].map(createScanResult);
    const isSettled = this.scan !== null && this.scan.refreshMs - this.scan.startMs >= SETTLE_TIMEOUT_MS;
    this.state.setState((state) => replaceEqualDeep(state, { ...state, results, isSettled }), true);
  }
}
