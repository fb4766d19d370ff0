import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  applyChange,
  createPhone,
  longPressControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const getHomeHeading = () => screen.getByRole('heading', { name: 'SOS Beacon' });

function createPhoneWithBrokenCamera() {
  const phone = createPhone();
  phone.services.ports.QrCamera = () => {
    throw new Error('the camera view failed to render');
  };
  return phone;
}

it('navigates from an unknown link back to Home', async () => {
  await renderApp('/no-such-route');

  await pressControl('Back to Home');

  expect(getHomeHeading()).toBeOnTheScreen();
});

it('puts Home below a deep-linked screen', async () => {
  await renderApp('/send');

  await pressControl('Back');

  expect(getHomeHeading()).toBeOnTheScreen();
});

it('opens a deep-linked screen once the notice is acknowledged', async () => {
  await renderApp('/send', createPhone({ isNoticeAcknowledged: false }));

  await pressControl('I understand');

  expect(screen.getByRole('heading', { name: 'Send' })).toBeOnTheScreen();
});

it.each(['/', '/settings/delete-data'])(
  'opens Home after the notice that follows an erasure at %s',
  async (route) => {
    await renderApp(route);
    await applyChange(() => router.navigate('/settings/delete-data'));
    await longPressControl('Hold to delete');

    await pressControl('I understand');

    expect(getHomeHeading()).toBeOnTheScreen();
  },
);

describe('a screen that throws', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  async function openBrokenScreen(phone = createPhoneWithBrokenCamera()) {
    await phone.services.permissions.requestPermission('camera');
    return renderApp('/receive?tab=qr', phone);
  }

  it('is replaced by an explanation', async () => {
    await openBrokenScreen();

    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  });

  it('navigates back to Home', async () => {
    await openBrokenScreen();

    await pressControl('Back to Home');

    expect(getHomeHeading()).toBeOnTheScreen();
  });

  it('does not end a running broadcast', async () => {
    const phone = createPhoneWithBrokenCamera();
    phone.services.sender.sendMessage('mesh', 'Injured');

    await openBrokenScreen(phone);

    expect(phone.services.broadcast.store.getState().progress).not.toBeNull();
  });
});
