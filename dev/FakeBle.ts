import type {
  Advertisement,
  BleConnection,
  BleTransport,
  BluetoothState,
  ScanFailure,
} from '@/lib/bluetooth/BleTransport';
import { FITNESS_MACHINE_FEATURE, HEART_RATE_MEASUREMENT, SERVICE_IDS, TREADMILL_DATA } from '@/lib/bluetooth/gatt';
import type { DeviceKind } from '@/lib/bluetooth/types';
import type { Unsubscribe } from '@/lib/services/types';

export interface FakePeripheral extends Advertisement {
  characteristicIds: string[];
  isInRange: boolean;
}

interface Client {
  onDrop(): void;
  /** Set while the connection request is pending. */
  acceptRequest: (() => void) | null;
  monitors: Map<string, (bytes: Uint8Array) => void>;
}

export function createFakePeripheral(kind: DeviceKind, deviceId: string, name: string): FakePeripheral {
  const characteristicIds = [
    HEART_RATE_MEASUREMENT,
    ...(kind === 'treadmill' ? [TREADMILL_DATA, FITNESS_MACHINE_FEATURE] : []),
  ];
  return { deviceId, name, rssi: -55, serviceIds: [SERVICE_IDS[kind]], characteristicIds, isInRange: true };
}

/** A Bluetooth stack that carries bytes from scripted peripherals. */
export class FakeBle implements BleTransport {
  /** A request for a device that is out of range stays pending on iOS and is rejected on Android. */
  platform: 'ios' | 'android' = 'ios';
  /** While set, a scan fails as it starts. */
  scanFailure: ScanFailure | null = null;
  private state: BluetoothState = 'poweredOn';
  private readonly peripherals = new Map<string, FakePeripheral>();
  private readonly featureValues = new Map<string, Uint8Array>();
  private readonly clients = new Map<string, Client>();
  private readonly stateListeners = new Set<(state: BluetoothState) => void>();
  private readonly scanListeners = new Set<(peripheral: FakePeripheral) => void>();

  async requestPermission(): Promise<void> {}

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    this.stateListeners.add(listener);
    listener(this.state);
    return () => this.stateListeners.delete(listener);
  }

  startScan(
    serviceIds: string[] | null,
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe {
    if (this.scanFailure) {
      void Promise.resolve(this.scanFailure).then(onFailure);
      return () => undefined;
    }
    const reportPeripheral = (peripheral: FakePeripheral): void => {
      const isMatch = serviceIds?.some((serviceId) => peripheral.serviceIds.includes(serviceId)) ?? true;
      const isAdvertising = peripheral.isInRange && !this.isConnected(peripheral.deviceId);
      if (isMatch && isAdvertising && this.state === 'poweredOn') onAdvertisement(peripheral);
    };
    this.scanListeners.add(reportPeripheral);
    this.peripherals.forEach(reportPeripheral);
    return () => this.scanListeners.delete(reportPeripheral);
  }

  connectDevice(deviceId: string, onDrop: () => void): Promise<BleConnection> {
    return new Promise((resolve, reject) => {
      const isInRange = this.peripherals.get(deviceId)?.isInRange;
      if (this.state !== 'poweredOn' || (!isInRange && this.platform === 'android')) {
        return reject(new Error(`deviceId ${deviceId} is unreachable in state ${this.state}`));
      }
      const acceptRequest = (): void => {
        client.acceptRequest = null;
        resolve({
          characteristicIds: this.peripherals.get(deviceId)?.characteristicIds ?? [],
          readCharacteristic: async () => this.featureValues.get(deviceId) ?? new Uint8Array(),
          monitorCharacteristic: (characteristicId, onPacket) => client.monitors.set(characteristicId, onPacket),
        });
      };
      const client: Client = { onDrop, acceptRequest, monitors: new Map() };
      this.clients.set(deviceId, client);
      if (isInRange) acceptRequest();
    });
  }

  disconnectDevice(deviceId: string): void {
    this.clients.delete(deviceId);
  }

  async readRssi(deviceId: string): Promise<number | null> {
    return this.peripherals.get(deviceId)?.rssi ?? null;
  }

  /** What the system does when the app's process ends. */
  disconnectAllDevices(): void {
    this.clients.clear();
  }

  isConnected(deviceId: string): boolean {
    return this.clients.get(deviceId)?.acceptRequest === null;
  }

  /** Adds a peripheral, or replaces the one with the same `deviceId`. */
  setPeripheral(peripheral: FakePeripheral): void {
    this.peripherals.set(peripheral.deviceId, peripheral);
    if (peripheral.isInRange) this.clients.get(peripheral.deviceId)?.acceptRequest?.();
    else this.dropConnection(peripheral.deviceId);
    this.emitAdvertisements();
  }

  setInRange(deviceId: string, isInRange: boolean): void {
    const peripheral = this.peripherals.get(deviceId);
    if (!peripheral) throw new Error(`No peripheral has deviceId ${deviceId}`);
    this.setPeripheral({ ...peripheral, isInRange });
  }

  setState(state: BluetoothState): void {
    this.state = state;
    if (state !== 'poweredOn') for (const deviceId of [...this.clients.keys()]) this.dropConnection(deviceId);
    for (const listener of this.stateListeners) listener(state);
  }

  emitAdvertisements(): void {
    for (const reportPeripheral of this.scanListeners) this.peripherals.forEach(reportPeripheral);
  }

  /** Sends a notification or, for Fitness Machine Feature, sets what a read returns. */
  emitPacket(deviceId: string, characteristicId: string, bytes: Uint8Array): void {
    if (characteristicId === FITNESS_MACHINE_FEATURE) this.featureValues.set(deviceId, bytes);
    else this.clients.get(deviceId)?.monitors.get(characteristicId)?.(bytes);
  }

  private dropConnection(deviceId: string): void {
    const client = this.clients.get(deviceId);
    if (!client || client.acceptRequest) return;
    this.clients.delete(deviceId);
    client.onDrop();
  }
}
