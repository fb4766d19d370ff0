import { getFixQuality } from '../geo/fixQuality';
import type { Coordinates } from '../geo/location';
import { getWireText } from '../message/templates';
import { composeAcousticText, MAX_ACOUSTIC_TEXT_LENGTH } from './acousticText';
import {
  FRAME_GAP_MS,
  getTextFrames,
  getTransmissionDurationMs,
  MAX_DECODING_DELAY_MS,
} from './encodeTransmission';
import { createStatus, type StatusSource } from './status/createStatus';
import { getStatusFrameTones, STATUS_FRAME_DURATION_MS } from './status/statusFrame';
import {
  advanceAges,
  decodeStatusPayload,
  encodeStatusPayload,
  type Status,
  type StatusLocation,
} from './status/statusPayload';
import type { ToneSequence } from './synthesizeTones';

const MAX_DURATION_MS =
  getTransmissionDurationMs('x'.repeat(MAX_ACOUSTIC_TEXT_LENGTH)) + FRAME_GAP_MS + STATUS_FRAME_DURATION_MS;

/** One transmission of an own or a forwarded message: the text frames, then the status frame. */
export interface TransmissionPlan {
  /** The text of the text frames. Null if they cannot carry the message, so that only the status frame plays. */
  frameText: string | null;
  /** As a receiver decodes it. */
  status: Status;
  frames: ToneSequence[];
}

/** The text frames carry no accuracy and no age, so a receiver treats any coordinates as precise and current. */
function isLocationUnqualified({ accuracyMeters, ageMs }: StatusLocation): boolean {
  // Coordinates that arrived without either value are forwarded in the same form.
  if (ageMs === null) return accuracyMeters === null;
  const { isStale, isApproximate } = getFixQuality({ accuracyMeters, measuredAtSteadyMs: 0 }, ageMs);
  return !isStale && (!isApproximate || accuracyMeters === null);
}

/** The ages in the result are upper limits for a transmission that starts within `maxStartDelayMs`. */
export function planTransmission(
  source: StatusSource,
  nowSteadyMs: number,
  maxStartDelayMs: number,
): TransmissionPlan {
  const exactStatus = createStatus(source, nowSteadyMs);
  const delayMs = maxStartDelayMs + MAX_DURATION_MS + MAX_DECODING_DELAY_MS;
  const status = decodeStatusPayload(encodeStatusPayload(advanceAges(exactStatus, delayMs)));
  const coordinates: Coordinates | null =
    exactStatus.location && isLocationUnqualified(exactStatus.location) ? status.location : null;
  const composed = composeAcousticText(getWireText(source), coordinates);
  const frameText = composed.isValid ? composed.text : null;
  const textFrames = frameText === null ? [] : getTextFrames(frameText);
  return { frameText, status, frames: [...textFrames, getStatusFrameTones(status)] };
}

/** Returns a key that changes when the decoded message would, and not when only its ages would. */
export function getContentKey(source: StatusSource): string {
  const status = createStatus(source, 0);
  const location = status.location && { ...status.location, ageMs: null };
  return getWireText(source) + encodeStatusPayload({ ...status, location, incidentAgeMs: null });
}
