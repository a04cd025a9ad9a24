import type { Unsubscribe } from '@/lib/services/types';

export type BluetoothState = 'unknown' | 'unsupported' | 'unauthorized' | 'poweredOff' | 'poweredOn';

/** `locationOff`: Android 11 and older scan only while Location is on. */
export type ScanFailure = 'locationOff' | 'failed';

export interface Advertisement {
  deviceId: string;
  name: string | null;
  rssi: number | null;
  serviceIds: string[];
}

/** A connected device whose services have been discovered. Ids are 16-bit lower-case hex. */
export interface BleConnection {
  characteristicIds: string[];
  readCharacteristic(characteristicId: string): Promise<Uint8Array>;
  /** Notifications end with the connection. With `isRequired`, a failure of the notifications is a drop. */
  monitorCharacteristic(characteristicId: string, onPacket: (bytes: Uint8Array) => void, isRequired: boolean): void;
}

/** Has no write method, so the app cannot control a treadmill. */
export interface BleTransport {
  /** Prompts if the runner has not answered yet. A refusal is reported as the state `unauthorized`. */
  requestPermission(): Promise<void>;
  /** Emits the current state, then each change. On iOS the first call raises the permission prompt. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** With `serviceIds` null, reports every device. Stop one scan before starting another. */
  startScan(
    serviceIds: string[] | null,
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /**
   * Stays pending while the device is out of range on iOS, and rejects on Android.
   * `onDrop` is called at most once, and not after a rejection or `disconnectDevice`.
   */
  connectDevice(deviceId: string, onDrop: () => void): Promise<BleConnection>;
  /** Ends the connection, or the pending request. */
  disconnectDevice(deviceId: string): void;
  /** The signal strength in dBm of a connected device, which no longer advertises. */
  readRssi(deviceId: string): Promise<number | null>;
}
