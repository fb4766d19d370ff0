import { screen } from '@testing-library/react-native';
import { DEFAULT_DEVICE_INPUTS, setFakePermission } from '../../dev/fakes/fakeDevice';
import { createIncomingMessage } from '../../test/support/createIncomingMessage';
import { recordPacketsSentBy } from '../../test/support/meshFrames';
import { getSystemEvents } from '../../test/support/phoneQueries';
import {
  advanceTime,
  applyChange,
  createPhone,
  createPhones,
  getControl,
  pressControl,
  renderApp,
} from '../../test/support/renderApp';

/** 1.5 km north of the fake device. */
const SENDER_LOCATION = { lat: 46.5718, lon: 7.83521, accuracyMeters: 12 };
const SENT_AT_UNIX_SECONDS = new Date(2024, 5, 10, 15, 4).getTime() / 1000;

function createPreferences(languageTags, isMetric = true) {
  return { preferences: { ...DEFAULT_DEVICE_INPUTS.preferences, languageTags, isMetric } };
}

function renderMessage(languageTag, isMetric = true) {
  const phone = createPhone(createPreferences([languageTag], isMetric));
  setFakePermission(phone.device, 'location', 'granted');
  const location = { ...SENDER_LOCATION, locatedAtSteadyMs: phone.services.steadyClock.getSteadyMs() };
  phone.services.inbox.receiveMessage(createIncomingMessage({ location, ts: SENT_AT_UNIX_SECONDS }));
  return renderApp('/message?id=message-1', phone);
}

describe('the language', () => {
  it.each([
    [['ja-JP'], '長押しでSOS'],
    [['es-MX'], 'Mantén para SOS'],
    [['ca-ES', 'es-ES'], 'Mantén para SOS'],
    [['sv-SE'], 'Hold for SOS'],
  ])('follows the device languages %j', async (languageTags, expectedLabel) => {
    await renderApp('/', createPhone(createPreferences(languageTags)));

    expect(getControl(expectedLabel)).toBeOnTheScreen();
  });

  it('changes while the app is open', async () => {
    const { device } = await renderApp('/');

    await applyChange(() => device.setState(createPreferences(['ja-JP'])));

    expect(getControl('長押しでSOS')).toBeOnTheScreen();
  });

  it('changes the announcements of running services', async () => {
    const phone = await renderApp('/');
    await applyChange(() => phone.device.setState(createPreferences(['es-ES'])));

    await applyChange(() => phone.services.inbox.receiveMessage(createIncomingMessage({ text: 'Lost' })));

    expect(getSystemEvents(phone, 'announcement').at(-1)?.text).toContain('Me perdí');
  });
});

describe('a template', () => {
  async function sendFromSpanishToJapanese() {
    const [sender, receiver] = createPhones(2, createPreferences(['es-ES']));
    receiver.device.setState(createPreferences(['ja-JP']));
    const packets = recordPacketsSentBy(sender);
    await renderApp('/send', sender);
    await pressControl('SOS – necesito ayuda', 'radio');
    await pressControl('Enviar por malla');
    await advanceTime(2000);
    return { packets, receiver };
  }

  it('is transmitted in English', async () => {
    const { packets } = await sendFromSpanishToJapanese();

    expect(packets[0]).toMatchObject({ text: 'SOS – need help' });
  });

  it('appears in the language of the reader', async () => {
    const { receiver } = await sendFromSpanishToJapanese();

    await renderApp('/inbox', receiver);

    expect(getControl('SOS – 助けて')).toBeOnTheScreen();
  });
});

it('leaves free text untranslated', async () => {
  const phone = createPhone(createPreferences(['ja-JP']));
  phone.services.inbox.receiveMessage(createIncomingMessage({ text: 'Lost near the hut' }));

  await renderApp('/inbox', phone);

  expect(getControl('Lost near the hut')).toBeOnTheScreen();
});

describe('the formats', () => {
  it.each([
    ['en-GB', true, '1.5 km'],
    ['en-US', false, '0.9 mi'],
    ['es-ES', true, '1,5 km'],
    ['es-MX', true, '1.5 km'],
    ['es-ES', false, '0,9 mi'],
  ])('give a distance in %s with isMetric %s as "%s"', async (languageTag, isMetric, expected) => {
    await renderMessage(languageTag, isMetric);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['en-US', 'Jun 10, 3:04 PM'],
    ['es-ES', '10 jun, 15:04'],
    ['ja-JP', '6月10日 15:04'],
  ])('give a time in %s as "%s"', async (languageTag, expected) => {
    await renderMessage(languageTag);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keep the decimal point of received coordinates in Spanish', async () => {
    await renderMessage('es-ES');

    expect(screen.getByText(/46\.57180 N\s7\.83521 E/)).toBeOnTheScreen();
  });

  it('keep the decimal point of own coordinates in Spanish', async () => {
    const phone = createPhone(createPreferences(['es-ES']));
    setFakePermission(phone.device, 'location', 'granted');

    await renderApp('/location', phone);

    expect(getControl('Grados decimales, 46.55832 N 7.83521 E')).toBeOnTheScreen();
  });
});

describe('the marquee', () => {
  // Under Jest, Reanimated stops its frame loop in timers, which must run before the next test.
  afterEach(async () => {
    await advanceTime(100);
    screen.unmount();
    await advanceTime(100);
  });

  it.each([
    ['ja-JP', '助けて', '開始'],
    ['es-ES', 'AYUDA', 'Iniciar'],
  ])('shows HELP in %s as "%s"', async (languageTag, expectedText, startLabel) => {
    const { services } = await renderApp('/marquee', createPhone(createPreferences([languageTag])));
    await pressControl(expectedText, 'radio');

    await pressControl(startLabel);

    expect(services.marquee.store.getState().session?.text).toBe(expectedText);
  });
});
