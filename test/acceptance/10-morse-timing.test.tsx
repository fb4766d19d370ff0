import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  EXPECTED_MORSE_DURATIONS_MS,
  getDurationErrorsMs,
  getEdgeTimesMs,
  MORSE_PERIOD_MS,
  MORSE_TOLERANCE_MS,
} from '../support/morseTiming';
import { pressControl, renderApp } from '../support/renderApp';

const SAMPLE_INTERVAL_MS = 4;
const SLOW_FRAME_INTERVAL_MS = 997;
const HOUR_MS = 3_600_000;

async function startMorse() {
  await renderApp('/');
  await pressControl('Morse SOS');
  await pressControl('Start');
  await pressControl('Start flashing');
  return performance.now();
}

function recordFrames(durationMs) {
  const surface = screen.getByTestId('flash-surface');
  const frames = [];
  act(() => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);
      frames.push({ timeMonotonicMs: performance.now(), isOn: getAnimatedStyle(surface).opacity === 1 });
    }
  });
  return frames;
}

/** An hour at the full frame rate would take minutes to simulate. */
function advanceWithSlowFrames(durationMs) {
  const frameSpy = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => setTimeout(() => callback(performance.now()), SLOW_FRAME_INTERVAL_MS));
  act(() => jest.advanceTimersByTime(durationMs));
  frameSpy.mockRestore();
}

it('keeps every on and off duration within 20 ms of the 200 ms unit pattern', async () => {
  await startMorse();

  const errorsMs = getDurationErrorsMs(recordFrames(2 * MORSE_PERIOD_MS + 100));

  expect(errorsMs).toHaveLength(EXPECTED_MORSE_DURATIONS_MS.length);
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(MORSE_TOLERANCE_MS);
});

it('does not render for a flash', async () => {
  await startMorse();
  // Each render creates a new props object.
  const { props } = screen.getByTestId('flash-surface');

  const frames = recordFrames(MORSE_PERIOD_MS);

  expect(new Set(frames.map(({ isOn }) => isOn)).size).toBe(2);
  expect(screen.getByTestId('flash-surface').props).toBe(props);
});

it('does not drift in an hour', async () => {
  const startedAtMonotonicMs = await startMorse();
  const [firstStartMonotonicMs] = getEdgeTimesMs(recordFrames(MORSE_PERIOD_MS + 100));

  advanceWithSlowFrames(startedAtMonotonicMs + 530 * MORSE_PERIOD_MS - performance.now());
  const [laterStartMonotonicMs] = getEdgeTimesMs(recordFrames(MORSE_PERIOD_MS + 100));

  expect(laterStartMonotonicMs - firstStartMonotonicMs).toBeGreaterThan(HOUR_MS);
  expect(Math.abs(laterStartMonotonicMs - firstStartMonotonicMs - 530 * MORSE_PERIOD_MS)).toBeLessThanOrEqual(
    MORSE_TOLERANCE_MS,
  );
});
