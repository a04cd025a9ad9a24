const UINT16_VALUE_FLAG = 0b001;
const CONTACT_FLAGS = 0b110;
/** Contact detection is supported (bit 2) and no contact is detected (bit 1). */
const CONTACT_LOST = 0b100;
/** FIT stores heart rate as uint8 and reserves 255. */
const MAX_HR_BPM = 254;

/** Decodes a Heart Rate Measurement (0x2A37). Returns undefined for a packet that holds no value. */
export function parseHeartRate(bytes: Uint8Array): number | null | undefined {
  const flags = bytes[0];
  const isUint16 = (flags & UINT16_VALUE_FLAG) !== 0;
  if (bytes.length < (isUint16 ? 3 : 2)) return undefined;
  const hr = isUint16 ? bytes[1] | (bytes[2] << 8) : bytes[1];
  return hr === 0 || hr > MAX_HR_BPM || (flags & CONTACT_FLAGS) === CONTACT_LOST ? null : hr;
}
