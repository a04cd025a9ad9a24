import { createLiveWorkout } from '@/test/createLiveWorkout';

import { formatLapLine, formatLastSplits, formatStatusLine } from './statusText';
import { formatWorkoutStatus } from './workoutNotices';

test.each([
  [{}, 'poweredOff', 'Recording · 18:37 · 3.42 km'],
  [{ droppedDevices: ['hr'] }, 'poweredOn', 'Reconnecting… · 18:37 · 3.42 km'],
  [{ droppedDevices: ['hr'] }, 'poweredOff', 'Bluetooth is off · 18:37 · 3.42 km'],
  [{ isTreadmillDataStale: true }, 'poweredOn', 'No data from treadmill · 18:37 · 3.42 km'],
  [{ hasWriteError: true, pauseReason: 'manual' }, 'poweredOn', 'Couldn’t save · 18:37 · 3.42 km'],
  [{ pauseReason: 'manual', distanceM: null }, 'poweredOn', 'Paused · 18:37'],
] as const)('formats the status line of %j with Bluetooth %s', (overrides, bluetoothState, expectedText) => {
  const workout = createLiveWorkout(overrides);
  const { statusText } = formatWorkoutStatus(workout, { bluetoothState });
  expect(formatStatusLine(statusText, workout, 'km').text).toBe(expectedText);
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
    { text: 'Last interval 12:23', spoken: 'Last interval 12 minutes 23 seconds' },
    { text: 'On lap 4 · 2:14', spoken: 'On lap 4, 2 minutes 14 seconds' },
  ]);
  expect(formatLastSplits(workout, 'mi').map(({ text }) => text)).toEqual([
    'Last interval 12:23',
    'Last mile 8:40',
    'On lap 4',
  ]);
});
