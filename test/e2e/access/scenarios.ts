import { activatePro, configureBilling } from '../billingActions';
import { lockDatabase, setFailingStatement, swipeFirstCard, unlockDatabase } from '../historyActions';
import { startWorkout } from '../workoutActions';
import {
  connectTv,
  corruptLastWorkout,
  denyHealthPermission,
  disableLongTimeouts,
  fastForward,
  fillField,
  insertLongWorkout,
  LONG_DEVICE_NAME,
  LONG_LAYOUT_NAME,
  LONG_TITLE,
  openPath,
  openTab,
  renameTreadmill,
  resetQueries,
  restoreFile,
  saveMaximalLayouts,
  selectOption,
  setLaunchStatus,
  setLongLiveValues,
  setSimulatorState,
  setUnits,
  type Step,
} from './steps';

/** `steps` lead from the previous entry to this one. `route` and `expectedText` prove that they arrived. */
type Entry = [name: string, route: string, expectedText: string, steps: Step[]];

const BACKUP_PATH = 'test/releases/version1.stillmile';

const fillDisk = setSimulatorState({ isDiskFull: true });
const freeDisk = setSimulatorState({ isDiskFull: false });
const dropDevices = setSimulatorState({ isTreadmillInRange: false, isMonitorInRange: false });
const addTreadmills = setSimulatorState({ isSecondTreadmillInRange: true, isUnadvertisedTreadmillInRange: true });
const setBluetooth = (bluetoothState) => setSimulatorState({ bluetoothState });
const setBilling =
  (update): Step =>
  (app) =>
    configureBilling(app, update);
const failReads =
  (sqlFragment): Step =>
  (app) =>
    setFailingStatement(app, sqlFragment).then(() => resetQueries(app));
const failScan: Step = ({ page }) => page.evaluate(() => (simulator.services.bluetooth.scanFailure = 'locationOff'));
const toggleSwitch: Step = ({ page }) => page.getByRole('switch').click();
const insertWorkout: Step = (app) => app.insertWorkout({ title: 'Easy run', hasHeartRate: false });
const exhaustFreeStarts: Step = ({ page }) =>
  page.evaluate(() => simulator.runtime.startLog.saveState({ counts: { '2027-W01': 2 } }));
const insertYear: Step = ({ page }) => page.evaluate(() => simulator.fillHistory());
const pairTreadmill = [renameTreadmill, 'Find my devices', new RegExp(`^${LONG_DEVICE_NAME}`)];

/** Every screen, dialog and notable state. The entries of a scenario run in order, from a fresh install. */
export const SCENARIOS: Record<string, Entry[]> = {
  'a year of history': [
    ['Home, long title', '/', LONG_TITLE, [insertYear, insertLongWorkout]],
    ['History, backup reminder', '/history', 'Keep a copy', [openTab('History')]],
    ['Calendar', '/history', 'December 2026', [selectOption('Calendar'), 'Previous month']],
    ['Trends', '/history', 'Best efforts', [selectOption('Trends')]],
    ['Trends, zones in miles', '/history', '/mi', [setUnits('mi'), selectOption('Zones'), 'Previous week']],
  ],
  'a workout': [
    ['Waiting for a treadmill', '/activity', 'Waiting for your treadmill', [disableLongTimeouts, 'Start workout']],
    ['Activity', '/activity', 'Last lap', [(app) => app.pairDevices(), fastForward(400)]],
    ['Activity, 100 km', '/activity', '100.00', [setLongLiveValues]],
    ['Activity, Effort in miles', '/activity', 'Last mile', [setUnits('mi'), 'Next screen']],
    ['Activity, Laps with intervals in miles', '/activity', 'Interval 24', ['Next screen', 'Lap', setLongLiveValues]],
    ['Activity, intervals', '/activity', 'Interval 24', [setUnits('km'), 'Next screen']],
    ['Home, running bar', '/', 'Recording · 10:00:00', ['Minimise workout']],
    ['Activity, paused', '/activity', 'Timer stopped', ['Back to workout', 'Pause']],
    ['Finish hint', '/activity', 'Hold to finish', ['Finish']],
    ['Finish dialog', '/activity', 'Finish this workout?', ['Finish now']],
    ['Summary', '/summary/[id]', 'New best effort', ['Finish workout']],
    ['Discard dialog', '/summary/[id]', 'Discard this workout?', ['Discard']],
  ],
  'a workout with faults': [
    ['Devices, connected', '/devices', 'Reported', [...pairTreadmill, /^Chest strap/, fastForward(8)]],
    ['Home, long device name', '/', LONG_DEVICE_NAME, ['Back']],
    [
      'Activity, reconnecting',
      '/activity',
      'Reconnecting…',
      [startWorkout, fastForward(9), dropDevices, fastForward(9)],
    ],
    ['Connection dialog', '/activity', 'Keep waiting', ['Connection options']],
    ['Activity, three notices', '/activity', 'Couldn’t save', ['Keep waiting', fillDisk, fastForward(9), 'Pause']],
    ['Finish failed', '/activity', 'Couldn’t finish', ['Finish', 'Finish now', 'Finish workout']],
    ['Home, warning bar', '/', 'Couldn’t save', ['Cancel', 'Minimise workout']],
    ['Recovery', '/', 'Unfinished workout', [freeDisk, openPath('/')]],
    ['Recovery, failed', '/', 'Couldn’t save this workout', [fillDisk, 'Finish']],
  ],
  'a stored workout': [
    ['Workout, 10 hours', '/workouts/[id]', 'Drag across', [insertLongWorkout, new RegExp(`^${LONG_TITLE}`)]],
    ['Workout, mile splits', '/workouts/[id]', 'Per mile', [setUnits('mi'), selectOption('Splits')]],
    ['Title editor', '/workouts/[id]', 'A title can have', ['Edit title']],
    ['Correction', '/corrections/[id]', 'After this correction', ['Done', /^Correct workout/]],
    ['Correction, invalid', '/corrections/[id]', 'Not saved', [fillField('Trim from end', 'x'), 'Save correction']],
    ['Discard changes dialog', '/corrections/[id]', 'Discard your changes?', ['Back']],
  ],
  'exports and deletion': [
    [
      'Delete dialog',
      '/history',
      'Delete this workout?',
      [insertWorkout, openTab('History'), swipeFirstCard, 'Delete'],
    ],
    ['Export all, progress', '/history', 'Exporting your', ['Cancel', activatePro, lockDatabase, 'Export all as FIT']],
    ['Export all, failed', '/history', 'storage is full', [fillDisk, unlockDatabase]],
    ['Workout, no heart rate', '/workouts/[id]', 'No heart rate', [freeDisk, 'Close', /^Easy run/]],
    ['Export, denied', '/workouts/[id]', 'Permission denied', [denyHealthPermission, /^Connect and/, /^Save to Apple/]],
    ['Upload again dialog', '/workouts/[id]', 'Upload again?', [/^Upload again/]],
    [
      'Restore original dialog',
      '/workouts/[id]',
      'Restore the original?',
      ['Cancel', /^Correct workout/, selectOption('Walk'), 'Save correction', 'Restore original'],
    ],
  ],
  'empty and locked screens': [
    ['Home, first run', '/', 'Your first workout', []],
    ['Render error', '/', 'Couldn’t show this screen', [corruptLastWorkout]],
    ['History, empty', '/history', 'No workouts yet', [openPath('/history')]],
    ['Calendar, empty', '/history', 'Your calendar is empty', [selectOption('Calendar')]],
    ['Trends, empty', '/history', 'No trends yet', [selectOption('Trends')]],
    ['Settings, free', '/settings', 'Allow access', [openTab('Settings')]],
    ['TV dashboard, free', '/tv', 'No TV connected', [/^TV dashboard/]],
    ['Locked screen', '/layouts', 'Part of Stillmile Pro', [openPath('/layouts')]],
    ['Workout, missing', '/workouts/[id]', 'This workout isn’t here', [openPath('/workouts/missing')]],
    ['Unknown link', '/+not-found', 'This link doesn’t open', [openPath('/missing')]],
    ['Activity, no devices', '/activity', 'Connect a treadmill', ['Go to Home', 'Start workout', /^Start without/]],
  ],
  'loading and failed reads': [
    [
      'Workout, chart failed',
      '/workouts/[id]',
      'Couldn’t load the chart',
      [insertWorkout, /^Easy run/, failReads('samples')],
    ],
    ['Correction, failed read', '/corrections/[id]', 'Couldn’t open the recording', [/^Correct workout/]],
    ['Workout, failed read', '/workouts/[id]', 'Couldn’t open this workout', ['Back', failReads('SELECT')]],
    ['Home, failed read', '/', 'Couldn’t load your last workout', ['Back']],
    ['History, failed read', '/history', 'Couldn’t load your workouts', [openTab('History')]],
    ['Launch, loading', '/', 'Opening your workouts…', [openTab('Home'), setLaunchStatus('loading')]],
    ['Launch, failed', '/', 'Couldn’t open your workouts', [setLaunchStatus('failed')]],
  ],
  devices: [
    ['Devices, scanning', '/devices', 'Gym treadmill', [addTreadmills, renameTreadmill, 'Find my devices']],
    ['Connection log, empty', '/devices', 'Nothing to share yet', ['Share connection log']],
    ['Connection log', '/devices', 'It includes your heart rate', ['OK', /^Gym/, /^North/, fastForward(2), /^Share/]],
    ['Treadmill picker', '/', 'Which treadmill?', [openPath('/'), renameTreadmill, 'Start workout']],
    [
      'Devices, help',
      '/devices',
      'Walking pad',
      ['Another treadmill', /^Can’t find/, toggleSwitch, dropDevices, fastForward(40)],
    ],
    ['Bluetooth off', '/devices', 'Turn on Bluetooth', [setBluetooth('poweredOff')]],
    ['Bluetooth denied', '/devices', 'Open settings', [setBluetooth('unauthorized')]],
    ['Bluetooth unsupported', '/devices', 'isn’t available', [setBluetooth('unsupported')]],
    ['Devices, scan failed', '/devices', 'Couldn’t look for devices', [failScan, setBluetooth('poweredOn')]],
  ],
  billing: [
    ['Home, no free starts', '/', 'No free starts left', [exhaustFreeStarts]],
    ['Upgrade', '/upgrade', 'Purchase', ['Start workout']],
    ['Purchase failed', '/upgrade', 'couldn’t complete', [setBilling({ purchaseOutcome: 'fail' }), 'Purchase']],
    ['Purchase pending', '/upgrade', 'waiting for approval', [setBilling({ purchaseOutcome: 'pending' }), 'Purchase']],
    ['Terms', '/terms', 'Terms of use', ['Terms']],
    ['Privacy', '/privacy', 'Privacy policy', ['Back', 'Privacy']],
    ['Store unreachable', '/upgrade', 'Retry', [setBilling({ connection: 'unreachable' }), openPath('/upgrade')]],
    ['Toast', '/', 'Stillmile Pro is on', [disableLongTimeouts, setBilling({ connection: 'normal' }), activatePro]],
    ['Upgrade, subscribed', '/upgrade', 'You have Stillmile Pro', [openPath('/upgrade')]],
  ],
  settings: [
    ['Settings, Pro', '/settings', 'Connected to Run Club', [activatePro, openTab('Settings'), 'Run Club Connect']],
    ['Disconnect dialog', '/settings', 'Disconnect Run Club?', ['Disconnect Run Club']],
    [
      'Maximum heart rate, invalid',
      '/settings',
      'Beats per minute',
      ['Cancel', /^Maximum/, fillField('Beats', '9'), 'Save'],
    ],
    ['Lap distance', '/settings', 'A lap ends', ['Cancel', /^Lap distance/]],
    ['Background picker', '/settings', 'Shown behind', ['Cancel', /^Background/, selectOption(/^Aurora/)]],
    ['Restore, refused', '/settings', 'isn’t a Stillmile backup', ['Done', restoreFile('package.json')]],
    ['Restore, progress', '/settings', 'Restoring your workouts', ['Close', lockDatabase, restoreFile(BACKUP_PATH)]],
    ['Restore, result', '/settings', 'Backup restored', [unlockDatabase]],
    ['Backup, failed', '/settings', 'storage is full', ['Done', fillDisk, 'Back up']],
    ['Zones', '/zones', 'Each zone starts', ['Close', /^Heart-rate zones/]],
    ['Zones, invalid', '/zones', 'Not saved', [fillField('Zone 2', '5'), 'Save']],
  ],
  'custom layouts': [
    ['Workout screens, empty', '/layouts', 'Make your own screen', [activatePro, openPath('/layouts')]],
    ['Screen editor, invalid', '/layouts/[id]', 'Give this screen', ['Add a screen', fillField('Name', ''), 'Save']],
    ['Metric dialog', '/layouts/[id]', 'Show on this tile', ['Change Speed']],
    ['Screen editor, limit', '/layouts/[id]', 'screens already', [saveMaximalLayouts, openPath('/layouts/new')]],
    ['Workout screens, full', '/layouts', '5 of 5', ['See your screens']],
    ['Delete screen dialog', '/layouts', 'Only this screen', [`Delete ${LONG_LAYOUT_NAME}`]],
    ['Screen editor, eight tiles', '/layouts/[id]', '8 tiles', ['Cancel', `Edit ${LONG_LAYOUT_NAME}`]],
    [
      'Activity, eight tiles on a background',
      '/activity',
      LONG_LAYOUT_NAME,
      [
        openPath('/settings'),
        /^Background/,
        selectOption(/^Aurora/),
        'Done',
        openTab('Home'),
        startWorkout,
        setLongLiveValues,
      ],
    ],
    [
      'Activity, TV toast',
      '/activity',
      'Screen Mirroring',
      [disableLongTimeouts, ({ page }) => page.getByRole('button', { name: /^TV/ }).click({ force: true })],
    ],
    ['TV dashboard, custom', '/tv', 'Showing on your TV', ['Dismiss message', connectTv, 'TV dashboard']],
    ['TV dashboard editor', '/layouts/[id]', 'Custom TV dashboard', ['Edit custom TV dashboard']],
  ],
};
