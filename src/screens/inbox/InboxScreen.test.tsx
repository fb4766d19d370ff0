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

const SENDER_LOCATION = { lat: 46.56037, lon: 7.83851, accuracyMeters: 12, locatedAtSteadyMs: null };

function createPhoneWithMessages(...messages) {
  const phone = createPhone();
  for (const fields of messages) phone.services.inbox.receiveMessage(createIncomingMessage(fields));
  return phone;
}

const renderInbox = (...messages) => renderApp('/inbox', createPhoneWithMessages(...messages));

const runDeleteAction = (name) => runAccessibilityAction(getControl(name), 'delete');

describe('an empty inbox', () => {
  it('says how many phones are in range', async () => {
    const [phone] = createPhones(2);
    await renderApp('/inbox', phone);

    await advanceTime(1000);

    expect(screen.getByText('No messages received')).toBeOnTheScreen();
    expect(screen.getByText(/Mesh is on, with 1 phone in range/)).toBeOnTheScreen();
  });

  it('says that the mesh is off', async () => {
    const phone = createPhone();
    phone.services.settings.updateSettings({ meshEnabled: false });

    await renderApp('/inbox', phone);

    expect(screen.getByText('Mesh is off')).toBeOnTheScreen();
  });

  it('shows a message that arrives', async () => {
    const { services } = await renderInbox();

    await applyChange(() => services.inbox.receiveMessage(createIncomingMessage()));

    expect(screen.getByText('Trail2 · Mesh · direct')).toBeOnTheScreen();
  });
});

describe('a row', () => {
  it.each([
    [{ hops: 0 }, 'Trail2 · Mesh · direct'],
    [{ hops: 1 }, 'Trail2 · Mesh · 1 hop'],
    [{ hops: 2 }, 'Trail2 · Mesh · 2 hops'],
    [{ channel: 'acoustic', senderTag: null }, 'No name · Acoustic'],
  ])('describes %j as "%s"', async (fields, expectedText) => {
    await renderInbox(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts the age from the time of sending', async () => {
    await renderInbox({ sentAtSteadyMs: Date.now() - 7_200_000 });

    expect(screen.getByText('2 h ago')).toBeOnTheScreen();
  });

  it('loses its unread mark after the message was opened', async () => {
    await renderInbox({});
    await pressControl('Injured, Unread');

    await pressControl('Back');

    expect(getControl('Injured')).toHaveAccessibleName('Injured, Trail2 · Mesh · direct, just now');
  });

  it('shows distance and direction without starting the GPS receiver', async () => {
    const phone = createPhoneWithMessages({ location: SENDER_LOCATION });
    setFakePermission(phone.device, 'location', 'granted');

    await renderApp('/inbox', phone);

    expect(screen.getByText('340 m north-east')).toBeOnTheScreen();
    expect(phone.device.getState().isGpsRunning).toBe(false);
  });

  it('shows no distance from a stale fix', async () => {
    const phone = createPhoneWithMessages({ location: SENDER_LOCATION });
    setFakePermission(phone.device, 'location', 'granted');
    await renderApp('/inbox', phone);

    await advanceTime(125_000);

    expect(screen.getByText('Position included')).toBeOnTheScreen();
  });

  it('shows the reply of the user', async () => {
    const { services } = await renderInbox({ sequence: 1 });

    await applyChange(() => services.replies.sendReply('message-1', 'coming'));

    expect(screen.getByText('You said: I’m coming')).toBeOnTheScreen();
  });
});

it('lists a sender who is safe now after those who need help', async () => {
  await renderInbox(
    { id: 'old', text: 'Lost' },
    { id: 'new', sequence: 1 },
    { id: 'new', sequence: 2, text: 'Safe' },
  );

  const texts = screen
    .getAllByText(/^(Needs help|Lost|Earlier|Injured|Safe now)$/)
    .map(({ props }) => props.children);

  expect(texts).toEqual(['Needs help', 'Lost', 'Earlier', 'Injured', 'Safe now']);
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

  it('keeps the row and reports a failed write', async () => {
    const { device } = await renderInbox({});
    device.setState({ isDiskFull: true });

    await runDeleteAction('Injured');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getControl('Injured')).toBeOnTheScreen();
  });
});
