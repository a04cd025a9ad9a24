import { parseDecimal } from '@/lib/input/parseDecimal';
import { createSettingsStore } from '@/stores/settingsStore';

import { formatLapDistance, formatLapDistanceInput, parseLapDistance } from './lapDistance';
import { maxHrSchema } from './schemas';
import { describeZoneRange, parseZoneBounds } from './zoneBounds';

test.each([
  ['100', null],
  ['230', null],
  ['99', 'Maximum heart rate must be between 100 and 230'],
  ['231', 'Maximum heart rate must be between 100 and 230'],
  ['180,5', 'Enter a whole number'],
])('validates maxHr %s', (text, error) => expect(parseDecimal(text, maxHrSchema).error).toBe(error));

describe('lap distance', () => {
  test.each([
    ['0,5', 'km', 500, '500 m'],
    ['0.1', 'km', 100, '100 m'],
    ['1.005', 'km', 1005, '1.005 km'],
    ['10', 'km', 10_000, '10 km'],
    ['1.609', 'km', 1609.344, '1 mi'],
    ['1', 'mi', 1609.344, '1 mi'],
    ['.25', 'mi', 402.336, '0.25 mi'],
    ['0.249', 'mi', 400, '400 m'],
    ['0.062', 'mi', 100, '100 m'],
    ['6.214', 'mi', 10_000, '10 km'],
  ])('parses %s %s as %d m', (text, units, expectedM, expectedLabel) => {
    expect(parseLapDistance(text, units, 1000).value).toBe(expectedM);
    expect(formatLapDistance(expectedM)).toBe(expectedLabel);
  });

  test.each([
    ['0.099', 'km'],
    ['10.001', 'km'],
    ['400', 'km'],
    ['-1', 'km'],
    ['0.06', 'mi'],
    ['6.22', 'mi'],
  ])('rejects %s %s', (text, units) => {
    expect(parseLapDistance(text, units, 1000).error).toBe('Lap distance must be between 100 m and 10 km');
  });

  test.each([
    [800, 'mi'],
    [402.336, 'km'],
  ])('keeps the current %d m when its rounded text in %s is saved unchanged', (distanceM, units) => {
    expect(parseLapDistance(formatLapDistanceInput(distanceM, units), units, distanceM).value).toBe(distanceM);
  });
});

describe('zone bounds', () => {
  test.each([
    ['50 70 60 80 90', 2, 'Zones must increase'],
    ['50 60 70 80 80', 4, 'Zones must increase'],
    ['29 60 70 80 90', 0, 'Zones must be between 30% and 100%'],
    ['50 600 70 80 90', 1, 'Zones must be between 30% and 100%'],
    ['50 60 70 80 101', 4, 'Zones must be between 30% and 100%'],
    ['50 60.5 70 80 90', 1, 'Enter a whole number'],
    ['50  70 80 90', 1, 'Enter a number'],
  ])('rejects %j at index %d only', (input, invalidIndex, message) => {
    const { bounds, fields } = parseZoneBounds(input.split(' '));
    expect(bounds).toBeNull();
    expect(fields.map(({ error }) => error)).toEqual(
      fields.map((_, index) => (index === invalidIndex ? message : null)),
    );
  });

  test('accepts the limits and describes contiguous ranges', () => {
    const { bounds, fields } = parseZoneBounds(['30', ' 55 ', '75', '85', '100']);
    expect(bounds).toEqual([30, 55, 75, 85, 100]);
    expect(fields.map((_, index) => describeZoneRange(fields, index, 190))).toEqual([
      '57–104 bpm',
      '105–142 bpm',
      '143–161 bpm',
      '162–189 bpm',
      '190+ bpm',
    ]);
  });
});

test('replaces invalid stored values with defaults and keeps the valid ones', async () => {
  const stored = { units: 'mi', maxHr: 20, zoneBounds: [50, 70, 60, 80, 90], lapDistanceM: 1609.344 };
  const store = createSettingsStore({ getItem: async () => JSON.stringify(stored), setItem: jest.fn() }, 'km');
  await store.loadState();
  expect(store.getState()).toMatchObject({ ...stored, maxHr: 190, zoneBounds: [50, 60, 70, 80, 90] });
});

test.each(['{"units":"m', 'null'])('loads the defaults when the stored text is %s', async (text) => {
  const store = createSettingsStore({ getItem: async () => text, setItem: jest.fn() }, 'km');
  await store.loadState();
  expect(store.getState()).toEqual(store.getInitialState());
});
