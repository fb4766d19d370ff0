import { screen } from '@testing-library/react-native';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { getRevision, sendByMesh } from '../../../test/support/incidentPhones';
import {
  advanceTime,
  applyChange,
  createPhone,
  createPhones,
  getControl,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/support/renderApp';
import { HOUR_MS } from '../../core/time';

describe('tiles', () => {
  it.each([
    ['Strobe', 'Light'],
    ['Morse SOS', 'Light'],
    ['Steady', 'Light'],
    ['Torch', 'Light'],
    ['Marquee', 'Marquee'],
    ['Sounds', 'Sounds'],
    ['Send', 'Send'],
    ['Receive', 'Receive'],
    ['QR', 'QR code'],
    ['Inbox', 'Inbox'],
    ['CPR', 'CPR pacer'],
    ['Settings', 'Settings'],
  ])('%s opens the %s screen', async (tile, heading) => {
    await renderApp();

    await pressControl(tile);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('counts unread messages on the Inbox tile', async () => {
    const { services } = await renderApp();

    await applyChange(() => services.inbox.receiveMessage(createIncomingMessage()));

    expect(getControl('Inbox')).toHaveAccessibleName('Inbox, just now, 1 unread');
  });
});

describe('the mesh badge', () => {
  it('shows the peer count', async () => {
    await renderApp('/', createPhones(3)[1]);

    await advanceTime(1000);

    expect(screen.getByText('2 nearby')).toBeOnTheScreen();
  });

  it('shows a refused permission', async () => {
    await renderApp('/', createPhone({ permissionAnswer: 'refused' }));

    expect(screen.getByText('Mesh unavailable')).toBeOnTheScreen();
  });
});

describe('an incoming message', () => {
  it('opens from its banner', async () => {
    const { services } = await renderApp();
    await applyChange(() => services.inbox.receiveMessage(createIncomingMessage({ text: 'Lost' })));

    await pressControl('Open');

    expect(screen.getByRole('heading', { name: 'Message' })).toBeOnTheScreen();
  });

  it('keeps its banner until the user acts', async () => {
    const { services } = await renderApp();
    await applyChange(() => services.inbox.receiveMessage(createIncomingMessage()));

    await advanceTime(120_000);

    expect(screen.getByText('Trail2 · received 2 min ago')).toBeOnTheScreen();
  });
});

describe('an open incident', () => {
  async function restartDuringBroadcast(elapsedMs = 0) {
    const phone = createPhone();
    phone.services.sender.sendMessage('mesh', 'Injured');
    const { id } = getRevision(phone);
    jest.setSystemTime(Date.now() + elapsedMs);
    await relaunchApp(phone);
    return { phone, id };
  }

  it('shows its age', async () => {
    await restartDuringBroadcast(7 * HOUR_MS);

    expect(screen.getByText('Not sending · Started 7 h ago')).toBeOnTheScreen();
  });

  it('is not shown after 72 h', async () => {
    await restartDuringBroadcast(72 * HOUR_MS);

    expect(screen.queryByText('Injured')).toBeNull();
  });

  it('resumes with the same id and text', async () => {
    const { phone, id } = await restartDuringBroadcast();

    await pressControl('Resume');

    expect(getRevision(phone)).toMatchObject({ id, text: 'Injured' });
    expect(screen.getByRole('heading', { name: 'Sending' })).toBeOnTheScreen();
  });

  it('is closed by "Safe" after a confirmation', async () => {
    const { phone, id } = await restartDuringBroadcast();
    await pressControl('I’m safe');

    await pressControl('Send “Safe”');

    expect(getRevision(phone)).toMatchObject({ id, kind: 'safe' });
  });

  it('stays dismissed after a restart', async () => {
    const { phone } = await restartDuringBroadcast();
    await pressControl('Dismiss');

    await relaunchApp(phone);

    expect(screen.queryByText('Injured')).toBeNull();
  });

  it('shows a reply that arrived after Stop, also after a restart', async () => {
    const [phone, peer] = createPhones(2);
    const id = await sendByMesh(phone, 'Injured');
    phone.services.broadcast.stopBroadcast();
    peer.services.replies.sendReply(id, 'reported');
    await advanceTime(2000);

    await relaunchApp(phone);

    expect(screen.getByText(/Someone says: I told emergency services · just now/)).toBeOnTheScreen();
  });

  it('shows that nothing is sent while the radios are off', async () => {
    const phone = createPhone({ permissionAnswer: 'refused' });
    await sendByMesh(phone, 'Injured');

    await renderApp('/', phone);

    expect(screen.getByText(/^Not sending: Mesh unavailable/)).toBeOnTheScreen();
  });
});

it('shows a warning when the database could not be opened', async () => {
  const phone = createPhone();
  phone.hardware.databaseFile.run('PRAGMA user_version = 999');

  await relaunchApp(phone);
  await pressControl('I understand');

  expect(screen.getByText('Saved data could not be opened')).toBeOnTheScreen();
});

it('keeps a warning after the database has failed while it was open', async () => {
  const { hardware, services } = await renderApp();
  jest.spyOn(hardware.databaseFile, 'run').mockImplementation(() => {
    throw new Error('database disk image is malformed');
  });

  await applyChange(() => services.settings.updateSettings({ senderTag: 'Trail2' }));
  await advanceTime(60_000);

  expect(screen.getByText('Saved data could not be opened')).toBeOnTheScreen();
});

describe('under another screen', () => {
  async function moveUnderLocationScreen() {
    const phone = createPhone();
    await phone.services.location.requestPermission();
    await renderApp('/', phone);
    await pressControl('46.55832 N 7.83521 E');
    phone.device.setState({ location: { lat: 47, lon: 8, accuracyMeters: 8, altitudeMeters: null } });
    await advanceTime(2000);
  }

  it('does not render a new fix', async () => {
    await moveUnderLocationScreen();

    expect(screen.getByText('46.55832 N 7.83521 E', { includeHiddenElements: true })).toBeTruthy();
  });

  it('shows the new fix when it is focused again', async () => {
    await moveUnderLocationScreen();

    await pressControl('Back');

    expect(getControl('47.00000 N 8.00000 E')).toBeOnTheScreen();
  });
});
