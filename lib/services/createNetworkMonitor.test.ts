import { setImmediate } from 'node:timers/promises';

import NetInfo from '@react-native-community/netinfo';
import { NativeModules } from 'react-native';

import { createNetworkMonitor } from './createNetworkMonitor';

// The library's own JavaScript runs over a stand-in for its iOS module.
jest.mock('react-native', () => {
  const emitter = new (jest.requireActual('node:events').EventEmitter)();
  const RNCNetInfo = { emitter, configure() {}, getCurrentState: async () => ({ type: 'wifi', isConnected: true }) };
  return { Platform: { OS: 'ios' }, NativeModules: { RNCNetInfo }, NativeEventEmitter: jest.fn(() => emitter) };
});

test('follows the connection and makes no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  const network = createNetworkMonitor(NetInfo);
  expect(network.getState().isOnline).toBe(false);
  await setImmediate();
  expect(network.getState().isOnline).toBe(true);
  NativeModules.RNCNetInfo.emitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(network.getState().isOnline).toBe(false);
  expect(fetchSpy).not.toHaveBeenCalled();
});
