import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createTestPhone, type TestPhone } from '../../../test/support/createTestPhone';
import { getRevision, relaunchAfterHours, sendByMesh } from '../../../test/support/incidentPhones';
import { getSystemEvents } from '../../../test/support/phoneQueries';
import { rebootWithResetClock } from '../../../test/support/rebootWithResetClock';
import { openDistressSms } from './openDistressSms';

async function composeText(phone: TestPhone) {
  await openDistressSms(phone.services);
  return getSystemEvents(phone, 'sms')[0];
}

it('contains the sender, text, coordinates, accuracy, time, map link and battery level', async () => {
  const phone = createTestPhone({ batteryPercent: 14 });
  phone.services.settings.updateSettings({ senderTag: 'Trail2' });
  phone.services.sender.setDetails({ personCount: 2, conditions: ['cannotWalk'], floor: null });
  await sendByMesh(phone, 'Injured');

  const { body } = await composeText(phone);

  expect(body.split('\n')).toEqual([
    'Trail2: Injured',
    'Cannot walk, 2 people',
    '46.55832 N 7.83521 E (+/-8 m)',
    expect.stringMatching(/^\d+ \w+.* \d+:\d\d \(just now\)$/),
    'https://maps.google.com/?q=46.55832,7.83521',
    'Battery 14%',
  ]);
});

it('states the age of an old location', async () => {
  const phone = createTestPhone();
  await sendByMesh(phone, 'Lost');
  phone.device.setState({ location: null });
  await relaunchAfterHours([phone], 3);

  expect((await composeText(phone)).body).toContain('(3 h ago)');
});

it('states the age as a lower bound after a reboot that reset the wall clock', async () => {
  const phone = createTestPhone();
  await sendByMesh(phone, 'Lost');
  phone.device.setState({ location: null });
  await rebootWithResetClock(phone);

  expect((await composeText(phone)).body).toContain('\nat least 5 min ago\n');
});

it('states that the location is unknown, in characters of the GSM alphabet', async () => {
  const { body } = await composeText(createTestPhone());

  expect(body).toMatch(/^SOS - need help\nPosition unknown\n[\w ,:]+\nBattery 80%$/);
});

it('includes the location while the location switch is off', async () => {
  const phone = createTestPhone();
  phone.services.settings.updateSettings({ locationIncluded: false });
  await phone.services.location.requestPermission();
  await advanceSeconds(1);

  expect((await composeText(phone)).body).toContain('46.55832 N 7.83521 E');
});

it('is addressed to the contact that an earlier launch saved', async () => {
  const phone = createTestPhone();
  phone.services.settings.updateSettings({ contactNumber: '+12025550142' });
  phone.restartApp();

  expect((await composeText(phone)).recipient).toBe('+12025550142');
});

it('opens no incident and reports no success', async () => {
  const phone = createTestPhone();

  await composeText(phone);

  expect([getRevision(phone), phone.services.toasts.store.getState().toast]).toEqual([null, null]);
});

it('shows an error toast when the composer rejects', async () => {
  const { services } = createTestPhone();
  services.ports.systemApps.openSmsComposer = () => Promise.reject(new Error('no SMS service'));

  await openDistressSms(services);

  expect(services.toasts.store.getState().toast.title).toBe('The text was not sent');
});
