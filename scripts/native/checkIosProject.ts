import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { readNativeSources, readText } from './checkSources';

/** Passed to prebuild as APPLE_TEAM_ID. */
export const TEST_TEAM_ID = 'TESTTEAMID';

function readPlist(projectRoot: string, fileName: string): ReturnType<typeof plist.parse> {
  // The clone gives the parser's prototype-less objects a prototype, which deepEqual compares.
  return structuredClone(plist.parse(readText(projectRoot, 'ios/Stillmile', fileName)));
}

export function checkInfoPlist(projectRoot: string): void {
  const info = readPlist(projectRoot, 'Info.plist');
  assert.deepEqual(info.UIBackgroundModes, ['bluetooth-central']);
  assert.ok(info.NSSupportsLiveActivities, 'NSSupportsLiveActivities must be true');
  assert.ok(IOSConfig.Scheme.hasScheme('stillmile', info), 'CFBundleURLTypes lacks the scheme stillmile');
  // expo-dev-launcher removes its local network text from release builds.
  const usageKeys = Object.keys(info).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
  assert.deepEqual(usageKeys, [
    'NSBluetoothAlwaysUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
  ]);
  for (const key of usageKeys) assert.match(info[key], /^Stillmile /, `${key} has a library's default text`);

  const scenes = info.UIApplicationSceneManifest.UISceneConfigurations;
  assert.deepEqual(Object.keys(scenes), [
    'UIWindowSceneSessionRoleApplication',
    'UIWindowSceneSessionRoleExternalDisplayNonInteractive',
  ]);
  const className = scenes.UIWindowSceneSessionRoleExternalDisplayNonInteractive[0].UISceneDelegateClassName;
  assert.ok(
    readNativeSources('modules/external-display/ios').some(({ text }) => text.includes(`@objc(${className})`)),
    `no Swift class is exposed as ${className}`,
  );
}

export function checkEntitlements(projectRoot: string): void {
  assert.deepEqual(readPlist(projectRoot, 'Stillmile.entitlements'), {
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.access': [],
  });
}

export function checkPrivacyManifest(projectRoot: string): void {
  const reasons = { DiskSpace: 'E174.1', FileTimestamp: 'C617.1', SystemBootTime: '35F9.1', UserDefaults: 'CA92.1' };
  assert.deepEqual(readPlist(projectRoot, 'PrivacyInfo.xcprivacy'), {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(reasons).map(([category, reason]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    })),
  });
}

export function checkWidgetTarget(projectRoot: string): void {
  const projectText = readText(projectRoot, 'ios/Stillmile.xcodeproj/project.pbxproj');
  assert.ok(
    projectText.includes('LiveStatusWidget.appex in Embed Foundation Extensions'),
    'the app does not embed LiveStatusWidget',
  );
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const [app, widget] = ['Stillmile', 'LiveStatusWidget'].map(
    (targetName) => IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { targetName }).buildSettings,
  );
  assert.equal(widget.PRODUCT_BUNDLE_IDENTIFIER, `${app.PRODUCT_BUNDLE_IDENTIFIER}.livestatus`);
  assert.equal(widget.DEVELOPMENT_TEAM, TEST_TEAM_ID);
  for (const key of ['DEVELOPMENT_TEAM', 'IPHONEOS_DEPLOYMENT_TARGET', 'MARKETING_VERSION']) {
    assert.equal(widget[key], app[key], `${key} is ${widget[key]} in the widget and ${app[key]} in the app`);
  }
  for (const { path, text } of readNativeSources('targets/live-status')) {
    for (const [, colorName] of text.matchAll(/(?:Color\(|(?:olor|fill)Name: )"(\w+)"/g)) {
      const colorSetPath = join(projectRoot, 'targets/live-status/Assets.xcassets', `${colorName}.colorset`);
      assert.ok(existsSync(colorSetPath), `${path} uses the undefined colour ${colorName}`);
    }
  }
}
