import { QueryObserver } from '@tanstack/react-query';

import { queryKeys } from '@/lib/hooks/queryKeys';
import { ExportDriver } from '@/test/ExportDriver';

test('a change during the first fetch of the records query refetches it', async () => {
  const driver = await ExportDriver.createDriver();
  const workoutId = await driver.saveWorkout();
  const observer = new QueryObserver(driver.phone.runtime.queryClient, {
    queryKey: queryKeys.exportRecords(workoutId),
    // As on a phone, the result of a read arrives in a later macrotask.
    queryFn: () => driver.queue.getQueuedExports(workoutId).finally(() => driver.phone.flushPromises()),
  });
  observer.subscribe(() => undefined);
  await driver.requestExport(workoutId, 'social');
  await driver.phone.advanceClock(2000);
  expect(observer.getCurrentResult().data).toMatchObject([{ status: 'sent' }]);
});
