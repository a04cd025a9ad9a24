import { useEffect, useRef, useState } from 'react';

import type { TaskOptions, TaskProgress } from '@/lib/async/runWithProgress';

type TaskState<Result, Progress> =
  | { status: 'idle' }
  | { status: 'running'; progress?: Progress }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

export interface CancellableTask<Result = void, Progress = TaskProgress> {
  state: TaskState<Result, Progress>;
  /** Does nothing while the task is running. */
  startTask(): Promise<void>;
  cancelTask(): void;
  resetTask(): void;
}

/** Unmounting cancels the task. A rejection after a cancellation is no failure. */
export function useCancellableTask<Result, Progress = TaskProgress>(
  runTask: (options: TaskOptions<Progress>) => Promise<Result>,
): CancellableTask<Result, Progress> {
  const [state, setState] = useState<TaskState<Result, Progress>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startTask(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'running' });
    try {
      const result = await runTask({ signal, onProgress: (progress) => setState({ status: 'running', progress }) });
      setState({ status: 'succeeded', result });
    } catch (error) {
      setState(signal.aborted ? { status: 'idle' } : { status: 'failed', error });
    }
    controllerRef.current = null;
  }

  return {
    state,
    startTask,
    cancelTask: () => controllerRef.current?.abort(),
    resetTask: () => setState({ status: 'idle' }),
  };
}
