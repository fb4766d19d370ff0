import { getBackoffMs, selectCandidate } from './connectionRules';
import { decideAdmission, type LinkSummary, selectDuplicateLink } from './linkRules';

function createLinks(count: number, fields: Partial<LinkSummary> = {}): LinkSummary[] {
  return Array.from({ length: count }, () => ({
    isCentral: false,
    ageMs: 10_000,
    isIdle: true,
    isIosPair: false,
    ...fields,
  }));
}

describe('selectDuplicateLink', () => {
  const centralLink = { isCentral: true };
  const peripheralLink = { isCentral: false };

  it.each([
    [true, peripheralLink],
    [false, centralLink],
  ])('with opposite roles and isLocalIdLower %s closes %j, in either order', (isLocalIdLower, expected) => {
    expect([
      selectDuplicateLink(centralLink, peripheralLink, isLocalIdLower),
      selectDuplicateLink(peripheralLink, centralLink, isLocalIdLower),
    ]).toEqual([expected, expected]);
  });

  it('closes the older of two links with equal roles', () => {
    expect(selectDuplicateLink(centralLink, { isCentral: true }, true)).toBe(centralLink);
  });
});

describe('decideAdmission', () => {
  it('accepts a sixth peer', () => {
    expect(decideAdmission(createLinks(5), false)).toEqual({ type: 'accept' });
  });

  it.each([
    ['the oldest idle link', { ageMs: 20_000 }, {}],
    ['an idle link before an older busy one', {}, { isIdle: false, ageMs: 90_000 }],
    ['a link between iPhones last', {}, { isIosPair: true, ageMs: 90_000 }],
    ['a busy link after a minute', { isIdle: false, ageMs: 60_000 }, { isIdle: false }],
  ])('evicts %s for a seventh peer', (_, evictedFields, otherFields) => {
    const [link] = createLinks(1, evictedFields);

    expect(decideAdmission([...createLinks(5, otherFields), link], false)).toEqual({ type: 'evict', link });
  });

  it('evicts an outgoing link for a fifth outgoing link', () => {
    const links = [...createLinks(1, { ageMs: 90_000 }), ...createLinks(4, { isCentral: true })];

    expect(decideAdmission(links, true)).toMatchObject({ type: 'evict', link: { isCentral: true } });
  });

  it.each([{ isIdle: false }, { ageMs: 4999 }])('refuses a seventh peer if every link has %j', (fields) => {
    expect(decideAdmission(createLinks(6, fields), false)).toEqual({ type: 'refuse' });
  });
});

it('doubles the backoff from 2 s up to its maximum', () => {
  expect([1, 2, 3, 4, 5, 2000].map((count) => getBackoffMs(count, 30_000))).toEqual([
    2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

it('selects the ready candidate with the fewest failures that was discovered last', () => {
  const candidates = [
    {
      deviceId: 'not-ready',
      failureCount: 0,
      isUnidentified: false,
      discoveredAtSteadyMs: 9,
      readyAtSteadyMs: 11,
    },
    {
      deviceId: 'failed',
      failureCount: 1,
      isUnidentified: true,
      discoveredAtSteadyMs: 9,
      readyAtSteadyMs: 0,
    },
    {
      deviceId: 'older',
      failureCount: 0,
      isUnidentified: false,
      discoveredAtSteadyMs: 1,
      readyAtSteadyMs: 0,
    },
    {
      deviceId: 'newer',
      failureCount: 0,
      isUnidentified: false,
      discoveredAtSteadyMs: 2,
      readyAtSteadyMs: 0,
    },
  ];

  expect(selectCandidate(candidates, 10)?.deviceId).toBe('newer');
});

it('selects an unidentified candidate before one that was discovered later', () => {
  const candidates = [
    {
      deviceId: 'android',
      failureCount: 0,
      isUnidentified: false,
      discoveredAtSteadyMs: 2,
      readyAtSteadyMs: 0,
    },
    {
      deviceId: 'iphone',
      failureCount: 0,
      isUnidentified: true,
      discoveredAtSteadyMs: 1,
      readyAtSteadyMs: 0,
    },
  ];

  expect(selectCandidate(candidates, 10)?.deviceId).toBe('iphone');
});
