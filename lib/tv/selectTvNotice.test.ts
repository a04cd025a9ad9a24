import { selectTvNotice } from './selectTvNotice';

test.each([
  [null, null],
  [{ state: 'recording' }, null],
  [
    { state: 'recording', isTreadmillSilent: true },
    { text: 'No data from treadmill', isWarning: true },
  ],
  [
    { state: 'interrupted', isTreadmillSilent: true },
    { text: 'Reconnecting…', isWarning: true },
  ],
  [
    { state: 'paused', isTreadmillSilent: true },
    { text: 'Paused', isWarning: false },
  ],
  [
    { state: 'paused', hasWriteError: true },
    { text: 'Check your phone', isWarning: true },
  ],
])('selects the notice for workout %j', (workout, expectedNotice) => {
  expect(selectTvNotice({ workout })).toEqual(expectedNotice);
});
