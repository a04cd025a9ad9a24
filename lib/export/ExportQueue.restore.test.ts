import { correctWorkout } from '@/lib/corrections/correctWorkout';
import { createBackup, restoreBytes } from '@/test/backupActions';
import { ExportDriver } from '@/test/ExportDriver';

test.each([[[]], [['walk']], [['walk', 'run']]])(
  'after uploads of the original and of corrections %j, a restored workout makes a new upload only on resendExport',
  async (sports) => {
    const [source, target] = [await ExportDriver.createDriver('social'), await ExportDriver.createDriver()];
    const workoutId = await source.saveWorkout();
    for (const sport of sports) {
      await correctWorkout(source.phone.runtime, workoutId, { sport });
      await source.queue.resendExport(workoutId, 'social');
      await source.phone.flushPromises();
    }
    await target.phone.launchApp({ social: source.phone.services.social });
    await restoreBytes(target.phone, await createBackup(source.phone));
    await target.requestExport(workoutId, 'social');
    expect(await target.getRecord(workoutId, 'social')).toMatchObject({ status: 'sent' });
    expect(source.social.uploads).toHaveLength(sports.length + 1);
    await target.queue.resendExport(workoutId, 'social');
    await target.phone.flushPromises();
    expect(source.social.uploads).toHaveLength(sports.length + 2);
  },
);
