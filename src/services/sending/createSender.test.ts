import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createPhoneChain, createTestPhone, type TestPhone } from '../../../test/support/createTestPhone';
import { getInboxEntries } from '../../../test/support/phoneQueries';

function showQrCode({ services }: TestPhone, text: string) {
  services.sender.sendMessage('qr', text);
  return services.qrCarousel.store.getState().selection?.message.id;
}

describe('by mesh', () => {
  it('continues a running broadcast when the same message is sent again', async () => {
    const [phone, neighbour] = createPhoneChain(2);
    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);

    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);

    expect(getInboxEntries(neighbour)).toHaveLength(1);
  });

  it('resumes an interrupted broadcast when the same message is sent again', async () => {
    const [phone, neighbour] = createPhoneChain(2);
    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);
    phone.restartApp();

    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(5);

    expect(getInboxEntries(neighbour)).toMatchObject([
      { id: phone.services.broadcast.store.getState().activeBroadcast?.id },
    ]);
  });

  it('gives a resumed broadcast the current fix', async () => {
    const { broadcast, location, sender } = createTestPhone().services;
    sender.sendMessage('mesh', 'Injured');
    broadcast.pauseBroadcast();
    await location.requestPermission();
    location.startTracking();
    await advanceSeconds(3);

    sender.sendMessage('mesh', 'Injured');

    expect(broadcast.store.getState().activeBroadcast?.location).toMatchObject({ lat: 46.55832 });
  });

  it('makes a new message of a text that was stopped', async () => {
    const [phone, neighbour] = createPhoneChain(2);
    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);
    phone.services.broadcast.stopBroadcast();

    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(2);

    expect(getInboxEntries(neighbour)).toHaveLength(2);
  });
});

describe('by QR', () => {
  it('keeps the id when the same text is shown again', () => {
    const phone = createTestPhone();

    expect(showQrCode(phone, 'Lost')).toBe(showQrCode(phone, 'Lost'));
  });

  it('takes a new id after "Safe"', () => {
    const phone = createTestPhone();
    const firstId = showQrCode(phone, 'Lost');
    showQrCode(phone, 'Safe');

    expect(showQrCode(phone, 'Lost')).not.toBe(firstId);
  });

  it('takes a new id after an hour', async () => {
    const phone = createTestPhone();
    const firstId = showQrCode(phone, 'Lost');
    await advanceSeconds(3600);

    expect(showQrCode(phone, 'Lost')).not.toBe(firstId);
  });

  it('takes the id of a running broadcast with the same text', () => {
    const phone = createTestPhone();
    phone.services.sender.sendMessage('mesh', 'Lost');

    expect(showQrCode(phone, 'Lost')).toBe(phone.services.broadcast.store.getState().activeBroadcast?.id);
  });

  it('takes the id of a paused broadcast with the same text', () => {
    const phone = createTestPhone();
    const { broadcast, sender } = phone.services;
    sender.sendMessage('mesh', 'Lost');
    broadcast.pauseBroadcast();

    expect(showQrCode(phone, 'Lost')).toBe(broadcast.store.getState().interruptedBroadcast?.id);
  });

  it('delivers a running "Safe" to a phone that scanned the call for help', () => {
    const { qrCarousel, sender } = createTestPhone().services;
    const scanningPhone = createTestPhone();

    for (const text of ['Injured', 'Safe']) {
      sender.sendMessage('mesh', text);
      sender.selectDefaultQrMessage();
      scanningPhone.services.qrScanner.handleScan(qrCarousel.store.getState().codes[0].content);
    }

    expect(getInboxEntries(scanningPhone)).toContainEqual(expect.objectContaining({ text: 'Safe' }));
  });
});

it('stops forwarding by sound when the sender is safe', async () => {
  const [phone, neighbour] = createPhoneChain(2);
  phone.services.sender.sendMessage('mesh', 'Injured');
  await advanceSeconds(2);
  neighbour.services.acousticSender.setRepeating(true);
  neighbour.services.sender.forwardMessage('acoustic', getInboxEntries(neighbour)[0]);

  phone.services.sender.sendMessage('mesh', 'Safe');
  await advanceSeconds(2);

  expect(neighbour.device.getState().playbackTitle).toBeNull();
});

it('stops the user\'s own acoustic call for help when they send "Safe"', async () => {
  const phone = createTestPhone();
  phone.services.acousticSender.setRepeating(true);
  phone.services.sender.sendMessage('acoustic', 'Injured');
  await advanceSeconds(1);

  phone.services.sender.sendMessage('mesh', 'Safe');
  await advanceSeconds(1);

  expect(phone.device.getState().playbackTitle).toBeNull();
});
