import { LANGUAGES } from '../../src/i18n/locales';
import { expect, type SinglePhoneSetup, test } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/Phone';
import { waitForLayout } from '../e2e/support/waitForLayout';
import { findTextFaults } from './findTextFaults';

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const SELECTED_LANGUAGES = process.env.LAYOUT_LANGUAGES?.split(',') ?? LANGUAGES;
const DETAILS = { personCount: 3, conditions: ['trapped', 'bleeding'], floor: 2 };
const SENDER_LOCATION = { lat: 46.5718, lon: 7.83521, accuracyMeters: 12, locatedAtSteadyMs: null };

const receiveMessage = (phone: Phone) =>
  phone.receiveMessage({ id: 'message-1', details: DETAILS, location: SENDER_LOCATION });

const sendInjured = (channel: string) => (phone: Phone) =>
  phone.runScript(
    ({ services }, [selectedChannel, details]) => {
      services.sender.sendMessage(selectedChannel, 'Injured');
      services.incident.reviseIncident({ details });
    },
    [channel, DETAILS],
  );

const pressButton = (name: string | RegExp) => (phone: Phone) =>
  phone.getByRole('button', { name }).last().click();

interface RescueScreen extends SinglePhoneSetup {
  name: string;
  steps?: ((phone: Phone) => Promise<unknown>)[];
  /** An English text that must be in view without scrolling at 200% text. */
  primaryText?: string;
}

const connectHeadphones = (phone: Phone) => phone.setDevice({ audioRoute: 'external' });
const startBeacon = (phone: Phone) => phone.runScript(({ services }) => services.beacon.startBeacon());
const navigateTo = (route: string) => (phone: Phone) => phone.openRoute(route);

const RESCUE_SCREENS: RescueScreen[] = [
  { name: 'notice', isNoticeAcknowledged: false },
  { name: 'home' },
  { name: 'home with an alert', steps: [receiveMessage] },
  { name: 'call sheet', steps: [pressButton(/^Call/)], primaryText: '7.83521 E' },
  {
    name: 'beacon',
    steps: [connectHeadphones, startBeacon, navigateTo('/beacon')],
    primaryText: 'Not on the loudspeaker',
  },
  { name: 'light', route: '/light' },
  { name: 'sounds', route: '/sounds' },
  { name: 'CPR', route: '/cpr' },
  { name: 'send', route: '/send' },
  { name: 'details', route: '/send', steps: [pressButton('Add details')] },
  {
    name: 'sending',
    steps: [sendInjured('mesh'), navigateTo('/sending')],
    primaryText: 'No phones in range yet',
  },
  { name: 'QR', steps: [sendInjured('qr'), navigateTo('/qr')] },
  { name: 'receive', route: '/receive' },
  { name: 'inbox', route: '/inbox', steps: [receiveMessage] },
  {
    name: 'message',
    steps: [receiveMessage, navigateTo('/message?id=message-1')],
    primaryText: 'About 1.5 km north',
  },
  { name: 'location', route: '/location', primaryText: '7.83521 E' },
];

for (const { name, steps = [], primaryText, ...setup } of RESCUE_SCREENS) {
  test(`${name} has no clipped or overlapping text in any language or at 200%`, async ({ openPhone }) => {
    const phone = await openPhone({ ...setup, device: { permissions: { location: 'granted' } } });
    await phone.page.setViewportSize(SMALLEST_VIEWPORT);
    for (const runStep of steps) await runStep(phone);
    const faults = [];

    for (const language of SELECTED_LANGUAGES) {
      await phone.setDevice({ preferences: { languageTags: [language], isMotionReduced: true } });
      await waitForLayout(phone);
      faults.push(...(await phone.page.evaluate(findTextFaults)).map((fault) => `${language}: ${fault}`));
    }
    await phone.setDevice({ preferences: { languageTags: ['en'], fontScale: 2 } });
    await waitForLayout(phone);
    faults.push(...(await phone.page.evaluate(findTextFaults)).map((fault) => `200%: ${fault}`));

    expect(faults).toEqual([]);
    if (primaryText) await expect(phone.getByText(primaryText).last()).toBeInViewport({ ratio: 1 });
  });
}
