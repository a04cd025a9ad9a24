import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';

/** A mutation whose failure is shown to the runner as `failureMessage`. */
export function useExportAction<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  failureMessage: string,
): UseMutationResult<Result, Error, Variables> {
  const showToast = useToast();
  return useMutation({ mutationFn, onError: () => showToast(failureMessage) });
}

export function useConnectSocial(name: string): UseMutationResult<boolean, Error, void> {
  const { exportQueue } = useRuntime();
  return useExportAction(
    () => exportQueue.connectSocial(),
    `Couldn’t connect to ${name}. Check your connection and try again.`,
  );
}
