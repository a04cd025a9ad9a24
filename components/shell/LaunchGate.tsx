import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ErrorMessage, LoadingMessage } from '@/components/ui/state-message';
import { NewerDatabaseError } from '@/lib/db/DatabaseClient';
import { useRuntime } from '@/lib/hooks/useRuntime';

import { Screen } from './Screen';
import { Wordmark } from './Wordmark';

function describeLaunchError(error: unknown): string {
  return error instanceof NewerDatabaseError
    ? 'They were saved by a newer version of Stillmile. Nothing has been changed or deleted. Update the app, then try again.'
    : 'Nothing has been changed or deleted. Check that your phone has free storage, then try again.';
}

/** Holds a screen back until the stored data has loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const { status, error } = useStore(runtime.launchState);
  if (status === 'ready') return children;
  return (
    <Screen title={<Wordmark />}>
      {status === 'loading' ? (
        <LoadingMessage label="Opening your workouts…" />
      ) : (
        <ErrorMessage
          title="Couldn’t open your workouts"
          description={describeLaunchError(error)}
          onRetry={runtime.launchApp}
        />
      )}
    </Screen>
  );
}
