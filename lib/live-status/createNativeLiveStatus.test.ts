import { createNativeLiveStatus } from './createNativeLiveStatus';

const CONTENT = { statusText: 'Recording', staleEpochMs: null };

function createAdapter(platform) {
  const nativeModule = { showStatus: jest.fn(async () => undefined), endStatus: jest.fn(async () => undefined) };
  // The prompt is never answered.
  const permissions = { request: jest.fn(() => new Promise(() => undefined)) };
  return { nativeModule, permissions, liveStatus: createNativeLiveStatus(nativeModule, platform, permissions) };
}

test('passes the content as JSON', async () => {
  const { liveStatus, nativeModule } = createAdapter({ OS: 'ios', Version: '26.1' });
  await liveStatus.showStatus(CONTENT, false);
  expect(nativeModule.showStatus).toHaveBeenCalledWith('{"statusText":"Recording","staleEpochMs":null}', false);
});

test('requests POST_NOTIFICATIONS once, after the first foreground start, without awaiting the answer', async () => {
  const { liveStatus, permissions } = createAdapter({ OS: 'android', Version: 33 });
  await liveStatus.endStatus();
  await liveStatus.showStatus(CONTENT, false);
  const pendingStart = liveStatus.showStatus(CONTENT, true);
  expect(permissions.request).not.toHaveBeenCalled();
  await pendingStart;
  await liveStatus.showStatus(CONTENT, true);
  expect(permissions.request.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
});

test.each([
  { OS: 'android', Version: 32 },
  { OS: 'ios', Version: '33.0' },
])('requests no permission on $OS $Version', async (platform) => {
  const { liveStatus, permissions } = createAdapter(platform);
  await liveStatus.showStatus(CONTENT, true);
  expect(permissions.request).not.toHaveBeenCalled();
});
