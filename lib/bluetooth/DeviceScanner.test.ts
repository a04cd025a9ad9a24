import { createFakePeripheral, type FakePeripheral } from '@/dev/FakeBle';
import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';

async function startScan() {
  const phone = await SimulatedPhone.createPhone();
  const { bluetooth, system } = phone.services;
  const { devices } = await phone.launchApp();
  const cancelRequest = devices.scanner.requestScan(false);
  await phone.flushPromises();
  return {
    phone,
    bluetooth,
    system,
    devices,
    cancelRequest,
    getResults: () => devices.scanner.state.getState().results,
    setPeripheral: (id: string, overrides: Partial<FakePeripheral> = {}) =>
      bluetooth.setPeripheral({ ...createFakePeripheral('treadmill', id, id), ...overrides }),
  };
}

test('keeps the order of discovery and the name while signals change', async () => {
  const { phone, setPeripheral, getResults } = await startScan();
  setPeripheral('A', { rssi: -50 });
  setPeripheral('B', { rssi: -70, serviceIds: ['180d'] });
  setPeripheral('A', { rssi: -90, name: null });
  await phone.advanceClock(1000);
  expect(getResults()).toEqual([
    { id: 'A', kind: 'treadmill', name: 'A', rssi: -90, initialRssi: -50 },
    { id: 'B', kind: 'hr', name: 'B', rssi: -70, initialRssi: -70 },
  ]);
});

test('removes a device after 15 s without an advertisement, unless it is connected', async () => {
  const { phone, devices, setPeripheral, getResults } = await startScan();
  setPeripheral('A');
  setPeripheral('B');
  devices.connectDevice(getResults()[1]);
  await phone.advanceClock(14_000);
  expect(getResults()).toHaveLength(2);
  await phone.advanceClock(1000);
  expect(getResults()).toMatchObject([{ id: 'B', rssi: -55 }]);
});

test('scans only in the foreground and until the request is cancelled', async () => {
  const { bluetooth, system, cancelRequest, setPeripheral, getResults } = await startScan();
  // Android's permission prompt sends the app to the background, so a prompt on return would loop.
  const requestPermission = jest.spyOn(bluetooth, 'requestPermission');
  system.state.setState({ isForeground: false });
  setPeripheral('A');
  expect(getResults()).toHaveLength(0);
  system.state.setState({ isForeground: true });
  expect(getResults()).toHaveLength(1);
  cancelRequest();
  setPeripheral('B');
  expect(getResults()).toHaveLength(0);
  expect(requestPermission).not.toHaveBeenCalled();
});

test('an unfiltered request replaces the earlier one and lists unnamed devices', async () => {
  const { phone, devices, cancelRequest, setPeripheral, getResults } = await startScan();
  setPeripheral('00:11:22:33:4f:2a', { name: null, serviceIds: [] });
  expect(getResults()).toEqual([]);
  devices.scanner.requestScan(true);
  cancelRequest();
  await phone.flushPromises();
  expect(getResults()).toMatchObject([{ kind: 'unknown', name: 'Unnamed device 4F2A' }]);
});

test('starts no scan for a request that is cancelled during the permission prompt', async () => {
  const { phone, devices, setPeripheral, getResults } = await startScan();
  devices.scanner.requestScan(false)();
  await phone.flushPromises();
  setPeripheral('A');
  expect(getResults()).toEqual([]);
});
