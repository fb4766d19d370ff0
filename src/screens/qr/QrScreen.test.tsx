import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { getRevision } from '../../../test/support/incidentPhones';
import { getVisibleCodeContent } from '../../../test/support/qrCodes';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { createI18n } from '../../i18n/createI18n';

const TWO_PART_TEXT = '救'.repeat(140);

/** The phone is on the free tier, and cannot reach the billing service. */
function renderCarousel(text = 'Injured', options = {}) {
  const phone = createPhone({ isAirplaneModeOn: true, ...options });
  phone.services.sender.sendMessage('qr', text);
  return renderApp('/qr', phone);
}

describe('without an open incident', () => {
  it('shows no code and opens no incident', async () => {
    const phone = await renderApp('/qr');

    expect([screen.queryByTestId('qr-code'), getRevision(phone)]).toEqual([null, null]);
  });

  it('shows the SOS template on request', async () => {
    await renderApp('/qr');

    await pressControl('Show SOS code');

    expect(getVisibleCodeContent()).toMatch(/^SOS1\|[\w-]+\|\|\d+\|SOS – need help/);
  });

  it('locks the maker on the free tier', async () => {
    await renderApp('/qr');

    expect(getControl('Make your own code')).toHaveAccessibleName('Make your own code, Pro');
  });
});

it('shows the open incident with its id', async () => {
  const phone = await renderCarousel();

  expect(getVisibleCodeContent()).toContain(`|${getRevision(phone).id}|`);
});

it('does not advertise Pro beside the open incident', async () => {
  await renderCarousel();

  expect(screen.queryByText('Make your own code')).toBeNull();
});

it.each([
  [1999, /^SOS1\|/, 'Part 1 of 2'],
  [2000, /^SOS2:/, 'Part 2 of 2'],
  [4000, /^SOS1\|/, 'Part 1 of 2'],
])('after %i ms shows the code %s', async (elapsedMs, expectedContent, label) => {
  await renderCarousel();

  await advanceTime(elapsedMs);

  expect(getVisibleCodeContent()).toMatch(expectedContent);
  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('numbers the parts of a long payload', async () => {
  await renderCarousel(TWO_PART_TEXT);

  await advanceTime(2000);

  expect(getVisibleCodeContent().split('|')[2]).toBe('2/2');
});

it('shows the coordinates as text, with their accuracy and age', async () => {
  await renderCarousel();

  expect(screen.getByText('46.55832 N')).toBeOnTheScreen();
  expect(screen.getByText('Your position · ±8 m · just now')).toBeOnTheScreen();
});

it('names the cause of a missing location', async () => {
  await renderCarousel('Injured', { isLocationOn: false });

  expect(getControl('No position included')).toHaveAccessibleName(/Location is switched off/);
});

it('restores the brightness on Done', async () => {
  const { device } = await renderCarousel();
  expect(device.getState().brightness).toBe('maximum');

  await pressControl('Done');

  expect(device.getState().brightness).toBe('system');
});

it('ends the transmission on Done', async () => {
  const { services } = await renderCarousel();

  await pressControl('Done');

  expect(services.incident.store.getState().activeChannels).toEqual([]);
});

it("returns to the user's code after a forwarded one", async () => {
  const { services } = await renderCarousel('Lost');
  await applyChange(() => services.inbox.receiveMessage(createIncomingMessage()));
  await applyChange(() => router.push('/qr?id=message-1'));

  await pressControl('Done');

  expect(getVisibleCodeContent()).toMatch(/\|Lost @/);
});

it('shows "Safe" in a forwarded code once its sender is safe', async () => {
  const phone = createPhone();
  phone.services.inbox.receiveMessage(createIncomingMessage({ sequence: 1 }));
  await renderApp('/qr?id=message-1', phone);

  await applyChange(() =>
    phone.services.inbox.receiveMessage(createIncomingMessage({ sequence: 2, text: 'Safe' })),
  );

  expect(getVisibleCodeContent()).toMatch(/^SOS1\|message-1\|.*\|Safe$/);
});

it('labels an unconfirmed location beneath a forwarded code', async () => {
  const phone = createPhone();
  const location = { lat: 46.5, lon: 7.8, accuracyMeters: 8, locatedAtSteadyMs: null };
  phone.services.inbox.receiveMessage(createIncomingMessage({ sequence: 1 }));
  phone.services.inbox.receiveMessage(createIncomingMessage({ location }));
  phone.services.alerts.dismissAlert();

  await renderApp('/qr?id=message-1', phone);

  expect(screen.getByText(/±8 m · not confirmed$/)).toBeOnTheScreen();
});

describe('abroad', () => {
  async function renderInJapan(text) {
    const phone = createPhone({ isPro: true });
    phone.services.country.chooseCountry('JP');
    phone.services.sender.sendMessage('qr', text);
    await renderApp('/qr', phone);
  }

  it('also shows the message in the language of the country', async () => {
    await renderInJapan('Injured');

    expect(screen.getByText(createI18n('ja').t('common.templates.injured'))).toBeOnTheScreen();
  });

  it('shows the SOS template in that language for free text', async () => {
    await renderInJapan('Stuck on the ridge');

    expect(screen.getByText(createI18n('ja').t('common.templates.sos'))).toBeOnTheScreen();
  });
});
