import { findTimerRanges } from '@/lib/workout/track';
import type { TrackPoint, WorkoutData } from '@/lib/workout/types';

import { ActivityWriter } from './ActivityWriter';
import { FitWriter } from './FitWriter';
import { RecordWriter } from './RecordWriter';
import { computeSummaries } from './summaries';

/** 1989-12-31 00:00 UTC. */
const FIT_EPOCH_SEC = 631_065_600;

const EMPTY_POINT: TrackPoint = {
  t: 0,
  speedMps: null,
  inclinePct: null,
  distanceM: 0,
  kcal: null,
  hr: null,
  gap: false,
};

/** Encodes a FIT activity file. The same workout always gives the same bytes. */
export function encodeFitFile(data: WorkoutData): Uint8Array<ArrayBuffer> {
  const { workout, points } = data;
  // FIT reads a small timestamp as relative time, which is all that a clock set before its epoch can give.
  const startTime = Math.max(0, Math.floor(workout.startedAt / 1000) - FIT_EPOCH_SEC);
  const { session, laps } = computeSummaries(data);
  const timerRanges = findTimerRanges(points);
  // Importers need a timer start at the session's start, even if a pause followed within the first second.
  if (timerRanges[0]?.startSec !== session.startSec) {
    timerRanges.unshift({ startSec: session.startSec, endSec: session.startSec });
  }
  // They also need a record and a lap, which a workout shorter than a second lacks.
  const isEmpty = points.length === 0;
  if (isEmpty) laps.push({ ...session, trigger: 'finish' });

  const writer = new FitWriter();
  const activity = new ActivityWriter(writer, data, startTime);
  const records = new RecordWriter(writer, isEmpty ? [EMPTY_POINT] : points, startTime, workout.hasIncline);
  const lastLapIndex = laps.length - 1;
  let [pointIndex, lapIndex, lapEndIndex] = [0, 0, laps[0].timerSec];
  activity.writeIdentity(session);
  for (const { startSec, endSec } of timerRanges) {
    const rangeEndIndex = isEmpty ? 1 : pointIndex + endSec - startSec;
    activity.writeTimerEvent('start', startSec);
    while (lapIndex < lastLapIndex && lapEndIndex <= rangeEndIndex) {
      records.writeRecords(pointIndex, lapEndIndex);
      activity.writeLap(laps[lapIndex], lapIndex);
      pointIndex = lapEndIndex;
      lapIndex += 1;
      lapEndIndex += laps[lapIndex].timerSec;
    }
    records.writeRecords(pointIndex, rangeEndIndex);
    pointIndex = rangeEndIndex;
    activity.writeTimerEvent('stopAll', endSec);
  }
  activity.writeLap(laps[lastLapIndex], lastLapIndex);
  activity.writeSession(session, laps.length);
  activity.writeTimeInZone(session);
  activity.writeActivity(session);
  return writer.finishFile();
}
