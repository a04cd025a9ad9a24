import { encodeHeartRate, encodeTreadmillData } from '@/dev/encodePackets';
import { createFakePeripheral } from '@/dev/FakeBle';
import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import { HEART_RATE_MEASUREMENT, TREADMILL_DATA } from '@/lib/bluetooth/gatt';
import { DEVICE_KINDS, type DeviceKind, type TreadmillReading } from '@/lib/bluetooth/types';
import { getWorkoutData } from '@/lib/db/workoutData';
import { startWorkout } from '@/lib/runtime/startWorkout';
import type { WorkoutData } from '@/lib/workout/types';
import type { LiveWorkout } from '@/stores/liveStore';

const KCAL_PER_METER = 0.1;

/** A simulated phone with devices connected. The treadmill sends its console once a second, half a second off the tick. */
export class WorkoutDriver {
  readonly treadmill = { speedMps: 3, inclinePct: 2, distanceM: 0, kcal: 0, elapsedSec: 0 };
  hr = 143;

  private constructor(readonly phone: SimulatedPhone) {}

  static async createDriver(
    kinds: readonly DeviceKind[] = DEVICE_KINDS,
    databaseBytes?: Uint8Array,
  ): Promise<WorkoutDriver> {
    const driver = new WorkoutDriver(await SimulatedPhone.createPhone(databaseBytes));
    await driver.phone.launchApp();
    for (const kind of kinds) await driver.connectDevice(kind);
    return driver;
  }

  /** The default id of each device is its kind. */
  async connectDevice(kind: DeviceKind, id: string = kind): Promise<void> {
    this.phone.services.bluetooth.setPeripheral(createFakePeripheral(kind, id, id));
    this.phone.runtime.devices.connectDevice({ id, kind, name: id });
    await this.phone.flushPromises();
  }

  setInRange(kind: DeviceKind, isInRange: boolean): void {
    this.phone.services.bluetooth.setInRange(kind, isInRange);
  }

  /** `overrides` replaces fields in each packet, or omits them with undefined; null sends no treadmill packet. */
  async runSeconds(
    durationSec: number,
    overrides: TreadmillReading | null = {},
    treadmillId = 'treadmill',
  ): Promise<void> {
    const { phone, treadmill } = this;
    const { bluetooth } = phone.services;
    for (let second = 0; second < durationSec; second += 1) {
      await phone.advanceClock(500);
      treadmill.distanceM += treadmill.speedMps;
      treadmill.kcal += treadmill.speedMps * KCAL_PER_METER;
      treadmill.elapsedSec += Math.sign(treadmill.speedMps);
      if (overrides)
        bluetooth.emitPacket(treadmillId, TREADMILL_DATA, encodeTreadmillData({ ...treadmill, ...overrides }));
      bluetooth.emitPacket('hr', HEART_RATE_MEASUREMENT, encodeHeartRate(this.hr));
      await phone.advanceClock(500);
    }
  }

  /** Sends two seconds of packets first, so that the counters have a baseline. */
  async startWorkout(overrides?: TreadmillReading | null): Promise<void> {
    await this.runSeconds(2, overrides);
    startWorkout(this.phone.runtime);
  }

  getLiveWorkout(): LiveWorkout | null {
    return this.phone.runtime.live.getState().workout;
  }

  /** Finishes the workout and reads it back from the database. */
  async finishWorkout(): Promise<WorkoutData> {
    const workoutId = await this.phone.runtime.recorder.finishWorkout();
    const data = workoutId && (await getWorkoutData(this.phone.database, workoutId));
    if (!data) throw new Error(`No completed workout has id ${workoutId}`);
    return data;
  }
}
