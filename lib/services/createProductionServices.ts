import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import * as BlePlx from 'react-native-ble-plx';

import { createStoreBillingService } from '@/lib/billing/createStoreBillingService';
import { createBlePlxTransport } from '@/lib/bluetooth/createBlePlxTransport';
import { createHealthExporter } from '@/lib/export/health/createHealthExporter';
import { createFilePicker } from '@/lib/files/createFilePicker';
import { createFileSharer } from '@/lib/files/createFileSharer';
import { createNativeLiveStatus } from '@/lib/live-status/createNativeLiveStatus';
import externalDisplayModule from '@/modules/external-display';
import liveStatusModule from '@/modules/live-status';
import storeBillingModule from '@/modules/store-billing';

import { createExternalDisplay } from './createExternalDisplay';
import { createNativeClock } from './createNativeClock';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createSystemService } from './createSystemService';
import type { Services } from './Services';

export function createProductionServices(): Services {
  const network = createNetworkMonitor(NetInfo);
  return {
    billing: createStoreBillingService(storeBillingModule, network),
    bluetooth: createBlePlxTransport(BlePlx, { AppState, PermissionsAndroid, Platform }),
    clock: createNativeClock(liveStatusModule),
    externalDisplay: createExternalDisplay(externalDisplayModule),
    filePicker: createFilePicker(DocumentPicker, FileSystem),
    files: createFileSharer(FileSystem, Sharing),
    health: createHealthExporter(),
    keyValueStore: AsyncStorage,
    liveStatus: createNativeLiveStatus(liveStatusModule, Platform, PermissionsAndroid),
    network,
    // The default directory is the one that is kept out of cloud backups.
    openDatabase: () => openDatabaseAsync('stillmile.db'),
    // A SocialUploader here enables connecting, uploading and auto-sync for its service.
    social: null,
    system: createSystemService(),
  };
}
