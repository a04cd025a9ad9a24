/** `MIGRATIONS[n]` takes the schema from `user_version` n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE workouts (
    workoutKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    utcOffsetSec INTEGER NOT NULL,
    weekKey TEXT NOT NULL,
    state TEXT NOT NULL,
    sport TEXT NOT NULL,
    createdByTier TEXT NOT NULL,
    lapDistanceM REAL NOT NULL,
    zones TEXT NOT NULL,
    treadmillId TEXT,
    hrId TEXT,
    lapMarksSec TEXT NOT NULL,
    idleRanges TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    elevationGainM REAL NOT NULL,
    hasIncline TEXT NOT NULL,
    kcal INTEGER,
    avgHr INTEGER,
    maxHr INTEGER,
    avgSpeedMps REAL NOT NULL,
    zoneDurationsSec TEXT NOT NULL
  );
  CREATE INDEX workoutsByStart ON workouts (state, startedAt);
  CREATE UNIQUE INDEX singleUnfinishedWorkout ON workouts (state <> 'completed') WHERE state <> 'completed';

  CREATE TABLE checkpoints (
    workoutId TEXT PRIMARY KEY REFERENCES workouts (id) ON DELETE CASCADE,
    checkpoint TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE samples (
    workoutKey INTEGER NOT NULL REFERENCES workouts ON DELETE CASCADE,
    t INTEGER NOT NULL,
    speedMmps INTEGER,
    inclinePermille INTEGER,
    distanceCm INTEGER,
    kcal INTEGER,
    hr INTEGER,
    gap INTEGER NOT NULL,
    PRIMARY KEY (workoutKey, t)
  ) WITHOUT ROWID;

  CREATE TABLE laps (
    workoutKey INTEGER NOT NULL REFERENCES workouts ON DELETE CASCADE,
    lapIndex INTEGER NOT NULL,
    startSec INTEGER NOT NULL,
    endSec INTEGER NOT NULL,
    durationSec INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    avgHr INTEGER,
    lapTrigger TEXT NOT NULL,
    PRIMARY KEY (workoutKey, lapIndex)
  ) WITHOUT ROWID;

  CREATE TABLE exportRecords (
    workoutId TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    destination TEXT NOT NULL,
    status TEXT NOT NULL,
    isAutoSync INTEGER NOT NULL,
    isManualAttempt INTEGER NOT NULL DEFAULT 0,
    idempotencyKey TEXT NOT NULL DEFAULT (hex(randomblob(16))),
    remoteId TEXT,
    error TEXT,
    attemptedAt INTEGER,
    automaticAttemptCount INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (workoutId, destination)
  ) WITHOUT ROWID;
  CREATE INDEX exportRecordsByStatus ON exportRecords (status);`,

  `ALTER TABLE exportRecords ADD COLUMN sentRevision TEXT;
  UPDATE exportRecords SET sentRevision = 'original' WHERE attemptedAt IS NOT NULL;
  ALTER TABLE exportRecords RENAME COLUMN idempotencyKey TO requestId;
  ALTER TABLE exportRecords ADD COLUMN idempotencyKeys TEXT NOT NULL DEFAULT '[]';
  UPDATE exportRecords SET idempotencyKeys = json_array(requestId) WHERE destination = 'social' AND attemptedAt IS NOT NULL;
  ALTER TABLE workouts ADD COLUMN correction TEXT NOT NULL DEFAULT 'null';
  ALTER TABLE samples RENAME COLUMN hr TO offsetHr;
  UPDATE samples SET offsetHr = offsetHr - 128 WHERE offsetHr IS NOT NULL;
  CREATE INDEX workoutsByTreadmill ON workouts (treadmillId, startedAt);

  CREATE TABLE bestEfforts (
    workoutKey INTEGER NOT NULL REFERENCES workouts ON DELETE CASCADE,
    distanceM INTEGER NOT NULL,
    durationSec INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    PRIMARY KEY (workoutKey, distanceM)
  ) WITHOUT ROWID;
  CREATE INDEX bestEffortsByDuration ON bestEfforts (distanceM, durationSec, startedAt);

  CREATE TABLE bestEffortBackfill (
    workoutId TEXT PRIMARY KEY REFERENCES workouts (id) ON DELETE CASCADE
  ) WITHOUT ROWID;
  INSERT INTO bestEffortBackfill SELECT id FROM workouts WHERE state = 'completed';`,
];
