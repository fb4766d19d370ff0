import fc from 'fast-check';
import {
  createBareLocation,
  decideChange,
  LOCATION,
  NOW_STEADY_MS,
  receiveAll,
  TRAPPED,
  TS,
} from '../../../test/support/inboxDecisions';
import { TEMPLATE_TEXTS } from './templates';

describe('a message without an entry', () => {
  it('creates an unread entry with the time of reception', () => {
    expect(decideChange({})).toMatchObject({
      outcome: 'created',
      entry: { kind: 'distress', receivedAtSteadyMs: NOW_STEADY_MS, sentAtSteadyMs: null, isRead: false },
    });
  });

  it('is sanitised', () => {
    const { entry } = decideChange({ text: '\u202ELost\n', senderTag: '\0' });

    expect(entry).toMatchObject({ text: 'Lost', senderTag: null });
  });

  it.each(['\0', ' ', '\u200B', '\u3164', '\uFE0F'])('replaces the blank text %j with "?"', (text) => {
    expect(decideChange({ text }).entry.text).toBe('?');
  });

  it('has the SOS template if its format lacks the text', () => {
    expect(decideChange({ text: null }).entry.text).toBe('SOS – need help');
  });

  it('has no tag if the tag is invisible', () => {
    expect(decideChange({ senderTag: '\u200B' }).entry.senderTag).toBeNull();
  });

  it('is kept without its invalid coordinates', () => {
    expect(decideChange({ location: { ...LOCATION, lat: 91 } }).entry.location).toBeNull();
  });

  it('is ignored if this phone sent it', () => {
    expect(decideChange({}, { isOwnMessage: true })).toEqual({ outcome: 'own-message' });
  });

  it('does not restore a deleted entry by mesh', () => {
    expect(decideChange({ sequence: 2 }, { isSeen: true })).toEqual({ outcome: 'deleted' });
  });

  it('restores a deleted entry by scan', () => {
    expect(decideChange({ channel: 'qr' }, { isSeen: true }).outcome).toBe('created');
  });
});

describe('a signed revision', () => {
  it('updates the location', () => {
    expect(receiveAll({ sequence: 1 }, { sequence: 2, location: LOCATION })).toMatchObject({
      outcome: 'updated',
      entry: { sequence: 2, location: LOCATION },
    });
  });

  it('removes the location, details and tag that it omits', () => {
    const { entry } = receiveAll(
      { sequence: 1, location: LOCATION, details: TRAPPED },
      { sequence: 2, senderTag: null },
    );

    expect(entry).toMatchObject({ location: null, senderTag: null, details: { conditions: [] } });
  });

  it('removes a signed location whose time is later than its own', () => {
    const { entry } = receiveAll({ sequence: 1, location: LOCATION }, { sequence: 2, sentAtSteadyMs: 0 });

    expect(entry.location).toBeNull();
  });

  it('replaces a time of the last transmission that came from a lower-bound age', () => {
    const { entry } = receiveAll(
      { sequence: 1, sentAtSteadyMs: 9000, isAgeLowerBound: true },
      { sequence: 2, sentAtSteadyMs: 5000 },
    );

    expect(entry).toMatchObject({ sentAtSteadyMs: 5000, isAgeLowerBound: false });
  });

  it('advances the time of the last transmission and keeps the start', () => {
    const { entry } = receiveAll(
      { sequence: 1, startedAtSteadyMs: 1000, sentAtSteadyMs: 1000 },
      { sequence: 2, sentAtSteadyMs: 5000 },
    );

    expect(entry).toMatchObject({ startedAtSteadyMs: 1000, sentAtSteadyMs: 5000 });
  });

  it('closes the entry with "Safe" and keeps its text', () => {
    expect(receiveAll({ sequence: 1 }, { sequence: 2, text: 'Safe' })).toMatchObject({
      outcome: 'marked-safe',
      entry: { text: 'Injured', kind: 'safe' },
    });
  });

  it('replaces an unsigned entry', () => {
    const { entry } = receiveAll({ channel: 'qr', text: 'Lost' }, { sequence: 1, hops: 2 });

    expect(entry).toMatchObject({ channel: 'mesh', text: 'Injured', sequence: 1, hops: 2 });
  });

  it('reopens an entry that an unsigned "Safe" created', () => {
    expect(receiveAll({ text: 'Safe' }, { sequence: 1 })).toMatchObject({
      outcome: 'escalated',
      entry: { kind: 'distress', text: 'Injured' },
    });
  });

  it('ends at the highest sequence in any order of arrival', () => {
    const revisions = [{}, { sequence: 1 }, { sequence: 2, text: 'Lost' }, { sequence: 3, text: 'Safe' }];

    fc.assert(
      fc.property(fc.shuffledSubarray([...revisions, ...revisions], { minLength: 8 }), (messages) => {
        expect(receiveAll(...messages).entry).toMatchObject({ sequence: 3, kind: 'safe' });
      }),
      { seed: 1 },
    );
  });
});

describe('an entry that is read and done', () => {
  function reviseDoneEntry(fields) {
    const entry = { ...decideChange({ sequence: 1 }).entry, isRead: true, progress: 'done' };
    return decideChange({ sequence: 2, ...fields }, { entry });
  }

  it('is reopened by a more urgent revision', () => {
    expect(reviseDoneEntry({ details: TRAPPED })).toMatchObject({
      outcome: 'escalated',
      entry: { isRead: false, progress: 'open' },
    });
  });

  it('stays done after a less urgent revision', () => {
    expect(reviseDoneEntry({ text: 'Lost' }).entry).toMatchObject({ isRead: true, progress: 'done' });
  });
});

describe('unsigned distress messages', () => {
  it.each([
    ['codes', [0, 60, 120].map((delay) => ({ ts: TS + delay, location: createBareLocation(delay / 60) }))],
    [
      'codes from a clock that is 400 days ahead',
      [0, 1, 2].map((lat) => ({ ts: TS + 400 * 86_400 + lat, location: createBareLocation(lat) })),
    ],
    [
      'status frames',
      [0, 1, 2].map((lat) => ({ ts: null, location: { ...LOCATION, lat, locatedAtSteadyMs: lat * 60_000 } })),
    ],
    [
      'a code and a status frame',
      [{ location: createBareLocation(0) }, { ts: null, location: { ...LOCATION, lat: 2 } }],
    ],
  ])('end at the latest location in any order of %s', (_description, messages) => {
    fc.assert(
      fc.property(fc.shuffledSubarray(messages, { minLength: messages.length }), (arrivals) => {
        expect(receiveAll(...arrivals).entry.location.lat).toBe(2);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('ignore the text of an older code', () => {
    expect(receiveAll({ ts: TS + 60 }, { text: 'Lost' })).toMatchObject({
      outcome: 'duplicate',
      entry: { text: 'Injured' },
    });
  });

  it('keep the accuracy and time of a location that a code repeats without them', () => {
    const scan = { ts: TS + 3600, location: createBareLocation(46.56037) };

    expect(receiveAll({ location: LOCATION }, scan).entry.location).toEqual(LOCATION);
  });

  it('keep the text, tag, details and location that a format lacks', () => {
    const stored = { text: 'Broken leg', details: TRAPPED, location: LOCATION };

    expect(receiveAll(stored, { text: null, senderTag: null, ts: null }).outcome).toBe('duplicate');
  });

  describe('that state an earlier time for the same fix', () => {
    const stored = { ts: null, text: 'Lost', details: TRAPPED, location: LOCATION };
    const repeat = { ts: null, location: { ...LOCATION, locatedAtSteadyMs: NOW_STEADY_MS - 600_000 } };

    it('add their text and details', () => {
      const details = { personCount: null, conditions: ['bleeding'], floor: 3 };

      expect(receiveAll(stored, { ...repeat, text: 'Injured', details })).toMatchObject({
        outcome: 'escalated',
        entry: {
          text: 'Injured',
          details: { personCount: 2, conditions: ['trapped', 'bleeding'], floor: 3 },
        },
      });
    });

    it('remove no text or detail', () => {
      const details = { personCount: null, conditions: [], floor: null };

      expect(receiveAll(stored, { ...repeat, text: TEMPLATE_TEXTS.sos, details }).outcome).toBe('duplicate');
    });
  });

  it('never change a signed entry that has a location', () => {
    const messages = fc.record({
      channel: fc.constantFrom('mesh', 'qr', 'acoustic'),
      text: fc.string(),
      location: fc.constantFrom(null, { ...LOCATION, lat: 1, locatedAtSteadyMs: NOW_STEADY_MS }),
    });

    fc.assert(
      fc.property(
        messages,
        (fields) => receiveAll({ sequence: 1, location: LOCATION }, fields).outcome === 'duplicate',
      ),
      { seed: 1 },
    );
  });
});

describe('an unsigned "Safe"', () => {
  const SAFE = { text: 'Safe', ts: TS + 60 };

  it('closes an unsigned entry as unconfirmed', () => {
    expect(receiveAll({}, SAFE)).toMatchObject({
      outcome: 'marked-safe',
      entry: { kind: 'safe', text: 'Injured', sequence: 0 },
    });
  });

  it.each([TS + 120, null])('is undone by a distress message with ts %j', (ts) => {
    expect(receiveAll({}, SAFE, { ts })).toMatchObject({ outcome: 'escalated', entry: { kind: 'distress' } });
  });

  it('is not undone by an older code', () => {
    expect(receiveAll({}, SAFE, {}).entry.kind).toBe('safe');
  });

  it('does not close a newer distress message', () => {
    expect(receiveAll({ ts: TS + 120 }, SAFE).outcome).toBe('duplicate');
  });

  it('is only a note on a signed entry', () => {
    expect(receiveAll({ sequence: 1 }, SAFE)).toMatchObject({
      outcome: 'updated',
      entry: { kind: 'distress', unconfirmedSafeAtSteadyMs: NOW_STEADY_MS },
    });
  });

  it('is no longer noted after a later signed revision', () => {
    const { entry } = receiveAll({ sequence: 1 }, SAFE, { sequence: 2, sentAtSteadyMs: NOW_STEADY_MS + 1 });

    expect(entry.unconfirmedSafeAtSteadyMs).toBeNull();
  });
});
