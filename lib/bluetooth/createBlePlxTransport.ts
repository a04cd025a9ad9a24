import type { AppState, Permission, PermissionsAndroid, Platform } from 'react-native';
import type * as BlePlx from 'react-native-ble-plx';

import { createTaskQueue } from '@/lib/async/createTaskQueue';

import { BlePlxConnection } from './BlePlxConnection';
import type { Advertisement, BleTransport, BluetoothState } from './BleTransport';
import { expandUuid, shortenUuid } from './gatt';

type BlePlxLibrary = Pick<typeof BlePlx, 'BleManager' | 'BleErrorCode' | 'ScanMode'>;

export interface BlePlatform {
  AppState: Pick<typeof AppState, 'addEventListener'>;
  PermissionsAndroid: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>;
  Platform: Pick<typeof Platform, 'OS' | 'Version'>;
}

const ANDROID_12_API_LEVEL = 31;
/** On Android a request blocks every other request and the scan until it ends, by default after about 30 s. */
const ANDROID_CONNECT_TIMEOUT_MS = 8000;
/** Core Bluetooth's value for an unavailable reading. */
const UNAVAILABLE_RSSI = 127;

const STATES: Record<`${BlePlx.State}`, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'poweredOff',
  PoweredOn: 'poweredOn',
};

/** iOS needs none: it prompts when the manager is created, and reports a refusal as a state. */
function listPermissions({ OS, Version }: BlePlatform['Platform']): Permission[] {
  if (OS !== 'android') return [];
  return Number(Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

function getRssi({ rssi }: BlePlx.Device): number | null {
  return rssi === UNAVAILABLE_RSSI ? null : rssi;
}

function createAdvertisement(device: BlePlx.Device): Advertisement {
  return {
    deviceId: device.id,
    // `localName` is what the device advertises now; `name` may come from the system's cache.
    name: device.localName?.trim() || device.name?.trim() || null,
    rssi: getRssi(device),
    serviceIds: [...(device.serviceUUIDs ?? []), ...Object.keys(device.serviceData ?? {})].map(shortenUuid),
  };
}

export function createBlePlxTransport(library: BlePlxLibrary, platform: BlePlatform): BleTransport {
  const permissions = listPermissions(platform.Platform);
  const permissionListeners = new Set<() => Promise<void>>();
  const connections = new Map<string, BlePlxConnection>();
  const enqueueRequest = createTaskQueue();
  const enqueueStateUpdate = createTaskQueue();
  let manager: BlePlx.BleManager | undefined;
  // Lazy, because creating the manager raises the permission prompt on iOS.
  const getManager = (): BlePlx.BleManager => (manager ??= new library.BleManager());

  async function checkPermissions(): Promise<boolean> {
    const results = await Promise.all(permissions.map((permission) => platform.PermissionsAndroid.check(permission)));
    return results.every(Boolean);
  }

  function requestConnection(connection: BlePlxConnection): Promise<void> {
    if (platform.Platform.OS !== 'android') return connection.requestConnection();
    // The library's timeout includes the wait in its native queue, where an absent device would starve the other.
    return enqueueRequest(() => connection.requestConnection(ANDROID_CONNECT_TIMEOUT_MS));
  }

  return {
    async requestPermission() {
      if (await checkPermissions()) return;
      await platform.PermissionsAndroid.requestMultiple(permissions);
      for (const listener of permissionListeners) await listener();
    },

    subscribeToState(listener) {
      let adapterState: BluetoothState = 'unknown';
      // Android's adapter state ignores permissions, which may change in the system settings with no event.
      const emitState = (): Promise<void> =>
        enqueueStateUpdate(async () => {
          const isGranted = await checkPermissions();
          listener(isGranted || adapterState === 'unsupported' ? adapterState : 'unauthorized');
        });
      const subscriptions = [
        getManager().onStateChange((state) => {
          adapterState = STATES[state];
          void emitState();
        }, true),
        platform.AppState.addEventListener('change', () => void emitState()),
      ];
      permissionListeners.add(emitState);
      return () => {
        permissionListeners.delete(emitState);
        for (const subscription of subscriptions) subscription.remove();
      };
    },

    startScan(serviceIds, onAdvertisement, onFailure) {
      let isStopped = false;
      const handleError = ({ errorCode }: BlePlx.BleError): void => {
        if (!isStopped)
          onFailure(errorCode === library.BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'failed');
      };
      // Without duplicates iOS reports a device once, so its signal would never update.
      const options = { allowDuplicates: true, scanMode: library.ScanMode.LowLatency };
      getManager()
        .startDeviceScan(serviceIds?.map(expandUuid) ?? null, options, (error, device) => {
          if (error) handleError(error);
          else if (device) onAdvertisement(createAdvertisement(device));
        })
        .catch(handleError);
      return () => {
        isStopped = true;
        getManager()
          .stopDeviceScan()
          .catch((error) => console.warn('Failed to stop the Bluetooth scan', error));
      };
    },

    async connectDevice(deviceId, onDrop) {
      // The library cancels by device id, so an unfinished teardown would end the new connection too.
      const previousTeardown = connections.get(deviceId)?.closeConnection();
      const connection = new BlePlxConnection(getManager(), deviceId, onDrop, previousTeardown);
      connections.set(deviceId, connection);
      try {
        await previousTeardown;
        await requestConnection(connection);
        return await connection.discoverCharacteristics();
      } catch (error) {
        void connection.closeConnection();
        throw error;
      }
    },

    disconnectDevice: (deviceId) => void connections.get(deviceId)?.closeConnection(),

    readRssi: async (deviceId) => getRssi(await getManager().readRSSIForDevice(deviceId)),
  };
}
