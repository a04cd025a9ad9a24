import type { Capability } from './types';

const FEATURES_BYTE_COUNT = 4;
const FEATURE_BITS: readonly [Capability, number][] = [
  ['distance', 2],
  ['incline', 3],
  ['energy', 9],
];

/** Decodes Fitness Machine Feature (0x2ACC). Speed is mandatory and has no bit. A truncated value gives none. */
export function parseMachineFeatures(bytes: Uint8Array): Capability[] {
  if (bytes.length < FEATURES_BYTE_COUNT) return [];
  const features = bytes[0] | (bytes[1] << 8);
  return ['speed', ...FEATURE_BITS.filter(([, bit]) => features & (1 << bit)).map(([capability]) => capability)];
}
