// Runs under jest-expo, which transforms the Flow source of react-native-ble-plx.
import { ERROR_CODES, FakeBlePlxModule } from '@/test/FakeBlePlxModule';

import { type BlePlatform, createBlePlxTransport } from './createBlePlxTransport';
import { expandUuid } from './gatt';

async function flushNativeCalls() {
  for (let turn = 0; turn < 3; turn += 1) await new Promise((resolve) => setTimeout(resolve));
}

function createFixture(OS: 'ios' | 'android', Version = 34) {
  const native = new FakeBlePlxModule(OS);
  const addListener = (eventName: string, listener: () => void) => {
    native.emitter.on(eventName, listener);
    return { remove: () => native.emitter.off(eventName, listener) };
  };
  const granted = new Set<string>();
  const requestMultiple = jest.fn(async (permissions: string[]) => permissions.forEach((name) => granted.add(name)));
  const platform = {
    Platform: { OS, Version },
    AppState: { addEventListener: addListener },
    PermissionsAndroid: { check: async (name: string) => granted.has(name), requestMultiple },
    NativeModules: { BlePlx: native },
    NativeEventEmitter: jest.fn(() => ({ addListener })),
  };
  jest.resetModules();
  jest.doMock('react-native', () => platform);
  const library = jest.requireActual('react-native-ble-plx');
  jest.dontMock('react-native');
  const transport = createBlePlxTransport(library, platform as unknown as BlePlatform);
  return { native, transport, granted, requestMultiple, onDrop: jest.fn(), listener: jest.fn() };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('creates the native manager on first use, and reports its state', async () => {
    const { native, transport, listener } = createFixture(platform);
    await transport.requestPermission();
    expect(native.clientCount).toBe(0);
    transport.subscribeToState(listener);
    await flushNativeCalls();
    native.emitter.emit(native.StateChangeEvent, 'PoweredOff');
    await flushNativeCalls();
    expect(listener.mock.calls).toEqual([['poweredOn'], ['poweredOff']]);
    expect(native.clientCount).toBe(1);
  });

  test('converts advertisements and removes the scan listener on stop', () => {
    const { native, transport, listener } = createFixture(platform);
    const stopScan = transport.startScan(['1826', '180d'], listener, jest.fn());
    expect(native.scanFilter).toEqual(['00001826-0000-1000-8000-00805f9b34fb', '0000180d-0000-1000-8000-00805f9b34fb']);
    const device = { id: 'A', name: 'Cached', localName: 'Pad ', rssi: -60, serviceUUIDs: [expandUuid('180d')] };
    native.emitter.emit(native.ScanEvent, [null, device]);
    native.emitter.emit(native.ScanEvent, [
      null,
      { id: 'B', name: '', rssi: 127, serviceData: { [expandUuid('1826')]: 'AQEA' } },
    ]);
    stopScan();
    native.emitter.emit(native.ScanEvent, [null, device]);
    expect(listener.mock.calls.flat()).toEqual([
      { deviceId: 'A', name: 'Pad', rssi: -60, serviceIds: ['180d'] },
      { deviceId: 'B', name: null, rssi: null, serviceIds: ['1826'] },
    ]);
    expect(native.scanFilter).toBeUndefined();
  });

  test.each([
    [ERROR_CODES.scanStartFailed, 'failed'],
    [ERROR_CODES.locationOff, 'locationOff'],
  ])('reports scan errorCode %i as %s', (errorCode, expected) => {
    const { native, transport, listener } = createFixture(platform);
    transport.startScan(null, jest.fn(), listener);
    native.emitter.emit(native.ScanEvent, [JSON.stringify({ errorCode }), null]);
    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test('raises the MTU, discovers, and decodes reads and notifications', async () => {
    const { native, transport, onDrop, listener } = createFixture(platform);
    const connection = await transport.connectDevice('A', onDrop);
    connection.monitorCharacteristic('2acd', listener, true);
    native.emitNotification('2acd', 'AAA4BA==');
    expect([...listener.mock.calls[0][0]]).toEqual([0, 0, 0x38, 4]);
    expect([...(await connection.readCharacteristic('2acc'))]).toEqual([12, 2, 0, 0]);
    expect(connection.characteristicIds).toEqual(['2acd', '2acc', '2a37']);
    expect(native.mtu).toBeGreaterThanOrEqual(42);
    expect(await transport.readRssi('A')).toBe(-48);
  });

  test('connects when the MTU request fails', async () => {
    const { native, transport, onDrop } = createFixture(platform);
    native.failingCall = 'mtu';
    expect((await transport.connectDevice('A', onDrop)).characteristicIds).toContain('2acd');
  });

  test('rejects and releases the device when discovery fails', async () => {
    const { native, transport, onDrop } = createFixture(platform);
    native.failingCall = 'discovery';
    await expect(transport.connectDevice('A', onDrop)).rejects.toMatchObject({
      errorCode: ERROR_CODES.discoveryFailed,
    });
    await flushNativeCalls();
    expect(native.connectedIds.size).toBe(0);
    expect(onDrop).not.toHaveBeenCalled();
  });

  test.each([true, false])('reports a drop once and leaks no listener, isMonitoring=%s', async (isMonitoring) => {
    const { native, transport, onDrop, listener } = createFixture(platform);
    const connection = await transport.connectDevice('A', onDrop);
    if (isMonitoring) connection.monitorCharacteristic('2acd', listener, true);
    native.dropConnection('A');
    await flushNativeCalls();
    expect(onDrop).toHaveBeenCalledTimes(1);
    expect(native.emitter.eventNames()).toEqual([]);
  });

  test('ignores a late disconnect event of an earlier connection', async () => {
    const { native, transport, onDrop } = createFixture(platform);
    await transport.connectDevice('A', onDrop);
    native.emitDisconnection('A');
    await flushNativeCalls();
    expect(onDrop).not.toHaveBeenCalled();
  });

  test('treats only the failure of a required monitor as a drop', async () => {
    const { native, transport, onDrop, listener } = createFixture(platform);
    const connection = await transport.connectDevice('A', onDrop);
    connection.monitorCharacteristic('2a37', listener, false);
    connection.monitorCharacteristic('2acd', listener, true);
    native.failMonitor('2a37', ERROR_CODES.notifyChangeFailed);
    await flushNativeCalls();
    expect(onDrop).not.toHaveBeenCalled();
    native.failMonitor('2acd', ERROR_CODES.notifyChangeFailed);
    await flushNativeCalls();
    expect(onDrop).toHaveBeenCalledTimes(1);
    expect(native.connectedIds.size).toBe(0);
  });

  test('keeps the last connection at every microtask offset of disconnect-then-connect', async () => {
    const { native, transport, onDrop } = createFixture(platform);
    for (let microtaskCount = 0; microtaskCount < 60; microtaskCount += 1) {
      transport.disconnectDevice('A');
      transport.connectDevice('A', onDrop).catch(() => undefined);
      for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      transport.disconnectDevice('A');
      (await transport.connectDevice('A', onDrop)).monitorCharacteristic('2acd', jest.fn(), true);
      await flushNativeCalls();
      expect([...native.connectedIds]).toEqual(['A']);
    }
    expect(onDrop).not.toHaveBeenCalled();
  });

  test('leaves no connection open at any microtask offset of a cancellation', async () => {
    const { native, transport, onDrop } = createFixture(platform);
    for (let microtaskCount = 0; microtaskCount < 60; microtaskCount += 1) {
      transport.connectDevice('A', onDrop).catch(() => undefined);
      for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      transport.disconnectDevice('A');
      await flushNativeCalls();
      expect(native.connectedIds.size).toBe(0);
    }
    expect(onDrop).not.toHaveBeenCalled();
    expect(native.emitter.eventNames()).toEqual([]);
  });
});

test('on iOS a request stays pending with no timeout, and does not block another device', async () => {
  const { native, transport, onDrop } = createFixture('ios');
  native.absentIds.add('A');
  const request = transport.connectDevice('A', onDrop);
  await transport.connectDevice('B', onDrop);
  expect(native.pendingRequests.get('A')).toEqual({ rejectRequest: expect.any(Function) });
  transport.disconnectDevice('A');
  await expect(request).rejects.toMatchObject({ errorCode: ERROR_CODES.cancelled });
});

test('on Android a request starts once the previous one has timed out', async () => {
  const { native, transport, onDrop } = createFixture('android');
  native.absentIds.add('A');
  const results = Promise.allSettled([transport.connectDevice('A', onDrop), transport.connectDevice('B', onDrop)]);
  await flushNativeCalls();
  expect(native.pendingRequests.get('A')?.timeout).toBe(8000);
  expect(native.connectedIds.size).toBe(0);
  native.failRequest('A', ERROR_CODES.timedOut);
  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  expect(onDrop).not.toHaveBeenCalled();
});

test.each([
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['android', 31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ['ios', 18, []],
] as const)('requests the permissions of %s %i once', async (platform, version, expected) => {
  const { transport, requestMultiple } = createFixture(platform, version);
  await transport.requestPermission();
  await transport.requestPermission();
  expect(requestMultiple.mock.calls.flat(2)).toEqual(expected);
});

test('on Android the state follows the permission, with no prompt of its own', async () => {
  const { native, transport, granted, requestMultiple, listener } = createFixture('android');
  transport.subscribeToState(listener);
  await flushNativeCalls();
  expect(requestMultiple).not.toHaveBeenCalled();
  await transport.requestPermission();
  granted.clear();
  native.emitter.emit('change', 'active');
  await flushNativeCalls();
  expect(listener.mock.calls.flat()).toEqual(['unauthorized', 'poweredOn', 'unauthorized']);
});
