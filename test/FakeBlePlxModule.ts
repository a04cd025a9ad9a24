import { EventEmitter } from 'node:events';

import { expandUuid } from '@/lib/bluetooth/gatt';

export const ERROR_CODES = {
  cancelled: 2,
  timedOut: 3,
  disconnected: 201,
  notConnected: 205,
  mtuChangeFailed: 206,
  discoveryFailed: 300,
  notifyChangeFailed: 403,
  scanStartFailed: 600,
  locationOff: 601,
};

interface NativeDevice {
  id: string;
  rssi?: number;
}

function createNativeError(errorCode: number): Error {
  return new Error(JSON.stringify({ errorCode }));
}

/**
 * The native half of react-native-ble-plx 3.5.1, under the library's real JavaScript. It follows the library's
 * BleModule.java and MultiPlatformBleAdapter's BleModule.swift. Every device has the same characteristics.
 */
export class FakeBlePlxModule {
  readonly ScanEvent = 'ScanEvent';
  readonly ReadEvent = 'ReadEvent';
  readonly StateChangeEvent = 'StateChangeEvent';
  readonly DisconnectionEvent = 'DisconnectionEvent';
  readonly emitter = new EventEmitter();
  readonly absentIds = new Set<string>();
  readonly connectedIds = new Set<string>();
  readonly pendingRequests = new Map<string, { timeout?: number; rejectRequest(error: Error): void }>();
  readonly monitors = new Map<string, { transactionId: string; rejectMonitor(error: Error): void }>();
  clientCount = 0;
  /** Undefined while no scan runs. */
  scanFilter: string[] | null | undefined;
  mtu = 23;
  failingCall: 'mtu' | 'discovery' | null = null;

  constructor(private readonly platform: 'ios' | 'android') {}

  createClient(): void {
    this.clientCount += 1;
  }

  async state(): Promise<string> {
    return 'PoweredOn';
  }

  async startDeviceScan(uuids: string[] | null): Promise<void> {
    this.scanFilter = uuids;
  }

  async stopDeviceScan(): Promise<void> {
    this.scanFilter = undefined;
  }

  async isDeviceConnected(id: string): Promise<boolean> {
    return this.connectedIds.has(id);
  }

  async connectToDevice(id: string, options: { timeout?: number }): Promise<NativeDevice> {
    if (this.absentIds.has(id))
      return new Promise((_, rejectRequest) => this.pendingRequests.set(id, { ...options, rejectRequest }));
    this.connectedIds.add(id);
    return { id };
  }

  async cancelDeviceConnection(id: string): Promise<NativeDevice> {
    if (this.connectedIds.has(id)) {
      // Core Bluetooth disconnects asynchronously, and until then a request succeeds on the old connection.
      if (this.platform === 'ios') await new Promise((resolve) => setTimeout(resolve));
      this.dropConnection(id);
      return { id };
    }
    const wasPending = this.pendingRequests.has(id);
    if (wasPending) this.failRequest(id, ERROR_CODES.cancelled);
    if (this.platform === 'ios') throw createNativeError(ERROR_CODES.cancelled);
    if (!wasPending) throw createNativeError(ERROR_CODES.notConnected);
    return { id };
  }

  async requestMTUForDevice(id: string, mtu: number): Promise<NativeDevice> {
    if (this.failingCall === 'mtu') throw createNativeError(ERROR_CODES.mtuChangeFailed);
    this.mtu = mtu;
    return { id };
  }

  async readRSSIForDevice(id: string): Promise<NativeDevice> {
    return { id, rssi: -48 };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string): Promise<NativeDevice> {
    if (!this.connectedIds.has(id)) throw createNativeError(ERROR_CODES.notConnected);
    if (this.failingCall === 'discovery') throw createNativeError(ERROR_CODES.discoveryFailed);
    return { id };
  }

  async servicesForDevice(): Promise<object[]> {
    return ['1826', '180d'].map((id) => ({ id, uuid: expandUuid(id) }));
  }

  async characteristicsForService(serviceId: string): Promise<object[]> {
    return (serviceId === '1826' ? ['2acd', '2acc'] : ['2a37']).map((id) => ({ id, uuid: expandUuid(id) }));
  }

  async readCharacteristic(): Promise<object> {
    return { value: 'DAIAAA==' };
  }

  monitorCharacteristic(characteristicId: string, transactionId: string): Promise<void> {
    return new Promise((_, rejectMonitor) => this.monitors.set(characteristicId, { transactionId, rejectMonitor }));
  }

  async cancelTransaction(transactionId: string): Promise<void> {
    for (const [id, monitor] of this.monitors)
      if (monitor.transactionId === transactionId) this.failMonitor(id, ERROR_CODES.cancelled);
  }

  emitNotification(characteristicId: string, value: string): void {
    this.emitter.emit(this.ReadEvent, [null, { value }, this.monitors.get(characteristicId)?.transactionId]);
  }

  /** The event's error is null, whatever the cause. */
  emitDisconnection(id: string): void {
    this.emitter.emit(this.DisconnectionEvent, [null, { id }]);
  }

  dropConnection(id: string): void {
    this.connectedIds.delete(id);
    this.emitDisconnection(id);
    for (const characteristicId of this.monitors.keys()) this.failMonitor(characteristicId, ERROR_CODES.disconnected);
  }

  failRequest(id: string, errorCode: number): void {
    this.pendingRequests.get(id)?.rejectRequest(createNativeError(errorCode));
    this.pendingRequests.delete(id);
    this.emitDisconnection(id);
  }

  failMonitor(characteristicId: string, errorCode: number): void {
    this.monitors.get(characteristicId)?.rejectMonitor(createNativeError(errorCode));
    this.monitors.delete(characteristicId);
  }
}
