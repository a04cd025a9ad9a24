import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/components/ui/toast';
import { SocialConnectionError } from '@/lib/export/types';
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
  const showToast = useToast();
  return useMutation({
    mutationFn: () => exportQueue.connectSocial(),
    onError: (error) => {
      const nextStep = error instanceof SocialConnectionError ? 'Check your connection' : 'Free some storage';
      showToast(`Couldn’t connect to ${name}. ${nextStep} and try again.`);
    },
  });
}
