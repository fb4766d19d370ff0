import fc from 'fast-check';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { decideInboxChange } from './inboxRule';

const LOCATION = { lat: 46.560372, lon: 7.838506, accuracyMeters: 8, locatedAt: 500 };
const SCANNED_LOCATION = { lat: 46.56037, lon: 7.83851, accuracyMeters: null, locatedAt: null };

function decideChange(messageFields, context = {}) {
  const defaultContext = { entry: undefined, isSeen: false, isOwnMessage: false, nowMs: 2000 };
  return decideInboxChange(createIncomingMessage(messageFields), { ...defaultContext, ...context });
}

function decideForEntry(entryFields, messageFields) {
  const entry = { ...createIncomingMessage(), receivedAt: 1000, isRead: true, isSafe: false, ...entryFields };
  return decideChange(messageFields, { entry, isSeen: true });
}

describe('a message without an entry', () => {
  it('creates an unread entry at the local time', () => {
    expect(decideChange({ ts: 0 })).toMatchObject({
      outcome: 'created',
      entry: { text: 'Injured', receivedAt: 2000, isRead: false, isSafe: false },
    });
  });

  it('is sanitised', () => {
    const { entry } = decideChange({ text: '\u202ELost\n', senderTag: '\0' });

    expect(entry).toMatchObject({ text: 'Lost', senderTag: null });
  });

  it.each(['\0', ' ', '\u200B', '\u3164', '\uFE0F'])(
    'has a question mark in place of the blank text %j',
    (text) => {
      expect(decideChange({ text }).entry.text).toBe('?');
    },
  );

  it('has no tag if the tag is invisible', () => {
    expect(decideChange({ senderTag: '\u200B' }).entry.senderTag).toBeNull();
  });

  it('is kept without its invalid coordinates', () => {
    expect(decideChange({ location: { ...LOCATION, lat: 91 } }).entry.location).toBeNull();
  });

  it('is safe if its text is "Safe"', () => {
    expect(decideChange({ text: 'Safe' }).entry.isSafe).toBe(true);
  });

  it('is ignored if this phone sent it', () => {
    expect(decideChange({}, { isOwnMessage: true })).toEqual({ outcome: 'own-message' });
  });

  it('does not restore a deleted entry by mesh', () => {
    expect(decideChange({ sequence: 2 }, { isSeen: true })).toEqual({ outcome: 'duplicate' });
  });

  it('restores a deleted entry by scan', () => {
    expect(decideChange({ channel: 'qr' }, { isSeen: true }).outcome).toBe('created');
  });
});

describe('a mesh message with an entry', () => {
  it('updates the location with a higher sequence', () => {
    expect(decideForEntry({ sequence: 1 }, { sequence: 2, location: LOCATION })).toMatchObject({
      outcome: 'updated',
      entry: { sequence: 2, location: LOCATION, receivedAt: 1000, isRead: true },
    });
  });

  it('keeps the location if the revision has none', () => {
    expect(decideForEntry({ sequence: 1, location: LOCATION }, { sequence: 2 }).entry.location).toEqual(
      LOCATION,
    );
  });

  it('marks the entry safe and keeps its text', () => {
    expect(decideForEntry({ sequence: 1 }, { sequence: 2, text: 'Safe' })).toMatchObject({
      outcome: 'marked-safe',
      entry: { text: 'Injured', isSafe: true },
    });
  });

  it('replaces a scanned entry with its signed copy', () => {
    const { entry } = decideForEntry({ channel: 'qr' }, { sequence: 1, hops: 2 });

    expect(entry).toMatchObject({ channel: 'mesh', sequence: 1, hops: 2 });
  });

  it('ends at the highest revision in any arrival order', () => {
    const revisions = [{ sequence: 1 }, { sequence: 2, text: 'Lost' }, { sequence: 3, text: 'Safe' }];

    fc.assert(
      fc.property(fc.shuffledSubarray([...revisions, ...revisions], { minLength: 6 }), (arrivals) => {
        let entry;
        for (const fields of arrivals) entry = decideChange(fields, { entry }).entry ?? entry;

        expect(entry).toMatchObject({ sequence: 3, isSafe: true });
      }),
      { seed: 1 },
    );
  });
});

describe('an unsigned message with an entry', () => {
  it('updates an unsigned entry with a new scanned location', () => {
    const { entry } = decideForEntry({ channel: 'qr' }, { channel: 'qr', location: SCANNED_LOCATION });

    expect(entry.location).toEqual(SCANNED_LOCATION);
  });

  it('is a duplicate if the scan only repeats the entry at lower precision', () => {
    expect(decideForEntry({ location: LOCATION }, { channel: 'qr', location: SCANNED_LOCATION })).toEqual({
      outcome: 'duplicate',
    });
  });

  it('updates the entry of a repeated acoustic message', () => {
    expect(decideForEntry({ channel: 'acoustic' }, { channel: 'acoustic' }).outcome).toBe('updated');
  });

  it.each(['mesh', 'qr'])('cannot mark the entry safe by %s', (channel) => {
    expect(decideForEntry({}, { channel, text: 'Safe' })).toEqual({ outcome: 'duplicate' });
  });

  it('never changes a signed entry', () => {
    const messages = fc.record({
      channel: fc.constantFrom('mesh', 'qr', 'acoustic'),
      text: fc.oneof(fc.constant('Safe'), fc.string()),
      location: fc.constantFrom(null, SCANNED_LOCATION),
    });

    fc.assert(
      fc.property(messages, (fields) => decideForEntry({ sequence: 1 }, fields).outcome === 'duplicate'),
      { seed: 1 },
    );
  });
});
