import { createIncomingMessage } from '../../test/support/createIncomingMessage';
import { createTestHardware } from '../../test/support/createTestHardware';
import { createEntry } from '../core/message/mergeMessage';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/time';
import { createServices } from '../services/createServices';
import { createFormatter } from './createFormatter';
import { describeDetails } from './describeDetails';
import { describeDistance } from './describeDistance';
import { describeContact, describeEntryAge } from './describeEntryTime';

const NOW_STEADY_MS = 100 * DAY_MS;
const CLOCK = { getSteadyMs: () => NOW_STEADY_MS, hasGapSince: () => false };

const getTranslate = () => createServices(createTestHardware().createPorts()).t;
const receiveMinutesAgo = (fields) =>
  createEntry(createIncomingMessage(fields), NOW_STEADY_MS - 5 * MINUTE_MS);

describe('describeEntryAge', () => {
  it.each([
    [
      '1 day ago',
      { sequence: 9, startedAtSteadyMs: NOW_STEADY_MS - 30 * HOUR_MS, sentAtSteadyMs: NOW_STEADY_MS },
    ],
    ['received 5 min ago', { channel: 'qr' }],
    ['at least 3 h ago', { sentAtSteadyMs: NOW_STEADY_MS - 3 * HOUR_MS }],
    [
      '2 h ago',
      { text: 'Safe', sequence: 2, startedAtSteadyMs: 0, sentAtSteadyMs: NOW_STEADY_MS - 2 * HOUR_MS },
    ],
    ['received 5 min ago', { text: 'Safe', channel: 'acoustic' }],
  ])('returns "%s" for %j', (expectedText, fields) => {
    expect(describeEntryAge(getTranslate(), CLOCK, receiveMinutesAgo(fields))).toBe(expectedText);
  });

  it('returns a lower bound after an unmeasured gap', () => {
    const entry = receiveMinutesAgo({ startedAtSteadyMs: NOW_STEADY_MS - HOUR_MS });

    expect(describeEntryAge(getTranslate(), { ...CLOCK, hasGapSince: () => true }, entry)).toBe(
      'at least 1 h ago',
    );
  });
});

describe('describeContact', () => {
  it.each([
    [30_000, 'In direct range now'],
    [120_000, 'Last heard 2 min ago'],
  ])('describes a direct contact %i ms ago as "%s"', (ageMs, expectedText) => {
    const directContact = { contactAtSteadyMs: NOW_STEADY_MS - ageMs, receiverLocation: null };
    const entry = { ...receiveMinutesAgo({ sequence: 1, sentAtSteadyMs: 0 }), directContact };

    expect(describeContact(getTranslate(), CLOCK, entry)).toBe(expectedText);
  });

  it('returns null for an unsigned copy', () => {
    expect(
      describeContact(getTranslate(), CLOCK, receiveMinutesAgo({ sentAtSteadyMs: NOW_STEADY_MS })),
    ).toBeNull();
  });
});

describe('describeDistance', () => {
  const FIX = { lat: 0, lon: 0, accuracyMeters: 8, altitudeMeters: null, measuredAtSteadyMs: NOW_STEADY_MS };
  const LOCATION = { lat: 0.005, lon: 0, accuracyMeters: 8, locatedAtSteadyMs: NOW_STEADY_MS };

  it.each([
    ['557 m north', {}, {}],
    ['About 557 m north; Their position: 3 h ago', { locatedAtSteadyMs: NOW_STEADY_MS - 3 * HOUR_MS }, {}],
    ['About 557 m north; Their position: not confirmed', { isUnconfirmed: true }, {}],
    ['Within 2.6 km; Their position: ±2 km', { accuracyMeters: 2000 }, {}],
    ['Within 2 km; Their position: ±2 km', { lat: 0, accuracyMeters: 2000 }, {}],
    [
      'About 557 m north; Their position: accuracy and age unknown',
      { accuracyMeters: null, locatedAtSteadyMs: null },
      {},
    ],
    [
      'About 557 m north; Your position: ±300 m · 1 h ago',
      {},
      { accuracyMeters: 300, measuredAtSteadyMs: NOW_STEADY_MS - HOUR_MS },
    ],
    ['Very close', { lat: 0.00005 }, {}],
  ])('returns "%s"', (expectedText, locationFields, fixFields) => {
    const t = getTranslate();
    const context = { t, formatter: createFormatter(t, 'en-GB', true), clock: CLOCK };

    const { text, caveats } = describeDistance(
      context,
      { ...FIX, ...fixFields },
      { ...LOCATION, ...locationFields },
    );

    expect([text, ...caveats].join('; ')).toBe(expectedText);
  });
});

it.each([
  [
    { personCount: 1, conditions: ['children', 'unconscious'], floor: 0 },
    ['Unconscious', 'Children', '1 person', 'Ground floor'],
  ],
  [{ personCount: 15, conditions: [], floor: -5 }, ['15+ people', 'Basement 5+']],
  [{ personCount: null, conditions: [], floor: 3 }, ['Floor 3 above ground']],
])('describes the details %j', (details, expectedTexts) => {
  expect(describeDetails(getTranslate(), details)).toEqual(expectedTexts);
});
