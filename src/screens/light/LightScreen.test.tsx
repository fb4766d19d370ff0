import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  advanceTime,
  applyChange,
  createPhone,
  getControl,
  longPressControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const IDLE_OUTPUTS = { brightness: 'system', isKeptAwake: false, torchPattern: null };

async function startLight(mode, phone = createPhone()) {
  phone.services.light.acknowledgeFlashWarning();
  await renderApp(`/light?mode=${mode}`, phone);
  await pressControl('Start');
  return phone;
}

function getSession(phone) {
  return phone.services.light.store.getState().session;
}

describe('starting', () => {
  it('flashes after a Home tile, Start and the warning', async () => {
    const phone = await renderApp('/');

    await pressControl('Strobe');
    await pressControl('Start');
    await pressControl('Start flashing');

    expect(screen.getByTestId('flash-surface')).toBeOnTheScreen();
    expect(phone.device.getState()).toMatchObject({
      brightness: 'maximum',
      isKeptAwake: true,
      torchPattern: { durationsMs: [50, 50] },
    });
  });

  it('starts no output when the warning is cancelled', async () => {
    const phone = await renderApp('/light?mode=strobe');
    await pressControl('Start');

    await pressControl('Cancel');

    expect(phone.device.getState()).toMatchObject(IDLE_OUTPUTS);
  });

  it('shows the warning once per launch', async () => {
    const phone = await renderApp('/light?mode=strobe');
    await pressControl('Start');
    await pressControl('Start flashing');
    await longPressControl('Hold to stop');

    await pressControl('Start');

    expect(getSession(phone)).not.toBeNull();
  });

  it('lights only the camera flash for the torch, without a warning', async () => {
    const phone = await renderApp('/light?mode=torch');

    await pressControl('Start');

    expect(screen.getByText('Camera flash is on')).toBeOnTheScreen();
    expect(phone.device.getState()).toMatchObject({
      brightness: 'system',
      torchPattern: { durationsMs: [1000] },
    });
  });

  it('switches the screen on when the only output is switched off', async () => {
    await renderApp('/light?mode=torch');

    await pressControl('Camera flash', 'switch');

    expect(getControl('Screen', 'switch')).toBeChecked();
  });

  it.each(['strobe', 'morse', 'steady', 'torch'])(
    'runs %s on the free tier with billing unreachable',
    async (mode) => {
      const phone = await startLight(mode, createPhone({ isAirplaneModeOn: true }));

      expect(getSession(phone)).toMatchObject({ mode, isTorchActive: true });
    },
  );

  it('selects Morse for an unknown mode parameter', async () => {
    await renderApp('/light?mode=disco');

    expect(getControl('Morse', 'radio')).toBeChecked();
  });

  it('opens Home for a link to the signal screen', async () => {
    await renderApp('/light-signal');

    expect(screen.getByRole('heading', { name: 'SOS Beacon' })).toBeOnTheScreen();
  });
});

describe('stopping', () => {
  it('restores the phone after a long press that ends in mid-flash', async () => {
    const phone = await startLight('steady');
    await advanceTime(250);

    await longPressControl('Hold to stop');

    expect(phone.device.getState()).toMatchObject(IDLE_OUTPUTS);
  });

  it('returns to the same mode', async () => {
    await startLight('steady');

    await longPressControl('Hold to stop');

    expect(getControl('Steady', 'radio')).toBeChecked();
  });

  it('ignores a short press', async () => {
    const phone = await startLight('steady');

    await longPressControl('Hold to stop', 500);

    expect(getSession(phone)).not.toBeNull();
  });

  it('stops when a link opens another screen', async () => {
    const phone = await startLight('morse');

    await applyChange(() => router.push('/sounds'));

    expect(phone.device.getState()).toMatchObject(IDLE_OUTPUTS);
  });

  it('stops when the screens unmount', async () => {
    const phone = await startLight('morse');

    screen.unmount();
    await advanceTime();

    expect(phone.device.getState()).toMatchObject(IDLE_OUTPUTS);
  });

  it('plays only the last of several modes', async () => {
    const phone = await startLight('strobe');
    await longPressControl('Hold to stop');
    await pressControl('Steady', 'radio');

    await pressControl('Start');

    expect(phone.device.getState().torchPattern.durationsMs).toEqual([500, 500]);
  });
});

describe('backgrounding', () => {
  it('restores the brightness', async () => {
    const { device } = await startLight('morse');

    await applyChange(() => device.setState({ appStatus: 'background' }));

    expect(device.getState().brightness).toBe('system');
  });

  it('continues on return', async () => {
    const { device } = await startLight('morse');
    await applyChange(() => device.setState({ appStatus: 'background', torchPattern: null }));

    await applyChange(() => device.setState({ appStatus: 'active' }));

    expect(device.getState()).toMatchObject({ brightness: 'maximum', torchPattern: expect.any(Object) });
  });
});

describe('without the camera flash', () => {
  it('shows that the phone has none', async () => {
    await renderApp('/light', createPhone({ hasTorch: false }));

    expect(screen.getByText('This phone has none. The screen lights up instead.')).toBeOnTheScreen();
  });

  it('lights the screen for the torch', async () => {
    await startLight('torch', createPhone({ hasTorch: false }));

    expect(screen.getByTestId('flash-surface')).toBeOnTheScreen();
  });

  it('links to the system settings when the camera was refused', async () => {
    const phone = await renderApp('/light', createPhone({ permissions: { camera: 'refused' } }));

    await pressControl('Camera flash');

    expect(phone.hardware.systemEvents).toContainEqual({ type: 'settings', page: 'app' });
  });

  it('falls back to the screen when the torch adapter throws', async () => {
    const phone = createPhone();
    phone.services.ports.torch.playPattern = () => {
      throw new Error('native error');
    };

    await startLight('torch', phone);

    expect(screen.getByTestId('flash-surface')).toBeOnTheScreen();
    expect(screen.getByText('No camera flash. Using the screen.')).toBeOnTheScreen();
  });
});

describe('the low-battery hint', () => {
  it('suggests Morse at 10%', async () => {
    await renderApp('/light?mode=strobe', createPhone({ batteryPercent: 10 }));

    await pressControl('Switch to Morse');

    expect(getControl('Morse', 'radio')).toBeChecked();
  });

  it.each([11, null])('is absent at the level %s', async (batteryPercent) => {
    await renderApp('/light?mode=strobe', createPhone({ batteryPercent }));

    expect(screen.queryByText(/^Battery at/)).toBeNull();
  });

  it('appears beside a running signal', async () => {
    const { device } = await startLight('torch', createPhone({ hasTorch: false }));

    device.setState({ batteryPercent: 9 });
    await applyChange(() => device.setState({ appStatus: 'inactive' }));
    await applyChange(() => device.setState({ appStatus: 'active' }));

    expect(screen.getByText('Battery at 9%. Sound or Morse lasts longer.')).toBeOnTheScreen();
    expect(screen.getByTestId('flash-surface')).toBeOnTheScreen();
  });
});
