import assert from 'node:assert/strict';

import { encodeHeartRate } from '@/dev/encodePackets';
import type { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import type { SeededRandom } from '@/dev/SeededRandom';
import { HEART_RATE_MEASUREMENT, TREADMILL_DATA } from '@/lib/bluetooth/gatt';
import { getUnfinishedWorkout } from '@/lib/db/checkpoints';
import { getSamples } from '@/lib/db/samples';
import { getWorkoutData } from '@/lib/db/workoutData';

import { assertDerivedData, assertIntegrity } from './assertStorage';
import { ExportModel } from './ExportModel';
import { FaultyTreadmill } from './FaultyTreadmill';
import type { BeltState, WorkoutModel } from './WorkoutModel';

const MAX_LOST_SEC = 5;

/** One phone, one belt, and the models against which the app is checked. */
export class Simulation {
  readonly treadmill: FaultyTreadmill;
  readonly exportModel: ExportModel;
  /** The workouts that must exist. */
  readonly workouts = new Map<string, WorkoutModel>();
  unfinishedWorkout: WorkoutModel | null = null;
  /** Rises whenever the treadmill's connection may have been lost. */
  connectionCount = 0;
  /** The app is killed before this many more SQL statements have run. */
  statementsUntilKill = Infinity;
  writeFailureProbability = 0;
  private hasFailedSinceWrite = false;
  private readonly beltStates: BeltState[] = [];

  constructor(
    readonly phone: SimulatedPhone,
    readonly random: SeededRandom,
  ) {
    this.treadmill = new FaultyTreadmill(random);
    this.exportModel = new ExportModel(phone);
    this.recordBeltState();
    let hasSampleInsert = false;
    phone.database.onStatement = (sql) => {
      if (!phone.isAppRunning() || sql === 'ROLLBACK') return;
      this.statementsUntilKill -= 1;
      if (this.statementsUntilKill <= 0) {
        phone.killApp();
        throw new Error('The process was killed');
      }
      if (!/^(SELECT|PRAGMA)/.test(sql) && random.drawBoolean(this.writeFailureProbability)) {
        this.hasFailedSinceWrite = true;
        throw new Error('database or disk is full');
      }
      if (sql === 'COMMIT' && hasSampleInsert) this.hasFailedSinceWrite = false;
      hasSampleInsert = /INTO (samples|checkpoints)/.test(sql) || (hasSampleInsert && !sql.startsWith('BEGIN'));
    };
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.phone.advanceClock(durationMs);
    this.treadmill.advanceBelt(durationMs / 1000);
    this.recordBeltState();
  }

  emitPackets(): void {
    const { treadmill, random, connectionCount } = this;
    const { bluetooth } = this.phone.services;
    const packets = treadmill.createPackets();
    if (packets.length > 0 && bluetooth.isConnected('treadmill')) {
      const workout = this.phone.runtime.live.getState().workout && this.unfinishedWorkout;
      workout?.deliveries.push({ ...this.recordBeltState(), resetCount: treadmill.resetCount, connectionCount });
      // An intact record follows, since a fault in the very packet that becomes a baseline cannot be detected.
      if (random.drawBoolean(0.04)) packets.push(treadmill.createFaultyPacket(), ...packets);
    }
    for (const packet of packets) bluetooth.emitPacket('treadmill', TREADMILL_DATA, packet);
    const heartRatePacket = encodeHeartRate(random.drawInteger(0, 255), random.drawBoolean(0.95));
    bluetooth.emitPacket('hr', HEART_RATE_MEASUREMENT, heartRatePacket.slice(0, random.drawBoolean(0.98) ? 2 : 1));
  }

  /** Kills the app if it is running, checks what the kill cost, and launches it again. */
  async relaunchApp(): Promise<void> {
    const { phone, unfinishedWorkout: model } = this;
    phone.killApp();
    this.connectionCount += 1;
    this.statementsUntilKill = Infinity;
    this.exportModel.heldWorkoutId = null;
    await assertIntegrity(phone.database);
    const stored = await getUnfinishedWorkout(phone.database);
    assert.ok(!stored || stored.workout.id === model?.id, 'a finished workout is unfinished again');
    if (model && stored) {
      const { checkpoint, samples, workout } = stored;
      const lastDeliverySec = Math.floor(((model.deliveries.at(-1)?.timeMs ?? 0) - model.startMs) / 1000);
      const lostSeconds = new Set(
        model.deliveries
          .map(({ timeMs }) => Math.floor((timeMs - model.startMs) / 1000) + 1)
          .filter((t) => t > checkpoint.recording.t && t <= lastDeliverySec),
      );
      assert.ok(
        lostSeconds.size <= MAX_LOST_SEC || workout.state === 'paused' || this.hasFailedSinceWrite,
        `a kill lost ${lostSeconds.size} s`,
      );
      model.assertCommittedSamples(samples);
      model.revertToWrite(checkpoint.monotonicMs, checkpoint.recording.pause?.reason === 'manual');
    } else if (model) {
      this.unfinishedWorkout = null;
      // Either Finish was committed, or not even the first write was.
      if (!(await getWorkoutData(phone.database, model.id))) {
        assert.ok(this.hasFailedSinceWrite || model.deliveries.length === 0, 'a kill lost a whole workout');
        model.assertCommittedSamples([]);
        this.workouts.delete(model.id);
      }
    }
    await phone.launchApp();
  }

  async assertFinalState(): Promise<void> {
    const { database } = this.phone;
    await assertIntegrity(database);
    this.exportModel.assertNoViolation();
    for (const model of this.workouts.values()) {
      const data = await getWorkoutData(database, model.id);
      assert.ok(data, 'a finished workout is missing');
      const samples = await getSamples(database, model.id);
      model.assertCommittedSamples(samples);
      model.assertSampleTimes(samples);
      model.assertTotals(data, this.treadmill.profile, this.beltStates);
      await assertDerivedData(database, data);
    }
  }

  private recordBeltState(): BeltState {
    const { beltM, speedMps } = this.treadmill;
    const beltState = { timeMs: this.phone.clock.monotonicMs, beltM, speedMps };
    this.beltStates.push(beltState);
    return beltState;
  }
}
