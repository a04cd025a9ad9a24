import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExportAllButton } from '@/components/export/ExportAllButton';
import { CONTENT_WIDTH_CLASSES, Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/button';
import { ErrorMessage, LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { useHistory, useRefreshWorkouts } from '@/lib/hooks/useWorkouts';

import { WorkoutList } from './WorkoutList';

export function HistoryScreen(): ReactElement {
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
    if (isError) {
      return (
        <ErrorMessage
          title="Couldn’t load your workouts"
          description="Nothing has been changed or deleted."
          onRetry={isFetchNextPageError ? fetchNextPage : refreshWorkouts}
        />
      );
    }
    if (isPending || hasNextPage) return <LoadingMessage label="Loading your workouts…" />;
    if (months.length > 0) return null;
    return (
      <StateMessage
        icon={History}
        title="No workouts yet"
        description="Finish a workout and it will be kept here, on this phone."
      >
        <Button label="Go to Home" onPress={() => router.navigate('/')} />
      </StateMessage>
    );
  }

  return (
    <Screen isTab title="History" isScrollable={months.length === 0}>
      {months.length === 0 ? (
        renderStatus()
      ) : (
        <View className={`${CONTENT_WIDTH_CLASSES} flex-1`}>
          <WorkoutList
            months={months}
            header={<ExportAllButton />}
            footer={renderStatus()}
            onEndReached={loadNextPage}
          />
        </View>
      )}
    </Screen>
  );
}
