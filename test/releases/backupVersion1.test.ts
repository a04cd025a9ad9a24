import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { launchPhone, readHistory, restoreBytes } from '../backupActions';

// The app wrote this file at backup format version 1. It must never be regenerated.
test('restores a version 1 backup', async () => {
  const phone = await launchPhone();
  await restoreBytes(phone, readFileSync(join(__dirname, 'version1.stillmile')));

  const [plain, corrected] = await readHistory(phone);
  expect(plain.workout).toMatchObject({ title: 'Night run', durationSec: 60, correction: null });
  expect(corrected.workout).toMatchObject({
    title: 'Côte 🏃',
    startedAt: Date.UTC(2026, 5, 1),
    utcOffsetSec: 7200,
    sport: 'walk',
    lapMarksSec: [2],
    idleRanges: [{ startSec: 3, endSec: 4 }],
    correction: { keptRange: { startSec: 1, endSec: 9 }, distanceM: 12, recordedSport: 'run' },
  });
  expect(JSON.parse(corrected.samplesJson)).toEqual([
    [1, 2500, -15, 250, 0, 120, 0],
    [2, 2750, 20, 525, 1, null, 0],
    [3, null, null, null, null, 118, 1],
    [4, 0, 20, 800, 1, 117, 0],
    [9, 3000, 0, 1100, 2, 125, 0],
  ]);
  expect(phone.runtime.settings.getState()).toMatchObject({ units: 'mi', maxHr: 181, lapDistanceM: 400 });
  expect(phone.runtime.layouts.getState()).toMatchObject({
    customLayouts: [{ name: 'Hills', isDefault: true }],
    customTvLayout: { forTv: true },
    isCustomTvLayoutEnabled: true,
  });
});
