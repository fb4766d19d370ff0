import { screen } from '@testing-library/react-native';
import { setFakePermission } from '../../../../dev/fakes/fakeDevice';
import { createIncomingMessage } from '../../../../test/support/createIncomingMessage';
import { getSystemEvents } from '../../../../test/support/phoneQueries';
import { applyChange, createPhone, pressControl, renderApp } from '../../../../test/support/renderApp';
import { encodePacketCode } from '../../../core/qr/packetCode';

const PAYLOAD = 'SOS1|a1|Trail2|1718000000|Injured @46.56037,7.83851';

/** The phone is on the free tier, and cannot reach the billing service. */
function createScanningPhone(permission: 'granted' | 'refused' | 'undetermined' = 'granted') {
  const phone = createPhone({ isAirplaneModeOn: true });
  setFakePermission(phone.device, 'camera', permission);
  return phone;
}

async function renderScanTab(phone = createScanningPhone()) {
  await renderApp('/receive?tab=qr', phone);
  return {
    ...phone,
    scanCode: (content) => applyChange(() => phone.hardware.showCodeToCamera(content)),
    getHaptics: () => getSystemEvents(phone, 'haptic').map(({ effect }) => effect),
  };
}

describe('the camera', () => {
  it('is released in the background', async () => {
    const { device } = await renderScanTab();

    await applyChange(() => device.setState({ appStatus: 'background' }));

    expect(device.getState().isCameraOpen).toBe(false);
  });

  it('opens once it is allowed', async () => {
    const { device } = await renderScanTab(createScanningPhone('undetermined'));
    expect(device.getState().isCameraOpen).toBe(false);

    await pressControl('Allow camera');

    expect(device.getState().isCameraOpen).toBe(true);
  });

  it('links to the settings when it is refused', async () => {
    const { hardware } = await renderScanTab(createScanningPhone('refused'));

    await pressControl('Open settings');

    expect(hardware.systemEvents).toContainEqual({ type: 'settings', page: 'app' });
  });

  it('opens again after a failure', async () => {
    const { device, services } = await renderScanTab();
    await applyChange(() =>
      screen.UNSAFE_getByType(services.ports.QrCamera).props.onError(new Error('camera in use')),
    );
    expect(screen.getByText('Camera did not start')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(device.getState().isCameraOpen).toBe(true);
  });

  it('closes under another screen', async () => {
    const { device, scanCode } = await renderScanTab();
    await scanCode(PAYLOAD);

    await pressControl('Open');

    expect(device.getState().isCameraOpen).toBe(false);
  });
});

describe('a running beacon', () => {
  function renderWithBeacon() {
    const phone = createScanningPhone();
    phone.services.beacon.startBeacon();
    return renderScanTab(phone);
  }

  it('keeps the torch until the user confirms', async () => {
    const { device } = await renderWithBeacon();

    expect(device.getState().isCameraOpen).toBe(false);
    expect(device.getState().torchPattern).not.toBeNull();
  });

  it('releases the torch when the user confirms', async () => {
    const { device } = await renderWithBeacon();

    await pressControl('Pause light and scan');

    expect(device.getState()).toMatchObject({ isCameraOpen: true, torchPattern: null });
  });

  it('reacquires the torch in the background', async () => {
    const { device } = await renderWithBeacon();
    await pressControl('Pause light and scan');

    await applyChange(() => device.setState({ appStatus: 'background' }));

    expect(device.getState().torchPattern).not.toBeNull();
  });

  it('reacquires the torch when the user leaves the tab', async () => {
    const { device } = await renderWithBeacon();
    await pressControl('Pause light and scan');

    await pressControl('Mesh', 'tab');

    expect(device.getState().torchPattern).not.toBeNull();
  });
});

describe('a scan', () => {
  it('of a new message raises one alert with one vibration', async () => {
    const { getHaptics, scanCode } = await renderScanTab();

    await scanCode(PAYLOAD);

    expect(screen.getAllByText(/^(Call for help|Saved to your inbox)$/)).toHaveLength(1);
    expect(getHaptics()).toEqual(['alert']);
  });

  it('of a part shows progress and vibrates', async () => {
    const { getHaptics, scanCode } = await renderScanTab();

    await scanCode('SOS1P|a1|2/3|chunk');

    expect(screen.getByText('1 of 3 parts read')).toBeOnTheScreen();
    expect(getHaptics()).toEqual(['selection']);
  });

  it('of foreign content shows it and saves nothing', async () => {
    const { scanCode, services } = await renderScanTab();

    await scanCode('https://example.org');

    expect(screen.getByText('https://example.org')).toBeOnTheScreen();
    expect(services.inbox.store.getState().entries).toEqual([]);
  });

  it('of a known message shows that it is in the inbox', async () => {
    const phone = createScanningPhone();
    const location = { lat: 46.56037, lon: 7.83851, accuracyMeters: 8, locatedAtSteadyMs: Date.now() };
    phone.services.inbox.receiveMessage(createIncomingMessage({ id: 'a1', sequence: 1, location }));
    const { scanCode } = await renderScanTab(phone);

    await scanCode(PAYLOAD);

    expect(screen.getByText('Already in your inbox')).toBeOnTheScreen();
  });

  it('of an own message is reported as such', async () => {
    const { scanCode, services } = await renderScanTab();
    await applyChange(() => services.incident.openIncident({ text: 'Lost' }));

    await scanCode(encodePacketCode(services.incident.store.getState().revision.packet));

    expect(screen.getByText('This is your own message')).toBeOnTheScreen();
  });

  it('that cannot be saved can still be opened', async () => {
    const { device, scanCode } = await renderScanTab();
    device.setState({ isDiskFull: true });

    await scanCode(PAYLOAD);
    await pressControl('Open');

    expect(screen.getByText('46.56037 N 7.83851 E')).toBeOnTheScreen();
  });

  it('is cleared when the user leaves the tab', async () => {
    const { scanCode, services } = await renderScanTab();
    await scanCode('SOS1P|a1|2/3|chunk');

    await pressControl('Mesh', 'tab');

    expect(services.qrScanner.store.getState().progress).toBeNull();
  });
});
