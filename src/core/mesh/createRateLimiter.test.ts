import { createRateLimiter } from './createRateLimiter';

function createFilledLimiter(idCount: number, getOrigin: (index: number) => string) {
  const limiter = createRateLimiter();
  const results = Array.from({ length: idCount }, (_, index) =>
    limiter.tryAdmit({ id: `id-${index}`, origin: getOrigin(index), linkKey: 'B', timeSteadyMs: 0 }),
  );
  return { limiter, admittedCount: results.filter(Boolean).length };
}

it('admits 10 ids a minute from one origin', () => {
  expect(createFilledLimiter(50, () => 'same').admittedCount).toBe(10);
});

it('admits 600 ids a minute over one link', () => {
  expect(createFilledLimiter(650, String).admittedCount).toBe(600);
});

it('limits each link separately', () => {
  const { limiter } = createFilledLimiter(650, String);

  expect(limiter.tryAdmit({ id: 'new', origin: 'new', linkKey: 'C', timeSteadyMs: 0 })).toBe(true);
});

it('admits again after a minute', () => {
  const { limiter } = createFilledLimiter(10, () => 'same');

  expect(limiter.tryAdmit({ id: 'new', origin: 'same', linkKey: 'B', timeSteadyMs: 60_000 })).toBe(true);
});

it('does not count an admitted id twice', () => {
  const { limiter } = createFilledLimiter(10, () => 'same');

  expect(limiter.tryAdmit({ id: 'id-0', origin: 'same', linkKey: 'B', timeSteadyMs: 0 })).toBe(true);
});
