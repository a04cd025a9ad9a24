import { computeBestEfforts } from './bestEfforts';
import { buildTrack } from './track';

/** A run at 4 m/s, which is 250 s a kilometre. `getOverrides` replaces fields of the sample at `t`. */
function computeDurationsSec(durationSec, getOverrides = () => ({}), idleRanges = []) {
  const samples = Array.from({ length: durationSec }, (_, index) => {
    const t = index + 1;
    return { t, speedMps: 4, distanceM: 4 * t, ...getOverrides(t) };
  });
  return computeBestEfforts(buildTrack(samples, idleRanges).points).map((effort) => effort.durationSec);
}

const DROP = { speedMps: null, distanceM: null };

test.each([
  [0, []],
  [249, []],
  [250, [250]],
  [1250, [250, 402, 1250]],
  [5275, [250, 402, 1250, 2500, 5274]],
])('reports each distance covered in %i s', (durationSec, expected) => {
  expect(computeDurationsSec(durationSec)).toEqual(expected);
});

test('reports 5 km at the speed’s own pace when it integrates to 1% less than the counter', () => {
  expect(computeDurationsSec(1250, () => ({ speedMps: 3.96 }))[2]).toBe(1263);
});

test('reports the mile when the counter ends at 1609 m', () => {
  expect(computeDurationsSec(403, (t) => t === 403 && { speedMps: 1, distanceM: 1609 })).toEqual([250, 403]);
});

test('reports no 1 km when only an early first step completes it', () => {
  expect(computeDurationsSec(230, (t) => ({ distanceM: Math.ceil(t / 25) * 100 }))).toEqual([]);
});

test('ignores a speed that the counter does not confirm', () => {
  expect(computeDurationsSec(300, () => ({ speedMps: 6 }))).toEqual([250]);
});

test.each([1, 100])('counts the distance of a drop with a counter step of %i m', (stepM) => {
  const getOverrides = (t) => (t > 510 && t < 590 ? DROP : { distanceM: Math.floor((4 * t) / stepM) * stepM });
  expect(computeDurationsSec(1250, getOverrides)).toEqual([250, 402, 1250]);
});

test('times an effort over the whole of a drop, never a part of it', () => {
  expect(computeDurationsSec(400, (t) => (t > 10 && t < 390 ? DROP : {}))).toEqual([379]);
});

test('reports no effort across a pause or an idle pause', () => {
  expect(computeDurationsSec(400, (t) => ({ t: t > 200 ? t + 1 : t }))).toEqual([]);
  expect(computeDurationsSec(400, undefined, [{ startSec: 200, endSec: 201 }])).toEqual([]);
});
