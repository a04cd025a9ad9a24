import { useIsMutating, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getExportMutationKey } from '@/lib/export/ExportQueue';
import type { HealthPermissionStatus } from '@/lib/export/HealthExporter';
import type { ExportKey, QueuedExport } from '@/lib/export/types';

import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';

export function useExportRecords(workoutId: string): UseQueryResult<QueuedExport[]> {
  const { exportQueue } = useRuntime();
  return useQuery({
    queryKey: queryKeys.exportRecords(workoutId),
    queryFn: () => exportQueue.getQueuedExports(workoutId),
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
