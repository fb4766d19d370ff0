/** One SOS and the gap before the next, alternating on and off. Written out, so that it checks the app's own pattern. */
export const EXPECTED_MORSE_DURATIONS_MS = [
  200, 200, 200, 200, 200, 600, 600, 200, 600, 200, 600, 600, 200, 200, 200, 200, 200, 1400,
];
export const MORSE_PERIOD_MS = 6800;
export const MORSE_TOLERANCE_MS = 20;

export interface RecordedFrame {
  timeMonotonicMs: number;
  isOn: boolean;
}

/** Returns the times of the frames that differ from their predecessor, from the first start of an SOS. */
export function getEdgeTimesMs(frames: readonly RecordedFrame[]): number[] {
  const edgeTimesMs = frames
    .filter((frame, index) => index > 0 && frame.isOn !== frames[index - 1]?.isOn)
    .map(({ timeMonotonicMs }) => timeMonotonicMs);
  const startIndex = edgeTimesMs.findIndex(
    (timeMonotonicMs, index) => timeMonotonicMs - (edgeTimesMs[index - 1] ?? timeMonotonicMs) > 1000,
  );
  return startIndex < 0 ? [] : edgeTimesMs.slice(startIndex);
}

/** Returns the absolute error of each on and off duration, from the first start of an SOS. */
export function getDurationErrorsMs(frames: readonly RecordedFrame[]): number[] {
  const edgeTimesMs = getEdgeTimesMs(frames);
  return edgeTimesMs.slice(1).map((endMs, index) => {
    const expectedMs = EXPECTED_MORSE_DURATIONS_MS[index % EXPECTED_MORSE_DURATIONS_MS.length] ?? NaN;
    return Math.abs(endMs - (edgeTimesMs[index] ?? NaN) - expectedMs);
  });
}
