import { screen } from '@testing-library/react-native';
import { DEFAULT_DEVICE_INPUTS, setFakePermission } from '../../../dev/fakes/fakeDevice';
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
  const [phone, peer] = createPhones(2, options);
  await renderApp('/', phone);
  await longPressControl('Hold for SOS');
  await advanceTime(2000);
  return { phone, peer };
}

async function showControls() {
  await longPressControl('Hold for controls');
  // Reanimated's Jest runtime queues worklets on timers, which must run before the next screen change.
  await advanceTime(100);
}

describe('starting', () => {
  it('opens the beacon screen after a press of one second', async () => {
    await startBeacon();

    expect(screen.getByRole('heading', { name: 'Beacon on' })).toBeOnTheScreen();
  });

  it('ignores a shorter press', async () => {
    const phone = await renderApp();

    await longPressControl('Hold for SOS', 900);

    expect(phone.services.beacon.store.getState().plan).toBeNull();
  });

  it('starts from a screen-reader action', async () => {
    const phone = await renderApp();

    await runAccessibilityAction(getControl('Hold for SOS'), 'activate');

    expect(phone.services.beacon.store.getState().plan).not.toBeNull();
  });

  it('advises calling until a reply arrives', async () => {
    await startBeacon();

    expect(screen.getByText(/^Try calling/)).toBeOnTheScreen();
  });
});

describe('while running', () => {
  it('shows the acknowledged peer count', async () => {
    await startBeacon();

    expect(screen.getByText('phone reached')).toBeOnTheScreen();
  });

  it('shows that the message has no location', async () => {
    await startBeacon({ location: null });

    expect(screen.getByText(/Without position/)).toBeOnTheScreen();
  });

  it('shows the newest reply', async () => {
    const { peer } = await startBeacon();

    peer.services.replies.sendReply(getInboxEntries(peer)[0].id, 'coming');
    await advanceTime(2000);

    expect(screen.getByText('Someone says: I’m coming')).toBeOnTheScreen();
  });

  it('counts down the silence of the whistle', async () => {
    await startBeacon();

    await advanceTime(20_000);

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

  it('adds the QR channel to the running incident', async () => {
    const { phone } = await startBeacon();

    await pressControl('Show QR');

    expect(phone.services.incident.store.getState().activeChannels).toEqual(['beacon', 'mesh', 'qr']);
  });

  it('flashes the screen at full brightness on a phone without a flash', async () => {
    const { phone } = await startBeacon({ hasTorch: false });

    expect(screen.getByTestId('flash-surface')).toBeOnTheScreen();
    expect(phone.device.getState().brightness).toBe('maximum');
  });

  it('returns from the flashing screen to the controls', async () => {
    await startBeacon({ hasTorch: false });

    await showControls();

    expect(getControl('Hold to stop')).toBeOnTheScreen();
  });
});

describe('problems', () => {
  const REFUSED = {
    platform: 'android',
    permissionAnswer: 'refused',
    permissions: {
      camera: 'refused',
      location: 'refused',
      microphone: 'refused',
      nearby: 'refused',
      notifications: 'refused',
    },
  };

  it('lists the running outputs and the most severe problem on the flashing screen', async () => {
    await startBeacon(REFUSED);

    expect(screen.getByText('Running: screen flash, whistle')).toBeOnTheScreen();
    expect(screen.getByText('Mesh unavailable')).toBeOnTheScreen();
  });

  it('shows only the most severe one', async () => {
    await startBeacon({ audioRoute: 'external', batteryPercent: 14 });

    expect(screen.getByText('Not on the loudspeaker')).toBeOnTheScreen();
    expect(screen.queryByText('Save battery now')).toBeNull();
  });

  it('shows the next one on request', async () => {
    await startBeacon({ audioRoute: 'external', batteryPercent: 14 });

    await pressControl('1/2');

    expect(getControl('Save battery now')).toBeOnTheScreen();
  });

  it('moves the light to the torch when a refused camera is allowed', async () => {
    const { phone } = await startBeacon({
      permissions: { ...DEFAULT_DEVICE_INPUTS.permissions, camera: 'refused' },
    });
    await showControls();
    setFakePermission(phone.device, 'camera', 'granted');

    await pressControl('Allow camera');
    await advanceTime(0);

    expect(phone.device.getState().torchPattern).not.toBeNull();
  });

  it('plays the whistle despite a voice-call mode on Android', async () => {
    const { phone } = await startBeacon({ platform: 'android', isCallActive: true });

    await pressControl('Play anyway');

    expect(phone.device.getState().playbackTitle).toBe('Rescue whistle');
  });
});

describe('without a flash', () => {
  it('keeps flashing the margin on Home', async () => {
    const { phone } = await startBeacon({ hasTorch: false });
    await showControls();

    await pressControl('Back');

    expect(screen.getByTestId('flash-frame')).toBeOnTheScreen();
    expect(phone.device.getState().brightness).toBe('maximum');
  });

  it('flashes the whole screen after "Save battery now"', async () => {
    await startBeacon({ hasTorch: false, batteryPercent: 14 });
    await showControls();

    await pressControl('Save battery now');

    expect(screen.getByTestId('flash-surface')).toBeOnTheScreen();
  });
});

describe('power saving', () => {
  it('shows the acknowledged peer count and the time to the next signal on the dark screen', async () => {
    await startBeacon({ batteryPercent: 9 });
    await pressControl('Save battery now');

    await advanceTime(20_000);

    expect(screen.getByText('1 phone reached')).toBeOnTheScreen();
    expect(screen.getByText('Next signal in 09:40')).toBeOnTheScreen();
  });

  it('signals on "Signal now"', async () => {
    await startBeacon({ batteryPercent: 9 });
    await pressControl('Save battery now');
    await advanceTime(20_000);

    await pressControl('Signal now');

    expect(screen.getByText('Signalling')).toBeOnTheScreen();
  });

  it.each([
    [20, true],
    [21, false],
    [null, false],
  ])('at %s percent shows its button: %s', async (batteryPercent, isButtonShown) => {
    await startBeacon({ batteryPercent });

    expect(screen.queryByText('Save battery now') !== null).toBe(isButtonShown);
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
  it('prompts for "Safe", which marks the entry on another phone', async () => {
    const { peer } = await startBeacon();
    await longPressControl('Hold to stop');

    await pressControl('Send “Safe”');
    await advanceTime(2000);

    expect(getInboxEntries(peer)).toMatchObject([{ kind: 'safe' }]);
  });

  it('returns to Home when "Safe" is declined', async () => {
    await startBeacon();
    await longPressControl('Hold to stop');

    await pressControl('Not now');

    expect(getControl('Hold for SOS')).toBeOnTheScreen();
  });
});

it('shows the resume button after a restart', async () => {
  const { phone } = await startBeacon();
  await relaunchApp(phone);

  await pressControl('Resume');

  expect(screen.getByRole('heading', { name: 'Beacon on' })).toBeOnTheScreen();
});
