import { screen } from '@testing-library/react-native';
import { createIncomingMessage } from '../../../../test/support/createIncomingMessage';
import { getInboxEntries, getSystemEvents } from '../../../../test/support/phoneQueries';
import { applyChange, createPhone, pressControl, renderApp } from '../../../../test/support/renderApp';

const LOCATION = { lat: 46.56037, lon: 7.83851, accuracyMeters: 12, locatedAtSteadyMs: null };
const BLEEDING = { personCount: null, conditions: ['bleeding'], floor: null };

/** The entries `00075e61` and `second` are open, and `done` is not. */
function renderWithEntries(route) {
  const phone = createPhone();
  const { alerts, inbox } = phone.services;
  for (const id of ['00075e61', 'second', 'done']) {
    inbox.receiveMessage(createIncomingMessage({ id, sequence: 1, location: LOCATION }));
  }
  inbox.setProgress(['done'], 'done');
  alerts.dismissAlert();
  return renderApp(route, phone);
}

async function shareAllAsText() {
  const phone = await renderWithEntries('/inbox');
  await pressControl('Share all');
  await pressControl('Mail or chat');
  return phone;
}

const getProgressById = (phone) =>
  Object.fromEntries(getInboxEntries(phone).map(({ id, progress }) => [id, progress]));

describe('the inbox', () => {
  it('shares all open entries in two taps', async () => {
    const phone = await shareAllAsText();

    expect(getSystemEvents(phone, 'share')).toMatchObject([
      { text: expect.stringMatching(/^2 calls for help/) },
    ]);
  });

  it('marks nothing without a confirmation', async () => {
    const phone = await shareAllAsText();

    await pressControl('Not yet');

    expect(getProgressById(phone)).toEqual({ '00075e61': 'open', second: 'open', done: 'done' });
  });

  it('marks only the shared entries that have not become more urgent', async () => {
    const phone = await shareAllAsText();
    await applyChange(() => {
      phone.services.inbox.receiveMessage(
        createIncomingMessage({ id: 'second', sequence: 2, details: BLEEDING }),
      );
      phone.services.inbox.receiveMessage(createIncomingMessage({ id: 'later' }));
    });

    await pressControl('Mark as reported');

    expect(getProgressById(phone)).toEqual({
      '00075e61': 'reported',
      second: 'open',
      done: 'done',
      later: 'open',
    });
  });
});

describe('the message screen', () => {
  it('shares its entry by SMS', async () => {
    const phone = await renderWithEntries('/message?id=00075e61');

    await pressControl('Share');
    await pressControl('Text message');

    expect(getSystemEvents(phone, 'sms')).toMatchObject([
      { body: expect.stringMatching(/^1 call.*#482-913/s) },
    ]);
  });

  it('opens the location in the maps app', async () => {
    const phone = await renderWithEntries('/message?id=00075e61');

    await pressControl('Maps');

    expect(getSystemEvents(phone, 'map')).toEqual([
      { type: 'map', lat: 46.56037, lon: 7.83851, label: 'SOS 482-913' },
    ]);
  });
});

it('counts the unreported entries on Home until none remains', async () => {
  const { services } = await renderWithEntries('/');
  expect(screen.getByText('You carry 2 calls for help')).toBeOnTheScreen();

  await applyChange(() => services.inbox.setProgress(['00075e61', 'second'], 'reported'));

  expect(screen.queryByText(/^You carry/)).toBeNull();
});
