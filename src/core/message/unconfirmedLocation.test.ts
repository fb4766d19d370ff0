import {
  createBareLocation,
  LOCATION,
  NOW_STEADY_MS,
  receiveAll,
  TRAPPED,
  TS,
} from '../../../test/support/inboxDecisions';

describe('an unsigned location on a signed entry without one', () => {
  const STATUS = { channel: 'acoustic', ts: null, text: 'Lost', details: TRAPPED, location: LOCATION };
  const UNCONFIRMED_LOCATION = { ...LOCATION, isUnconfirmed: true };
  const EARLIER_REVISION = { sequence: 2, sentAtSteadyMs: LOCATION.locatedAtSteadyMs - 61_000 };
  const LATER_REVISION = { sequence: 3, sentAtSteadyMs: LOCATION.locatedAtSteadyMs + 1000 };

  it.each([
    ['follows the first revision', [{ sequence: 1 }, STATUS]],
    ['precedes the first revision', [STATUS, { sequence: 1 }]],
    ['follows a revision from before the fix', [EARLIER_REVISION, STATUS]],
    ['precedes a revision from before the fix', [STATUS, EARLIER_REVISION]],
  ])('is unconfirmed if it %s', (_description, messages) => {
    expect(receiveAll(...messages).entry.location).toEqual(UNCONFIRMED_LOCATION);
  });

  it.each([
    ['follows a revision from after the fix', [LATER_REVISION, STATUS]],
    ['precedes a revision from after the fix', [{ sequence: 1 }, STATUS, LATER_REVISION]],
    ['has no time', [EARLIER_REVISION, { ...STATUS, location: createBareLocation(46) }]],
    ['precedes "Safe"', [STATUS, { ...EARLIER_REVISION, text: 'Safe' }]],
    ['follows "Safe"', [{ ...EARLIER_REVISION, text: 'Safe' }, STATUS]],
  ])('is absent if it %s', (_description, messages) => {
    expect(receiveAll(...messages).entry.location).toBeNull();
  });

  it('changes no other field', () => {
    expect(receiveAll({ sequence: 1 }, STATUS).entry).toEqual({
      ...receiveAll({ sequence: 1 }).entry,
      location: UNCONFIRMED_LOCATION,
    });
  });

  it('is replaced by a later unsigned location', () => {
    const location = { ...LOCATION, lat: 47, locatedAtSteadyMs: NOW_STEADY_MS };

    const { entry } = receiveAll({ sequence: 1 }, STATUS, { ...STATUS, location });

    expect(entry.location).toEqual({ ...location, isUnconfirmed: true });
  });

  it.each([
    ['follows', [{ sequence: 1 }, { ts: TS + 120, location: createBareLocation(47) }]],
    ['precedes', [{ ts: TS + 120, location: createBareLocation(47) }, { sequence: 1 }]],
  ])('is not replaced by one with an earlier ts if it %s the revision', (_description, messages) => {
    const { entry } = receiveAll(...messages, { ts: TS + 60, location: createBareLocation(46) });

    expect(entry.location.lat).toBe(47);
  });

  it('is replaced by a signed location', () => {
    const location = { ...LOCATION, lat: 47 };

    expect(receiveAll({ sequence: 1 }, STATUS, { sequence: 2, location }).entry.location).toEqual(location);
  });
});
