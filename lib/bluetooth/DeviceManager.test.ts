import { createFakePeripheral } from '@/dev/FakeBle';
import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import { startWorkout } from '@/lib/runtime/startWorkout';
import { WorkoutDriver } from '@/test/WorkoutDriver';

import { FITNESS_MACHINE_FEATURE } from './gatt';
import type { AdvertisedKind, DeviceKind } from './types';

async function createFixture(kinds: DeviceKind[] = []) {
  const driver = await WorkoutDriver.createDriver(kinds);
  const { phone } = driver;
  const { bluetooth } = phone.services;
  return {
    driver,
    phone,
    bluetooth,
    getConnections: () => phone.runtime.devices.connections.getState(),
    getRemembered: () => phone.runtime.devices.remembered.getState().devices,
    async connectCandidate(kind: AdvertisedKind, characteristicIds: string[]) {
      bluetooth.setPeripheral({ ...createFakePeripheral('hr', 'candidate', 'Candidate'), characteristicIds });
      phone.runtime.devices.connectDevice({ id: 'candidate', kind, name: 'Candidate' });
      await phone.flushPromises();
    },
  };
}

test('makes no Bluetooth call that could prompt at first launch', async () => {
  const phone = await SimulatedPhone.createPhone();
  const bluetoothSpies = (['requestPermission', 'subscribeToState', 'startScan'] as const).map((name) =>
    jest.spyOn(phone.services.bluetooth, name),
  );
  await phone.launchApp();
  await phone.advanceClock(5000);
  for (const spy of bluetoothSpies) expect(spy).not.toHaveBeenCalled();
});

test('connects the preferred devices at launch, and releases them in the background', async () => {
  const { driver, phone, bluetooth } = await createFixture(['treadmill', 'hr']);
  const listConnectedIds = () => ['treadmill', 'gym', 'hr'].filter((id) => bluetooth.isConnected(id));
  await driver.connectDevice('treadmill', 'gym');
  await phone.launchApp();
  expect(listConnectedIds()).toEqual(['gym', 'hr']);
  phone.services.system.state.setState({ isForeground: false });
  expect(listConnectedIds()).toEqual([]);
});

test('interrupts a workout while Bluetooth is off', async () => {
  const { driver, phone, bluetooth } = await createFixture(['treadmill']);
  startWorkout(phone.runtime);
  bluetooth.setState('poweredOff');
  await driver.runSeconds(30);
  expect(driver.getLiveWorkout()?.state).toBe('interrupted');
  bluetooth.setState('poweredOn');
  await phone.flushPromises();
  expect(driver.getLiveWorkout()?.state).toBe('recording');
});

test('forgetDevice disconnects permanently and never interrupts the workout', async () => {
  const { phone, bluetooth, getRemembered } = await createFixture(['treadmill', 'hr']);
  startWorkout(phone.runtime);
  const states = new Set();
  phone.runtime.live.subscribe(({ workout }) => states.add(workout?.state));
  await phone.runtime.devices.forgetDevice({ id: 'hr', kind: 'hr', name: 'hr' });
  await phone.advanceClock(2000);
  expect([...states]).toEqual(['recording']);
  expect(bluetooth.isConnected('hr')).toBe(false);
  await phone.launchApp();
  expect(getRemembered().map(({ id }) => id)).toEqual(['treadmill']);
});

test.each([
  ['unknown', ['2acd', '2a37'], 'treadmill'],
  ['unknown', ['2a37'], 'hr'],
  ['hr', ['2acd', '2a37'], 'treadmill'],
] as const)('classifies advertised kind %s with %j as %s', async (advertisedKind, characteristicIds, kind) => {
  const { connectCandidate, getConnections, getRemembered } = await createFixture();
  await connectCandidate(advertisedKind, [...characteristicIds]);
  expect(getConnections()).toMatchObject({ [advertisedKind]: null, [kind]: { status: 'connected' } });
  expect(getRemembered()).toMatchObject([{ id: 'candidate', kind, preferred: true }]);
});

test.each([
  ['unknown', ['2a00']],
  ['treadmill', ['2ad2', '2a37']],
] as const)('refuses advertised kind %s with %j and keeps the previous treadmill', async (kind, characteristicIds) => {
  const { bluetooth, connectCandidate, getConnections, getRemembered } = await createFixture(['treadmill']);
  await connectCandidate(kind, [...characteristicIds]);
  expect(getConnections()).toMatchObject({
    failure: { deviceId: 'candidate', reason: 'incompatible' },
    treadmill: { deviceId: 'treadmill', status: 'connected' },
  });
  expect(bluetooth.isConnected('candidate')).toBe(false);
  expect(getRemembered()).toHaveLength(1);
});

test('reconnects the preferred treadmill after a workout without it and a refused device', async () => {
  const { driver, phone, connectCandidate, getConnections } = await createFixture(['treadmill']);
  driver.setInRange('treadmill', false);
  startWorkout(phone.runtime);
  await driver.finishWorkout();
  await connectCandidate('treadmill', []);
  driver.setInRange('treadmill', true);
  await phone.flushPromises();
  expect(getConnections().treadmill).toMatchObject({ deviceId: 'treadmill', status: 'connected' });
});

test('retries a remembered treadmill after an incomplete discovery', async () => {
  const { phone, bluetooth, getConnections } = await createFixture(['treadmill']);
  const peripheral = createFakePeripheral('treadmill', 'treadmill', 'treadmill');
  bluetooth.setPeripheral({ ...peripheral, characteristicIds: [] });
  await phone.launchApp();
  expect(getConnections()).toMatchObject({ failure: null, treadmill: { status: 'connecting' } });
  bluetooth.setPeripheral(peripheral);
  await phone.advanceClock(1000);
  expect(getConnections().treadmill?.status).toBe('connected');
});

test('after 15 s cancels the request for an unknown device, but not for a treadmill', async () => {
  const { phone, getConnections } = await createFixture();
  phone.runtime.devices.connectDevice({ id: 'beacon', kind: 'unknown', name: 'Beacon' });
  phone.runtime.devices.connectDevice({ id: 'absent', kind: 'treadmill', name: 'Absent' });
  await phone.advanceClock(15_000);
  expect(getConnections()).toMatchObject({
    unknown: null,
    failure: { deviceId: 'beacon', reason: 'unreachable' },
    treadmill: { status: 'connecting', isOverdue: true },
  });
});

test('requires a choice among several treadmills unless one was chosen in the last 5 minutes', async () => {
  const { driver, phone } = await createFixture(['treadmill', 'hr']);
  const { devices } = await phone.launchApp();
  expect(devices.isTreadmillChoiceRequired()).toBe(false);
  await driver.connectDevice('treadmill', 'gym');
  expect(devices.isTreadmillChoiceRequired()).toBe(false);
  phone.clock.advanceTime(300_000);
  expect(devices.isTreadmillChoiceRequired()).toBe(true);
});

test('records override the feature bits, also after a relaunch', async () => {
  const { driver, phone, bluetooth, getRemembered } = await createFixture();
  bluetooth.emitPacket('treadmill', FITNESS_MACHINE_FEATURE, Uint8Array.of(0b1100, 0, 0, 0));
  await driver.connectDevice('treadmill');
  expect(getRemembered()[0].capabilities).toEqual(['speed', 'distance', 'incline']);
  await driver.runSeconds(6, { inclinePct: null });
  await phone.launchApp();
  expect(getRemembered()[0].capabilities).toEqual(['speed', 'distance', 'energy']);
});

test('collects capabilities across alternating record layouts', async () => {
  const { driver, getRemembered } = await createFixture(['treadmill']);
  await driver.runSeconds(3, { inclinePct: undefined });
  expect(getRemembered()[0].capabilities).toEqual([]);
  await driver.runSeconds(3, { distanceM: undefined });
  expect(getRemembered()[0].capabilities).toEqual(['speed', 'distance', 'incline', 'energy']);
});
