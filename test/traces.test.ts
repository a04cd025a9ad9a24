import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { replayTrace } from '@/dev/replay/replayTrace';
import { parseTrace } from '@/dev/trace/parseTrace';

const TRACE_DIRECTORY = join(__dirname, 'traces');

expect.extend({
  toBeInRange: (actual, min, max) => ({
    pass: typeof actual === 'number' && actual >= min && actual <= max,
    message: () => `expected a number in [${min}, ${max}], got ${actual}`,
  }),
});

/** In a trace's `expected`, `[min, max]` is a range. */
function reviveRange(_, value) {
  return Array.isArray(value) && typeof value[0] === 'number' ? expect.toBeInRange(...value) : value;
}

test.each(readdirSync(TRACE_DIRECTORY).filter((name) => name.endsWith('.json')))('replays %s', async (fileName) => {
  const text = new TextDecoder().decode(readFileSync(join(TRACE_DIRECTORY, fileName)));
  const result = await replayTrace(parseTrace(text));
  expect({
    ...result,
    lapCount: result.laps.length,
    gapSampleCount: result.samples.filter(({ gap }) => gap).length,
  }).toMatchObject(JSON.parse(text, reviveRange).expected);
});
