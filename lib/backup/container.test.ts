import { crc32, inflateRawSync } from 'node:zlib';

import { zipSync } from 'fflate';

import { createBackup, launchPhone, restoreBytes } from '@/test/backupActions';

import { BackupError } from './BackupError';
import { writeContainer } from './container';

const FIRST_FRAME_OFFSET = 'Stillmile backup 1\n'.length;

let phone, backup, records;

beforeAll(async () => {
  const source = await launchPhone([1, 2]);
  await source.runtime.settings.saveState({ maxHr: 170 });
  backup = Buffer.from(await createBackup(source));
  records = [];
  for (let offset = FIRST_FRAME_OFFSET; offset < backup.length - 4; offset += 8 + backup.readUInt32LE(offset)) {
    records.push(JSON.parse(inflateRawSync(backup.subarray(offset + 8))));
  }
  phone = await launchPhone();
  phone.database.onStatement = jest.fn();
});

/** Asserts that the file is refused before any statement or key-value write. */
async function getRefusalCode(bytes) {
  const expectedStorage = new Map(phone.storage);
  const error = await restoreBytes(phone, bytes).catch((reason) => reason);
  expect(error).toBeInstanceOf(BackupError);
  expect(phone.database.onStatement).not.toHaveBeenCalled();
  expect(phone.storage).toEqual(expectedStorage);
  return error.code;
}

test('writes no setting of the installation into the manifest', () => {
  expect(Object.keys(records[0])).toEqual(['creation', 'settings', 'layouts']);
  expect(JSON.stringify(records)).not.toMatch(/autoSync|socialConnected|chosenKeys|lastBackup/);
});

test.each([
  ['an empty file', Buffer.alloc(0), 'empty'],
  ['a FIT archive', zipSync({ 'run.fit': new Uint8Array(14) }), 'zip'],
  ['a JPEG', Buffer.from('ffd8ffe000104a464946', 'hex'), 'foreign'],
  ['a later version', Buffer.from('Stillmile backup 12\nany layout'), 'newer'],
])('refuses %s', async (_, bytes, expectedCode) => {
  expect(await getRefusalCode(bytes)).toBe(expectedCode);
});

test('refuses a truncation and a flipped bit at every offset, and an appended byte', async () => {
  const codes = await Promise.all(
    [...backup].map(async (byte, offset) => [
      await getRefusalCode(backup.subarray(0, offset)),
      await getRefusalCode(Buffer.from(backup).fill(byte ^ (1 << (offset % 8)), offset, offset + 1)),
    ]),
  );
  expect(new Set(codes.slice(FIRST_FRAME_OFFSET).flat())).toEqual(new Set(['damaged']));
  expect(await getRefusalCode(Buffer.concat([backup, Buffer.of(0)]))).toBe('damaged');
});

test.each([
  ['more payload than the file holds', 0, 1e6, 'damaged'],
  ['less JSON than it inflates to', 4, 10, 'damaged'],
  ['4 GB of JSON', 4, 4e9, 'tooLarge'],
])('refuses a frame that declares %s, under a valid checksum', async (_, fieldOffset, value, expectedCode) => {
  const bytes = Buffer.from(backup);
  bytes.writeUInt32LE(value, FIRST_FRAME_OFFSET + fieldOffset);
  bytes.writeUInt32LE(crc32(bytes.subarray(0, -4)), bytes.length - 4);
  expect(await getRefusalCode(bytes)).toBe(expectedCode);
});

test.each([
  { lapDistanceM: 0 },
  { startedAt: 1e20 },
  { id: '../settings' },
  { title: null },
  { sampleColumns: [] },
  { sampleColumns: [[1], [], [], [], [], [], [0]] },
  { sampleColumns: [[0], [1], [1], [1], [1], [1], [0]] },
  { sampleColumns: [[1], ['1'], [1], [1], [1], [1], [0]] },
  { sampleColumns: [[1], [1], [1], [1e15], [1], [1], [0]] },
  { sampleColumns: [[1.5], [1], [1], [1], [1], [1], [0]] },
])('refuses a file whose last workout has %j', async (fields) => {
  const chunks = [];
  await writeContainer(
    (bytes) => chunks.push(bytes),
    async (writeFrame) => [records[0], records[1], { ...records[2], ...fields }].forEach(writeFrame),
  );
  expect(await getRefusalCode(Buffer.concat(chunks))).toBe('damaged');
});
