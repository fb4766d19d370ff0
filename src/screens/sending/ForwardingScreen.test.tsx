import { screen } from '@testing-library/react-native';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createPhone, longPressControl, pressControl, renderApp } from '../../../test/support/renderApp';

it('stops the selected one of two forwarded broadcasts', async () => {
  const phone = createPhone();
  const { forwarding, inbox } = phone.services;
  for (const text of ['Injured', 'Lost']) {
    forwarding.startForwarding(
      inbox.receiveMessage(createIncomingMessage({ id: text, text, senderTag: null })).entry,
    );
  }
  phone.services.alerts.dismissAlert();
  await renderApp('/forwarding', phone);
  await pressControl('Injured');

  await longPressControl('Hold to stop');

  expect(forwarding.store.getState().broadcasts).toMatchObject([{ id: 'Lost' }]);
});

it('does not claim to forward an unconfirmed location', async () => {
  const phone = createPhone();
  const { forwarding, inbox } = phone.services;
  const location = { lat: 46.5, lon: 7.8, accuracyMeters: 8, locatedAtSteadyMs: null };
  inbox.receiveMessage(createIncomingMessage({ sequence: 1 }));
  forwarding.startForwarding(inbox.receiveMessage(createIncomingMessage({ location })).entry);
  phone.services.alerts.dismissAlert();

  await renderApp('/forwarding', phone);

  expect(screen.getByText(/Without position/)).toBeOnTheScreen();
});

it('states why an entry is not being forwarded', async () => {
  await renderApp('/forwarding?id=unknown');

  expect(screen.getByText(/^Passing on ends when/)).toBeOnTheScreen();
});
