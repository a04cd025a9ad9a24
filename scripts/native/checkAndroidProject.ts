import assert from 'node:assert/strict';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { readText } from './checkSources';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const APP_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION maxSdkVersion=30',
  'ACCESS_FINE_LOCATION maxSdkVersion=30',
  'ACCESS_WIFI_STATE node=remove',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN usesPermissionFlags=neverForLocation targetApi=31',
  'INTERNET',
  'READ_EXTERNAL_STORAGE node=remove',
  'SYSTEM_ALERT_WINDOW node=remove',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE node=remove',
  'health.WRITE_ACTIVE_CALORIES_BURNED',
  'health.WRITE_DISTANCE',
  'health.WRITE_EXERCISE',
  'health.WRITE_HEART_RATE',
];

const SERVICE_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'POST_NOTIFICATIONS',
  'POST_PROMOTED_NOTIFICATIONS',
  'WAKE_LOCK',
];

/** Each permission's name followed by its other attributes, without namespaces. */
function listPermissions({ manifest }: AndroidConfig.Manifest.AndroidManifest): string[] {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])]
    .map(({ $: { 'android:name': name, ...attributes } }) =>
      [
        name.replace('android.permission.', ''),
        ...Object.entries(attributes).map(([key, value]) => `${key.split(':')[1]}=${value}`),
      ].join(' '),
    )
    .sort();
}

function readAppManifest(projectRoot: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return readAndroidManifestAsync(join(projectRoot, 'android/app/src/main/AndroidManifest.xml'));
}

export async function checkAppManifest(projectRoot: string): Promise<void> {
  const manifest = await readAppManifest(projectRoot);
  assert.deepEqual(listPermissions(manifest), APP_PERMISSIONS);
  assert.ok(AndroidConfig.Scheme.hasScheme('stillmile', manifest), 'no intent filter has the scheme stillmile');
  assert.match(JSON.stringify(getMainActivityOrThrow(manifest)), /androidx\.health\.ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.match(JSON.stringify(getMainApplicationOrThrow(manifest)), /android\.intent\.action\.VIEW_PERMISSION_USAGE/);
  assert.match(readText(projectRoot, 'android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  assert.match(readText(projectRoot, 'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
}

/** Gradle merges this manifest into the app's. */
export async function checkServiceManifest(): Promise<void> {
  const manifest = await readAndroidManifestAsync('modules/live-status/android/src/main/AndroidManifest.xml');
  assert.deepEqual(listPermissions(manifest), SERVICE_PERMISSIONS);
  assert.deepEqual(
    { ...manifest.manifest.application?.[0].service?.[0].$ },
    {
      'android:name': 'expo.modules.livestatus.RecordingService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'connectedDevice',
    },
  );
}

export async function checkBackupRules(projectRoot: string): Promise<void> {
  const attributes = getMainApplicationOrThrow(await readAppManifest(projectRoot)).$;
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(attributes['android:fullBackupContent'], '@xml/full_backup_content');
  const readResource = (path: string): string => readText(projectRoot, 'android/app/src/main/res', path);
  // expo-sqlite stores its databases in the domain "file".
  assert.match(
    readResource('xml/data_extraction_rules.xml'),
    /<cloud-backup>.*<exclude domain="file" path="\.".*<\/cloud-backup>/s,
  );
  assert.match(
    readResource('xml-v28/full_backup_content.xml'),
    /"file" path="\." requireFlags="deviceToDeviceTransfer"/,
  );
  assert.match(readResource('xml/full_backup_content.xml'), /<exclude domain="file" path="\."/);
}
