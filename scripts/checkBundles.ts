import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function readBundleSources(platform: string): string[] {
  const directory = join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  assert.ok(sources.includes('/index.ts'), `The ${platform} source map must list /index.ts`);
  const standIns = sources.filter((source) => /^\/(dev|test|bench)\/|\.test\.tsx?$/.test(source));
  assert.deepEqual(standIns, [], `The ${platform} bundle holds development sources: ${standIns.join(', ')}`);
  console.log(`${platform}: ${sources.length} sources, none from dev/, test/ or bench/`);
}
