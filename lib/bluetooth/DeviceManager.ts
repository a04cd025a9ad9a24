import type { Services } from '@/lib/services/Services';
import type { PersistedStore } from '@/stores/createPersistedStore';
import { createConnectionStore, createRememberedDeviceStore, type Device } from '@/stores/deviceStore';

import { DeviceLink } from './DeviceLink';
import { monitorDevice } from './monitorDevice';
import { DEVICE_KINDS, type DeviceEvent, type DeviceKind } from './types';

export type DeviceIdentity = Pick<Device, 'id' | 'kind' | 'name'>;

/** Decides which treadmill and which monitor are connected, and remembers them. */
export class DeviceManager {
  readonly connections = createConnectionStore();
  readonly remembered: PersistedStore<{ devices: Device[] }>;
  private readonly links: Partial<Record<DeviceKind, DeviceLink>> = {};
  /** The runner's choice since launch, which overrides the preferred device. Null means none. */
  private selections: Partial<Record<DeviceKind, DeviceIdentity | null>> = {};
  private isEnabled = false;
  private isObservingState = false;

  constructor(
    private readonly services: Services,
    private readonly emitEvent: (event: DeviceEvent) => void,
  ) {
    this.remembered = createRememberedDeviceStore(services.keyValueStore);
  }

  /** Devices are connected only while the app is open or a workout is under way. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.updateLinks();
  }

  /** Connects to `device`, which becomes the preferred one of its kind once connected. */
  connectDevice(device: DeviceIdentity): void {
    this.selections[device.kind] = device;
    this.updateLinks();
  }

  /** The device stays disconnected until the runner picks one or `restoreAutoConnect` is called. */
  disconnectDevice(kind: DeviceKind): void {
    this.selections[kind] = null;
    this.updateLinks();
    this.emitEvent({ type: 'disconnected', kind, isIntentional: true });
  }

  restoreAutoConnect(): void {
    for (const kind of DEVICE_KINDS) if (this.selections[kind] === null) delete this.selections[kind];
    this.updateLinks();
  }

  /** Makes the reconnection attempts that are due. */
  advanceClock(): void {
    for (const kind of DEVICE_KINDS) this.links[kind]?.advanceClock();
  }

  /** Deferred until Bluetooth is needed, because it raises the permission prompt on iOS. */
  private observeBluetoothState(): void {
    if (this.isObservingState) return;
    this.isObservingState = true;
    this.services.bluetooth.subscribeToState((bluetoothState) => {
      this.connections.setState({ bluetoothState });
      this.updateLinks();
    });
  }

  private getSelectedDevice(kind: DeviceKind): DeviceIdentity | null {
    const selection = this.selections[kind];
    if (selection !== undefined) return selection;
    return this.remembered.getState().devices.find((device) => device.kind === kind && device.preferred) ?? null;
  }

  private updateLinks(): void {
    for (const kind of DEVICE_KINDS) {
      const selectedDevice = this.isEnabled ? this.getSelectedDevice(kind) : null;
      if (selectedDevice) this.observeBluetoothState();
      const device = this.connections.getState().bluetoothState === 'poweredOn' ? selectedDevice : null;
      if (device?.id === this.links[kind]?.deviceId) continue;
      this.closeLink(kind);
      if (device) this.openLink(device);
    }
  }

  private closeLink(kind: DeviceKind): void {
    const link = this.links[kind];
    if (!link) return;
    delete this.links[kind];
    link.closeLink();
    this.connections.setState({ [kind]: null });
    this.emitEvent({ type: 'disconnected', kind, isIntentional: false });
  }

  private openLink(device: DeviceIdentity): void {
    const { id: deviceId, kind, name } = device;
    this.connections.setState({ [kind]: { deviceId, name, status: 'connecting' } });
    this.links[kind] = new DeviceLink(deviceId, this.services.bluetooth, this.services.clock, {
      onConnect: (connection) => {
        this.emitEvent({ type: 'connected', kind, deviceId });
        this.connections.setState({ [kind]: { deviceId, name, status: 'connected' } });
        monitorDevice(connection, kind, this.emitEvent);
        this.rememberDevice(device).catch((error) => console.warn('Failed to store the remembered device', error));
      },
      onDrop: () => {
        this.connections.setState({ [kind]: { deviceId, name, status: 'connecting' } });
        this.emitEvent({ type: 'disconnected', kind, isIntentional: false });
        this.advanceClock();
      },
    });
    this.advanceClock();
  }

  private rememberDevice({ id, kind, name }: DeviceIdentity): Promise<void> {
    const lastConnectedAt = this.services.clock.getEpochMs();
    return this.remembered.saveState(({ devices }) => {
      const capabilities = devices.find((device) => device.id === id)?.capabilities ?? [];
      const others = devices
        .filter((device) => device.id !== id)
        .map((device) => (device.kind === kind ? { ...device, preferred: false } : device));
      return { devices: [{ id, kind, name, lastConnectedAt, preferred: true, capabilities }, ...others] };
    });
  }
}
