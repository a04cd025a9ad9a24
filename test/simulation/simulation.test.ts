import { runSimulation } from './runSimulation';

const SEEDS_PER_TEST = 50;

// The app logs each injected write failure.
jest.spyOn(console, 'warn').mockImplementation();

test.each([1, 51, 101, 151, 201, 251])(
  `keeps every invariant for ${SEEDS_PER_TEST} seeds from %i`,
  async (firstSeed) => {
    for (let seed = firstSeed; seed < firstSeed + SEEDS_PER_TEST; seed += 1)
      await expect(runSimulation(seed)).resolves.toBeUndefined();
  },
);
