import { screen, within } from '@testing-library/react-native';
import { setFakePermission } from '../../../../dev/fakes/fakeDevice';
import { createIncomingMessage } from '../../../../test/support/createIncomingMessage';
import { applyChange, createPhone, pressControl, renderApp } from '../../../../test/support/renderApp';
import { HOUR_MS } from '../../../core/time';

const getBanner = () => within(screen.getByTestId('emergency-banner'));
const receiveMessage = ({ services }, fields) =>
  applyChange(() => services.inbox.receiveMessage(createIncomingMessage(fields)));

it('shows the text, the sender, the age and a qualified distance', async () => {
  const phone = createPhone();
  setFakePermission(phone.device, 'location', 'granted');
  await renderApp('/', phone);
  const startedAtSteadyMs = Date.now() - 3 * HOUR_MS;
  const location = { lat: 46.56037, lon: 7.83851, accuracyMeters: 12, locatedAtSteadyMs: startedAtSteadyMs };

  await receiveMessage(phone, { startedAtSteadyMs, location });

  for (const text of ['Injured', 'About 340 m north-east', 'Their position: 3 h ago', 'Trail2 · 3 h ago']) {
    expect(getBanner().getByText(text)).toBeOnTheScreen();
  }
});

it('opens the inbox for several entries', async () => {
  const phone = await renderApp();
  for (const id of ['first', 'second']) await receiveMessage(phone, { id });

  await pressControl('Open');

  expect(screen.getByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('shows a more urgent revision of the entry that is on screen', async () => {
  const phone = createPhone();
  phone.services.inbox.receiveMessage(createIncomingMessage({ text: 'Lost', sequence: 1 }));
  await renderApp('/message?id=message-1', phone);

  await receiveMessage(phone, { text: 'Injured', sequence: 2 });

  expect(getBanner().getByText('Injured')).toBeOnTheScreen();
});

it('is muted in the inbox and unmuted on Home', async () => {
  const phone = await renderApp('/inbox');
  await pressControl('Mute alerts for 1 hour');
  await renderApp('/', phone);

  await pressControl('Alerts muted for 60 min');

  expect(phone.services.alerts.store.getState().mutedUntilSteadyMs).toBeNull();
});
