import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { generateWorkout } from '@/dev/generateWorkout';
import { buildWorkoutChart } from '@/lib/charts/buildWorkoutChart';
import * as scales from '@/lib/charts/scales';
import { RuntimeContext } from '@/lib/hooks/useRuntime';
import type { Runtime } from '@/lib/runtime/createRuntime';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';

import { TimeChart } from './TimeChart';

test('announces a cursor step and rebuilds no path', () => {
  const pathSpy = jest.spyOn(scales, 'buildLinePath');
  const { workout, samples } = generateWorkout({ seed: 1, startedAt: 0, durationSec: 1800 });
  const system = { state: createStore(() => ({ fontScale: 1, colorScheme: 'light' })), announceMessage: jest.fn() };
  const runtime = { services: { system }, settings: createStore(() => ({ units: 'km' })) } as unknown as Runtime;
  render(
    <RuntimeContext value={runtime}>
      <TimeChart chart={buildWorkoutChart(deriveWorkoutData(workout, samples), 'km')} />
    </RuntimeContext>,
  );
  expect(pathSpy).toHaveBeenCalledTimes(3);

  fireEvent.press(screen.getByLabelText('Later in the workout'));

  expect(system.announceMessage).toHaveBeenCalledWith(expect.stringContaining(`Heart rate ${samples[59].hr} beats`));
  expect(pathSpy).toHaveBeenCalledTimes(3);
});
