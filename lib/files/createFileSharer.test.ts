import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { createFileSharer } from './createFileSharer';
import { DiskFullError } from './FileSharer';

const SHARED_FILE = { name: 'run.fit', mimeType: 'application/octet-stream' };
const HOUR_MS = 3_600_000;

let Paths, writeError, openHandleCount, sharedUris, isSheetOpen, nowMs;

/** expo-file-system on a temporary directory. Its `list`, `delete` and `open` throw for a missing path. */
class Entry {
  constructor(...segments) {
    this.uri = path.join(...segments.map((segment) => segment.uri ?? segment));
    this.name = path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
  create({ intermediates }) {
    if (intermediates) fs.mkdirSync(path.dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }
  open() {
    const descriptor = fs.openSync(this.uri, 'r+');
    openHandleCount += 1;
    return {
      writeBytes(bytes) {
        if (writeError) throw writeError;
        fs.writeSync(descriptor, bytes);
      },
      close() {
        openHandleCount -= 1;
        fs.closeSync(descriptor);
      },
    };
  }
}

async function shareAsync(uri) {
  if (isSheetOpen) throw new Error('Another share request is being processed now.');
  isSheetOpen = true;
  sharedUris.push(uri);
  await setImmediate();
  isSheetOpen = false;
}

const createSharer = () => createFileSharer({ Directory: Entry, File: Entry, Paths }, { shareAsync });
const shareText = (sharer, text) =>
  sharer.shareFile(SHARED_FILE, (writeBytes) => [...text].forEach((character) => writeBytes(Buffer.from(character))));
const listShares = () => fs.readdirSync(path.join(Paths.cache, 'shares'));

beforeEach(() => {
  Paths = { cache: fs.mkdtempSync(path.join(tmpdir(), 'stillmile-')), availableDiskSpace: 1e10 };
  [writeError, openHandleCount, sharedUris, isSheetOpen, nowMs] = [null, 0, [], false, Date.UTC(2027, 0, 5)];
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(Paths.cache, { recursive: true });
  expect(openHandleCount).toBe(0);
});

test('shares concurrent files of the same name one sheet at a time, without overwriting', async () => {
  const sharer = createSharer();
  await Promise.all([shareText(sharer, 'first'), shareText(sharer, 'second')]);
  expect(sharedUris.map((uri) => fs.readFileSync(uri, 'utf8'))).toEqual(['first', 'second']);
  expect(sharedUris.map((uri) => path.basename(uri))).toEqual(['run.fit', 'run.fit']);
});

test('keeps a shared file for 24 hours, then deletes it at the next share or launch', async () => {
  const sharer = createSharer();
  for (const delayHours of [0, 23, 2]) {
    nowMs += delayHours * HOUR_MS;
    await shareText(sharer, 'content');
  }
  expect(sharedUris.map(fs.existsSync)).toEqual([false, true, true]);
  nowMs += 25 * HOUR_MS;
  createSharer();
  expect(listShares()).toEqual([]);
});

test.each([
  ['Android', "Unable to write to a file handle: 'No space left on device'", 130e6, true],
  ['iOS', 'Die Datei konnte nicht gesichert werden.', 4096, true],
  ['a disk with free space', 'I/O error', 1e10, false],
])('classifies a failed write on %s and deletes the partial file', async (_, message, freeByteCount, isDiskFull) => {
  const error = await createSharer()
    .shareFile(SHARED_FILE, (writeBytes) => {
      writeBytes(Uint8Array.of(1));
      [writeError, Paths.availableDiskSpace] = [new Error(message), freeByteCount];
      writeBytes(Uint8Array.of(2));
    })
    .catch((reason) => reason);
  expect(error instanceof DiskFullError).toBe(isDiskFull);
  expect(error.cause ?? error).toBe(writeError);
  expect([listShares(), sharedUris]).toEqual([[], []]);
});

test('passes on an error of writeContent, even when disk space is low', async () => {
  Paths.availableDiskSpace = 0;
  await expect(createSharer().shareFile(SHARED_FILE, () => Promise.reject(new Error('aborted')))).rejects.toThrow(
    'aborted',
  );
  expect([listShares(), sharedUris]).toEqual([[], []]);
});
