import { parseArgs } from 'node:util';

import { z } from 'zod';

import { runSimulation } from './runSimulation';

async function runSeeds(): Promise<void> {
  // The app logs each injected write failure.
  console.warn = () => undefined;
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, count: { type: 'string', default: '1' } },
  });
  const { seed: firstSeed, count } = z
    .object({ seed: z.coerce.number().int(), count: z.coerce.number().int().positive() })
    .parse(values);
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + count; seed += 1) {
    await runSimulation(seed).catch((error: Error) => {
      failureCount += 1;
      console.error(error.message);
    });
  }
  console.log(`${count - failureCount} seeds passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void runSeeds();
