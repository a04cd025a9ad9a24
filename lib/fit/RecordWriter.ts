import type { TrackPoint } from '@/lib/workout/types';

import type { FitWriter } from './FitWriter';
import { RECORD } from './profile';

// Some importers display FIT's "invalid" markers, so each set of present fields has its own definition,
// whose local type is this bit mask. Speed implies distance, so local type 1 stays free for the other messages.
const SPEED_FLAG = 1;
const DISTANCE_FLAG = 2;
const HR_FLAG = 4;
const INCLINE_FLAG = 8;

const MAX_RECORD_BYTE_COUNT = 16;
const INVALID_UINT16 = 0xffff;
const ALTITUDE_OFFSET_M = 500;

/** Writes one record a track point. Hermes has no JIT, so the loop scales and rounds inline, with no allocation. */
export class RecordWriter {
  private localType = -1;
  private altitudeM = 0;

  constructor(
    private readonly writer: FitWriter,
    private readonly points: readonly TrackPoint[],
    private readonly startTime: number,
    private readonly hasAltitude: boolean,
  ) {}

  /** Successive calls must cover successive index ranges, because altitude accumulates. */
  writeRecords(startIndex: number, endIndex: number): void {
    const { writer, points, startTime, hasAltitude } = this;
    writer.reserveBytes((endIndex - startIndex) * MAX_RECORD_BYTE_COUNT);
    let { view, byteOffset } = writer;
    let { localType, altitudeM } = this;
    let previousDistanceM = startIndex > 0 ? points[startIndex - 1].distanceM : 0;
    for (let index = startIndex; index < endIndex; index += 1) {
      const { t, distanceM, speedMps, hr, inclinePct } = points[index];
      let flags = speedMps !== null ? SPEED_FLAG | DISTANCE_FLAG : distanceM > 0 ? DISTANCE_FLAG : 0;
      if (hr !== null) flags |= HR_FLAG;
      if (inclinePct !== null) flags |= INCLINE_FLAG;
      if (flags !== localType) {
        localType = flags;
        writer.byteOffset = byteOffset;
        this.writeDefinition(flags);
        writer.reserveBytes((endIndex - index) * MAX_RECORD_BYTE_COUNT);
        ({ view, byteOffset } = writer);
      }
      view.setUint8(byteOffset, localType);
      view.setUint32(byteOffset + 1, startTime + t, true);
      byteOffset += 5;
      // DataView truncates toward zero, so adding 0.5 rounds.
      if (flags & DISTANCE_FLAG) {
        view.setUint32(byteOffset, distanceM * 100 + 0.5, true);
        byteOffset += 4;
      }
      if (speedMps !== null) {
        const speed = speedMps * 1000 + 0.5;
        view.setUint16(byteOffset, speed < INVALID_UINT16 ? speed : INVALID_UINT16, true);
        byteOffset += 2;
      }
      if (hr !== null) {
        view.setUint8(byteOffset, hr);
        byteOffset += 1;
      }
      if (inclinePct !== null) {
        view.setInt16(byteOffset, inclinePct * 100 + (inclinePct < 0 ? -0.5 : 0.5), true);
        byteOffset += 2;
        altitudeM += (inclinePct / 100) * (distanceM - previousDistanceM);
      }
      if (hasAltitude) {
        const altitude = (altitudeM + ALTITUDE_OFFSET_M) * 5 + 0.5;
        view.setUint16(byteOffset, altitude >= 0 && altitude < INVALID_UINT16 ? altitude : INVALID_UINT16, true);
        byteOffset += 2;
      }
      previousDistanceM = distanceM;
    }
    writer.byteOffset = byteOffset;
    this.localType = localType;
    this.altitudeM = altitudeM;
  }

  private writeDefinition(flags: number): void {
    const { timestamp, distanceM, speedMps, hr, inclinePct, altitudeM } = RECORD.fields;
    const fields = [timestamp];
    if (flags & DISTANCE_FLAG) fields.push(distanceM);
    if (flags & SPEED_FLAG) fields.push(speedMps);
    if (flags & HR_FLAG) fields.push(hr);
    if (flags & INCLINE_FLAG) fields.push(inclinePct);
    if (this.hasAltitude) fields.push(altitudeM);
    this.writer.writeDefinition(flags, RECORD.globalNumber, fields);
  }
}
