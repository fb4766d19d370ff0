import { createTransmissionTracker } from './createTransmissionTracker';

const DECODED = { type: 'decoded', text: 'HELP AT CAMP 2' };
const FAILED = { type: 'failed', textLength: 14, remainingMs: 1000 };

function createTracker() {
  const eventTypes = [];
  return { tracker: createTransmissionTracker(({ type }) => eventTypes.push(type)), eventTypes };
}

it('reports the two frames of a transmission as one message', () => {
  const { tracker, eventTypes } = createTracker();

  tracker.handleLongRangeResult(DECODED, 0);
  tracker.handleBasicResult(DECODED, 3500);

  expect(eventTypes).toEqual(['message']);
});

it("reports another sender's basic frame during a transmission", () => {
  const { tracker, eventTypes } = createTracker();

  tracker.handleLongRangeResult(DECODED, 0);
  tracker.handleBasicResult({ type: 'decoded', text: 'Lost' }, 2000);

  expect(eventTypes).toEqual(['message', 'message']);
});

it('reports the basic frame of the next transmission', () => {
  const { tracker, eventTypes } = createTracker();

  tracker.handleLongRangeResult(DECODED, 0);
  tracker.handleBasicResult(DECODED, 10_150);

  expect(eventTypes).toEqual(['message', 'message']);
});

it.each([
  [7000, ['message']],
  [7001, ['message', 'failure']],
])('handles a failed frame %i ms after a decoded one', (delayMs, expectedTypes) => {
  const { tracker, eventTypes } = createTracker();

  tracker.handleBasicResult(DECODED, 0);
  tracker.handleBasicResult(FAILED, delayMs);

  expect(eventTypes).toEqual(expectedTypes);
});

it.each([
  [4999, []],
  [5000, ['failure']],
])('waits for the basic frame %i ms after a failed long-range frame', (delayMs, expectedTypes) => {
  const { tracker, eventTypes } = createTracker();

  tracker.handleLongRangeResult(FAILED, 0);
  tracker.checkTimeout(delayMs);

  expect(eventTypes).toEqual(expectedTypes);
});

it('cancels the failure of a long-range frame when its basic frame decodes', () => {
  const { tracker, eventTypes } = createTracker();

  tracker.handleLongRangeResult(FAILED, 0);
  tracker.handleBasicResult(DECODED, 4500);
  tracker.checkTimeout(60_000);

  expect(eventTypes).toEqual(['message']);
});

it('reports one failure when both frames fail', () => {
  const { tracker, eventTypes } = createTracker();

  tracker.handleLongRangeResult(FAILED, 0);
  tracker.handleBasicResult(FAILED, 4500);
  tracker.checkTimeout(60_000);

  expect(eventTypes).toEqual(['failure']);
});
