export interface TaskProgress {
  completedCount: number;
  totalCount: number;
}

export interface TaskOptions<Progress = TaskProgress> {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

/** Processes `items` in order, one at a time. Rejects after the current item once `signal` aborts. */
export async function runWithProgress<Item>(
  items: readonly Item[],
  { signal, onProgress }: TaskOptions,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const totalCount = items.length;
  function reportProgress(completedCount: number): void {
    if (signal.aborted) throw new Error(`Task aborted after item ${completedCount} of ${totalCount}`);
    onProgress({ completedCount, totalCount });
  }
  reportProgress(0);
  for (const [index, item] of items.entries()) {
    await processItem(item);
    // A macrotask between items yields to touches, renders and Bluetooth packets.
    await new Promise((resolve) => setTimeout(resolve, 0));
    reportProgress(index + 1);
  }
}
