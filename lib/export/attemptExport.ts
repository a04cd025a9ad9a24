import { startTimer, waitForDuration } from '@/lib/async/clockTimers';
import { type ExportUpdate, getExportRecord, insertExportRecord, updateExportRecord } from '@/lib/db/exportRecords';
import { getRecordedSec } from '@/lib/db/samples';
import { getWorkoutData } from '@/lib/db/workoutData';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import type { Clock } from '@/lib/services/Clock';
import type { WorkoutData } from '@/lib/workout/types';

import { isDestinationReachable } from './destinations';
import { createFitFile } from './fitFile';
import type { SocialUploader } from './SocialUploader';
import { ExportError, type ExportFailure, type ExportRecord, MAX_AUTOMATIC_ATTEMPT_COUNT } from './types';
import { getWorkoutRevision, UNKNOWN_REVISION } from './workoutRevision';

export const EXPORT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 3000;
const MAX_POLL_COUNT = 40;

const SENT_UPDATE = { status: 'sent', error: null, isManualAttempt: false } as const;

class ExportCancelledError extends Error {}

function applyTimeout<Result>(clock: Clock, promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = startTimer(clock, EXPORT_TIMEOUT_MS, () => reject(new ExportError('No answer')));
    void promise.then(resolve, reject).finally(cancelTimer);
  });
}

function createFailureUpdate(error: ExportFailure): ExportUpdate {
  return { status: 'failed', error, isManualAttempt: false };
}

/** Call it directly before sending: deleting a workout or cancelling its export deletes the record. */
async function assertNotCancelled({ database }: RuntimeCore, record: ExportRecord): Promise<void> {
  const storedRecord = await getExportRecord(database, record);
  if (storedRecord?.requestId !== record.requestId) throw new ExportCancelledError();
}

async function loadWorkoutData({ database }: RuntimeCore, { workoutId }: ExportRecord): Promise<WorkoutData> {
  const data = await getWorkoutData(database, workoutId);
  if (!data) throw new ExportCancelledError();
  return data;
}

/** Stores that the destination has the workout, even if the export was cancelled while it was being sent. */
function saveDelivery({ database }: RuntimeCore, record: ExportRecord, update: ExportUpdate): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertExportRecord(transaction, record);
    await updateExportRecord(transaction, record, update);
  });
}

async function sendToHealth(
  core: RuntimeCore,
  record: ExportRecord,
  version: number,
  canPrompt: boolean,
): Promise<ExportUpdate> {
  const { health, clock } = core.services;
  let permission = await applyTimeout(clock, health.getPermissionStatus());
  if (permission === 'unavailable') throw new ExportError('Not available');
  // The prompt waits for the runner, so it has no timeout.
  if (permission !== 'granted' && canPrompt) permission = await health.requestPermission();
  if (permission !== 'granted') throw new ExportError('Permission denied');
  const recordedSec = await getRecordedSec(core.database, record.workoutId);
  const data = await loadWorkoutData(core, record);
  await assertNotCancelled(core, record);
  await applyTimeout(clock, health.saveWorkout({ ...data, recordedSec }, version));
  return { ...SENT_UPDATE, sentRevision: getWorkoutRevision(data.workout) };
}

/**
 * A retry repeats its key. The first upload of a revision derives its key, which is therefore the same on a phone
 * restored from a backup. A later upload of that revision is deliberate, and gets a random one.
 */
function selectIdempotencyKey(
  { workoutId, requestId, sentRevision, idempotencyKeys }: ExportRecord,
  revision: string,
): string {
  if (sentRevision !== null) return idempotencyKeys[0];
  const contentKey = `${workoutId}:${revision}`;
  return idempotencyKeys.includes(contentKey) ? requestId : contentKey;
}

/** Also stores a remote id that arrives after the timeout. */
async function uploadWorkout(core: RuntimeCore, social: SocialUploader, record: ExportRecord): Promise<string> {
  const data = await loadWorkoutData(core, record);
  const revision = getWorkoutRevision(data.workout);
  const sentRevision = (record.sentRevision ?? revision) === revision ? revision : UNKNOWN_REVISION;
  const idempotencyKey = selectIdempotencyKey(record, revision);
  const idempotencyKeys = [...new Set([idempotencyKey, ...record.idempotencyKeys])];
  // Stored first, because the service may keep a file whose response never arrives.
  await updateExportRecord(core.database, record, { sentRevision, idempotencyKeys });
  await assertNotCancelled(core, record);
  const { name, bytes } = createFitFile(data);
  const remoteId = await social.upload({ name, bytes, idempotencyKey });
  await saveDelivery(core, record, { remoteId, sentRevision, idempotencyKeys });
  return remoteId;
}

async function sendToSocial(core: RuntimeCore, record: ExportRecord): Promise<ExportUpdate> {
  const { social, clock, system } = core.services;
  if (!social) throw new ExportError('Not available');
  const remoteId = record.remoteId ?? (await applyTimeout(clock, uploadWorkout(core, social, record)));
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && isDestinationReachable(core, 'social'); pollCount += 1) {
    const status = await applyTimeout(clock, social.status(remoteId));
    if (status === 'ready') return SENT_UPDATE;
    if (status === 'refused') {
      // The service has discarded the file, so the next attempt is a new upload.
      await updateExportRecord(core.database, record, {
        ...createFailureUpdate('Upload refused'),
        remoteId: null,
        sentRevision: null,
        requestId: system.createUuid(),
      });
      throw new ExportError('Upload refused');
    }
    await waitForDuration(clock, POLL_INTERVAL_MS);
  }
  throw new ExportError('Still processing');
}

/** Makes one attempt at a pending export and stores its result. Rejects only if that write fails. */
export async function attemptExport(core: RuntimeCore, pendingRecord: ExportRecord, canPrompt: boolean): Promise<void> {
  const { isManualAttempt, automaticAttemptCount, destination } = pendingRecord;
  const updateRecord = (update: ExportUpdate): Promise<void> =>
    updateExportRecord(core.database, pendingRecord, update);
  if (!isManualAttempt && automaticAttemptCount >= MAX_AUTOMATIC_ATTEMPT_COUNT) {
    return updateRecord(createFailureUpdate('Interrupted'));
  }
  // The attempt is counted first, so that one that crashes the app is not repeated at every launch.
  const attempt = {
    isManualAttempt: false,
    automaticAttemptCount: automaticAttemptCount + (isManualAttempt ? 0 : 1),
    attemptedAt: Math.max(Math.floor(core.services.clock.getEpochMs()), (pendingRecord.attemptedAt ?? 0) + 1),
  };
  await updateRecord(attempt);
  const record = { ...pendingRecord, ...attempt };
  let delivery: ExportUpdate;
  try {
    // As the health version, a time keeps rising after a reinstall, where a counter would start again.
    delivery = await (destination === 'health'
      ? sendToHealth(core, record, record.attemptedAt, canPrompt)
      : sendToSocial(core, record));
  } catch (error) {
    if (error instanceof ExportCancelledError) return;
    // An attempt that lost the network is not counted, and the export stays pending.
    if (!isDestinationReachable(core, destination)) return updateRecord({ isManualAttempt, automaticAttemptCount });
    if (error instanceof ExportError) return updateRecord(createFailureUpdate(error.failure));
    console.warn(`Failed to export workoutId ${record.workoutId} to destination ${destination}`, error);
    return updateRecord(createFailureUpdate('Export failed'));
  }
  await saveDelivery(core, record, delivery);
}
