import { setImmediate } from 'node:timers/promises';

import { FakeBle } from '@/dev/FakeBle';
import { FakeClock } from '@/dev/FakeClock';
import { WorkoutDriver } from '@/test/WorkoutDriver';

import { DeviceLink } from './DeviceLink';

async function recordAttemptsAfterDrop(platform: FakeBle['platform'], areTimersSuspended: boolean) {
  const driver = await WorkoutDriver.createDriver();
  const { bluetooth, clock } = driver.phone.services;
  bluetooth.platform = platform;
  await driver.runSeconds(2);
  const dropMs = clock.getMonotonicMs();
  const attemptsSec: number[] = [];
  jest.spyOn(bluetooth, 'connectDevice').mockImplementation((...parameters) => {
    attemptsSec.push(Math.floor((clock.getMonotonicMs() - dropMs) / 1000));
    return FakeBle.prototype.connectDevice.apply(bluetooth, parameters);
  });
  driver.phone.areTimersSuspended = areTimersSuspended;
  driver.setInRange('treadmill', false);
  await driver.runSeconds(20);
  return { driver, attemptsSec };
}

function createLink() {
  const transport = new FakeBle();
  const clock = new FakeClock();
  const connection = { characteristicIds: [], readCharacteristic: jest.fn(), monitorCharacteristic: jest.fn() };
  const connectDevice = jest.spyOn(transport, 'connectDevice').mockResolvedValue(connection);
  const onPacket = jest.fn();
  const link: DeviceLink = new DeviceLink('A', transport, clock, {
    onConnect: (linked) => linked.monitorCharacteristic('2acd', onPacket, true),
    onDrop: () => link.advanceClock(),
  });
  link.advanceClock();
  return { link, clock, connection, connectDevice, onPacket };
}

test.each([false, true])(
  'retries at once, after 1, 2 and 4 s, then every 5 s, areTimersSuspended=%s',
  async (areTimersSuspended) => {
    const { attemptsSec } = await recordAttemptsAfterDrop('android', areTimersSuspended);
    expect(attemptsSec).toEqual([0, 1, 3, 7, 12, 17]);
  },
);

test('restarts the backoff at the next drop', async () => {
  const { driver, attemptsSec } = await recordAttemptsAfterDrop('android', false);
  driver.setInRange('treadmill', true);
  await driver.runSeconds(10);
  driver.setInRange('treadmill', false);
  await driver.runSeconds(4);
  expect(attemptsSec.slice(6)).toEqual([22, 30, 31, 33]);
});

test('keeps one request pending on iOS, which connects with no tick', async () => {
  const { driver, attemptsSec } = await recordAttemptsAfterDrop('ios', true);
  driver.setInRange('treadmill', true);
  await driver.phone.flushPromises();
  expect(attemptsSec).toEqual([0]);
  expect(driver.phone.runtime.devices.connections.getState().treadmill?.status).toBe('connected');
});

test('backs off when a connection drops before its first packet', async () => {
  const { link, clock, connectDevice } = createLink();
  await setImmediate();
  const [, onDrop] = connectDevice.mock.calls[0];
  onDrop();
  expect(connectDevice).toHaveBeenCalledTimes(1);
  clock.advanceTime(1000);
  link.advanceClock();
  expect(connectDevice).toHaveBeenCalledTimes(2);
});

test('delivers no packet after closeLink', async () => {
  const { link, connection, onPacket } = createLink();
  await setImmediate();
  const [, emitPacket] = connection.monitorCharacteristic.mock.calls[0];
  emitPacket(Uint8Array.of(1));
  link.closeLink();
  emitPacket(Uint8Array.of(2));
  expect(onPacket.mock.calls).toEqual([[Uint8Array.of(1)]]);
});
