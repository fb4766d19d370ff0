import { launchInbox } from '../../../test/support/launchInbox';
import { MINUTE_MS } from '../../core/time';

const FULL_ID = '7f3c01ab-4437-4108-a341-3f4d638d0ac6';
const STATUS_FRAME = { id: '7f3c01ab', channel: 'acoustic', senderTag: null, ts: null, text: null };
const LOCATION = { lat: 46.56037, lon: 7.83851, accuracyMeters: 8, locatedAtSteadyMs: 500 };

describe('a message with an id prefix', () => {
  it.each([
    ['before', [STATUS_FRAME, { id: FULL_ID, sequence: 1 }]],
    ['after', [{ id: FULL_ID, sequence: 1 }, STATUS_FRAME]],
    ['before the unsigned copy', [STATUS_FRAME, { id: FULL_ID, channel: 'qr' }]],
    ['after the unsigned copy', [{ id: FULL_ID, channel: 'qr' }, STATUS_FRAME]],
  ])('makes one entry with the full id if it arrives %s', (_order, messages) => {
    const { receiveMessage, relaunchInbox } = launchInbox();

    messages.forEach((fields) => receiveMessage(fields));

    expect(relaunchInbox().getEntries()).toMatchObject([
      { id: FULL_ID, text: 'Injured', senderTag: 'Trail2' },
    ]);
  });

  it('still opens by the prefix after the full id has arrived', () => {
    const { inbox, receiveMessage } = launchInbox();
    receiveMessage(STATUS_FRAME);

    receiveMessage({ id: FULL_ID, sequence: 1 });

    expect(inbox.getEntry('7f3c01ab').id).toBe(FULL_ID);
  });

  it('does not merge two full ids', () => {
    const { getIds, receiveMessage } = launchInbox();

    for (const id of [FULL_ID, '7f3c01ab-0000']) receiveMessage({ id });

    expect(getIds()).toEqual(['7f3c01ab-0000', FULL_ID]);
  });

  it('is recognised as an own message from SentMessage', () => {
    const { database, receiveMessage } = launchInbox();
    database.run(
      `INSERT INTO SentMessage (id, text, channel, sentAt, status) VALUES (?, 'Lost', 'qr', 0, 'sent')`,
      [FULL_ID],
    );

    expect(receiveMessage(STATUS_FRAME).outcome).toBe('own-message');
  });

  it('is recognised as an own message from addOwnId', () => {
    const { inbox, receiveMessage } = launchInbox();
    inbox.addOwnId(FULL_ID);

    expect(receiveMessage(STATUS_FRAME).outcome).toBe('own-message');
  });

  it.each([0, MINUTE_MS])('is reported as deleted %i ms after the deletion', (delayMs) => {
    const { inbox, receiveMessage } = launchInbox();
    receiveMessage({ id: FULL_ID });
    inbox.deleteEntry(FULL_ID);
    jest.advanceTimersByTime(delayMs);

    expect(receiveMessage(STATUS_FRAME).outcome).toBe('deleted');
  });

  it('takes over the text of the entry with replacedId', () => {
    const { receiveMessage, relaunchInbox } = launchInbox();
    receiveMessage({ ...STATUS_FRAME, id: 'sound-1', text: 'HELP AT CAMP 2' });

    receiveMessage({ ...STATUS_FRAME, location: LOCATION }, { replacedId: 'sound-1' });

    expect(relaunchInbox().getEntries()).toMatchObject([
      { id: '7f3c01ab', text: 'HELP AT CAMP 2', location: LOCATION },
    ]);
  });

  it('removes the entry with replacedId if a signed entry exists', () => {
    const { getEntries, receiveMessage } = launchInbox();
    receiveMessage({ id: FULL_ID, sequence: 1 });
    receiveMessage({ ...STATUS_FRAME, id: 'sound-1', text: 'Lost' });

    receiveMessage(STATUS_FRAME, { replacedId: 'sound-1' });

    expect(getEntries()).toMatchObject([{ id: FULL_ID, text: 'Injured' }]);
  });
});
