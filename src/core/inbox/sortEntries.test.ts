import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createEntry } from '../message/mergeMessage';
import { getEntryReference } from './entryStatus';
import { sortEntries } from './sortEntries';

const ORIGIN = { lat: 0, lon: 0 };

const createDetails = (...conditions) => ({ personCount: null, conditions, floor: null });
const createLocation = (lat) => ({ lat, lon: 0, accuracyMeters: 5, locatedAtSteadyMs: 0 });

function getSortedIds(order, messages, origin = ORIGIN) {
  const entries = messages.map((fields) => createEntry(createIncomingMessage(fields), 9000));
  return sortEntries(entries, order, origin).map(({ id }) => id);
}

it('sorts by the most severe condition, then by the template', () => {
  const ids = getSortedIds('urgency', [
    { id: 'lost', text: 'Lost' },
    { id: 'several', details: createDetails('children', 'trapped', 'cannotWalk', 'bleeding') },
    { id: 'injured' },
    { id: 'unconscious', text: 'Lost', details: createDetails('unconscious') },
    { id: 'free-text', text: 'Help' },
  ]);

  expect(ids).toEqual(['unconscious', 'several', 'injured', 'free-text', 'lost']);
});

it('sorts by distance, with the entries without a location last', () => {
  const ids = getSortedIds('distance', [
    { id: 'unlocated' },
    { id: 'far', location: createLocation(0.2) },
    { id: 'near', location: createLocation(-0.1) },
  ]);

  expect(ids).toEqual(['near', 'far', 'unlocated']);
});

it.each(['waiting', 'urgency', 'distance'])('breaks a tie by the earliest start in the order %s', (order) => {
  const ids = getSortedIds(order, [
    { id: 'received' },
    { id: 'carried', sentAtSteadyMs: 2000 },
    { id: 'started', startedAtSteadyMs: 1000, sentAtSteadyMs: 8000 },
  ]);

  expect(ids).toEqual(['started', 'carried', 'received']);
});

it.each(['7f3c01ab', '7f3c01ab-4437-4108-a341-3f4d638d0ac6'])(
  'derives the reference 639-019 from %s',
  (id) => {
    expect(getEntryReference(id)).toBe('639-019');
  },
);
