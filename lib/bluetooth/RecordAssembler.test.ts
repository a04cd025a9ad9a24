import { RecordAssembler } from './RecordAssembler';
import type { TreadmillReading } from './types';

/** A reading without speed is a More Data fragment. */
function assembleRecords(...packets: [number, TreadmillReading][]) {
  const assembler = new RecordAssembler();
  return packets.flatMap(
    ([nowMs, reading]) => assembler.addPacket({ reading, hasMoreData: !reading.speedMps }, nowMs) ?? [],
  );
}

test('merges the fragments of one record, and no later one', () => {
  expect(
    assembleRecords([0, { distanceM: 5 }], [30, { kcal: 1 }], [60, { speedMps: 3 }], [1000, { speedMps: 2 }]),
  ).toEqual([{ distanceM: 5, kcal: 1, speedMps: 3 }, { speedMps: 2 }]);
});

test('discards a stale fragment, even when empty fragments follow it', () => {
  expect(assembleRecords([0, { distanceM: 500 }], [1500, {}], [3000, { speedMps: 3 }])).toEqual([{ speedMps: 3 }]);
});

test('emits each fragment while More Data is never cleared', () => {
  expect(assembleRecords([0, { distanceM: 0 }], [3000, { distanceM: 9 }], [6000, { distanceM: 18 }])).toEqual([
    { distanceM: 9 },
    { distanceM: 18 },
  ]);
});

test('merges again after a lost last fragment', () => {
  const records = assembleRecords(
    [0, { distanceM: 0 }],
    [1000, { distanceM: 3 }],
    [1050, { speedMps: 3 }],
    [2000, { distanceM: 6 }],
    [2050, { speedMps: 3 }],
  );
  expect(records.at(-1)).toEqual({ distanceM: 6, speedMps: 3 });
});
