import { computeCrc } from './crc';
import { type Field, type MessageType, PROFILE_VERSION } from './profile';

const HEADER_BYTE_COUNT = 14;
const CRC_BYTE_COUNT = 2;
const PROTOCOL_VERSION = 0x10;
/** ".FIT" as a little-endian uint32. */
const SIGNATURE = 0x5449462e;
const DEFINITION_FLAG = 0x40;

/** Every message but a record is redefined on this local type. Records use the others. */
const SHARED_LOCAL_TYPE = 1;

type FieldValue = number | readonly number[] | null;

/** The FIT container: a header, definition and data messages, and a CRC. */
export class FitWriter {
  view = new DataView(new ArrayBuffer(0));
  byteOffset = HEADER_BYTE_COUNT;
  private readonly definitionKeys: string[] = [];

  /** Ensures capacity for `byteCount` more bytes. It may replace `view`. */
  reserveBytes(byteCount: number): void {
    const requiredByteCount = this.byteOffset + byteCount;
    if (requiredByteCount <= this.view.byteLength) return;
    const bytes = new Uint8Array(2 * requiredByteCount);
    bytes.set(new Uint8Array(this.view.buffer));
    this.view = new DataView(bytes.buffer);
  }

  /** Writes nothing if `localType` has this definition already. */
  writeDefinition(localType: number, globalNumber: number, fields: readonly Field[], valueCounts?: number[]): void {
    // The two zeros are a reserved byte and the little-endian architecture.
    const bytes = [DEFINITION_FLAG | localType, 0, 0, globalNumber & 0xff, globalNumber >> 8, fields.length];
    fields.forEach((field, index) =>
      bytes.push(field[0], field[1].byteCount * (valueCounts?.[index] ?? 1), field[1].id),
    );
    const key = String.fromCharCode(...bytes);
    if (this.definitionKeys[localType] === key) return;
    this.definitionKeys[localType] = key;
    this.writeBytes(bytes);
  }

  /** Omits a field whose value is null or outside the range of its type. */
  writeMessage<FieldName extends string>(
    { globalNumber, fields }: MessageType<FieldName>,
    values: Record<NoInfer<FieldName>, FieldValue>,
  ): void {
    const presentFields: Field[] = [];
    const valueCounts: number[] = [];
    const bytes = [SHARED_LOCAL_TYPE];
    for (const name in fields) {
      const value: FieldValue = values[name];
      if (value === null) continue;
      const [, { byteCount, min, max }, scale = 1] = fields[name];
      const scaledValues = (typeof value === 'number' ? [value] : value).map((element) => Math.round(element * scale));
      if (!scaledValues.every((integer) => integer >= min && integer <= max)) continue;
      presentFields.push(fields[name]);
      valueCounts.push(scaledValues.length);
      for (const integer of scaledValues) {
        for (let index = 0; index < byteCount; index += 1) bytes.push(integer >>> (8 * index));
      }
    }
    this.writeDefinition(SHARED_LOCAL_TYPE, globalNumber, presentFields, valueCounts);
    this.writeBytes(bytes);
  }

  finishFile(): Uint8Array<ArrayBuffer> {
    this.reserveBytes(CRC_BYTE_COUNT);
    const { view, byteOffset } = this;
    view.setUint8(0, HEADER_BYTE_COUNT);
    view.setUint8(1, PROTOCOL_VERSION);
    view.setUint16(2, PROFILE_VERSION, true);
    view.setUint32(4, byteOffset - HEADER_BYTE_COUNT, true);
    view.setUint32(8, SIGNATURE, true);
    view.setUint16(12, computeCrc(view.buffer, 12), true);
    view.setUint16(byteOffset, computeCrc(view.buffer, byteOffset), true);
    return new Uint8Array(view.buffer.slice(0, byteOffset + CRC_BYTE_COUNT));
  }

  private writeBytes(bytes: readonly number[]): void {
    this.reserveBytes(bytes.length);
    new Uint8Array(this.view.buffer).set(bytes, this.byteOffset);
    this.byteOffset += bytes.length;
  }
}
