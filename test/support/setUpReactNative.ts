import 'react-native-gesture-handler/jestSetup';
// The pure entry registers no cleanup, so the hook below runs before the library's own.
import { act, cleanupAsync } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';

const FLUSH_DURATION_MS = 50;
const FRAME_DURATION_MS = 16;

setUpTests();
// The mocks of React Native and Reanimated run a frame in every millisecond of fake time.
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
// React keeps this clock under fake timers. Its development build captures a stack for the first 10,000
// elements of each second, so a constant time limits that cost to once in a test file.
performance.now = () => 0;
// Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// Under Jest, Reanimated registers and removes its frame callbacks in timers, which must run in that order.
afterEach(async () => {
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
  await cleanupAsync();
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
});
