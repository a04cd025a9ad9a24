import type { HealthConnectRecord } from 'react-native-health-connect';

import type { Sport, TimeRange, WorkoutData } from '@/lib/workout/types';

import { buildHealthSession } from './buildHealthSession';

const EXERCISE_TYPES: Record<Sport, number> = { run: 57, walk: 79 };
const SEGMENT_TYPE_PAUSE = 39;
const RECORDING_METHOD_ACTIVELY_RECORDED = 1;

interface IsoTimeRange {
  startTime: string;
  endTime: string;
}

function formatInstant(startedAt: number, offsetSec: number): string {
  return new Date(startedAt + offsetSec * 1000).toISOString();
}

export function formatTimeRange(startedAt: number, { startSec, endSec }: TimeRange): IsoTimeRange {
  return { startTime: formatInstant(startedAt, startSec), endTime: formatInstant(startedAt, endSec) };
}

export function buildHealthConnectRecords(data: WorkoutData, version: number): HealthConnectRecord[] {
  const { id, startedAt, sport, title } = data.workout;
  const session = buildHealthSession(data);
  const createBaseRecord = (
    clientRecordId: string,
    range: TimeRange,
  ): IsoTimeRange & Pick<HealthConnectRecord, 'metadata'> => ({
    ...formatTimeRange(startedAt, range),
    metadata: { clientRecordId, clientRecordVersion: version, recordingMethod: RECORDING_METHOD_ACTIVELY_RECORDED },
  });

  const records: HealthConnectRecord[] = [];
  for (const interval of session.intervals) {
    const { startSec, distanceM, kcal, heartRates } = interval;
    if (distanceM > 0) {
      records.push({
        ...createBaseRecord(`${id}/distance/${startSec}`, interval),
        recordType: 'Distance',
        distance: { value: distanceM, unit: 'meters' },
      });
    }
    if (kcal > 0) {
      records.push({
        ...createBaseRecord(`${id}/energy/${startSec}`, interval),
        recordType: 'ActiveCaloriesBurned',
        energy: { value: kcal, unit: 'kilocalories' },
      });
    }
    if (heartRates.length > 0) {
      records.push({
        ...createBaseRecord(`${id}/hr/${startSec}`, interval),
        recordType: 'HeartRate',
        samples: heartRates.map(({ offsetSec, hr }) => ({
          time: formatInstant(startedAt, offsetSec),
          beatsPerMinute: hr,
        })),
      });
    }
  }
  // An empty lap, or one that extends outside the session, rejects the whole session.
  const laps = data.laps
    .map((lap) => ({ ...lap, startSec: Math.max(lap.startSec, session.startSec) }))
    .filter((lap) => lap.startSec < lap.endSec);
  records.push({
    ...createBaseRecord(id, session),
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPES[sport],
    title,
    laps: laps.map((lap) => ({ ...formatTimeRange(startedAt, lap), length: { value: lap.distanceM, unit: 'meters' } })),
    segments: session.pauses.map((pause) => ({
      ...formatTimeRange(startedAt, pause),
      segmentType: SEGMENT_TYPE_PAUSE,
      repetitions: 0,
    })),
  });
  return records;
}
