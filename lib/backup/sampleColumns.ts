import type { SampleRow } from '@/lib/db/samples';

const MAX_VALUE = 2 ** 32 - 1;

/** The inclusive range of each column of `SampleRow`. */
const COLUMN_RANGES = [
  [1, MAX_VALUE],
  [0, MAX_VALUE],
  [-MAX_VALUE, MAX_VALUE],
  [0, MAX_VALUE],
  [0, MAX_VALUE],
  [0, MAX_VALUE],
  [0, 1],
];

/** One array per column. Each value is null or the difference from the column's previous number, which deflates well. */
export function encodeSampleColumns(rows: readonly SampleRow[]): (number | null)[][] {
  return COLUMN_RANGES.map((_, columnIndex) => {
    const deltas = new Array<number | null>(rows.length);
    let previous = 0;
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
      const value = rows[rowIndex][columnIndex];
      deltas[rowIndex] = value === null ? null : value - previous;
      previous = value ?? previous;
    }
    return deltas;
  });
}

/** Validates as it decodes: without a JIT, a zod schema for each value would take most of a restore's time. */
export function decodeSampleColumns(columns: readonly unknown[][]): SampleRow[] {
  const rowCount = columns[0].length;
  if (rowCount === 0 || columns.length !== COLUMN_RANGES.length || columns.some(({ length }) => length !== rowCount))
    throw new RangeError(`Expected ${COLUMN_RANGES.length} non-empty sample columns of equal length`);
  const rows = columns[0].map((deltaSec, rowIndex): SampleRow => {
    if (!(Number(deltaSec) > 0)) throw new RangeError(`t must increase at sample ${rowIndex}, got delta ${deltaSec}`);
    return [0, null, null, null, null, null, 0];
  });
  COLUMN_RANGES.forEach(([min, max], columnIndex) => {
    const deltas = columns[columnIndex];
    let value = 0;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
      const delta = deltas[rowIndex];
      if (delta === null) continue;
      value += typeof delta === 'number' ? delta : NaN;
      if (!(value >= min && value <= max && value % 1 === 0))
        throw new RangeError(`Column ${columnIndex} must hold integers in [${min}, ${max}], got ${value}`);
      rows[rowIndex][columnIndex] = value;
    }
  });
  return rows;
}
