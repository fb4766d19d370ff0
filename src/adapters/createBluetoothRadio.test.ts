import { BluetoothRadioModule } from '../../modules/bluetooth-radio';
import { createBluetoothRadio } from './createBluetoothRadio';

jest.mock('expo', () => ({ requireNativeModule: () => new globalThis.expo.NativeModule() }));

const discovery = { type: 'deviceDiscovered', deviceId: 'AA:BB', rssi: -70 };
let logger;
let radio;

beforeEach(() => {
  for (const name of ['startRadio', 'restartScan', 'openLink'])
    BluetoothRadioModule[name] = jest.fn(async () => undefined);
  logger = { logError: jest.fn() };
  radio = createBluetoothRadio(logger);
});

it('passes the overflow filter as plain arrays', async () => {
  await radio.startRadio({
    overflowFilter: { data: Uint8Array.of(1, 0x40), mask: Uint8Array.of(0xff, 0x40) },
  });

  expect(BluetoothRadioModule.startRadio).toHaveBeenCalledWith({
    overflowFilterData: [1, 0x40],
    overflowFilterMask: [0xff, 0x40],
  });
});

it('gives each attempt to one device its own link id', () => {
  const linkIds = [radio.openLink('AA:BB'), radio.openLink('AA:BB')];

  expect(linkIds[0]).not.toBe(linkIds[1]);
  expect(BluetoothRadioModule.openLink.mock.calls).toEqual(linkIds.map((linkId) => [linkId, 'AA:BB']));
});

it.each([
  ['null without service data', {}, null],
  ['the service data', { serviceData: Uint8Array.of(7) }, Uint8Array.of(7)],
])('reports a discovery with %s', (_name, fields, serviceData) => {
  const listener = jest.fn();
  radio.subscribe(listener);

  BluetoothRadioModule.emit('onRadioEvent', { ...discovery, ...fields });

  expect(listener.mock.calls).toEqual([[{ ...discovery, serviceData }]]);
});

it('delivers no event after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = radio.subscribe(listener);

  unsubscribe();
  BluetoothRadioModule.emit('onRadioEvent', discovery);

  expect(listener).not.toHaveBeenCalled();
});

it('logs the rejection of a call that returns no promise', async () => {
  BluetoothRadioModule.restartScan.mockRejectedValue(new Error('context lost'));

  radio.restartScan('low-power');
  await jest.advanceTimersByTimeAsync(0);

  expect(logger.logError).toHaveBeenCalledWith('restartScan', new Error('context lost'));
});
