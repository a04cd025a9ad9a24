import type { LapTrigger, Sport, WorkoutData } from '@/lib/workout/types';
import { computeZoneBoundsBpm, ZONE_COUNT } from '@/lib/workout/zones';

import type { FitWriter } from './FitWriter';
import { ACTIVITY, DEVICE_INFO, EVENT, EVENT_TYPES, EVENTS, FILE_ID, LAP, SESSION, TIME_IN_ZONE } from './profile';
import type { LapSummary, Summary } from './summaries';

const ACTIVITY_FILE_TYPE = 4;
/** The id for makers to whom Garmin has assigned none. */
const DEVELOPMENT_MANUFACTURER = 255;
const PRODUCT_NAME = Array.from('Stillmile\0', (character) => character.charCodeAt(0));
const CREATOR_DEVICE_INDEX = 0;
const MANUAL_TIMER_TRIGGER = 0;
const MANUAL_ACTIVITY_TYPE = 0;
const PERCENT_OF_MAX_HR = 1;
const TREADMILL_SUB_SPORT = 1;
const SPORTS: Record<Sport, number> = { run: 1, walk: 11 };
const LAP_TRIGGERS: Record<LapTrigger, number> = { manual: 0, distance: 2, finish: 7 };

type SummaryFieldName = keyof typeof LAP.fields & keyof typeof SESSION.fields;

/** FNV-1a. Importers tell files apart by serial number and creation time, and 0 is invalid. */
function computeSerialNumber(workoutId: string): number {
  let hash = 0x811c9dc5;
  for (const character of workoutId) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return hash >>> 0 || 1;
}

/** Writes the messages of an activity file other than its records. */
export class ActivityWriter {
  constructor(
    private readonly writer: FitWriter,
    private readonly data: WorkoutData,
    private readonly startTime: number,
  ) {}

  writeIdentity({ startSec }: Summary): void {
    const { writer } = this;
    const timestamp = this.startTime + startSec;
    const identity = {
      manufacturer: DEVELOPMENT_MANUFACTURER,
      product: 1,
      productName: PRODUCT_NAME,
      serialNumber: computeSerialNumber(this.data.workout.id),
    };
    writer.writeMessage(FILE_ID, { ...identity, type: ACTIVITY_FILE_TYPE, timeCreated: timestamp });
    writer.writeMessage(DEVICE_INFO, { ...identity, timestamp, deviceIndex: CREATOR_DEVICE_INDEX });
  }

  writeTimerEvent(eventType: 'start' | 'stopAll', t: number): void {
    this.writer.writeMessage(EVENT, {
      timestamp: this.startTime + t,
      event: EVENTS.timer,
      eventType: EVENT_TYPES[eventType],
      data: MANUAL_TIMER_TRIGGER,
    });
  }

  writeLap(lap: LapSummary, index: number): void {
    const values = this.getSummaryValues(lap, EVENTS.lap, index);
    this.writer.writeMessage(LAP, { ...values, trigger: LAP_TRIGGERS[lap.trigger] });
  }

  writeSession(session: Summary, lapCount: number): void {
    const values = this.getSummaryValues(session, EVENTS.session, 0);
    this.writer.writeMessage(SESSION, { ...values, firstLapIndex: 0, lapCount });
  }

  writeTimeInZone({ endSec }: Summary): void {
    const { zones, zoneDurationsSec, maxHr } = this.data.workout;
    if (maxHr === null) return;
    // The app's zone 5 has no upper bound, while FIT counts the time above the maximum separately.
    const aboveMaxSec = maxHr > zones.maxHr ? this.data.points.filter(({ hr }) => hr && hr > zones.maxHr).length : 0;
    this.writer.writeMessage(TIME_IN_ZONE, {
      timestamp: this.startTime + endSec,
      referenceMessage: SESSION.globalNumber,
      referenceIndex: 0,
      zoneDurationsSec: [...zoneDurationsSec.slice(0, -1), zoneDurationsSec[ZONE_COUNT] - aboveMaxSec, aboveMaxSec],
      zoneHighBoundariesBpm: [...computeZoneBoundsBpm(zones), zones.maxHr],
      hrCalculationType: PERCENT_OF_MAX_HR,
      maxHr: zones.maxHr,
    });
  }

  writeActivity({ endSec, timerSec }: Summary): void {
    const timestamp = this.startTime + endSec;
    this.writer.writeMessage(ACTIVITY, {
      timestamp,
      timerSec,
      sessionCount: 1,
      type: MANUAL_ACTIVITY_TYPE,
      event: EVENTS.activity,
      eventType: EVENT_TYPES.stop,
      localTimestamp: timestamp + this.data.workout.utcOffsetSec,
    });
  }

  private getSummaryValues(
    summary: Summary,
    event: number,
    messageIndex: number,
  ): Record<SummaryFieldName, number | null> {
    return {
      event,
      messageIndex,
      eventType: EVENT_TYPES.stop,
      timestamp: this.startTime + summary.endSec,
      startTime: this.startTime + summary.startSec,
      elapsedSec: summary.endSec - summary.startSec,
      sport: SPORTS[this.data.workout.sport],
      subSport: TREADMILL_SUB_SPORT,
      ...summary,
    };
  }
}
