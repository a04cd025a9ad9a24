import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import {
  findSyntaxErrorLines,
  listNativeDeclarations,
  listTypeScriptDeclarations,
  type NativeLanguage,
} from './parseSources';

export const MODULE_NAMES = ['external-display', 'live-status', 'store-billing'];

const ATTRIBUTES_PATH = 'modules/live-status/ios/WorkoutAttributes.swift';

interface NativeSource {
  path: string;
  language: NativeLanguage;
  text: string;
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

function listCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].map((match) => match[1]);
  assert.notEqual(captures.length, 0, `pattern ${pattern} has no match`);
  return captures;
}

export function readNativeSources(...directories: string[]): NativeSource[] {
  return directories
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((path) => join(directory, path)),
    )
    .filter((path) => /\.(swift|kt)$/.test(path))
    .map((path) => ({ path, language: path.endsWith('.kt') ? 'kotlin' : 'swift', text: readText(path) }));
}

export function checkSyntax(): void {
  const errorLocations = readNativeSources('modules', 'targets').flatMap(({ path, language, text }) =>
    findSyntaxErrorLines(language, text).map((line) => `${path}:${line}`),
  );
  assert.deepEqual(errorLocations, []);
}

export function checkDeclarations(): void {
  for (const moduleName of MODULE_NAMES) {
    const expected = listTypeScriptDeclarations(readText('modules', moduleName, 'index.ts'));
    for (const platform of ['ios', 'android']) {
      const directory = join('modules', moduleName, platform);
      const actual = readNativeSources(directory).flatMap(({ language, text }) =>
        listNativeDeclarations(language, text),
      );
      assert.deepEqual({ [directory]: actual }, { [directory]: expected });
    }
  }
}

export function checkActivityAttributes(): void {
  assert.equal(readText('targets/live-status/WorkoutAttributes.swift'), readText(ATTRIBUTES_PATH));
}

/** The content crosses the bridge as JSON, so no compiler checks its field names. */
export function checkContentFields(): void {
  const declaredFields = listCaptures(readText('lib/live-status/LiveStatus.ts'), /^ {2}(\w+): /gm);
  const swiftFields = listCaptures(readText(ATTRIBUTES_PATH).split('struct ContentState')[1], /let (\w+):/g);
  const kotlinText = readNativeSources('modules/live-status/android')
    .map(({ text }) => text)
    .join();
  const kotlinFields = listCaptures(kotlinText, /content\.\w+\("(\w+)"\)/g);
  assert.deepEqual([...new Set([...swiftFields, ...kotlinFields])].sort(), declaredFields.sort());
}

export function checkDeepLinks(): void {
  const routeNames = readdirSync('app', { recursive: true, encoding: 'utf8' }).map((path) => basename(path, '.tsx'));
  const nativeText = readNativeSources('modules', 'targets')
    .map(({ text }) => text)
    .join();
  for (const routeName of listCaptures(nativeText, /"stillmile:\/\/(.*?)"/g)) {
    assert.ok(routeNames.includes(routeName), `stillmile://${routeName} has no route in app/`);
  }
}
