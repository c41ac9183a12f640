import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createMemoryStorage } from '@test/memory-storage';

import { createBleTransport } from './ble-plx';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const PROFILE = { serviceUuid: 'service', writeUuid: 'write', notifyUuid: 'notify' };
const createAsyncMock = () => jest.fn(() => Promise.resolve());

function createPhone({
  os = 'ios',
  version = 18,
  states = ['PoweredOn'],
  answer = 'granted',
} = {}) {
  const subscription = { remove: jest.fn() };
  const manager = {
    onStateChange(listener) {
      void Promise.resolve().then(() => states.map((state) => listener(state)));
      return subscription;
    },
    startDeviceScan: createAsyncMock(),
    stopDeviceScan: createAsyncMock(),
    connectToDevice: createAsyncMock(),
    cancelDeviceConnection: createAsyncMock(),
    requestMTUForDevice: jest.fn(() => Promise.reject(new Error('MTU refused'))),
    requestConnectionPriorityForDevice: createAsyncMock(),
    discoverAllServicesAndCharacteristicsForDevice: createAsyncMock(),
    onDeviceDisconnected: () => subscription,
    monitorCharacteristicForDevice: jest.fn(() => subscription),
    writeCharacteristicWithResponseForDevice: createAsyncMock(),
  };
  BleManager.mockReset().mockImplementation(() => manager);
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const requestPermissions = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation((names) => Promise.resolve({ [names[0]]: answer }));
  return { manager, requestPermissions, transport: createBleTransport(createMemoryStorage()) };
}

afterEach(() => jest.restoreAllMocks());

it('reads the iOS permission without creating the manager, which would prompt', async () => {
  expect(await createPhone().transport.getPermission()).toBe('undetermined');
  expect(BleManager).not.toHaveBeenCalled();
});

it('waits for the answer to the iOS prompt and remembers it', async () => {
  const { transport } = createPhone({ states: ['Unknown', 'Unauthorized'] });

  await expect(transport.prepare()).rejects.toMatchObject({ failure: 'permissionDenied' });
  expect(await transport.getPermission()).toBe('denied');
});

it('reports that Bluetooth is off', async () => {
  const { transport } = createPhone({ states: ['PoweredOff'] });

  await expect(transport.prepare()).rejects.toMatchObject({ failure: 'bluetoothOff' });
});

it.each([
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], 'permissionDenied'],
  [30, ['ACCESS_FINE_LOCATION'], 'locationPermissionDenied'],
])('on Android API %i asks for %j', async (version, names, failure) => {
  const { transport, requestPermissions } = createPhone({
    os: 'android',
    version,
    answer: 'denied',
  });

  await expect(transport.prepare()).rejects.toMatchObject({ failure });
  expect(requestPermissions).toHaveBeenCalledWith(
    names.map((name) => `android.permission.${name}`),
  );
});

it('reports advertisements until the scan is aborted', async () => {
  const { transport, manager } = createPhone();
  const controller = new AbortController();
  const onAdvertisement = jest.fn();

  const scan = transport.scan(PROFILE, onAdvertisement, controller.signal);
  manager.startDeviceScan.mock.calls[0][2](null, { id: 'a', name: null, localName: 'RaceBox' });
  controller.abort();
  await scan;

  expect(onAdvertisement.mock.calls).toEqual([[{ id: 'a', name: 'RaceBox' }]]);
  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

it('moves bytes as base64, also after a refused MTU, and disconnects on abort', async () => {
  const { transport, manager } = createPhone({ os: 'android', version: 34 });
  const controller = new AbortController();
  const onBytes = jest.fn();

  const write = await transport.connect('a', PROFILE, { onBytes }, controller.signal);
  await write(Uint8Array.of(0xb5, 0x62, 0xff, 0x22, 0, 0, 0x21, 0x62));
  manager.monitorCharacteristicForDevice.mock.calls[0][3](null, { value: 'tWI=' });
  controller.abort();

  expect(manager.writeCharacteristicWithResponseForDevice).toHaveBeenCalledWith(
    'a',
    'service',
    'write',
    'tWL/IgAAIWI=',
  );
  expect(onBytes).toHaveBeenCalledWith(Uint8Array.of(0xb5, 0x62));
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('a');
});
