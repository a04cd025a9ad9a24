import {
  computeMaxHrPercent,
  computeZoneBoundsBpm,
  computeZoneIndex,
  DEFAULT_ZONE_BOUNDS,
  MAX_HR_LIMITS,
} from './zones';

test('puts 143 of 190 in zone 3 at 75%', () => {
  expect(computeZoneIndex(143, { maxHr: 190, bounds: DEFAULT_ZONE_BOUNDS })).toBe(3);
  expect(computeMaxHrPercent(143, 190)).toBe(75);
});

test('starts each zone exactly at its bound, for every maximum heart rate', () => {
  for (let maxHr = MAX_HR_LIMITS.min; maxHr <= MAX_HR_LIMITS.max; maxHr += 1) {
    const zones = { maxHr, bounds: DEFAULT_ZONE_BOUNDS };
    const boundsBpm = computeZoneBoundsBpm(zones);
    expect(boundsBpm.map((hr) => computeZoneIndex(hr, zones))).toEqual([1, 2, 3, 4, 5]);
    expect(boundsBpm.map((hr) => computeZoneIndex(hr - 1, zones))).toEqual([0, 1, 2, 3, 4]);
  }
});
