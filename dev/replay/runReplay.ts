import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { encodeFitFile } from '@/lib/fit/encodeFitFile';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';

import { formatSummary } from './formatSummary';
import { replayTrace } from './replayTrace';
import { assertTraceSize, parseTrace, type TraceEvent } from '../trace/parseTrace';

const USAGE = `Usage: npm run --silent replay -- [--json] [--fit DIRECTORY] FILE...

Runs each trace FILE through the app's connection code, parsers, recorder and a fresh database.

  --json           Print one JSON line a file: workout, laps, samples and readings
  --fit DIRECTORY  Also write DIRECTORY/NAME.fit for each NAME.json that starts a workout
  -h, --help       Print this text

Example: npm run replay -- test/traces/drop-and-pause.json`;

const OPTIONS = { json: { type: 'boolean' }, fit: { type: 'string' }, help: { type: 'boolean', short: 'h' } } as const;
const EXIT_CODES = { success: 0, fileError: 1, usageError: 2 };

function readTrace(path: string): TraceEvent[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error('no such file');
  if (stats.isDirectory()) throw new Error('is a directory; pass the trace files in it');
  assertTraceSize(stats.size);
  return parseTrace(new TextDecoder().decode(readFileSync(path)));
}

/** Returns the exit code. A file that fails does not stop the ones after it. */
export async function runReplay(args: string[], output: Pick<Console, 'log' | 'error'>): Promise<number> {
  let command;
  try {
    command = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    if (!command.values.help && command.positionals.length === 0) throw new Error('At least one FILE is required');
  } catch (error) {
    output.error(`${(error as Error).message}\n\n${USAGE}`);
    return EXIT_CODES.usageError;
  }
  const { json: isJson, fit: fitDirectory, help: isHelp } = command.values;
  if (isHelp) {
    output.log(USAGE);
    return EXIT_CODES.success;
  }
  const fitPaths = new Set<string>();
  let exitCode = EXIT_CODES.success;
  for (const path of command.positionals) {
    try {
      const result = await replayTrace(readTrace(path));
      output.log(isJson ? JSON.stringify(result) : formatSummary(path, result));
      if (fitDirectory === undefined) continue;
      if (!result.workout) {
        output.error(`${path}: no FIT file was written, because the trace has no start event`);
        continue;
      }
      const fitPath = join(fitDirectory, `${parse(path).name}.fit`);
      if (fitPaths.has(fitPath)) throw new Error(`${fitPath} was already written for another FILE of the same name`);
      fitPaths.add(fitPath);
      mkdirSync(fitDirectory, { recursive: true });
      writeFileSync(fitPath, encodeFitFile(deriveWorkoutData(result.workout, result.samples)));
    } catch (error) {
      output.error(`${path}: ${(error as Error).message}`);
      exitCode = EXIT_CODES.fileError;
    }
  }
  return exitCode;
}
