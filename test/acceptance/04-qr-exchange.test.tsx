import { screen } from '@testing-library/react-native';
import { setFakePermission } from '../../dev/fakes/fakeDevice';
import type { TestPhone } from '../support/createTestPhone';
import { getInboxEntries } from '../support/phoneQueries';
import { getVisibleCodeContent } from '../support/qrCodes';
import {
  advanceTime,
  applyChange,
  createPhone,
  createPhones,
  pressControl,
  renderApp,
} from '../support/renderApp';

const FIX = { lat: 46.55832, lon: 7.83521, accuracyMeters: 8, altitudeMeters: null };

/** Every phone is on the free tier, and cannot reach the billing service. */
function preparePhone(phone: TestPhone, senderTag = '') {
  phone.hardware.billingAccount.setState({ isReachable: false });
  phone.services.settings.updateSettings({ senderTag });
  setFakePermission(phone.device, 'camera', 'granted');
  setFakePermission(phone.device, 'location', 'granted');
  return phone;
}

async function scanCode(phone: TestPhone, content: string) {
  await renderApp('/receive?tab=qr', phone);
  await applyChange(() => phone.hardware.showCodeToCamera(content));
}

async function startBroadcast(phone: TestPhone) {
  phone.services.sender.sendMessage('mesh', 'Injured');
  await advanceTime(3000);
  return phone.services.incident.store.getState().revision!.id;
}

it('gives an iPhone a QR entry with the text and tag that an Android phone shows', async () => {
  const iphone = preparePhone(createPhone({ platform: 'ios' }));
  await renderApp('/', preparePhone(createPhone({ platform: 'android' }), 'Trail2'));
  await pressControl('QR');
  await pressControl('Show SOS code');

  await scanCode(iphone, getVisibleCodeContent());
  await renderApp('/inbox', iphone);

  expect(screen.getByText('SOS – need help')).toBeOnTheScreen();
  expect(screen.getByText(/Trail2 .* · QR$/)).toBeOnTheScreen();
});

it('carries an SOS across platforms by mesh, QR and mesh with its id, tag and location', async () => {
  const [origin, androidRelay] = createPhones(2, { platform: 'android' });
  const [iphoneRelay, destination] = createPhones(2, { platform: 'ios' });
  const id = await startBroadcast(preparePhone(origin, 'Trail2'));

  await renderApp(`/message?id=${id}`, androidRelay);
  await pressControl('Pass on');
  await pressControl('QR');
  await scanCode(preparePhone(iphoneRelay, 'Relay'), getVisibleCodeContent());
  await pressControl('Open');
  await pressControl('Pass on');
  await pressControl('Mesh');
  await advanceTime(2000);

  expect(getInboxEntries(destination)).toMatchObject([
    { id, text: 'Injured', senderTag: 'Trail2', channel: 'mesh', location: { lat: 46.55832, lon: 7.83521 } },
  ]);
});

it('keeps one entry for a message that arrives by mesh and by QR', async () => {
  const [origin, receiver] = createPhones(2);
  const id = await startBroadcast(preparePhone(origin, 'Trail2'));
  await renderApp('/qr', origin);

  await scanCode(preparePhone(receiver), getVisibleCodeContent());

  expect(getInboxEntries(receiver)).toMatchObject([{ id }]);
});

describe('a running broadcast', () => {
  async function startWithoutFix() {
    const [origin, receiver] = createPhones(2, { location: null });
    await startBroadcast(preparePhone(origin));
    return { origin, receiver };
  }

  it('gains a late first fix', async () => {
    const { origin, receiver } = await startWithoutFix();

    origin.device.setState({ location: FIX });
    await advanceTime(3000);

    expect(getInboxEntries(receiver)).toMatchObject([{ location: { lat: 46.55832, lon: 7.83521 } }]);
  });

  it('follows later movement', async () => {
    const { origin, receiver } = await startWithoutFix();
    origin.device.setState({ location: FIX });
    await advanceTime(3000);

    origin.device.setState({ location: { ...FIX, lat: 46.56 } });
    await advanceTime(63_000);

    expect(getInboxEntries(receiver)).toMatchObject([{ location: { lat: 46.56, lon: 7.83521 } }]);
  });
});
