import { type } from 'arktype';
import { TEMPLATE_TEXTS } from '../../src/core/message/templates';

const phoneIndex = type('number.integer >= 0');
const seconds = type('number >= 0');

const traceSchema = type({
  phoneCount: 'number.integer >= 1',
  durationSeconds: seconds,
  frameLossRate: '0 <= number <= 1',
  /** Of each direction of a link. Unlimited by default. */
  'bytesPerSecond?': 'number > 0',
  /** [phoneIndex, sendSeconds, text]. The default text is the SOS. */
  messages: type([phoneIndex, seconds, type.enumerated(...Object.values(TEMPLATE_TEXTS)).optional()]).array(),
  /** [phoneIndex, phoneIndex, startSeconds, endSeconds] */
  links: type([phoneIndex, phoneIndex, seconds, seconds]).array(),
});

/** When each pair of phones is linked, and when each message is sent. */
export type Trace = typeof traceSchema.infer;

export type Delivery = [messageIndex: number, phoneIndex: number, seconds: number];

export interface SimulationResult {
  deliveries: Delivery[];
  frameCount: number;
  byteCount: number;
}

/** Throws an error that names the first invalid value. */
export function parseTrace(json: string): Trace {
  const trace = traceSchema.assert(JSON.parse(json));
  const indices = [
    ...trace.messages.map(([index]) => index),
    ...trace.links.flatMap((link) => link.slice(0, 2)),
  ];
  const invalidIndex = indices.find((index) => index >= trace.phoneCount);
  if (invalidIndex !== undefined) {
    throw new RangeError(
      `phoneIndex must be below phoneCount (${trace.phoneCount}); received ${invalidIndex}`,
    );
  }
  const invalidLink = trace.links.find(([first, second, start, end]) => first === second || end < start);
  if (invalidLink) {
    throw new RangeError(
      `a link must join two phones and have startSeconds <= endSeconds; received ${JSON.stringify(invalidLink)}`,
    );
  }
  return trace;
}
