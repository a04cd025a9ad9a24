import { execFileSync } from 'node:child_process';

import { expect, test } from './fixtures';
import { finishWorkout, startWorkout } from './workoutActions';

test('shares a log that replays to the totals of the workout', async ({ app, page }) => {
  await startWorkout(app);
  await app.fastForward(60);
  await app.pressButton('Lap');
  await app.setSimulatorState({ isTreadmillInRange: false });
  await app.fastForward(10);
  await app.setSimulatorState({ isTreadmillInRange: true, hr: 160 });
  await app.fastForward(20);
  await app.pressButton('Pause');
  await app.fastForward(15);
  await app.pressButton('Resume');
  await app.fastForward(30);
  await finishWorkout(app);
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.openTab('Home');
  await app.pressButton(/treadmill, Connected/i);
  await app.pressButton('Share connection log');
  await expect(page.getByText('It includes your heart rate.')).toBeVisible();
  const file = await app.downloadFile('Share');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  expect(file.name).toBe('stillmile-connection-log.json');
  expect(file.buffer.toString()).not.toMatch(/simulated-|Home treadmill|Chest strap/);
  const output = execFileSync('npm', ['run', '--silent', 'replay', '--', '--json', file.path], { encoding: 'utf8' });
  const { workout, laps, samples } = JSON.parse(output);
  const [totals] = await app.queryDatabase('SELECT durationSec, distanceM, kcal, avgHr, maxHr FROM workouts');
  expect(totals).toMatchObject({ durationSec: 120, distanceM: 360 });
  expect(workout).toMatchObject(totals);
  expect(laps).toHaveLength(2);
  expect(samples.filter(({ gap }) => gap)).toHaveLength(10);
});

test('explains an empty log and a full disk, and shares on the next try', async ({ app, page }) => {
  await app.pressButton('Find my devices');
  await app.pressButton('Share connection log');
  await expect(page.getByRole('heading', { name: 'Nothing to share yet' })).toBeVisible();
  await app.pressButton('OK');

  await app.pairDevices();
  await app.setSimulatorState({ isDiskFull: true, bluetoothState: 'poweredOff' });
  await app.pressButton('Share connection log');
  await app.pressButton('Share');
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await app.setSimulatorState({ isDiskFull: false });
  const file = await app.downloadFile('Try again');
  expect(file.buffer.toString()).toContain('"characteristic":"2acd"');
});
