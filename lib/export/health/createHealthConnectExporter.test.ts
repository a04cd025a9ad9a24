import assert from 'node:assert';

import { createHealthWorkout } from '@/test/createHealthWorkout';

import { createHealthConnectExporter } from './createHealthConnectExporter';

/** The checks in the constructors of the androidx record classes. ISO instants compare as strings. */
function validateRecord({ startTime, endTime, laps = [], segments = [], samples = [] }) {
  assert(startTime < endTime);
  for (const ranges of [laps, segments]) {
    ranges.forEach((range, index) => {
      assert(range.startTime >= (ranges[index - 1]?.endTime ?? startTime));
      assert(range.startTime < range.endTime && range.endTime <= endTime);
    });
  }
  for (const { time, beatsPerMinute } of samples) {
    assert(time >= startTime && time <= endTime && beatsPerMinute >= 1 && beatsPerMinute <= 300);
  }
}

class NativeHealthConnect {
  sdkStatus = 3;
  isInitialized = false;
  deniedTypes = [];
  permissions = [];
  records = new Map();

  async getSdkStatus() {
    return this.sdkStatus;
  }

  async initialize() {
    assert.equal(this.sdkStatus, 3);
    return (this.isInitialized = true);
  }

  async getGrantedPermissions() {
    assert(this.isInitialized);
    return this.permissions;
  }

  async requestPermission(permissions) {
    this.permissions = permissions.filter(({ recordType }) => !this.deniedTypes.includes(recordType));
    return this.getGrantedPermissions();
  }

  checkPermission(recordType) {
    if (this.deniedTypes.includes(recordType))
      throw Object.assign(new Error('SecurityException'), { code: 'PERMISSION_ERROR' });
  }

  async insertRecords(records) {
    this.checkPermission(records[0].recordType);
    assert(records.length <= 1000);
    for (const record of records) {
      validateRecord(record);
      const { clientRecordId, clientRecordVersion } = record.metadata;
      const storedVersion = this.records.get(clientRecordId)?.metadata.clientRecordVersion ?? 0;
      if (clientRecordVersion > storedVersion) this.records.set(clientRecordId, record);
    }
  }

  async deleteRecordsByTimeRange(recordType, { startTime, endTime }) {
    this.checkPermission(recordType);
    assert(startTime < endTime);
    for (const record of this.getRecords(recordType)) {
      if (record.startTime >= startTime && record.startTime < endTime)
        this.records.delete(record.metadata.clientRecordId);
    }
  }

  getRecords(recordType) {
    return [...this.records.values()].filter((record) => record.recordType === recordType);
  }
}

/** Runs the library's own JavaScript over the native stand-in. */
function createExporter(nativeFields = {}) {
  const store = Object.assign(new NativeHealthConnect(), nativeFields);
  jest.resetModules();
  jest.doMock('react-native', () => ({
    NativeModules: { HealthConnect: store },
    Platform: { select: ({ android }) => android },
  }));
  const library = jest.requireActual('react-native-health-connect');
  return { store, library, exporter: createHealthConnectExporter(library) };
}

async function saveWorkouts(workouts, nativeFields) {
  const context = createExporter(nativeFields);
  await context.exporter.requestPermission();
  for (const [index, data] of workouts.entries()) await context.exporter.saveWorkout(data, index + 1);
  return context;
}

const sumQuantities = (quantities, unit) =>
  quantities.reduce((sum, quantity) => sum + (quantity.unit === unit ? quantity.value : NaN), 0);
const listRecordTypes = (store) => [...new Set([...store.records.values()].map(({ recordType }) => recordType))];

test('writes one treadmill session last, with its pause and no route', async () => {
  const data = createHealthWorkout({ title: 'Tempo' });
  const { store, library } = await saveWorkouts([data]);
  expect(listRecordTypes(store).at(-1)).toBe('ExerciseSession');
  expect(store.getRecords('ExerciseSession')).toEqual([
    {
      recordType: 'ExerciseSession',
      exerciseType: library.ExerciseType.RUNNING_TREADMILL,
      title: 'Tempo',
      startTime: '2027-01-05T18:00:00.000Z',
      endTime: '2027-01-05T18:10:30.000Z',
      laps: [expect.anything(), expect.anything()],
      segments: [
        {
          startTime: '2027-01-05T18:01:40.000Z',
          endTime: '2027-01-05T18:02:10.000Z',
          segmentType: library.ExerciseSegmentType.PAUSE,
          repetitions: 0,
        },
      ],
      metadata: {
        clientRecordId: data.workout.id,
        clientRecordVersion: 1,
        recordingMethod: library.RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      },
    },
  ]);
});

test.each([1, 600, 86_400])('the records of a workout with durationSec %d sum to its totals', async (durationSec) => {
  const data = createHealthWorkout({ durationSec });
  const { distanceM, kcal } = data.workout;
  const { store } = await saveWorkouts([data]);
  const [{ laps }] = store.getRecords('ExerciseSession');
  expect(
    sumQuantities(
      laps.map(({ length }) => length),
      'meters',
    ),
  ).toBeCloseTo(distanceM, 5);
  expect(
    sumQuantities(
      store.getRecords('Distance').map(({ distance }) => distance),
      'meters',
    ),
  ).toBeCloseTo(distanceM, 5);
  expect(
    sumQuantities(
      store.getRecords('ActiveCaloriesBurned').map(({ energy }) => energy),
      'kilocalories',
    ),
  ).toBe(kcal);
  expect(store.getRecords('HeartRate').flatMap(({ samples }) => samples)).toHaveLength(durationSec);
});

test('a corrected save leaves no stale record and keeps the adjacent workout', async () => {
  const original = createHealthWorkout();
  const adjacent = createHealthWorkout({ id: 'adjacent', startedAt: original.workout.endedAt, durationSec: 50 });
  const corrected = createHealthWorkout({
    sport: 'walk',
    correction: { keptRange: { startSec: 75, endSec: 200 }, distanceM: 150, recordedSport: 'run' },
  });
  const { store, library } = await saveWorkouts([original, adjacent, corrected]);
  expect([...store.records.values()].filter(({ metadata }) => metadata.clientRecordVersion === 1)).toEqual([]);
  expect(store.getRecords('ExerciseSession')).toMatchObject([
    {
      exerciseType: library.ExerciseType.WALKING,
      startTime: '2027-01-05T18:01:15.000Z',
      endTime: '2027-01-05T18:03:20.000Z',
      laps: [{ length: { value: 150 } }],
    },
    { metadata: { clientRecordId: 'adjacent' } },
  ]);
  expect(store.getRecords('HeartRate').flatMap(({ samples }) => samples)).toHaveLength(95 + 50);
});

test.each([null, 301])('writes only the session of a walk without a treadmill and with hr %p', async (hr) => {
  const { store, library } = await saveWorkouts([
    createHealthWorkout({ sport: 'walk' }, { distanceM: null, kcal: null, hr }),
  ]);
  expect([...store.records.values()]).toMatchObject([{ exerciseType: library.ExerciseType.WALKING }]);
});

test('omits the denied types', async () => {
  const { store } = await saveWorkouts([createHealthWorkout()], { deniedTypes: ['HeartRate'] });
  expect(listRecordTypes(store)).toEqual(['Distance', 'ActiveCaloriesBurned', 'ExerciseSession']);
});

test('writes nothing without the session permission', async () => {
  const { exporter, store } = createExporter({ deniedTypes: ['ExerciseSession'] });
  expect(await exporter.getPermissionStatus()).toBe('undetermined');
  expect(await exporter.requestPermission()).toBe('denied');
  await expect(exporter.saveWorkout(createHealthWorkout(), 1)).rejects.toMatchObject({ failure: 'Permission denied' });
  expect(store.records.size).toBe(0);
});

test('maps PERMISSION_ERROR during a save to "Permission denied"', async () => {
  const { exporter, store } = await saveWorkouts([]);
  store.deniedTypes = ['HeartRate'];
  await expect(exporter.saveWorkout(createHealthWorkout(), 1)).rejects.toMatchObject({ failure: 'Permission denied' });
});

test.each([1, 2])('reports sdkStatus %d as unavailable', async (sdkStatus) => {
  const { exporter } = createExporter({ sdkStatus });
  expect([await exporter.getPermissionStatus(), await exporter.requestPermission()]).toEqual([
    'unavailable',
    'unavailable',
  ]);
});
