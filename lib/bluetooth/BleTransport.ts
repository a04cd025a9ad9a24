import type { Unsubscribe } from '@/lib/services/types';

export type BluetoothState = 'unknown' | 'unsupported' | 'unauthorized' | 'poweredOff' | 'poweredOn';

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
  /** Notifications end with the connection. */
  monitorCharacteristic(characteristicId: string, onPacket: (bytes: Uint8Array) => void): void;
}

/** Has no write method, so the app cannot control a treadmill. */
export interface BleTransport {
  /** Prompts if the runner has not answered yet. */
  requestPermission(): Promise<boolean>;
  /** Emits the current state, then each change. On iOS the first call raises the permission prompt. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** With `serviceIds` null, reports every device. */
  startScan(
    serviceIds: string[] | null,
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /**
   * Stays pending while the device is out of range on iOS, and rejects on Android.
   * `onDrop` is called at most once, and not after a rejection or `disconnectDevice`.
   */
  connectDevice(deviceId: string, onDrop: () => void): Promise<BleConnection>;
  /** Ends the connection, or the pending request. */
  disconnectDevice(deviceId: string): void;
}
