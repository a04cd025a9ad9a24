import { createLiveWorkout } from '@/test/createLiveWorkout';

import { formatLapLine, formatLastSplits, formatMetric, formatStatusLine, formatZone } from './metrics';

function createSource(hr: number | null = 142) {
  return { readings: { speedMps: 3, inclinePct: 1.5, hr }, workout: createLiveWorkout() };
}

test.each([
  ['speed', 'km', '10.8', 'km/h', 'Speed 10.8 kilometres per hour'],
  ['speed', 'mi', '6.7', 'mph', 'Speed 6.7 miles per hour'],
  ['pace', 'km', '5:33', '/km', 'Pace 5 minutes 33 seconds per kilometre'],
  ['pace', 'mi', '8:56', '/mi', 'Pace 8 minutes 56 seconds per mile'],
  ['incline', 'km', '1.5', '%', 'Incline 1.5 percent'],
  ['distance', 'km', '3.42', 'km', 'Distance 3.42 kilometres'],
  ['distance', 'mi', '2.13', 'mi', 'Distance 2.13 miles'],
  ['time', 'km', '18:37', '', 'Time 18 minutes 37 seconds'],
  ['kcal', 'km', '246', 'kcal', 'Calories 246 kilocalories'],
  ['hr', 'km', '142', 'bpm', 'Heart rate 142, zone 3'],
  ['zone', 'km', '3', '74%', 'Zone 3, 74 percent of maximum heart rate'],
  ['lap', 'km', '2:14', 'lap 4', 'Lap time 2 minutes 14 seconds, lap 4'],
] as const)('formats %s in %s', (metricId, units, value, unit, spoken) => {
  expect(formatMetric(metricId, createSource(), units)).toMatchObject({ value, unit, spoken });
});

test.each(['speed', 'pace', 'incline', 'distance', 'kcal', 'hr', 'zone'] as const)(
  'shows a dash for a missing %s',
  (metricId) => {
    const readings = { speedMps: null, inclinePct: null, hr: null };
    const workout = createLiveWorkout({ distanceM: null, kcal: null });
    const { label, value, spoken } = formatMetric(metricId, { readings, workout }, 'km');
    expect([value, spoken]).toEqual(['—', `${label} not available`]);
  },
);

test.each([
  [null, null, 'No heart rate', 'Heart rate not available'],
  [94, 0, 'Below zone 1', 'Heart rate 94, below zone 1'],
  [95, 1, 'Zone 1 · 50%', 'Heart rate 95, zone 1'],
  [143, 3, 'Zone 3 · 75%', 'Heart rate 143, zone 3'],
  [200, 5, 'Zone 5 · 105%', 'Heart rate 200, zone 5'],
])('formats the zone of heart rate %s', (hr, zoneIndex, text, spoken) => {
  expect(formatZone(createSource(hr))).toEqual({ zoneIndex, text });
  expect(formatMetric('hr', createSource(hr), 'km').spoken).toBe(spoken);
});

test.each([
  [{}, 'Recording · 18:37 · 3.42 km'],
  [{ state: 'interrupted' }, 'Reconnecting… · 18:37 · 3.42 km'],
  [{ state: 'paused', distanceM: null }, 'Paused · 18:37'],
] as const)('formats the status line of %j', (overrides, expectedText) => {
  expect(formatStatusLine(createLiveWorkout(overrides), 'km').text).toBe(expectedText);
});

test('omits the distance from the lap line without a treadmill', () => {
  expect(formatLapLine(createLiveWorkout(), 'km').text).toBe('Lap 4 · 0.42 km · 2:14');
  expect(formatLapLine(createLiveWorkout({ distanceM: null }), 'km').text).toBe('Lap 4 · 2:14');
});

test.each([
  ['km', ['Last lap 5:21']],
  ['mi', ['Last lap 5:21', 'Last mile 8:40']],
] as const)('lists the last splits in %s', (units, expectedTexts) => {
  expect(formatLastSplits(createLiveWorkout(), units).map(({ text }) => text)).toEqual(expectedTexts);
});

test('shows the current and last interval and the current lap after a lap mark', () => {
  const workout = createLiveWorkout({
    intervals: {
      current: { index: 1, durationSec: 374, distanceM: 1200 },
      last: { index: 0, durationSec: 743, distanceM: 2220 },
    },
  });
  expect(formatLapLine(workout, 'km').text).toBe('Interval 2 · 1.20 km · 6:14');
  expect(formatLastSplits(workout, 'km')).toEqual([
    { text: 'Last 12:23', spoken: 'Last interval 12 minutes 23 seconds' },
    { text: 'Lap 4 · 2:14', spoken: 'Lap 4, 2 minutes 14 seconds' },
  ]);
  expect(formatLastSplits(workout, 'mi').map(({ text }) => text)).toEqual(['Last 12:23', 'Lap 4', 'Mile 8:40']);
});
