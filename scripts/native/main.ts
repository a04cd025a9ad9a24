import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { checkAppManifest, checkBackupRules, checkServiceManifest } from './checkAndroidProject';
import {
  checkEntitlements,
  checkInfoPlist,
  checkPrivacyManifest,
  checkWidgetTarget,
  TEST_TEAM_ID,
} from './checkIosProject';
import {
  checkActivityAttributes,
  checkContentFields,
  checkDeclarations,
  checkDeepLinks,
  checkSyntax,
  MODULE_NAMES,
  readNativeSources,
} from './checkSources';

const PREBUILD_INPUTS = ['app.config.js', 'app.json', 'assets', 'lib/theme', 'package.json', 'plugins', 'targets'];

interface LinkedClasses {
  modules: { class?: string; classifier?: string }[];
}

type LinkedModule = { packageName: string; projects?: LinkedClasses[] } & LinkedClasses;

function runExpoBinary(binaryName: string, parameters: string[], cwd: string): string {
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin', binaryName), ...parameters], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      APPLE_TEAM_ID: TEST_TEAM_ID,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

function checkAutolinking(): void {
  for (const [platform, sourceDirectory] of Object.entries({ apple: 'ios', android: 'android' })) {
    const output = runExpoBinary('autolinking', ['resolve', '--platform', platform, '--json'], '.');
    const linkedModules: LinkedModule[] = JSON.parse(output).modules;
    for (const moduleName of MODULE_NAMES) {
      const linkedModule = linkedModules.find(({ packageName }) => packageName === moduleName);
      assert.ok(linkedModule, `module ${moduleName} is not linked on ${platform}`);
      const linkedClasses = (linkedModule.projects?.[0] ?? linkedModule).modules.map(
        (entry) => entry.class ?? entry.classifier,
      );
      const declaredClasses = readNativeSources(join('modules', moduleName, sourceDirectory)).flatMap(({ text }) => {
        const className = /class (\w+) ?: Module\b/.exec(text)?.[1];
        const packageName = /^package (.+)$/m.exec(text)?.[1];
        return className ? [packageName ? `${packageName}.${className}` : className] : [];
      });
      assert.deepEqual(linkedClasses, declaredClasses);
    }
  }
}

const CHECKS: ((projectRoot: string) => unknown)[] = [
  checkSyntax,
  checkDeclarations,
  checkActivityAttributes,
  checkContentFields,
  checkDeepLinks,
  checkAutolinking,
  checkAppManifest,
  checkServiceManifest,
  checkBackupRules,
  checkInfoPlist,
  checkEntitlements,
  checkPrivacyManifest,
  checkWidgetTarget,
];

async function runChecks(): Promise<void> {
  // Prebuild writes to package.json and targets/, so it runs in a copy.
  const projectRoot = mkdtempSync(join(tmpdir(), 'stillmile-prebuild-'));
  try {
    for (const path of PREBUILD_INPUTS) cpSync(path, join(projectRoot, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'), 'junction');
    runExpoBinary('cli', ['prebuild', '--no-install'], projectRoot);
    for (const runCheck of CHECKS) {
      try {
        await runCheck(projectRoot);
        console.log(`PASS ${runCheck.name}`);
      } catch (error) {
        console.error(`FAIL ${runCheck.name}\n${error}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

void runChecks();
