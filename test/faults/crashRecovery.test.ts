import { advanceSeconds } from '../support/advanceSeconds';
import { createPhoneChain, createTestPhone, type TestPhone } from '../support/createTestPhone';
import { getInboxEntries, getSentStatuses } from '../support/phoneQueries';

const getRevision = ({ services }: TestPhone) => services.incident.store.getState().revision;

describe('the record of a message that a crash interrupted', () => {
  it.each([
    ['qr', 'Injured'],
    ['acoustic', 'Injured'],
    ['mesh', 'Safe'],
    ['mesh', 'Injured'],
  ] as const)('by %s with the text "%s" is stopped', (channel, text) => {
    const phone = createTestPhone();
    phone.services.sender.sendMessage(channel, text);
    if (channel === 'qr') phone.services.qrCarousel.showIncident('distress');

    phone.restartApp();

    expect(getSentStatuses(phone)).toEqual(['stopped']);
  });
});

describe('a resumed broadcast', () => {
  it('shares no location if the switch was turned off before the crash', async () => {
    const phone = createTestPhone();
    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);
    phone.services.settings.updateSettings({ locationIncluded: false });
    phone.restartApp();

    phone.services.sender.sendMessage('mesh', 'Injured');

    expect(getRevision(phone).location).toBeNull();
  });

  it('shares no location if the switch was turned off after the crash', async () => {
    const phone = createTestPhone();
    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);
    phone.restartApp();
    phone.services.settings.updateSettings({ locationIncluded: false });

    phone.services.sender.sendMessage('mesh', 'Injured');

    expect(getRevision(phone).location).toBeNull();
  });

  it('stays a distress message when a peer returns a "Safe" that could not be written', async () => {
    const [phone, peer] = createPhoneChain(2);
    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);
    phone.device.setState({ isDiskFull: true });
    phone.services.sender.sendMessage('mesh', 'Safe');
    await advanceSeconds(2);
    phone.device.setState({ isDiskFull: false });
    phone.restartApp();

    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);

    expect(getInboxEntries(peer).filter(({ kind }) => kind === 'distress')).toMatchObject([
      { text: 'Injured' },
    ]);
  });
});

it('supersedes the revisions that two launches sent but could not write', async () => {
  const [phone, peer] = createPhoneChain(2);
  phone.services.sender.sendMessage('mesh', 'Lost');
  phone.device.setState({ isDiskFull: true });

  for (const text of ['Injured', 'Trapped', 'Cold']) {
    phone.services.sender.sendMessage('mesh', text);
    await advanceSeconds(3);
    phone.restartApp();
  }

  expect(getInboxEntries(peer)).toMatchObject([{ text: 'Cold' }]);
});
