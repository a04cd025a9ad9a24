import type { ConnectionLog } from '@/lib/connection-log/ConnectionLog';
import type { Services } from '@/lib/services/Services';
import type { PersistedStore } from '@/stores/createPersistedStore';
import {
  createConnectionStore,
  createRememberedDeviceStore,
  type Device,
  type DeviceConnection,
} from '@/stores/deviceStore';

import type { BleConnection } from './BleTransport';
import { CapabilityTracker } from './CapabilityTracker';
import { DeviceLink } from './DeviceLink';
import { DeviceScanner } from './DeviceScanner';
import { classifyCharacteristics } from './gatt';
import { monitorHeartRate, monitorTreadmill } from './monitorDevice';
import {
  ADVERTISED_KINDS,
  type AdvertisedKind,
  DEVICE_KINDS,
  type DeviceEvent,
  type DeviceIdentity,
  type DeviceKind,
} from './types';

const OVERDUE_TIMEOUT_MS = 15_000;
/** How long after the runner chose a treadmill Start uses it without asking. */
const CHOICE_EXPIRY_MS = 5 * 60_000;

type Selections = Partial<Record<AdvertisedKind, DeviceIdentity | null>>;

/** Decides which treadmill and which monitor are connected, and remembers them. */
export class DeviceManager {
  readonly connections = createConnectionStore();
  readonly remembered: PersistedStore<{ devices: Device[] }>;
  readonly scanner: DeviceScanner;
  private readonly links: Partial<Record<AdvertisedKind, DeviceLink>> = {};
  /** The runner's choice since launch, which overrides the preferred device. Null means none. */
  private readonly selections: Selections = {};
  /** The last choice that took effect. It is restored when a later one proves to be of another kind. */
  private readonly confirmedSelections: Selections = {};
  private treadmillChoiceMs = -Infinity;
  private isEnabled = false;
  private isObservingState = false;

  constructor(
    private readonly services: Services,
    private readonly connectionLog: Pick<ConnectionLog, 'wrapConnection'>,
    private readonly emitEvent: (event: DeviceEvent) => void,
  ) {
    this.remembered = createRememberedDeviceStore(services.keyValueStore);
    this.scanner = new DeviceScanner(services, this.connections, () => this.observeBluetoothState());
  }

  /** Devices are connected only while the app is open or a workout is under way. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.updateLinks();
  }

  /** Connects to the device, which becomes the preferred one of its kind once connected. */
  connectDevice({ id, kind, name }: DeviceIdentity): void {
    this.selections[kind] = { id, kind, name };
    if (kind === 'treadmill') this.treadmillChoiceMs = this.services.clock.getMonotonicMs();
    this.connections.setState({ failure: null });
    this.updateLinks();
  }

  /** The device stays disconnected until the runner picks one or `restoreAutoConnect` is called. */
  disconnectDevice(kind: AdvertisedKind): void {
    this.selections[kind] = this.confirmedSelections[kind] = null;
    // Emitted before the link closes, so that a workout never shows this as a drop.
    this.emitDisconnection(kind, true);
    this.updateLinks();
  }

  /** Disconnects the device and removes it from the remembered ones. Rejects if the write fails. */
  forgetDevice({ id, kind }: DeviceIdentity): Promise<void> {
    if (this.getSelectedDevice(kind)?.id === id) this.disconnectDevice(kind);
    if (this.confirmedSelections[kind]?.id === id) this.confirmedSelections[kind] = null;
    return this.remembered.saveState(({ devices }) => ({ devices: devices.filter((device) => device.id !== id) }));
  }

  restoreAutoConnect(): void {
    for (const selections of [this.selections, this.confirmedSelections]) {
      for (const kind of DEVICE_KINDS) if (selections[kind] === null) delete selections[kind];
    }
    this.updateLinks();
  }

  /** In a gym, another runner may be using the preferred treadmill, so Start asks when a second is remembered. */
  isTreadmillChoiceRequired(): boolean {
    if (this.services.clock.getMonotonicMs() - this.treadmillChoiceMs < CHOICE_EXPIRY_MS) return false;
    const selectedId = this.getSelectedDevice('treadmill')?.id;
    return this.remembered.getState().devices.some(({ id, kind }) => kind === 'treadmill' && id !== selectedId);
  }

  /** Makes the reconnection attempts that are due. */
  advanceClock(): void {
    for (const kind of ADVERTISED_KINDS) {
      if ((this.links[kind]?.getDowntimeMs() ?? 0) >= OVERDUE_TIMEOUT_MS) this.handleOverdueLink(kind);
      this.links[kind]?.advanceClock();
    }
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

  private getSelectedDevice(kind: AdvertisedKind): DeviceIdentity | null {
    const selection = this.selections[kind];
    if (selection !== undefined) return selection;
    return this.remembered.getState().devices.find((device) => device.kind === kind && device.preferred) ?? null;
  }

  private updateLinks(): void {
    for (const kind of ADVERTISED_KINDS) this.updateLink(kind);
  }

  private updateLink(kind: AdvertisedKind): void {
    const selectedDevice = this.isEnabled ? this.getSelectedDevice(kind) : null;
    if (selectedDevice) this.observeBluetoothState();
    const device = this.connections.getState().bluetoothState === 'poweredOn' ? selectedDevice : null;
    const link = this.links[kind];
    if (device && !link) return this.openLink(device);
    if (!link || link.deviceId === device?.id) return;
    delete this.links[kind];
    link.closeLink();
    this.connections.setState({ [kind]: null });
    this.emitDisconnection(kind, false);
    // The listeners may have changed the selection, so it is read again.
    this.updateLink(kind);
  }

  private openLink(device: DeviceIdentity): void {
    this.links[device.kind] = new DeviceLink(device.id, this.services.bluetooth, this.services.clock, {
      onConnect: (connection) => this.handleConnection(device, connection),
      onDrop: () => {
        this.setStatus(device, 'connecting');
        this.emitDisconnection(device.kind, false);
        this.advanceClock();
      },
    });
    this.setStatus(device, 'connecting');
    this.advanceClock();
  }

  private handleConnection(device: DeviceIdentity, connection: BleConnection): void {
    const kind = classifyCharacteristics(connection.characteristicIds);
    if (kind !== device.kind) return this.handleKindMismatch(device, kind);
    this.emitEvent({ type: 'connected', kind, deviceId: device.id });
    // The event advances the recorder's clock, which may release the devices.
    if (!this.links[kind]) return;
    this.confirmedSelections[kind] = device;
    this.rememberDevice(device, kind);
    const loggedConnection = this.connectionLog.wrapConnection(connection, kind);
    monitorHeartRate(loggedConnection, kind, this.emitEvent);
    if (kind === 'treadmill') {
      monitorTreadmill(loggedConnection, this.services.clock, this.createCapabilityTracker(device.id), this.emitEvent);
    }
    this.setStatus(device, 'connected');
  }

  /** Bikes and rowers advertise the treadmill's service, and some treadmills advertise only heart rate, or nothing. */
  private handleKindMismatch(device: DeviceIdentity, kind: DeviceKind | null): void {
    // A device that worked before has only given an incomplete discovery, for instance while it restarts.
    if (this.findRememberedDevice(device.id)?.kind === device.kind) return this.links[device.kind]?.rejectConnection();
    const confirmedDevice = this.confirmedSelections[device.kind];
    this.selections[device.kind] = confirmedDevice?.id === device.id ? null : confirmedDevice;
    this.updateLinks();
    if (device.kind === 'treadmill') this.treadmillChoiceMs = -Infinity;
    else if (kind) return this.connectDevice({ ...device, kind });
    this.connections.setState({ failure: { deviceId: device.id, reason: 'incompatible' } });
  }

  /** A treadmill or a monitor is retried indefinitely. An unknown device may accept no connection at all. */
  private handleOverdueLink(kind: AdvertisedKind): void {
    const connection = this.connections.getState()[kind];
    if (!connection || connection.isOverdue) return;
    if (kind !== 'unknown') return this.connections.setState({ [kind]: { ...connection, isOverdue: true } });
    this.disconnectDevice(kind);
    this.connections.setState({ failure: { deviceId: connection.deviceId, reason: 'unreachable' } });
  }

  private setStatus({ id, kind, name }: DeviceIdentity, status: DeviceConnection['status']): void {
    this.connections.setState({ [kind]: { deviceId: id, name, status, isOverdue: false } });
  }

  private emitDisconnection(kind: AdvertisedKind, isIntentional: boolean): void {
    if (kind !== 'unknown') this.emitEvent({ type: 'disconnected', kind, isIntentional });
  }

  private findRememberedDevice(deviceId: string): Device | undefined {
    return this.remembered.getState().devices.find(({ id }) => id === deviceId);
  }

  private createCapabilityTracker(deviceId: string): CapabilityTracker {
    return new CapabilityTracker(this.findRememberedDevice(deviceId)?.capabilities ?? [], (capabilities) =>
      this.saveDevices((devices) =>
        devices.map((device) => (device.id === deviceId ? { ...device, capabilities } : device)),
      ),
    );
  }

  private rememberDevice({ id, name }: DeviceIdentity, kind: DeviceKind): void {
    const lastConnectedAt = this.services.clock.getEpochMs();
    this.saveDevices((devices) => {
      const capabilities = this.findRememberedDevice(id)?.capabilities ?? [];
      const others = devices
        .filter((device) => device.id !== id)
        .map((device) => (device.kind === kind ? { ...device, preferred: false } : device));
      return [{ id, kind, name, lastConnectedAt, preferred: true, capabilities }, ...others];
    });
  }

  /** After a failed write the device still works, and its next connection writes again. */
  private saveDevices(updateDevices: (devices: Device[]) => Device[]): void {
    this.remembered
      .saveState(({ devices }) => ({ devices: updateDevices(devices) }))
      .catch((error) => console.warn('Failed to store the remembered devices', error));
  }
}
