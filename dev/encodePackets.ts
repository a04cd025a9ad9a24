import type { TreadmillReading } from '@/lib/bluetooth/types';

function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (Math.round(value) >> (8 * index)) & 0xff);
}

/** Encodes Treadmill Data (0x2ACD). Without `speedMps` the packet is a More Data fragment. */
export function encodeTreadmillData({
  speedMps,
  distanceM,
  inclinePct,
  kcal,
  hr,
  elapsedSec,
}: TreadmillReading): Uint8Array {
  let flags = 0;
  const bytes: number[] = [];
  const appendField = (flagBit: number, ...fieldBytes: number[]): void => {
    flags |= 1 << flagBit;
    bytes.push(...fieldBytes);
  };
  if (speedMps != null) appendField(0, ...encodeInteger(speedMps * 360, 2));
  if (distanceM != null) appendField(2, ...encodeInteger(distanceM, 3));
  if (inclinePct !== undefined)
    appendField(3, ...encodeInteger(inclinePct === null ? 0x7fff : inclinePct * 10, 2), 0xff, 0x7f);
  if (kcal !== undefined) appendField(7, ...encodeInteger(kcal ?? 0xffff, 2), 0xff, 0xff, 0xff);
  if (hr !== undefined) appendField(8, hr ?? 0);
  if (elapsedSec != null) appendField(10, ...encodeInteger(elapsedSec, 2));
  return Uint8Array.from([...encodeInteger(flags ^ 1, 2), ...bytes]);
}

/** Encodes a Heart Rate Measurement (0x2A37) from a monitor that detects skin contact. */
export function encodeHeartRate(hr: number, hasContact = true): Uint8Array {
  return Uint8Array.of(hasContact ? 0b110 : 0b100, hr);
}
