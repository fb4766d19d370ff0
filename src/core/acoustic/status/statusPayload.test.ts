import fc from 'fast-check';
import { createTestStatus } from '../../../../test/support/createTestStatus';
import { DAY_MS } from '../../time';
import { decodeStatusPayload, encodeStatusPayload, PAYLOAD_BIT_COUNT } from './statusPayload';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function convertThroughPayload(overrides) {
  return decodeStatusPayload(encodeStatusPayload(createTestStatus(overrides)));
}

function convertLocation(overrides) {
  return convertThroughPayload({ location: { ...createTestStatus().location, ...overrides } }).location;
}

it.each(['sos', 'injured', 'lost', 'safe', null])('carries the template %s', (templateId) => {
  expect(convertThroughPayload({ templateId }).templateId).toBe(templateId);
});

it.each(['00000000', '0000abcd', 'ffffffff'])('carries the id prefix %s', (idPrefix) => {
  expect(convertThroughPayload({ idPrefix }).idPrefix).toBe(idPrefix);
});

it('refuses an id prefix that is not hexadecimal', () => {
  expect(() => convertThroughPayload({ idPrefix: 'message1' })).toThrow('received "message1"');
});

it('carries the details', () => {
  const details = { personCount: 15, conditions: ['children', 'unconscious'], floor: 57 };

  expect(convertThroughPayload({ details }).details).toEqual(details);
});

it.each([
  [46.56037, 7.83851],
  [-33.86785, -151.20732],
  [90, 180],
  [-90, -180],
  [0, 0],
])('carries the coordinates %d, %d', (lat, lon) => {
  expect(convertLocation({ lat, lon })).toMatchObject({ lat, lon });
});

it('carries the absence of a location', () => {
  expect(convertThroughPayload({ location: null }).location).toBeNull();
});

it('omits coordinates that are out of range', () => {
  expect(convertLocation({ lat: 91 })).toBeNull();
});

it('never overstates the accuracy', () => {
  const property = fc.property(fc.integer({ min: 0, max: 10_000 }), (accuracyMeters) => {
    expect(convertLocation({ accuracyMeters }).accuracyMeters).toBeGreaterThanOrEqual(accuracyMeters);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('never understates an age', () => {
  const property = fc.property(fc.integer({ min: 0, max: 30 * DAY_MS }), (ageMs) => {
    expect(convertLocation({ ageMs }).ageMs).toBeGreaterThanOrEqual(ageMs);
    expect(convertThroughPayload({ incidentAgeMs: ageMs }).incidentAgeMs).toBeGreaterThanOrEqual(ageMs);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  [null, null],
  [10_001, 31 * DAY_MS],
])('decodes the accuracy %s and the age %s as unknown', (accuracyMeters, ageMs) => {
  expect(convertLocation({ accuracyMeters, ageMs })).toMatchObject({ accuracyMeters: null, ageMs: null });
});

it('decodes any bits to a status that encodes again', () => {
  const bitLists = fc.array(fc.constantFrom(0, 1), {
    minLength: PAYLOAD_BIT_COUNT,
    maxLength: PAYLOAD_BIT_COUNT,
  });
  const property = fc.property(bitLists, (bits) => {
    const status = decodeStatusPayload(bits.join(''));

    expect(decodeStatusPayload(encodeStatusPayload(status))).toEqual(status);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
