import fc from 'fast-check';

import { createBaseName, createNameDeduplicator } from './fileNames';

const START = { startedAt: Date.UTC(2027, 0, 6, 2), utcOffsetSec: -5 * 3600 };

test.each([
  ['Evening run', 'Evening run'],
  ['5/10 km: "fast"?', '5 10 km fast'],
  ['Hills [5%] #2', 'Hills 5 2'],
  ['5.5 km...', '5.5 km'],
  ['🏃‍♀️ 朝ラン', '🏃‍♀️ 朝ラン'],
  ['Cafe\u0301\n\trun\ud83c', 'Café run'],
  ['🏃'.repeat(500), '🏃'.repeat(40)],
  ['', 'Workout'],
  [' ../..\\ ', 'Workout'],
])('names the title %j with the local date', (title, expected) => {
  expect(createBaseName({ ...START, title })).toBe(`2027-01-05 ${expected}`);
});

test('gives any title a well-formed name within the file system limit', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' })), size: 'medium' }),
      (title) => {
        const name = createBaseName({ ...START, title });
        expect(Buffer.byteLength(`${name} (9999).fit`)).toBeLessThan(255);
        expect(Buffer.from(name).toString()).toBe(name);
        expect(name).not.toMatch(/[/\\:*?"<>|\p{Cc}]|[. ]$/u);
      },
    ),
    { seed: 1 },
  );
});

test('numbers names that differ only in letter case, or that collide with a numbered name', () => {
  expect(['Run', 'RUN', 'run (2)', 'Run', 'Walk'].map(createNameDeduplicator())).toEqual([
    'Run',
    'RUN (2)',
    'run (2) (2)',
    'Run (3)',
    'Walk',
  ]);
});
