import { ExportDriver } from '@/test/ExportDriver';

/** Kills the app at boundary `killIndex`. Each SQL statement and service call has a boundary before and after it. */
function injectKill({ phone }, killIndex) {
  const { health, social, keyValueStore } = phone.services;
  let boundaryIndex = 0;
  const passBoundary = () => {
    if (boundaryIndex++ === killIndex) phone.killApp();
  };
  const targets = [
    [phone.database, ['execAsync', 'runAsync', 'getAllAsync']],
    [health, ['getPermissionStatus', 'requestPermission', 'saveWorkout']],
    [social, ['upload', 'status', 'disconnect']],
    [keyValueStore, ['setItem']],
  ];
  for (const [target, methodNames] of targets) {
    for (const methodName of methodNames) {
      const callMethod = target[methodName].bind(target);
      jest.spyOn(target, methodName).mockImplementation(async (...parameters) => {
        passBoundary();
        if (!phone.isAppRunning()) return undefined;
        const result = callMethod(...parameters);
        passBoundary();
        return result;
      });
    }
  }
}

/** Runs the scenario once for each boundary, verifies it after the relaunch, and returns the boundary count. */
async function runWithEachKill({ autoSync, prepareState, startAction, verifyResult }) {
  for (let killIndex = 0; ; killIndex += 1) {
    const driver = await ExportDriver.createDriver(...autoSync);
    const workoutId = await prepareState(driver);
    let isAcknowledged = false;
    injectKill(driver, killIndex);
    void startAction(driver, workoutId).then(() => (isAcknowledged = true));
    await driver.phone.flushPromises();
    jest.restoreAllMocks();
    const isKilled = !driver.phone.isAppRunning();
    const uploadRecord = await driver.getRecord(workoutId, 'social');
    await driver.phone.launchApp();
    await verifyResult(driver, workoutId, { isAcknowledged, uploadRecord });
    if (!isKilled) return killIndex;
  }
}

test('auto-sync delivers once to each destination after a kill at any boundary', async () => {
  const boundaryCount = await runWithEachKill({
    autoSync: ['health', 'social'],
    prepareState: (driver) => driver.finishWorkout(),
    startAction: async (driver, workoutId) => driver.queue.releaseAutoSync(workoutId),
    async verifyResult(driver, workoutId, { uploadRecord }) {
      expect(await driver.getRecord(workoutId, 'health')).toMatchObject({ status: 'sent' });
      expect(await driver.getRecord(workoutId, 'social')).toMatchObject({ status: 'sent', remoteId: 'upload-1' });
      expect(driver.social.uploads).toHaveLength(1);
      if (uploadRecord.remoteId) expect(driver.social.uploadRequests).toHaveLength(1);
      const versions = driver.health.saveRequests.map(({ version }) => version);
      expect(new Set(versions).size).toBe(versions.length);
      expect(driver.health.sessions[workoutId].version).toBe(versions.at(-1));
      expect(driver.health.promptCount).toBe(1);
    },
  });
  expect(boundaryCount).toBeGreaterThan(50);
});

test('a stored manual request is delivered once after a kill at any boundary', async () => {
  const boundaryCount = await runWithEachKill({
    autoSync: [],
    prepareState: (driver) => driver.finishWorkout(),
    startAction: (driver, workoutId) => driver.queue.requestExport(workoutId, 'social'),
    async verifyResult(driver, workoutId, { isAcknowledged, uploadRecord }) {
      const isStored = isAcknowledged || uploadRecord !== undefined;
      expect(driver.social.uploads).toHaveLength(isStored ? 1 : 0);
      expect((await driver.getRecord(workoutId, 'social'))?.status).toBe(isStored ? 'sent' : undefined);
    },
  });
  expect(boundaryCount).toBeGreaterThan(30);
});

test.each([
  ['disabling auto-sync', (driver) => driver.queue.setAutoSync('social', false)],
  ['disconnecting', (driver) => driver.queue.disconnectSocial()],
])('%s cancels the upload after a kill at any boundary past the settings write', async (_, startAction) => {
  const boundaryCount = await runWithEachKill({
    autoSync: ['social'],
    prepareState: (driver) => driver.setOnline(false).then(() => driver.saveWorkout()),
    startAction,
    async verifyResult(driver) {
      const expectedCount = driver.phone.runtime.settings.getState().autoSync.social ? 1 : 0;
      await driver.queue.connectSocial();
      await driver.queue.setAutoSync('social', true);
      await driver.setOnline(true);
      expect(driver.social.uploadRequests).toHaveLength(expectedCount);
    },
  });
  expect(boundaryCount).toBeGreaterThan(4);
});
