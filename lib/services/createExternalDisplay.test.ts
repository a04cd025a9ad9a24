import { createExternalDisplay, TV_COMPONENT_NAME } from './createExternalDisplay';

/** Like the native module, it emits nothing before `presentComponent`, and then emits the current state. */
function createNativeModule(isConnectedAtLaunch) {
  const listeners = {};
  const emitConnection = (isConnected) => listeners.onDisplayConnectionChange?.({ isConnected });
  return {
    emitConnection,
    addListener: (eventName, listener) => (listeners[eventName] = listener),
    presentComponent: jest.fn(async () => emitConnection(isConnectedAtLaunch)),
  };
}

test('presents the TV component and reports a display that was connected before launch', () => {
  const nativeModule = createNativeModule(true);
  expect(createExternalDisplay(nativeModule).getState()).toEqual({ isConnected: true });
  expect(nativeModule.presentComponent.mock.calls).toEqual([[TV_COMPONENT_NAME]]);
});

test('follows a display that connects, disconnects and reconnects', () => {
  const nativeModule = createNativeModule(false);
  const display = createExternalDisplay(nativeModule);
  expect(display.getState()).toEqual({ isConnected: false });
  for (const isConnected of [true, true, false, true]) {
    nativeModule.emitConnection(isConnected);
    expect(display.getState()).toEqual({ isConnected });
  }
});

test('logs a presentComponent rejection and stays disconnected', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const nativeModule = createNativeModule(true);
  const error = new Error('React context was lost');
  nativeModule.presentComponent.mockReturnValue(Promise.reject(error));
  const display = createExternalDisplay(nativeModule);
  await Promise.resolve();
  expect(warnSpy).toHaveBeenCalledWith(expect.stringContaining('presentComponent'), error);
  expect(display.getState()).toEqual({ isConnected: false });
  warnSpy.mockRestore();
});
