import { screen } from '@testing-library/react-native';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import {
  advanceTime,
  createPhones,
  getControl,
  longPressControl,
  pressControl,
  relaunchApp,
  renderApp,
  runAccessibilityAction,
} from '../../../test/support/renderApp';

async function startBeacon(options: Parameters<typeof createPhones>[1] = {}) {
  const [phone, neighbour] = createPhones(2, options);
  await renderApp('/', phone);
  await longPressControl('Hold for SOS');
  await advanceTime(2000);
  return { phone, neighbour };
}

describe('starting', () => {
  it('opens the beacon screen after a press of one second', async () => {
    await startBeacon();

    expect(screen.getByRole('heading', { name: 'Beacon on' })).toBeOnTheScreen();
  });

  it('ignores a shorter press', async () => {
    const phone = await renderApp();

    await longPressControl('Hold for SOS', 900);

    expect(phone.services.beacon.store.getState().session).toBeNull();
  });

  it('starts from a screen-reader action', async () => {
    const phone = await renderApp();

    await runAccessibilityAction(getControl('Hold for SOS'), 'activate');

    expect(phone.services.beacon.store.getState().session).not.toBeNull();
  });

  it('advises calling first', async () => {
    await startBeacon();

    expect(screen.getByText(/^Try calling first/)).toBeOnTheScreen();
  });
});

describe('while running', () => {
  it('shows the phones reached', async () => {
    await startBeacon();

    expect(screen.getByText('Reached 1 · 1 in range now')).toBeOnTheScreen();
  });

  it('says when the message has no position', async () => {
    await startBeacon({ location: null });

    expect(screen.getByText(/Without position/)).toBeOnTheScreen();
  });

  it('counts down the silence of the whistle', async () => {
    await startBeacon();

    await advanceTime(10_000);

    expect(screen.getByText('Quiet for 8 s. Listen.')).toBeOnTheScreen();
  });

  it('continues when the user leaves the screen', async () => {
    const { phone } = await startBeacon();

    await pressControl('Back');

    expect(phone.device.getState()).toMatchObject({
      playbackTitle: 'Rescue whistle',
      torchPattern: expect.any(Object),
    });
  });

  it('shows the broadcast as a QR code with the same id', async () => {
    const { phone, neighbour } = await startBeacon();

    await pressControl('Show QR');

    expect(phone.services.qrCarousel.store.getState().selection?.message.id).toBe(
      getInboxEntries(neighbour)[0].id,
    );
  });

  it('flashes the screen at full brightness on a phone without a flash', async () => {
    const { phone } = await startBeacon({ hasTorch: false });

    expect(screen.getByTestId('flash-surface')).toBeOnTheScreen();
    expect(phone.device.getState().brightness).toBe('maximum');
  });

  it('returns from the flashing screen to the controls', async () => {
    await startBeacon({ hasTorch: false });

    await longPressControl('Hold for controls');

    expect(getControl('Hold to stop')).toBeOnTheScreen();
  });
});

describe('saving battery', () => {
  it.each([
    [20, true],
    [21, false],
    [null, false],
  ])('at %s percent is offered: %s', async (batteryPercent, isOffered) => {
    await startBeacon({ batteryPercent });

    expect(screen.queryByText('Save battery now') !== null).toBe(isOffered);
  });

  it('dims the screen', async () => {
    const { phone } = await startBeacon();

    await pressControl('Save battery', 'switch');

    expect(phone.device.getState().brightness).toBe('minimum');
  });

  it('hides the remaining time until the level has dropped', async () => {
    await startBeacon({ batteryPercent: 41 });

    expect(screen.queryByText(/at this rate/)).toBeNull();
  });
});

describe('stopping', () => {
  it('offers "Safe", which marks the entry on another phone', async () => {
    const { neighbour } = await startBeacon();
    await longPressControl('Hold to stop');

    await pressControl('Send “Safe”');
    await advanceTime(2000);

    expect(getInboxEntries(neighbour)).toMatchObject([{ kind: 'safe' }]);
  });

  it('returns to Home when "Safe" is declined', async () => {
    await startBeacon();
    await longPressControl('Hold to stop');

    await pressControl('Not now');

    expect(getControl('Hold for SOS')).toBeOnTheScreen();
  });
});

it('offers to resume after a restart', async () => {
  const { phone } = await startBeacon();
  await relaunchApp(phone);

  await pressControl('Resume');

  expect(screen.getByRole('heading', { name: 'Beacon on' })).toBeOnTheScreen();
});
