import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorMessage, LoadingMessage, StateMessage } from '@/components/ui/state-message';

export function EmptyHistory(props: ComponentProps<typeof StateMessage>): ReactElement {
  return (
    <StateMessage {...props}>
      <Button label="Go to Home" onPress={() => router.navigate('/')} />
    </StateMessage>
  );
}

/** Stands in for the result of a workout query that is loading or has failed. */
export function QueryStatus({ query }: { query: { isError: boolean; refetch: () => void } }): ReactElement {
  if (!query.isError) return <LoadingMessage label="Loading your workouts…" />;
  return (
    <ErrorMessage
      title="Couldn’t load your workouts"
      description="Nothing has been changed or deleted."
      onRetry={query.refetch}
    />
  );
}
