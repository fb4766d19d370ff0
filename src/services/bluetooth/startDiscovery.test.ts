import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createBluetoothNetwork } from '../../../test/support/bluetoothNetwork';

function addPhone(platform) {
  const phone = createBluetoothNetwork().addPhone({ platform });
  const restartScan = jest.spyOn(phone.radio, 'restartScan');
  const startAdvertising = jest.spyOn(phone.radio, 'startAdvertising');
  return { ...phone, startAdvertising, getScanModes: () => restartScan.mock.calls.map(([mode]) => mode) };
}

it('scans at low power only while locked and not sending', async () => {
  const phone = addPhone('android');
  await advanceSeconds(10);

  phone.lockScreen();
  await advanceSeconds(10);
  phone.transport.setSending(true);

  expect(phone.getScanModes()).toEqual(['low-latency', 'low-power', 'low-latency']);
});

it('starts at most five Android scans in 30 s', async () => {
  const phone = addPhone('android');

  for (let second = 0; second < 30; second += 1) {
    phone.transport.setSending(second % 2 === 0);
    await advanceSeconds(1);
  }

  expect(phone.getScanModes()).toHaveLength(5);
});

it.each([
  [false, 240],
  [true, 15],
])('with isSending %s, restarts the scan after %i s', async (isSending, intervalSeconds) => {
  const phone = addPhone('android');
  phone.transport.setSending(isSending);

  await advanceSeconds(intervalSeconds + 1);

  expect(phone.getScanModes()).toHaveLength(2);
});

it('does not restart the advertisement of a locked iPhone', async () => {
  const phone = addPhone('ios');
  await advanceSeconds(1);

  phone.lockScreen();
  phone.transport.setSending(true);

  expect(phone.startAdvertising).toHaveBeenCalledTimes(1);
});

it('reports failed from a scan error until a retry succeeds', async () => {
  const phone = addPhone('android');
  phone.faults.add('scan-error');
  await advanceSeconds(10);

  phone.faults.clear();
  await advanceSeconds(10);

  expect(phone.getEvents('statusChanged').map(({ status }) => status)).toEqual([
    'running',
    'failed',
    'failed',
    'running',
  ]);
});

it('retries a failed scan while the phone is locked', async () => {
  const phone = addPhone('android');
  await advanceSeconds(10);
  phone.faults.add('scan-error');
  phone.lockScreen();
  await advanceSeconds(0);

  phone.faults.clear();
  await advanceSeconds(10);

  expect(phone.getEvents('statusChanged').map(({ status }) => status)).toEqual([
    'running',
    'failed',
    'running',
  ]);
});

it('keeps running and backs off while advertising fails', async () => {
  const phone = addPhone('android');
  phone.faults.add('advertising-error');

  await advanceSeconds(63);

  expect(phone.getEvents('statusChanged').at(-1).status).toBe('running');
  expect(phone.startAdvertising).toHaveBeenCalledTimes(6);
});
