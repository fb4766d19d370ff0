import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createPacket } from '../../../test/support/meshPackets';
import { createEntry } from '../message/mergeMessage';
import { DAY_MS, HOUR_MS } from '../time';
import { convertToMessage, createForwardedPacket } from './packetMessage';

const NOW_MS = 100 * DAY_MS;
const DETAILS = { personCount: 3, conditions: ['trapped'], floor: 2 };

function forwardEntry(entry) {
  const packet = createForwardedPacket(entry, 'origin-2', NOW_MS);
  return convertToMessage(packet, NOW_MS - packet.ageSeconds * 1000);
}

describe('convertToMessage', () => {
  it('derives the three times from the creation time of the revision', () => {
    const packet = createPacket({ lat: 1, lon: 2, fixAgeSeconds: 30, incidentAgeSeconds: 30 * 3600 });

    expect(convertToMessage(packet, NOW_MS)).toMatchObject({
      startedAtSteadyMs: NOW_MS - 30 * HOUR_MS,
      sentAtSteadyMs: NOW_MS,
      location: { locatedAtSteadyMs: NOW_MS - 30_000 },
    });
  });

  it.each([
    [1, NOW_MS],
    [2, null],
  ])('gives revision %i of a released phone the start %j', (sequence, startedAtSteadyMs) => {
    expect(convertToMessage(createPacket({ sequence }), NOW_MS).startedAtSteadyMs).toBe(startedAtSteadyMs);
  });

  it.each([-1, 101, '50', null])('ignores the batteryPercent %j', (batteryPercent) => {
    expect(convertToMessage(createPacket({ batteryPercent }), NOW_MS).batteryPercent).toBeNull();
  });
});

describe('createForwardedPacket', () => {
  it.each([3 * HOUR_MS, 2 * DAY_MS])('preserves the content and ages of an entry of %i ms', (ageMs) => {
    const location = { lat: 46.56037, lon: 7.83851, accuracyMeters: 8, locatedAtSteadyMs: NOW_MS - ageMs };
    const fields = { details: DETAILS, batteryPercent: 14, location, startedAtSteadyMs: NOW_MS - 2 * ageMs };

    expect(forwardEntry(createEntry(createIncomingMessage(fields), NOW_MS - ageMs))).toMatchObject(fields);
  });

  it.each([3 * HOUR_MS, 2 * DAY_MS])('carries the %i ms since the reception of a code', (ageMs) => {
    const message = forwardEntry(createEntry(createIncomingMessage({ channel: 'qr' }), NOW_MS - ageMs));

    expect(message).toMatchObject({ sentAtSteadyMs: NOW_MS - ageMs, startedAtSteadyMs: null });
  });

  it('sends "Safe" without a location for a closed entry', () => {
    const location = { lat: 1, lon: 2, accuracyMeters: null, locatedAtSteadyMs: null };
    const entry = { ...createEntry(createIncomingMessage({ location }), NOW_MS), kind: 'safe' };

    expect(forwardEntry(entry)).toMatchObject({ kind: 'safe', text: 'Safe', location: null });
  });
});
