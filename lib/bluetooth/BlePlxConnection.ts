import { toByteArray } from 'base64-js';
import type { BleManager, Characteristic, Subscription } from 'react-native-ble-plx';

import type { BleConnection } from './BleTransport';
import { shortenUuid } from './gatt';

/** A Treadmill Data record has up to 34 bytes, and Android's default MTU of 23 truncates it to 20. */
const REQUESTED_MTU = 185;

/** One connection through react-native-ble-plx, from its request to its teardown. It is never reopened. */
export class BlePlxConnection {
  private readonly subscriptions: Subscription[] = [];
  private request: Promise<unknown> | null = null;
  private teardown: Promise<void> | null = null;
  private isEstablished = false;

  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
    private readonly onDrop: () => void,
    private readonly previousTeardown: Promise<void> | undefined,
  ) {}

  async requestConnection(timeoutMs?: number): Promise<void> {
    this.assertOpen();
    this.request = this.manager.connectToDevice(this.deviceId, { timeout: timeoutMs });
    await this.request;
  }

  async discoverCharacteristics(): Promise<BleConnection> {
    const { manager, deviceId } = this;
    this.assertOpen();
    this.subscriptions.push(manager.onDeviceDisconnected(deviceId, () => void this.verifyDisconnection()));
    // As a connect option, a refused MTU would fail the connection. iOS negotiates by itself and ignores the call.
    await manager.requestMTUForDevice(deviceId, REQUESTED_MTU).catch(() => undefined);
    this.assertOpen();
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const services = await manager.servicesForDevice(deviceId);
    const discovered = await Promise.all(services.map((service) => service.characteristics()));
    this.assertOpen();
    this.isEstablished = true;

    const characteristics = new Map(
      discovered.flat().map((characteristic) => [shortenUuid(characteristic.uuid), characteristic]),
    );
    const getCharacteristic = (characteristicId: string): Characteristic => {
      const characteristic = characteristics.get(characteristicId);
      if (!characteristic) throw new Error(`deviceId ${deviceId} has no characteristicId ${characteristicId}`);
      return characteristic;
    };
    return {
      characteristicIds: [...characteristics.keys()],
      readCharacteristic: async (characteristicId) =>
        toByteArray((await getCharacteristic(characteristicId).read()).value ?? ''),
      monitorCharacteristic: (characteristicId, onPacket, isRequired) =>
        this.monitorCharacteristic(getCharacteristic(characteristicId), onPacket, isRequired),
    };
  }

  /** Resolves once the device is free for another connection. Idempotent, and never rejects. */
  closeConnection(): Promise<void> {
    return (this.teardown ??= this.releaseDevice());
  }

  private async releaseDevice(): Promise<void> {
    for (const subscription of this.subscriptions) subscription.remove();
    if (!this.request) return this.previousTeardown;
    // The library rejects when there is nothing to cancel, and on iOS also after it cancels a pending request.
    const cancelConnection = (): Promise<unknown> =>
      this.manager.cancelDeviceConnection(this.deviceId).catch(() => undefined);
    await cancelConnection();
    // On Android the library awaits another native call before it connects, so the request can outlive the first cancel.
    if (!this.isEstablished) await this.request.then(cancelConnection, () => undefined);
  }

  private monitorCharacteristic(
    characteristic: Characteristic,
    onPacket: (bytes: Uint8Array) => void,
    isRequired: boolean,
  ): void {
    const subscription = characteristic.monitor((error, notification) => {
      // After `remove()` the listener still gets the packets in flight, then OperationCancelled.
      if (this.teardown) return;
      if (!error) onPacket(toByteArray(notification?.value ?? ''));
      else if (isRequired) this.handleDrop();
    });
    this.subscriptions.push(subscription);
  }

  /** A disconnect event names only the device, so it may belong to an earlier connection or a failed request. */
  private async verifyDisconnection(): Promise<void> {
    const isConnected = await this.manager.isDeviceConnected(this.deviceId).catch(() => false);
    if (!isConnected) this.handleDrop();
  }

  private handleDrop(): void {
    if (this.teardown) return;
    void this.closeConnection();
    if (this.isEstablished) this.onDrop();
  }

  private assertOpen(): void {
    if (this.teardown) throw new Error(`The connection to deviceId ${this.deviceId} is closed`);
  }
}
