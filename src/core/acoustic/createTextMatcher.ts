import { findTemplateId } from '../message/templates';
import { parseAcousticText } from './acousticText';
import { FRAME_GAP_MS } from './encodeTransmission';
import { STATUS_FRAME_DURATION_MS } from './status/statusFrame';
import type { Status } from './status/statusPayload';

/** The time from the start of a status frame by which its sync tones have been detected. */
const DETECTION_DELAY_MS = 3200;
/** Allows for the decoding delays and for Doppler shift when the end of a status frame is predicted. */
const END_TOLERANCE_MS = 1500;

export type MatchEvent =
  /** `text` is that of the text frames directly before the status frame, if they decoded. */
  | { type: 'status'; status: Status; text: string | null }
  /** No status frame identified the sender of `text`. */
  | { type: 'anonymous-text'; text: string };

/** Matches each decoded text with the status frame that follows it. Times are on the sample clock. */
export interface TextMatcher {
  /** `endsAtSampleMs` is the end of the text's basic frame. */
  handleText: (text: string, endsAtSampleMs: number) => void;
  handleStatus: (status: Status, endedAtSampleMs: number) => void;
  /** Call only while no status frame is in progress. */
  checkTimeout: (nowSampleMs: number) => void;
  reportPendingText: () => void;
}

/** Returns whether a sender could have transmitted `receivedText` together with `status`. */
function isTextConsistent(receivedText: string, { templateId, location }: Status): boolean {
  const { text, coordinates } = parseAcousticText(receivedText);
  if ((findTemplateId(text) ?? null) !== templateId) return false;
  return !coordinates || !location || (coordinates.lat === location.lat && coordinates.lon === location.lon);
}

export function createTextMatcher(onEvent: (event: MatchEvent) => void): TextMatcher {
  let pending: { text: string; statusStartsAtSampleMs: number } | null = null;

  function reportPendingText(): void {
    const text = pending?.text;
    pending = null;
    if (text !== undefined) onEvent({ type: 'anonymous-text', text });
  }

  function takeMatchingText(status: Status, endedAtSampleMs: number): string | null {
    if (!pending) return null;
    const { text, statusStartsAtSampleMs } = pending;
    const timingErrorMs = Math.abs(endedAtSampleMs - STATUS_FRAME_DURATION_MS - statusStartsAtSampleMs);
    if (timingErrorMs > END_TOLERANCE_MS || !isTextConsistent(text, status)) return null;
    pending = null;
    return text;
  }

  return {
    handleText: (text, endsAtSampleMs) => {
      reportPendingText();
      pending = { text, statusStartsAtSampleMs: endsAtSampleMs + FRAME_GAP_MS };
    },
    handleStatus: (status, endedAtSampleMs) =>
      onEvent({ type: 'status', status, text: takeMatchingText(status, endedAtSampleMs) }),
    checkTimeout: (nowSampleMs) => {
      if (pending && nowSampleMs >= pending.statusStartsAtSampleMs + DETECTION_DELAY_MS) reportPendingText();
    },
    reportPendingText,
  };
}
