import fc from 'fast-check';

import { decodeHex } from '@/dev/trace/parseTrace';

import { parseHeartRate } from './parseHeartRate';
import { parseMachineFeatures } from './parseMachineFeatures';
import { parseTreadmillData } from './parseTreadmillData';

const decodeFields = (fields: string) => decodeHex(fields.replaceAll(' ', ''));

const FULL_READING = { speedMps: 3, distanceM: 70_000, inclinePct: 2.5, kcal: 300, hr: 143, elapsedSec: 600 };

test.each([
  ['speed alone', '0000 3804', { speedMps: 3 }],
  [
    'every field, uint8 pace',
    'fe1f 3804 1111 701101 19001111 11111111 11 11 2c01111111 8f 11 5802 1111 11111111',
    FULL_READING,
  ],
  [
    'every field, uint16 pace',
    'fe1f 3804 1111 701101 19001111 11111111 1111 1111 2c01111111 8f 11 5802 1111 11111111',
    FULL_READING,
  ],
  ['a decline', '0800 3804 e2ff0000', { speedMps: 3, inclinePct: -3 }],
  ['an incline beyond 40%', '0800 3804 91010000', { speedMps: 3, inclinePct: null }],
  ['not-available values', '8801 3804 ff7fff7f ffffffffff 00', { speedMps: 3, inclinePct: null, kcal: null, hr: null }],
  ['a packet truncated after total energy', '8005 3804 2c0111', { speedMps: 3, kcal: 300 }],
  ['a packet truncated inside distance', '0400 3804 7011', { speedMps: 3 }],
  ['a reserved flag with trailing bytes', '0420 3804 0a0000 111111', { speedMps: 3, distanceM: 10 }],
])('parseTreadmillData decodes %s', (_, fields, reading) => {
  expect(parseTreadmillData(decodeFields(fields))).toEqual({ reading, hasMoreData: false });
});

test('parseTreadmillData reads no speed from a More Data fragment', () => {
  expect(parseTreadmillData(decodeFields('0700 1111 0a0000'))).toEqual({
    reading: { distanceM: 10 },
    hasMoreData: true,
  });
});

test.each([
  ['00 8f', 143],
  ['01 8f00', 143],
  ['1e 8f 1111 1111', 143],
  ['04 8f', null],
  ['00 00', null],
  ['01 0004', null],
  ['01 8f', undefined],
])('parseHeartRate decodes %s as %s', (fields, expected) => {
  expect(parseHeartRate(decodeFields(fields))).toBe(expected);
});

test.each([
  ['0c020000 00000000', ['speed', 'distance', 'incline', 'energy']],
  ['08000000', ['speed', 'incline']],
  ['f3fdffff ffffffff', ['speed']],
  ['0c02', []],
])('parseMachineFeatures decodes %s as %j', (fields, expected) => {
  expect(parseMachineFeatures(decodeFields(fields))).toEqual(expected);
});

test('no bytes make a parser throw or return a non-finite number', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), (bytes) => {
    const values = [...Object.values(parseTreadmillData(bytes).reading), parseHeartRate(bytes) ?? null];
    return parseMachineFeatures(bytes).length <= 4 && values.every((value) => value === null || Number.isFinite(value));
  });
  fc.assert(property, { seed: 1, numRuns: 10_000 });
});
