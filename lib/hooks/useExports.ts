import { useIsMutating, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getExportRecords } from '@/lib/db/exportRecords';
import { getWorkout } from '@/lib/db/workouts';
import { getExportMutationKey } from '@/lib/export/ExportQueue';
import type { HealthPermissionStatus } from '@/lib/export/HealthExporter';
import type { ExportKey, ExportRecord } from '@/lib/export/types';
import { getWorkoutRevision } from '@/lib/export/workoutRevision';

import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';

export interface QueuedExport extends ExportRecord {
  /** Auto-sync sends it once Summary is left. */
  isHeld: boolean;
  /** What an export would send now. */
  currentRevision: string | null;
}

export function useExportRecords(workoutId: string): UseQueryResult<QueuedExport[]> {
  const { database, exportQueue } = useRuntime();
  return useQuery({
    queryKey: queryKeys.exportRecords(workoutId),
    queryFn: async () => {
      const records = await getExportRecords(database, workoutId);
      const workout = await getWorkout(database, workoutId);
      const currentRevision = workout && getWorkoutRevision(workout);
      return records.map((record) => ({ ...record, currentRevision, isHeld: exportQueue.isExportHeld(record) }));
    },
    // Deleting a workout removes its records without passing through the queue, and a restore reuses the id.
    staleTime: 0,
  });
}

export function useIsExporting(key: ExportKey): boolean {
  return useIsMutating({ mutationKey: getExportMutationKey(key) }) > 0;
}

/** Read again on each return to the foreground, because the runner changes it outside the app. */
export function useHealthPermission(): UseQueryResult<HealthPermissionStatus> {
  const { health, system } = useRuntime().services;
  const query = useQuery({
    queryKey: queryKeys.healthPermission,
    queryFn: () => health.getPermissionStatus(),
    staleTime: 0,
  });
  const { refetch } = query;
  useEffect(
    () =>
      system.state.subscribe(({ isForeground }, previous) => {
        if (isForeground && !previous.isForeground) void refetch();
      }),
    [refetch, system],
  );
  return query;
}
