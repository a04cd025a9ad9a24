import { DEVICE_KINDS } from '@/lib/bluetooth/types';
import { deleteWorkout } from '@/lib/db/workouts';
import { SYNC_DESTINATIONS } from '@/lib/export/types';
import { startWorkout } from '@/lib/runtime/startWorkout';

import { MAX_SPEED_MPS } from './FaultyTreadmill';
import type { Simulation } from './Simulation';
import { WorkoutModel } from './WorkoutModel';

/** An action and how many times in 1000 steps it happens. */
type WeightedAction = [frequency: number, action: (simulation: Simulation) => unknown];

/** A screen would show the failure. A promise of a killed process never settles, so none is awaited. */
function ignoreFailure(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

function leaveSummary({ phone, exportModel }: Simulation): void {
  const workoutId = exportModel.heldWorkoutId;
  exportModel.heldWorkoutId = null;
  if (workoutId) phone.runtime.exportQueue.releaseAutoSync(workoutId);
}

function tapStart(simulation: Simulation): void {
  const { runtime, clock } = simulation.phone;
  leaveSummary(simulation);
  const workoutId = startWorkout(runtime) === 'started' && runtime.live.getState().workout?.id;
  if (!workoutId) return;
  simulation.unfinishedWorkout = new WorkoutModel(
    workoutId,
    clock.monotonicMs,
    runtime.settings.getState().pausesWithBelt,
  );
  simulation.workouts.set(workoutId, simulation.unfinishedWorkout);
}

function tapPause({ phone, unfinishedWorkout }: Simulation): void {
  if (phone.runtime.live.getState().workout) unfinishedWorkout?.setTimerRunning(phone.clock.monotonicMs, false);
  phone.runtime.recorder.pauseWorkout();
}

function tapResume({ phone, unfinishedWorkout }: Simulation): void {
  unfinishedWorkout?.setTimerRunning(phone.clock.monotonicMs, true);
  phone.runtime.recorder.resumeWorkout();
}

export function tapFinish(simulation: Simulation): void {
  const { phone, unfinishedWorkout, exportModel, random } = simulation;
  if (phone.runtime.live.getState().workout) unfinishedWorkout?.setTimerRunning(phone.clock.monotonicMs, false);
  if (unfinishedWorkout) exportModel.recordFinish(unfinishedWorkout.id);
  for (let tapCount = random.drawInteger(1, 2); tapCount > 0; tapCount -= 1) {
    ignoreFailure(phone.runtime.recorder.finishWorkout().then(() => (simulation.unfinishedWorkout = null)));
  }
}

function tapDiscard(simulation: Simulation): void {
  const workoutId = simulation.exportModel.heldWorkoutId;
  if (!workoutId || simulation.unfinishedWorkout) return;
  simulation.workouts.delete(workoutId);
  const { database, exportQueue } = simulation.phone.runtime;
  ignoreFailure(deleteWorkout(database, workoutId).then(() => exportQueue.releaseAutoSync(workoutId)));
}

function tapExport({ phone, workouts, unfinishedWorkout, exportModel, random }: Simulation): void {
  const workoutIds = [...workouts.keys()].filter((workoutId) => workoutId !== unfinishedWorkout?.id);
  if (workoutIds.length === 0) return;
  const request = [random.drawElement(workoutIds), random.drawElement(SYNC_DESTINATIONS)] as const;
  exportModel.recordRequest(...request);
  ignoreFailure(phone.runtime.exportQueue.requestExport(...request));
}

function toggleAutoSync({ phone, exportModel, random }: Simulation): void {
  const [destination, isEnabled] = [random.drawElement(SYNC_DESTINATIONS), random.drawBoolean(0.7)];
  if (!isEnabled) exportModel.recordAutoSyncDisabled(destination);
  ignoreFailure(phone.runtime.exportQueue.setAutoSync(destination, isEnabled));
}

/** The runner's taps, which need a running app. */
export const TAPS: WeightedAction[] = [
  [80, tapStart],
  [10, tapPause],
  [70, tapResume],
  [20, ({ phone }) => phone.runtime.recorder.markLap()],
  [6, tapFinish],
  [15, tapDiscard],
  [30, leaveSummary],
  [5, tapExport],
  [15, toggleAutoSync],
];

function setDeviceInRange(simulation: Simulation, isInRange: boolean): void {
  const kind = simulation.random.drawElement(DEVICE_KINDS);
  if (kind === 'treadmill' && !isInRange) simulation.connectionCount += 1;
  simulation.phone.services.bluetooth.setInRange(kind, isInRange);
}

function setBluetoothEnabled(simulation: Simulation, isEnabled: boolean): void {
  if (!isEnabled) simulation.connectionCount += 1;
  simulation.phone.services.bluetooth.setState(isEnabled ? 'poweredOn' : 'poweredOff');
}

/** The process gets neither ticks nor packets for over half an hour, and rarely for over four. */
async function suspendProcess(simulation: Simulation): Promise<void> {
  const { phone, random, unfinishedWorkout } = simulation;
  unfinishedWorkout?.recordLongOutage(phone.clock.monotonicMs);
  phone.areTimersSuspended = true;
  await simulation.advanceTime((random.drawBoolean(0.9) ? random.drawInteger(29, 40) : 250) * 60_000);
}

/** What happens around the app, running or not. */
export const FAULTS: WeightedAction[] = [
  [40, ({ treadmill, random }) => treadmill.setSpeed(random.drawInteger(2, MAX_SPEED_MPS * 2) / 2)],
  [8, ({ treadmill }) => treadmill.setSpeed(0)],
  [15, (simulation) => setDeviceInRange(simulation, false)],
  [130, (simulation) => setDeviceInRange(simulation, true)],
  [2, (simulation) => setBluetoothEnabled(simulation, false)],
  [80, (simulation) => setBluetoothEnabled(simulation, true)],
  [20, ({ phone, random }) => (phone.areTimersSuspended = random.drawBoolean())],
  [20, ({ phone, random }) => phone.services.system.state.setState({ isForeground: random.drawBoolean(0.7) })],
  [0.5, suspendProcess],
  [8, ({ phone, random }) => (phone.clock.epochMs += random.drawInteger(-48, 96) * 3_600_000)],
  [4, ({ phone, random }) => (phone.clock.utcOffsetSec = random.drawInteger(-24, 28) * 1800)],
  [6, (simulation) => (simulation.writeFailureProbability = simulation.random.drawElement([0.1, 0.3, 1]))],
  [60, (simulation) => (simulation.writeFailureProbability = 0)],
  [3, ({ phone }) => phone.killApp()],
  [8, (simulation) => (simulation.statementsUntilKill = simulation.random.drawInteger(1, 20))],
  [150, (simulation) => simulation.phone.isAppRunning() || simulation.relaunchApp()],
  [10, ({ phone, random }) => phone.services.network.setState({ isOnline: random.drawBoolean(0.7) })],
  [
    10,
    ({ phone, random }) =>
      phone.services.health.store.setState({ outcome: random.drawElement(['grant', 'grant', 'deny', 'timeout']) }),
  ],
  [
    10,
    ({ phone, random }) =>
      phone.services.social.store.setState({
        outcome: random.drawElement(['accept', 'accept', 'processing', 'error', 'refuse', 'timeout']),
      }),
  ],
];
