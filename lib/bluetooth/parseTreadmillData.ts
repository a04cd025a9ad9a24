import type { TreadmillReading } from './types';

export interface TreadmillPacket {
  reading: TreadmillReading;
  /** True for every notification of a split record but the last. */
  hasMoreData: boolean;
}

interface FieldLayout {
  flagBit: number;
  byteCount: number;
  /** The leading value of the field, where the app uses it. */
  value?: { key: keyof TreadmillReading; byteCount: number; decode: (raw: number) => number | null };
}

const FLAGS_BYTE_COUNT = 2;
const MORE_DATA_FLAG = 1;
const PACE_FLAG_BITS = [5, 6];
/** Also covers the "not available" value 0x7FFF. */
const MAX_INCLINE_PCT = 40;

function decodeIncline(raw: number): number | null {
  const inclinePct = ((raw << 16) >> 16) / 10;
  return Math.abs(inclinePct) > MAX_INCLINE_PCT ? null : inclinePct;
}

const FIELD_LAYOUTS: readonly FieldLayout[] = [
  {
    flagBit: 0,
    byteCount: 2,
    value: { key: 'speedMps', byteCount: 2, decode: (raw) => (raw === 0xffff ? null : raw / 360) },
  },
  { flagBit: 1, byteCount: 2 }, // Average speed
  { flagBit: 2, byteCount: 3, value: { key: 'distanceM', byteCount: 3, decode: (raw) => raw } },
  { flagBit: 3, byteCount: 4, value: { key: 'inclinePct', byteCount: 2, decode: decodeIncline } },
  { flagBit: 4, byteCount: 4 }, // Elevation gain
  { flagBit: 5, byteCount: 1 }, // Instantaneous pace
  { flagBit: 6, byteCount: 1 }, // Average pace
  { flagBit: 7, byteCount: 5, value: { key: 'kcal', byteCount: 2, decode: (raw) => (raw === 0xffff ? null : raw) } },
  {
    flagBit: 8,
    byteCount: 1,
    value: { key: 'hr', byteCount: 1, decode: (raw) => (raw === 0 || raw === 0xff ? null : raw) },
  },
  { flagBit: 9, byteCount: 1 }, // Metabolic equivalent
  { flagBit: 10, byteCount: 2, value: { key: 'elapsedSec', byteCount: 2, decode: (raw) => raw } },
  { flagBit: 11, byteCount: 2 }, // Remaining time
  { flagBit: 12, byteCount: 4 }, // Belt force and power
];

/** Decodes Treadmill Data (0x2ACD). A truncated packet gives its complete values; trailing bytes are ignored. */
export function parseTreadmillData(bytes: Uint8Array): TreadmillPacket {
  const reading: TreadmillReading = {};
  if (bytes.length < FLAGS_BYTE_COUNT) return { reading, hasMoreData: true };
  const flags = bytes[0] | (bytes[1] << 8);
  // Flag bit 0 (More Data) is inverted: speed is present when it is 0.
  const fields = FIELD_LAYOUTS.filter(({ flagBit }) => (flags ^ MORE_DATA_FLAG) & (1 << flagBit));
  // Pace is uint8 in the GATT XML and uint16 in the specification supplement. The packet length tells which.
  const paceCount = fields.filter(({ flagBit }) => PACE_FLAG_BITS.includes(flagBit)).length;
  const hasWidePace =
    bytes.length === fields.reduce((sum, field) => sum + field.byteCount, FLAGS_BYTE_COUNT + paceCount);

  let byteOffset = FLAGS_BYTE_COUNT;
  for (const { flagBit, byteCount, value } of fields) {
    if (value && byteOffset + value.byteCount <= bytes.length) {
      let raw = 0;
      for (let index = value.byteCount - 1; index >= 0; index -= 1) raw = (raw << 8) | bytes[byteOffset + index];
      reading[value.key] = value.decode(raw);
    }
    byteOffset += hasWidePace && PACE_FLAG_BITS.includes(flagBit) ? 2 : byteCount;
  }
  return { reading, hasMoreData: (flags & MORE_DATA_FLAG) !== 0 };
}
