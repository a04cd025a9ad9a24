import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { ExportAllButton } from '@/components/export/ExportAllButton';
import { CONTENT_WIDTH_CLASSES, ScrollContent } from '@/components/shell/Screen';
import { useHistory, useRefreshWorkouts } from '@/lib/hooks/useWorkouts';

import { EmptyHistory, QueryStatus } from './HistoryStates';
import { WorkoutList } from './WorkoutList';

export function WorkoutsView(): ReactElement {
  const {
    data: months = [],
    isPending,
    isError,
    isRefetching,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
  } = useHistory();
  const refreshWorkouts = useRefreshWorkouts();

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    // The first call only joins the refetch, whose cancellation would leave deleted workouts on the loaded pages.
    if (isRefetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  function renderStatus(): ReactElement | null {
    if (isError || isPending || hasNextPage) {
      return <QueryStatus query={{ isError, refetch: isFetchNextPageError ? fetchNextPage : refreshWorkouts }} />;
    }
    if (months.length > 0) return null;
    return (
      <EmptyHistory
        icon={History}
        title="No workouts yet"
        description="Finish a workout and it will be kept here, on this phone."
      />
    );
  }

  if (months.length === 0) return <ScrollContent>{renderStatus()}</ScrollContent>;
  return (
    <View className={`${CONTENT_WIDTH_CLASSES} flex-1`}>
      <WorkoutList
        months={months}
        header={
          <View className="gap-3">
            <ExportAllButton />
            <BackupReminder />
          </View>
        }
        footer={renderStatus()}
        onEndReached={loadNextPage}
      />
    </View>
  );
}
