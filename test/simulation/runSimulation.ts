import { SeededRandom } from '@/dev/SeededRandom';

import { WorkoutDriver } from '../WorkoutDriver';
import { FAULTS, tapFinish, TAPS } from './actions';
import { Simulation } from './Simulation';

async function runSteps(simulation: Simulation): Promise<void> {
  const { phone, random } = simulation;
  for (let stepCount = random.drawInteger(30, 400); stepCount > 0; stepCount -= 1) {
    await simulation.advanceTime(random.drawInteger(400, 1400));
    simulation.emitPackets();
    for (const [frequency, injectFault] of FAULTS)
      if (random.drawBoolean(frequency / 1000)) await injectFault(simulation);
    for (let drawCount = 0; drawCount < TAPS.length && phone.isAppRunning(); drawCount += 1) {
      const [frequency, applyTap] = random.drawElement(TAPS);
      if (!random.drawBoolean(frequency / 1000)) continue;
      if (random.drawBoolean(0.02)) simulation.statementsUntilKill = random.drawInteger(1, 12);
      applyTap(simulation);
      await phone.flushPromises();
    }
  }
}

/** Runs one seed of random faults and taps, finishes what is unfinished, and throws if an invariant fails. */
export async function runSimulation(seed: number): Promise<void> {
  const random = new SeededRandom(seed);
  const { phone } = await WorkoutDriver.createDriver();
  phone.services.bluetooth.platform = random.drawElement(['ios', 'android']);
  await phone.services.health.requestPermission();
  await phone.runtime.exportQueue.connectSocial();
  await phone.runtime.settings.saveState({ pausesWithBelt: random.drawBoolean(0.2) });
  const simulation = new Simulation(phone, random);
  try {
    await runSteps(simulation);
    simulation.writeFailureProbability = 0;
    simulation.statementsUntilKill = Infinity;
    if (!phone.isAppRunning()) await simulation.relaunchApp();
    tapFinish(simulation);
    await phone.flushPromises();
    await simulation.relaunchApp();
    await simulation.assertFinalState();
  } catch (cause) {
    throw new Error(`seed ${seed}: ${cause}\ntreadmill: ${JSON.stringify(simulation.treadmill.profile)}`, { cause });
  } finally {
    phone.killApp();
    phone.database.connection.close();
  }
}
