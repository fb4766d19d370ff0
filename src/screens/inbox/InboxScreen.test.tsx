import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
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
  runAccessibilityAction,
} from '../../../test/support/renderApp';

const HOUR_MS = 3_600_000;

const createLocation = (fields = {}) => ({
  lat: 46.56037,
  lon: 7.83851,
  accuracyMeters: 12,
  locatedAtSteadyMs: Date.now(),
  ...fields,
});

function createPhoneWithMessages(...messages) {
  const phone = createPhone();
  for (const fields of messages) phone.services.inbox.receiveMessage(createIncomingMessage(fields));
  return phone;
}

const renderInbox = (...messages) => renderApp('/inbox', createPhoneWithMessages(...messages));

function renderLocatedInbox(...messages) {
  const phone = createPhoneWithMessages(...messages);
  setFakePermission(phone.device, 'location', 'granted');
  return renderApp('/inbox', phone);
}

const getTexts = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children);

const runDeleteAction = (name) => runAccessibilityAction(getControl(name), 'delete');

describe('an empty inbox', () => {
  it('shows the peer count', async () => {
    const [phone] = createPhones(2);
    await renderApp('/inbox', phone);

    await advanceTime(1000);

    expect(screen.getByText('No messages received')).toBeOnTheScreen();
    expect(screen.getByText(/Mesh is on, with 1 phone in range/)).toBeOnTheScreen();
  });

  it('shows that the mesh is off', async () => {
    const phone = createPhone();
    phone.services.settings.updateSettings({ meshEnabled: false });

    await renderApp('/inbox', phone);

    expect(screen.getByText('Mesh is off')).toBeOnTheScreen();
  });

  it('shows a message that arrives', async () => {
    const { services } = await renderInbox();

    await applyChange(() => services.inbox.receiveMessage(createIncomingMessage()));

    expect(getControl('Injured')).toBeOnTheScreen();
  });
});

describe('a row', () => {
  it.each([
    [{ hops: 0 }, 'Trail2 received just now · Mesh · direct'],
    [{ hops: 1 }, 'Trail2 received just now · Mesh · 1 hop'],
    [{ hops: 2 }, 'Trail2 received just now · Mesh · 2 hops'],
    [{ channel: 'acoustic', senderTag: null }, 'No name received just now · Acoustic'],
  ])('describes %j as "%s"', async (fields, expectedText) => {
    await renderInbox({ id: '0007a120', ...fields });

    expect(screen.getByText(`#500-000 · ${expectedText}`)).toBeOnTheScreen();
  });

  it('starts with the text, the details and the distance', async () => {
    const details = { personCount: 3, conditions: ['trapped', 'bleeding'], floor: null };

    await renderLocatedInbox({
      details,
      location: createLocation(),
      startedAtSteadyMs: Date.now() - 2 * HOUR_MS,
    });

    expect(getControl('Injured')).toHaveAccessibleName(
      /^Injured, Unread, Bleeding · Trapped · 3 people, 340 m north-east, 2 h ago, #/,
    );
  });

  it('loses its unread mark after the message was opened', async () => {
    await renderInbox({});
    await pressControl('Injured, Unread');

    await pressControl('Back');

    expect(getControl('Injured')).not.toHaveAccessibleName(/Unread/);
  });

  it('still shows a distance after 3 minutes, qualified by the age of the location', async () => {
    await renderLocatedInbox({ location: createLocation() });

    await advanceTime(185_000);

    expect(getControl('Injured')).toHaveAccessibleName(
      /About 340 m north-east, Their position: 3 min ago, received/,
    );
  });

  it('does not run the GPS receiver without a location in the list', async () => {
    const { device } = await renderLocatedInbox({});

    expect(device.getState().isGpsRunning).toBe(false);
  });

  it('shows the reply of the user', async () => {
    const { services } = await renderInbox({ sequence: 1 });

    await applyChange(() => services.replies.sendReply('message-1', 'coming'));

    expect(screen.getByText('You said: I’m coming')).toBeOnTheScreen();
  });

  it('labels an unsigned "Safe" as not confirmed', async () => {
    await renderInbox({}, { text: 'Safe' });

    expect(screen.getByText('“Safe”, not confirmed')).toBeOnTheScreen();
  });
});

it('lists safe and done entries after the open ones', async () => {
  const phone = createPhoneWithMessages(
    { id: 'old', text: 'Lost' },
    { id: 'done', text: 'Help' },
    { id: 'new', sequence: 1 },
    { id: 'new', sequence: 2, text: 'Safe' },
  );

  phone.services.inbox.setProgress(['done'], 'done');

  await renderApp('/inbox', phone);

  expect(getTexts(/^(Needs help.*|Lost|Earlier.*|Injured|Safe now|Help|Done)$/)).toEqual([
    'Needs help · 1',
    'Lost',
    'Earlier · 2',
    'Injured',
    'Safe now',
    'Help',
    'Done',
  ]);
});

it('stores the chosen sort order', async () => {
  const { services } = await renderInbox({ id: 'first' }, { id: 'second' });

  await pressControl('Waiting', 'radio');

  expect(services.inbox.store.getState().sortOrder).toBe('waiting');
});

it('dismisses the pending alert', async () => {
  const { services } = await renderInbox({});

  expect(services.alerts.store.getState().alert).toBeNull();
});

describe('deleting', () => {
  it('removes a row through the button that a swipe reveals', async () => {
    await renderInbox({});
    await applyChange(() =>
      fireGestureHandler(getByGestureTestId('swipe-message-1'), [
        { translationX: -20 },
        { translationX: -120 },
      ]),
    );

    await pressControl('Delete');

    expect(screen.getByText('No messages received')).toBeOnTheScreen();
  });

  it('restores the row on Undo', async () => {
    await renderInbox({});
    await runDeleteAction('Injured');

    await pressControl('Message deleted');

    expect(getControl('Injured')).toBeOnTheScreen();
  });

  it('restores two rows that were deleted consecutively', async () => {
    await renderInbox({}, { id: 'second', text: 'Lost' });
    await runDeleteAction('Injured');
    await runDeleteAction('Lost');

    await pressControl('2 messages deleted');

    expect(screen.getByText('Needs help · 2')).toBeOnTheScreen();
  });
});
