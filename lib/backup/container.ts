import { deflateSync, inflateSync, strFromU8, strToU8, ZipPassThrough } from 'fflate';

import { runWithProgress, type TaskOptions } from '@/lib/async/runWithProgress';
import type { PickedFile } from '@/lib/files/FilePicker';
import type { WriteBytes } from '@/lib/files/FileSharer';

import { BackupError } from './BackupError';

// A signature line, frames of deflated JSON, and a CRC-32 of all that. docs/storage.md has the layout.
const SIGNATURE = 'Stillmile backup ';
const FORMAT_VERSION = 1;
const MAX_SIGNATURE_LINE_BYTE_COUNT = 32;
const FRAME_HEADER_BYTE_COUNT = 8;
const CHECKSUM_BYTE_COUNT = 4;
const CHUNK_BYTE_COUNT = 128 * 1024;

export const BACKUP_LIMITS = {
  fileByteCount: 200e6,
  frameCount: 100_000,
  frameJsonByteCount: 128e6,
  totalJsonByteCount: 4e9,
};

export interface Frame {
  byteOffset: number;
  byteCount: number;
  jsonByteCount: number;
}

function assertWithinLimit(name: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value > BACKUP_LIMITS[name])
    throw new BackupError('tooLarge', `${name} must be at most ${BACKUP_LIMITS[name]}, got ${value}`);
}

/** The writer and the reader both pass each frame through it, so that they apply the same limits. */
function createFrameCounter(): (jsonByteCount: number) => void {
  let frameCount = 0;
  let totalJsonByteCount = 0;
  return (jsonByteCount) => {
    assertWithinLimit('frameCount', (frameCount += 1));
    assertWithinLimit('frameJsonByteCount', jsonByteCount);
    assertWithinLimit('totalJsonByteCount', (totalJsonByteCount += jsonByteCount));
  };
}

/** fflate exposes its streaming CRC-32 only as a ZIP entry's `crc`. */
function createChecksum(): { addBytes: WriteBytes; finishChecksum(): number } {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  return {
    addBytes: (bytes) => entry.push(bytes),
    finishChecksum() {
      entry.push(new Uint8Array(), true);
      return entry.crc >>> 0;
    },
  };
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8, value >>> 16, value >>> 24);
}

function decodeUint32(bytes: Uint8Array, byteOffset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(byteOffset, true);
}

/** ASCII can be read back without TextDecoder, which on Hermes is a slow polyfill. */
function encodeAsciiJson(value: unknown): Uint8Array {
  const escapeCodeUnit = (codeUnit: string): string => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return strToU8(JSON.stringify(value).replace(/[\u0080-\uffff]/g, escapeCodeUnit));
}

export async function writeContainer(
  writeBytes: WriteBytes,
  writeFrames: (writeFrame: (value: unknown) => void) => Promise<void>,
): Promise<void> {
  const checksum = createChecksum();
  const countFrame = createFrameCounter();
  let fileByteCount = CHECKSUM_BYTE_COUNT;
  function appendBytes(bytes: Uint8Array): void {
    assertWithinLimit('fileByteCount', (fileByteCount += bytes.length));
    checksum.addBytes(bytes);
    writeBytes(bytes);
  }
  appendBytes(strToU8(`${SIGNATURE}${FORMAT_VERSION}\n`));
  await writeFrames((value) => {
    const json = encodeAsciiJson(value);
    countFrame(json.length);
    const payload = deflateSync(json, { level: 1 });
    [encodeUint32(payload.length), encodeUint32(json.length), payload].forEach(appendBytes);
  });
  writeBytes(encodeUint32(checksum.finishChecksum()));
}

/** Returns the offset of the first frame. */
async function verifySignature(file: PickedFile): Promise<number> {
  if (file.byteCount === 0) throw new BackupError('empty', 'The file has 0 bytes');
  const text = strFromU8(await file.readBytes(0, MAX_SIGNATURE_LINE_BYTE_COUNT), true);
  if (!text.startsWith(SIGNATURE))
    throw new BackupError(text.startsWith('PK') ? 'zip' : 'foreign', `The file does not start with "${SIGNATURE}"`);
  const versionLine = /^[1-9]\d*\n/.exec(text.slice(SIGNATURE.length))?.[0];
  if (!versionLine) throw new BackupError('damaged', 'The signature has no format version');
  const version = Number(versionLine);
  if (version > FORMAT_VERSION)
    throw new BackupError('newer', `The format version must be at most ${FORMAT_VERSION}, got ${version}`);
  return SIGNATURE.length + versionLine.length;
}

async function verifyChecksum(file: PickedFile, endOffset: number, options: TaskOptions): Promise<void> {
  const checksum = createChecksum();
  const offsets = Array.from(
    { length: Math.ceil(endOffset / CHUNK_BYTE_COUNT) },
    (_, index) => index * CHUNK_BYTE_COUNT,
  );
  await runWithProgress(offsets, options, async (byteOffset) =>
    checksum.addBytes(await file.readBytes(byteOffset, Math.min(CHUNK_BYTE_COUNT, endOffset - byteOffset))),
  );
  const expected = decodeUint32(await file.readBytes(endOffset, CHECKSUM_BYTE_COUNT), 0);
  const actual = checksum.finishChecksum();
  if (actual !== expected) throw new BackupError('damaged', `Expected CRC-32 ${expected}, got ${actual}`);
}

/** Checks the signature, the limits and the checksum without decompressing anything, and locates the frames. */
export async function verifyContainer(file: PickedFile, options: TaskOptions): Promise<Frame[]> {
  let byteOffset = await verifySignature(file);
  assertWithinLimit('fileByteCount', file.byteCount);
  const endOffset = file.byteCount - CHECKSUM_BYTE_COUNT;
  await verifyChecksum(file, endOffset, options);
  const countFrame = createFrameCounter();
  const frames: Frame[] = [];
  while (byteOffset + FRAME_HEADER_BYTE_COUNT < endOffset) {
    const header = await file.readBytes(byteOffset, FRAME_HEADER_BYTE_COUNT);
    const [byteCount, jsonByteCount] = [decodeUint32(header, 0), decodeUint32(header, 4)];
    countFrame(jsonByteCount);
    frames.push({ byteOffset: byteOffset + FRAME_HEADER_BYTE_COUNT, byteCount, jsonByteCount });
    byteOffset += FRAME_HEADER_BYTE_COUNT + byteCount;
  }
  if (frames.length === 0 || byteOffset !== endOffset)
    throw new BackupError(
      'damaged',
      `Expected frames up to offset ${endOffset}, got ${frames.length} up to ${byteOffset}`,
    );
  return frames;
}

export async function readFrame<Value>(
  file: PickedFile,
  { byteOffset, byteCount, jsonByteCount }: Frame,
  decodeValue: (json: unknown) => Value,
): Promise<Value> {
  const payload = await file.readBytes(byteOffset, byteCount);
  try {
    // fflate never grows `out`, so a frame cannot take more memory than it declares.
    return decodeValue(JSON.parse(strFromU8(inflateSync(payload, { out: new Uint8Array(jsonByteCount) }), true)));
  } catch (cause) {
    throw new BackupError('damaged', `The frame at offset ${byteOffset} is invalid`, { cause });
  }
}
