const REFLECTED_POLYNOMIAL = 0xa001;

const BYTE_TABLE = Uint16Array.from({ length: 0x100 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? (crc >> 1) ^ REFLECTED_POLYNOMIAL : crc >> 1;
  return crc;
});

/** 128 kB, so it is built at the first export instead of at launch. */
let wordTable: Uint16Array | undefined;

function updateCrc(crc: number, byte: number): number {
  return (crc >> 8) ^ BYTE_TABLE[(crc ^ byte) & 0xff];
}

/** The CRC of each little-endian 16-bit word. A CRC is linear, so it is the XOR of its two bytes' terms. */
function createWordTable(): Uint16Array {
  const table = new Uint16Array(0x10000);
  for (let lowByte = 0; lowByte < 0x100; lowByte += 1) {
    const lowTerm = updateCrc(BYTE_TABLE[lowByte], 0);
    for (let highByte = 0; highByte < 0x100; highByte += 1) {
      table[(highByte << 8) | lowByte] = lowTerm ^ BYTE_TABLE[highByte];
    }
  }
  return table;
}

/** FIT's CRC-16 of the first `byteCount` bytes. It reads 4 bytes a step, which requires a little-endian CPU. */
export function computeCrc(buffer: ArrayBuffer, byteCount: number): number {
  const table = (wordTable ??= createWordTable());
  const blockCount = byteCount >> 2;
  const blocks = new Int32Array(buffer, 0, blockCount);
  let crc = 0;
  for (let index = 0; index < blockCount; index += 1) {
    const block = blocks[index];
    crc = table[table[(block & 0xffff) ^ crc] ^ (block >>> 16)];
  }
  return new Uint8Array(buffer, blocks.byteLength, byteCount - blocks.byteLength).reduce(updateCrc, crc);
}
