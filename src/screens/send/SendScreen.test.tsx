import { screen } from '@testing-library/react-native';
import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import {
  advanceTime,
  applyChange,
  createPhones,
  getControl,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

async function openSend(options: Parameters<typeof createPhones>[1] = {}) {
  const [phone, peer] = createPhones(2, options);
  await renderApp('/send', phone);
  return { phone, peer };
}

async function sendByMesh() {
  await pressControl('Send by mesh');
  await advanceTime(2000);
}

it('states the platform limit of the mesh', async () => {
  await renderApp('/send');

  expect(screen.getByText(/two locked iPhones cannot find each other/)).toBeOnTheScreen();
});

it.each(['SOS – need help', 'Injured', 'Lost', 'Safe'])('sends the template "%s"', async (text) => {
  const { peer } = await openSend();

  await pressControl(text, 'radio');
  await sendByMesh();

  expect(getInboxEntries(peer)).toMatchObject([{ text }]);
});

it('enables the mesh when the user sends by it', async () => {
  const { phone, peer } = await openSend();
  await applyChange(() => phone.services.settings.updateSettings({ meshEnabled: false }));

  await sendByMesh();

  expect(getInboxEntries(peer)).toHaveLength(1);
});

describe('the sender tag', () => {
  async function typeTag(tag: string) {
    await pressControl('Name tag');
    await typeText('Your name or group', tag);
  }

  it('is sent in its normalized form', async () => {
    const { peer } = await openSend();
    await typeTag('  Ｔｒａｉｌ２ ');
    await pressControl('Save');

    await sendByMesh();

    expect(getInboxEntries(peer)).toMatchObject([{ senderTag: 'Trail2' }]);
  });

  it.each([
    ['A|B', 'The character | cannot be used here.'],
    ['North ridge group', '1 character too long. The limit is 16.'],
  ])('refuses "%s" with its cause', async (tag, error) => {
    await openSend();

    await typeTag(tag);

    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(getControl('Save')).toBeDisabled();
  });
});

describe('the location', () => {
  async function openSendWithLocation() {
    const context = await openSend();
    await applyChange(context.phone.services.location.requestPermission);
    return context;
  }

  it('shows as included while the permission is undetermined', async () => {
    await openSend();

    expect(getControl('Include my position', 'switch')).toBeChecked();
  });

  it('shows as not included once the permission is refused', async () => {
    const { phone } = await openSend();
    setFakePermission(phone.device, 'location', 'refused');

    await applyChange(phone.services.location.requestPermission);

    expect(getControl('Include my position', 'switch')).not.toBeChecked();
  });

  it('has a warning and its button when Location is switched off after a fix', async () => {
    const { phone } = await openSendWithLocation();

    phone.device.setState({ isLocationOn: false });
    await advanceTime(4000);

    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
    expect(getControl('Turn on Location')).toBeOnTheScreen();
  });

  it('is included once it is permitted', async () => {
    const { peer } = await openSendWithLocation();

    await sendByMesh();

    expect(getInboxEntries(peer)).toMatchObject([{ location: { lat: 46.55832, lon: 7.83521 } }]);
  });

  it('is omitted when its switch is off', async () => {
    const { peer } = await openSendWithLocation();
    await pressControl('Include my position', 'switch');

    await sendByMesh();

    expect(getInboxEntries(peer)).toMatchObject([{ location: null }]);
  });

  it('is omitted from "Safe"', async () => {
    const { peer } = await openSendWithLocation();
    await pressControl('Safe', 'radio');

    await sendByMesh();

    expect(getInboxEntries(peer)).toMatchObject([{ location: null }]);
  });
});

describe('free text', () => {
  it('is sent by mesh', async () => {
    const { peer } = await openSend({ isPro: true });
    await typeText('Your message', ' Two of us at the cafe\u0301 ');

    await sendByMesh();

    expect(getInboxEntries(peer)).toMatchObject([{ text: 'Two of us at the café' }]);
  });

  it('counts as the template when it is "safe" in another letter case', async () => {
    const { peer } = await openSend({ isPro: true });
    await typeText('Your message', 'safe.');

    await sendByMesh();

    expect(getInboxEntries(peer)).toMatchObject([{ kind: 'safe' }]);
  });

  it('is sent by QR', async () => {
    const { phone } = await openSend({ isPro: true });
    await typeText('Your message', '北の門にいます');
    await pressControl('QR', 'radio');

    await pressControl('Show QR code');

    expect(phone.services.qrCarousel.store.getState().codes[0].content).toMatch(
      /^SOS1\|.*\|北の門にいます @/,
    );
  });

  it.each([
    ['Mesh', '2/140'],
    ['Acoustic', '2/32'],
  ])('counts against the limit of %s', async (channel, counter) => {
    await openSend({ isPro: true });
    await pressControl(channel, 'radio');

    await typeText('Your message', 'ok');

    expect(screen.getByText(counter)).toBeOnTheScreen();
  });

  it('names a character that sound cannot carry', async () => {
    await openSend({ isPro: true });
    await pressControl('Acoustic', 'radio');

    await typeText('Your message', 'At the café');

    expect(screen.getByText(/^Acoustic cannot carry “é”.*mesh or QR/)).toBeOnTheScreen();
    expect(getControl('Play the message')).toBeDisabled();
  });

  it('asks for text instead of sending an empty message', async () => {
    await openSend({ isPro: true });
    await typeText('Your message', '   ');

    await pressControl('Send by mesh');

    expect(screen.getByText('Type something first.')).toBeOnTheScreen();
  });

  it('is kept when the user leaves the screen', async () => {
    await openSend({ isPro: true });
    await typeText('Your message', 'At the north gate');

    await pressControl('Back');
    await pressControl('Send');

    expect(screen.getByDisplayValue('At the north gate')).toBeOnTheScreen();
  });
});

describe('while an incident is open', () => {
  async function reopenSend(text: string, options = {}) {
    const [phone] = createPhones(1, options);
    phone.services.sender.sendMessage('mesh', text);
    await renderApp('/send', phone);
  }

  it('selects its template', async () => {
    await reopenSend('Injured');

    expect(getControl('Injured', 'radio')).toBeChecked();
  });

  it('shows its free text', async () => {
    await reopenSend('At the north gate', { isPro: true });

    expect(screen.getByDisplayValue('At the north gate')).toBeOnTheScreen();
  });

  it('does not advertise Pro', async () => {
    await reopenSend('Injured');

    expect(screen.queryByText('Pro')).toBeNull();
  });
});

it('sends the details that were chosen before the incident opened', async () => {
  const { peer } = await openSend();
  await pressControl('Add details');
  await pressControl('Bleeding', 'checkbox');
  for (const name of ['More people', 'More people', 'Lower floor', 'Lower floor', 'Done'])
    await pressControl(name);

  await sendByMesh();

  expect(getInboxEntries(peer)).toMatchObject([
    { details: { conditions: ['bleeding'], personCount: 2, floor: -1 } },
  ]);
});
