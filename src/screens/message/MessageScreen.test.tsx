import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import {
  advanceTime,
  applyChange,
  createPhone,
  createPhones,
  getControl,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

const createLocation = (fields = {}) => ({
  lat: 46.56037,
  lon: 7.83851,
  accuracyMeters: 12,
  locatedAtSteadyMs: Date.now(),
  ...fields,
});

/** The phone is on the free tier, and cannot reach the billing service. */
function renderMessage(fields = {}, { isLocationAllowed = true, ...options } = {}) {
  const phone = createPhone(options);
  phone.hardware.billingAccount.setState({ isReachable: false });
  if (isLocationAllowed) setFakePermission(phone.device, 'location', 'granted');
  phone.services.inbox.receiveMessage(createIncomingMessage(fields));
  return renderApp('/message?id=message-1', phone);
}

/** Renders the second of two linked phones, on a signed message from the first. */
async function renderBroadcast() {
  const [origin, receiver] = createPhones(2);
  origin.services.settings.updateSettings({ locationIncluded: false });
  origin.services.sender.sendMessage('mesh', 'Injured');
  await advanceTime(2000);
  const { id } = origin.services.incident.store.getState().revision!;
  await renderApp(`/message?id=${id}`, receiver);
  return { origin, receiver, id };
}

const getRotation = (testID) =>
  parseFloat(
    getAnimatedStyle(screen.getByTestId(testID, { includeHiddenElements: true })).transform[0].rotate,
  );

describe('opening', () => {
  it('marks the message read', async () => {
    const { services } = await renderMessage();

    expect(services.inbox.store.getState().unreadCount).toBe(0);
  });

  it('dismisses the alert of this message', async () => {
    const { services } = await renderMessage();

    expect(services.alerts.store.getState().alert).toBeNull();
  });

  it('keeps the alert of another message', async () => {
    const phone = createPhone();
    for (const id of ['other', 'latest']) phone.services.inbox.receiveMessage(createIncomingMessage({ id }));

    await renderApp('/message?id=latest', phone);

    expect(phone.services.alerts.store.getState().alert).toMatchObject({
      entry: { id: 'other' },
      entryCount: 1,
    });
  });

  it.each(['/message', '/message?id=unknown'])('explains %s', async (route) => {
    await renderApp(route);

    expect(screen.getByText('This message is gone')).toBeOnTheScreen();
  });
});

describe('the compass', () => {
  it('shows distance and bearing', async () => {
    await renderMessage({ location: createLocation() });

    expect(screen.getByText('340 m')).toBeOnTheScreen();
    expect(screen.getByText('north-east · 048°')).toBeOnTheScreen();
    expect(getRotation('compass-arrow')).toBeCloseTo(48, 0);
  });

  it('qualifies the distance to an old and coarse location', async () => {
    const location = createLocation({ accuracyMeters: 200, locatedAtSteadyMs: Date.now() - 3 * 3_600_000 });

    await renderMessage({ location });

    expect(screen.getByText('~340 m')).toBeOnTheScreen();
    expect(screen.getByText('Their position: ±200 m · 3 h ago')).toBeOnTheScreen();
  });

  it('rotates across north along the shorter arc', async () => {
    const { device } = await renderMessage({ location: createLocation() }, { headingDegrees: 10 });

    await applyChange(() => device.setState({ headingDegrees: 350 }));
    await advanceTime(500);

    expect(getRotation('compass-dial')).toBe(10);
  });

  it('is north-up without a heading', async () => {
    await renderMessage({ location: createLocation() }, { headingDegrees: null });

    expect(screen.getByText('No compass reading. North is at the top.')).toBeOnTheScreen();
    expect(getRotation('compass-dial')).toBe(0);
  });

  it('shows no direction within the accuracy of the locations', async () => {
    await renderMessage({ location: createLocation({ lat: 46.55835, lon: 7.83521 }) });

    expect(screen.getByText('Very close')).toBeOnTheScreen();
    expect(screen.queryByTestId('compass-arrow')).toBeNull();
  });

  it('appears once location is allowed', async () => {
    await renderMessage({ location: createLocation() }, { isLocationAllowed: false });

    await pressControl('Allow location');

    expect(screen.getByText('340 m')).toBeOnTheScreen();
  });

  it('stops the GPS receiver under another screen', async () => {
    const { device } = await renderMessage({ location: createLocation() });
    expect(device.getState().isGpsRunning).toBe(true);

    await pressControl('Pass on');
    await pressControl('QR');

    expect(device.getState().isGpsRunning).toBe(false);
  });

  it('is replaced by a notice if the entry has no location', async () => {
    await renderMessage();

    expect(screen.getByText('No position in this message')).toBeOnTheScreen();
  });
});

describe('the metadata', () => {
  it('include the accuracy and age of the location', async () => {
    await renderMessage({ location: createLocation({ locatedAtSteadyMs: Date.now() - 60_000 }) });

    expect(screen.getByText('±12 m · 1 min ago')).toBeOnTheScreen();
  });

  it('label an unconfirmed location', async () => {
    const location = createLocation({ locatedAtSteadyMs: Date.now() - 60_000, isUnconfirmed: true });

    await renderMessage({ sequence: 1, location });

    expect(screen.getByText('±12 m · 1 min ago · not confirmed')).toBeOnTheScreen();
  });

  it('copy the coordinates', async () => {
    const { device } = await renderMessage({ location: createLocation() });

    await pressControl('Position');

    expect(device.getState().clipboardText).toBe('46.56037 N 7.83851 E');
  });

  it('attribute a time without sentAtSteadyMs to the clock of the sender', async () => {
    await renderMessage({ sentAtSteadyMs: null });

    expect(screen.getByText('Sent, by their clock')).toBeOnTheScreen();
  });

  it('omit a ts outside the range of a date', async () => {
    await renderMessage({ ts: 9_999_999_999_999_998 });

    expect(screen.getByText('Received')).toBeOnTheScreen();
    expect(screen.queryByText(/^Sent/)).toBeNull();
  });
});

describe('an entry without a location', () => {
  it('shows a sender in direct range', async () => {
    await renderBroadcast();

    expect(screen.getByText('In direct range now')).toBeOnTheScreen();
  });

  it('shows the last contact and the own location at that time after the sender has stopped', async () => {
    const { origin, receiver } = await renderBroadcast();
    await applyChange(() => setFakePermission(receiver.device, 'location', 'granted'));
    await applyChange(() => receiver.services.location.requestPermission());
    await advanceTime(11_000);

    origin.services.broadcast.stopBroadcast();
    await advanceTime(70_000);

    expect(screen.getByText('Last heard 1 min ago')).toBeOnTheScreen();
    expect(getControl('Your position then')).toHaveAccessibleName(/46.55832/);
  });
});

it('marks the entry as done', async () => {
  const { services } = await renderMessage();

  await pressControl('Done', 'radio');

  expect(services.inbox.getEntry('message-1').progress).toBe('done');
});

describe('replying', () => {
  it('with the kind reported is delivered to the sender and marks the entry as reported', async () => {
    const { origin, receiver, id } = await renderBroadcast();

    await pressControl('I told emergency services');
    await advanceTime(2000);

    expect(origin.services.replies.loadReplies(id)).toMatchObject([{ kind: 'reported' }]);
    expect(receiver.services.inbox.getEntry(id).progress).toBe('reported');
  });

  it('is delivered to the sender with the tag of the user', async () => {
    const { origin, receiver, id } = await renderBroadcast();
    await applyChange(() => receiver.services.settings.updateSettings({ senderTag: 'Ridge' }));

    await pressControl('I’m coming');
    await advanceTime(2000);

    expect(origin.services.replies.loadReplies(id)).toMatchObject([{ senderTag: 'Ridge' }]);
    expect(screen.getByText('Reply on its way')).toBeOnTheScreen();
  });

  it('shows the reply as pending while no peer is in range', async () => {
    await renderMessage({ sequence: 1 });

    await pressControl('I’m coming');

    expect(screen.getByText('Reply waiting')).toBeOnTheScreen();
  });

  it('is unavailable for an unsigned message', async () => {
    await renderMessage({ channel: 'qr' });

    expect(screen.queryByText('I’m coming')).toBeNull();
    expect(screen.getByText(/cannot reply to it/)).toBeOnTheScreen();
  });
});

describe('forwarding', () => {
  it('plays the message as sound', async () => {
    const { services } = await renderMessage();
    await pressControl('Pass on');

    await pressControl('Acoustic');

    expect(services.acousticSender.store.getState().isPlaying).toBe(true);
  });

  it.each([
    [{ text: '滑落' }, /Acoustic cannot carry the character 滑/],
    [{ text: 'x'.repeat(33) }, /Too long for Acoustic, which carries 32 characters/],
  ])('explains the limit of sound for %j', async (fields, expectedText) => {
    await renderMessage(fields);

    await pressControl('Pass on');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is available for a closed entry', async () => {
    const { origin } = await renderBroadcast();

    origin.services.sender.sendMessage('mesh', 'Safe');
    await advanceTime(2000);

    expect(screen.getByText('Safe now')).toBeOnTheScreen();
    expect(getControl('Pass on')).toBeOnTheScreen();
  });
});

it('deletes the message', async () => {
  const { services } = await renderMessage();

  await pressControl('Delete message');

  expect(services.inbox.getEntry('message-1')).toBeUndefined();
});

it('shows Undo after a deletion', async () => {
  await renderMessage();

  await pressControl('Delete message');

  expect(screen.getByText('Undo')).toBeOnTheScreen();
});
