import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';
import { assertFitMatchesWorkout } from '@/test/assertFitMatchesWorkout';

import { runReplay } from './runReplay';

const TRACE_PATH = path.join(__dirname, '../../test/traces/drop-and-pause.json');

let directory;
beforeEach(() => {
  directory = fs.mkdtempSync(path.join(tmpdir(), 'stillmile-'));
});
afterEach(() => fs.rmSync(directory, { recursive: true }));

async function runCommand(...args) {
  const [stdout, stderr] = [[], []];
  const exitCode = await runReplay(args, { log: (text) => stdout.push(text), error: (text) => stderr.push(text) });
  return { exitCode, stdout: stdout.join('\n'), stderr: stderr.join('\n') };
}

function writeTrace(content) {
  const tracePath = path.join(directory, 'trace.json');
  fs.writeFileSync(tracePath, typeof content === 'string' ? content : JSON.stringify({ events: content }));
  return tracePath;
}

test('prints a summary', async () => {
  const { exitCode, stdout } = await runCommand(TRACE_PATH);
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/Time +1:00\n +Distance +0\.180 km/);
});

test('prints JSON and writes the matching FIT file into a new directory', async () => {
  const { stdout } = await runCommand('--json', '--fit', path.join(directory, 'out'), TRACE_PATH);
  const { workout, samples } = JSON.parse(stdout);
  await assertFitMatchesWorkout(
    fs.readFileSync(path.join(directory, 'out/drop-and-pause.fit')),
    deriveWorkoutData(workout, samples),
  );
});

test('refuses to write two traces to one FIT path', async () => {
  expect(await runCommand('--fit', directory, TRACE_PATH, TRACE_PATH)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('was already written'),
  });
});

test.each([[[]], [['--csv', TRACE_PATH]], [['--fit']]])('prints the usage for the arguments %j', async (args) => {
  expect(await runCommand(...args)).toMatchObject({
    exitCode: 2,
    stdout: '',
    stderr: expect.stringContaining('Usage:'),
  });
});

test.each([
  ['invalid JSON', '{"events": ['],
  ['events: Invalid input: expected array', '{}'],
  ['events.0.hex: must be pairs', [{ tMs: 0, type: 'packet', device: 'hr', characteristic: '2a37', hex: '0g' }]],
  ['events.1.tMs: must be at least 5, got 4', [5, 4].map((tMs) => ({ tMs, type: 'lap' }))],
  ['events.0.tMs: must be at most', [{ tMs: 1e12, type: 'start' }]],
  ['events.1.type: finish follows a kill', ['kill', 'finish'].map((type) => ({ tMs: 0, type }))],
])('reports "%s" with the path, and continues with the next file', async (cause, content) => {
  const tracePath = writeTrace(content);
  const { exitCode, stdout, stderr } = await runCommand(tracePath, TRACE_PATH);
  expect(exitCode).toBe(1);
  expect(stderr).toContain(`${tracePath}: ${cause}`);
  expect(stdout).toContain(TRACE_PATH);
});

test('names a missing file, a directory and a file that is too large', async () => {
  const largePath = writeTrace('');
  fs.truncateSync(largePath, 101e6);
  const { exitCode, stderr } = await runCommand('missing.json', directory, largePath);
  expect(exitCode).toBe(1);
  expect(stderr.split('\n')).toEqual([
    'missing.json: no such file',
    `${directory}: is a directory; pass the trace files in it`,
    `${largePath}: file size must be at most 100 MB, got 101 MB`,
  ]);
});
