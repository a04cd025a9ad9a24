import type * as HealthConnect from 'react-native-health-connect';

import type { HealthExporter, HealthPermissionStatus, HealthWorkout } from '../HealthExporter';
import { ExportError } from '../types';
import { buildHealthConnectRecords, formatTimeRange } from './buildHealthConnectRecords';

/** The session is last, so that an app that reacts to it finds its data. */
const RECORD_TYPES = ['Distance', 'ActiveCaloriesBurned', 'HeartRate', 'ExerciseSession'] as const;
const SDK_AVAILABLE = 3;
/** Keeps a request of per-minute heart-rate records well under the guideline of 1,000 records. */
const RECORDS_PER_REQUEST = 200;

type HealthConnectLibrary = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'getGrantedPermissions'
  | 'requestPermission'
  | 'openHealthConnectSettings'
  | 'insertRecords'
  | 'deleteRecordsByTimeRange'
>;

/** Requires patches/react-native-health-connect. */
export function createHealthConnectExporter(healthConnect: HealthConnectLibrary): HealthExporter {
  // Health Connect does not distinguish a refusal from a permission that was never requested.
  let hasRequestedPermission = false;

  /** Null if Health Connect is unavailable. */
  async function getGrantedTypes(): Promise<Set<string> | null> {
    if ((await healthConnect.getSdkStatus()) !== SDK_AVAILABLE) return null;
    await healthConnect.initialize();
    const permissions = await healthConnect.getGrantedPermissions();
    return new Set(permissions.filter(({ accessType }) => accessType === 'write').map(({ recordType }) => recordType));
  }

  async function getPermissionStatus(): Promise<HealthPermissionStatus> {
    const grantedTypes = await getGrantedTypes();
    if (!grantedTypes) return 'unavailable';
    if (grantedTypes.has('ExerciseSession')) return 'granted';
    return hasRequestedPermission ? 'denied' : 'undetermined';
  }

  async function requestPermission(): Promise<HealthPermissionStatus> {
    if (!(await getGrantedTypes())) return 'unavailable';
    await healthConnect.requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType })));
    hasRequestedPermission = true;
    return getPermissionStatus();
  }

  async function saveWorkout(data: HealthWorkout, version: number): Promise<void> {
    const grantedTypes = await getGrantedTypes();
    if (!grantedTypes?.has('ExerciseSession'))
      throw new ExportError(grantedTypes ? 'Permission denied' : 'Not available');
    const allRecords = buildHealthConnectRecords(data, version);
    const recordedRange = formatTimeRange(data.workout.startedAt, { startSec: 0, endSec: data.recordedSec });
    try {
      for (const recordType of RECORD_TYPES.filter((type) => grantedTypes.has(type))) {
        // An earlier, longer save has ids that this one lacks. The deletion affects only this app's records.
        if (recordType !== 'ExerciseSession') {
          await healthConnect.deleteRecordsByTimeRange(recordType, { operator: 'between', ...recordedRange });
        }
        // `insertRecords` throws on an empty or mixed-type list.
        const records = allRecords.filter((record) => record.recordType === recordType);
        for (let index = 0; index < records.length; index += RECORDS_PER_REQUEST) {
          await healthConnect.insertRecords(records.slice(index, index + RECORDS_PER_REQUEST));
        }
      }
    } catch (error) {
      throw (error as { code?: string }).code === 'PERMISSION_ERROR' ? new ExportError('Permission denied') : error;
    }
  }

  return {
    name: 'Health Connect',
    getPermissionStatus,
    requestPermission,
    saveWorkout,
    openSettings: () => healthConnect.openHealthConnectSettings(),
  };
}
