import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { createLiveStore } from '@/stores/liveStore';

import { RuntimeContext, useLiveState } from './useRuntime';

test('useLiveState triggers no render in the background, and one with the latest value on resume', () => {
  const live = createLiveStore();
  const systemState = createStore(() => ({ isForeground: true }));
  const runtime = { live, services: { system: { state: systemState } } };
  const setHeartRate = (hr) => act(() => live.setState(({ readings }) => ({ readings: { ...readings, hr } })));
  const renderedValues = [];
  renderHook(() => renderedValues.push(useLiveState(({ readings }) => readings.hr)), {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });

  setHeartRate(120);
  act(() => systemState.setState({ isForeground: false }));
  for (let hr = 121; hr <= 125; hr += 1) setHeartRate(hr);
  act(() => systemState.setState({ isForeground: true }));

  expect(renderedValues).toEqual([null, 120, 125]);
});
