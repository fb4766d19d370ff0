import { advanceSeconds } from '../support/advanceSeconds';
import { createPhoneChain, createTestPhone, type TestPhone } from '../support/createTestPhone';
import { getInboxEntries, getSentStatuses } from '../support/phoneQueries';

const getBroadcastState = ({ services }: TestPhone) => services.broadcast.store.getState();

describe('the record of a message that a crash interrupted', () => {
  it.each([
    ['qr', 'Injured', 'stopped'],
    ['acoustic', 'Injured', 'stopped'],
    ['mesh', 'Safe', 'stopped'],
    ['mesh', 'Injured', 'sending'],
  ] as const)('by %s with the text "%s" is %s', (channel, text, expectedStatus) => {
    const phone = createTestPhone();
    phone.services.sender.sendMessage(channel, text);

    phone.restartApp();

    expect(getSentStatuses(phone)).toEqual([expectedStatus]);
  });
});

describe('a resumed broadcast', () => {
  it('shares no location if the switch was turned off before the crash', () => {
    const phone = createTestPhone();
    phone.services.sender.sendMessage('mesh', 'Injured');
    phone.services.sender.setLocationIncluded(false);
    phone.restartApp();

    phone.services.broadcast.resumeBroadcast();

    expect(getBroadcastState(phone).activeBroadcast?.isLocationShared).toBe(false);
  });

  it('shares no location if the switch was turned off after the crash', () => {
    const phone = createTestPhone();
    phone.services.sender.sendMessage('mesh', 'Injured');
    phone.restartApp();
    phone.services.sender.setLocationIncluded(false);

    phone.services.broadcast.resumeBroadcast();

    expect(getBroadcastState(phone).activeBroadcast?.isLocationShared).toBe(false);
  });

  it('still calls for help when a peer returns a "Safe" that could not be written', async () => {
    const [phone, neighbour] = createPhoneChain(2);
    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);
    phone.device.setState({ isDiskFull: true });
    phone.services.sender.sendMessage('mesh', 'Safe');
    await advanceSeconds(2);
    phone.device.setState({ isDiskFull: false });
    phone.restartApp();

    phone.services.broadcast.resumeBroadcast();
    await advanceSeconds(2);

    expect(getInboxEntries(neighbour).filter(({ kind }) => kind === 'distress')).toMatchObject([
      { text: 'Injured' },
    ]);
  });
});

it('does not offer to resume a replaced broadcast whose stop could not be written', () => {
  const phone = createTestPhone();
  const { broadcast, sender } = phone.services;
  sender.sendMessage('mesh', 'Lost');
  phone.device.setState({ isDiskFull: true });
  broadcast.stopBroadcast();
  phone.device.setState({ isDiskFull: false });
  sender.sendMessage('mesh', 'Injured');
  broadcast.stopBroadcast();

  phone.restartApp();

  expect(getBroadcastState(phone).interruptedBroadcast).toBeNull();
});
