import { screen } from '@testing-library/react-native';
import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import {
  advanceTime,
  applyChange,
  createPhone,
  createPhones,
  getControl,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

async function openSend(options: Parameters<typeof createPhones>[1] = {}) {
  const [phone, neighbour] = createPhones(2, options);
  await renderApp('/send', phone);
  return { phone, neighbour };
}

async function sendByMesh() {
  await pressControl('Send to nearby phones');
  await advanceTime(2000);
}

it('states the platform limit of the mesh', async () => {
  await renderApp('/send');

  expect(screen.getByText(/two locked iPhones cannot find each other/)).toBeOnTheScreen();
});

it.each(['SOS – need help', 'Injured', 'Lost', 'Safe'])('sends the template "%s"', async (text) => {
  const { neighbour } = await openSend();

  await pressControl(text, 'radio');
  await sendByMesh();

  expect(getInboxEntries(neighbour)).toMatchObject([{ text }]);
});

it('turns the mesh on when the user sends by it', async () => {
  const { phone, neighbour } = await openSend();
  await applyChange(() => phone.services.settings.updateSettings({ meshEnabled: false }));

  await sendByMesh();

  expect(getInboxEntries(neighbour)).toHaveLength(1);
});

describe('the name tag', () => {
  async function typeTag(tag: string) {
    await pressControl('Name tag');
    await typeText('Your name or group', tag);
  }

  it('travels in its clean form', async () => {
    const { neighbour } = await openSend();
    await typeTag('  Ｔｒａｉｌ２ ');
    await pressControl('Save');

    await sendByMesh();

    expect(getInboxEntries(neighbour)).toMatchObject([{ senderTag: 'Trail2' }]);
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
    await pressControl('Include my position', 'switch');
    return context;
  }

  it('is included once it is permitted', async () => {
    const { neighbour } = await openSendWithLocation();

    await sendByMesh();

    expect(getInboxEntries(neighbour)).toMatchObject([{ location: { lat: 46.55832, lon: 7.83521 } }]);
  });

  it('is left out when its switch is off', async () => {
    const { neighbour } = await openSendWithLocation();
    await pressControl('Include my position', 'switch');

    await sendByMesh();

    expect(getInboxEntries(neighbour)).toMatchObject([{ location: null }]);
  });

  it('is left out of "Safe"', async () => {
    const { neighbour } = await openSendWithLocation();
    await pressControl('Safe', 'radio');

    await sendByMesh();

    expect(getInboxEntries(neighbour)).toMatchObject([{ location: null }]);
  });

  it('is shown in the exact text of an acoustic message', async () => {
    await openSendWithLocation();

    await pressControl('Acoustic', 'radio');

    expect(screen.getByText('SOS @46.55832,7.83521')).toBeOnTheScreen();
  });

  it('is left out of an acoustic message when the fix is stale', async () => {
    const { phone } = await openSendWithLocation();
    await pressControl('Acoustic', 'radio');

    phone.device.setState({ location: null });
    await advanceTime(130_000);

    expect(screen.getByText('SOS - need help')).toBeOnTheScreen();
    expect(screen.getByText(/^Your last position is old/)).toBeOnTheScreen();
  });
});

describe('free text', () => {
  it('travels by mesh', async () => {
    const { neighbour } = await openSend({ isPro: true });
    await typeText('Your message', ' Two of us at the cafe\u0301 ');

    await sendByMesh();

    expect(getInboxEntries(neighbour)).toMatchObject([{ text: 'Two of us at the café' }]);
  });

  it('counts as the template when it is "safe" in another letter case', async () => {
    const { neighbour } = await openSend({ isPro: true });
    await typeText('Your message', 'safe.');

    await sendByMesh();

    expect(getInboxEntries(neighbour)).toMatchObject([{ kind: 'safe' }]);
  });

  it('travels by QR', async () => {
    const { phone } = await openSend({ isPro: true });
    await typeText('Your message', '北の門にいます');
    await pressControl('QR', 'radio');

    await pressControl('Show QR code');

    expect(phone.services.qrCarousel.store.getState().codes[0].content).toMatch(/^SOS1\|.*\|北の門にいます$/);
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

    expect(screen.getByText(/^Sound cannot carry “é”.*mesh or QR/)).toBeOnTheScreen();
    expect(getControl('Play as sound')).toBeDisabled();
  });

  it('says when the position does not fit an acoustic message', async () => {
    const phone = createPhone({ isPro: true });
    setFakePermission(phone.device, 'location', 'granted');
    await renderApp('/send', phone);
    await pressControl('Acoustic', 'radio');

    await typeText('Your message', 'BROKEN LEG BELOW THE HUT');

    expect(screen.getByText(/^Your position does not fit/)).toBeOnTheScreen();
  });

  it('asks for text instead of sending an empty message', async () => {
    await openSend({ isPro: true });
    await typeText('Your message', '   ');

    await pressControl('Send to nearby phones');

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

it('says that "Safe" by QR leaves a mesh call for help open', async () => {
  await openSend();
  await sendByMesh();
  await pressControl('Back');

  await pressControl('Safe', 'radio');
  await pressControl('QR', 'radio');

  expect(screen.getByText(/^Your call for help by mesh stays open/)).toBeOnTheScreen();
});
