import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { RuntimeContext } from '@/lib/hooks/useRuntime';
import { STANDARD_LAYOUTS } from '@/lib/layouts/standardLayouts';
import type { Runtime } from '@/lib/runtime/createRuntime';
import { createLiveStore } from '@/stores/liveStore';
import { createLiveWorkout } from '@/test/createLiveWorkout';

import * as metricTileModule from './MetricTile';
import { TileGrid } from './TileGrid';

test('renders only the tiles whose formatted value changed', () => {
  const renderSpy = jest.spyOn(metricTileModule, 'MetricTile');
  const live = createLiveStore();
  live.setState({ readings: { speedMps: 3, inclinePct: 1, hr: 142 }, workout: createLiveWorkout() });
  const services = { system: { state: createStore(() => ({ isForeground: true })) } };
  const runtime = { live, services, settings: createStore(() => ({ units: 'km' })) } as unknown as Runtime;
  render(
    <RuntimeContext value={runtime}>
      <TileGrid tiles={STANDARD_LAYOUTS[0].tiles} />
    </RuntimeContext>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 358, height: 520 } } });
  expect(renderSpy).toHaveBeenCalledTimes(7);
  renderSpy.mockClear();

  // Speed and distance change by less than their displayed resolution.
  act(() =>
    live.setState({
      readings: { speedMps: 3.001, inclinePct: 1, hr: 143 },
      workout: createLiveWorkout({ durationSec: 1118, distanceM: 3423 }),
    }),
  );

  expect(renderSpy.mock.calls.map(([{ tile }]) => tile.metric)).toEqual(['time', 'hr']);
  expect(screen.getByLabelText('Heart rate 143, zone 3')).toBeTruthy();
});
