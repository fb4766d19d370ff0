import { AudioModule } from 'expo-audio';
import { Platform } from 'react-native';
import { createEmitter } from '../core/createEmitter';
import { createMicrophone } from './createMicrophone';
import { createSystemClock } from './createSystemClock';

const mockAllowAlerts = jest.fn();
const mockRestoreSession = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    allowAlertsDuringRecording: () => mockAllowAlerts(),
    restorePlaybackSession: (rateHz) => mockRestoreSession(rateHz),
  }),
}));
jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn() } }));

let buffers;
let stream;
let logger;

function startCapture(listener = jest.fn()) {
  return createMicrophone({ clock: createSystemClock(), logger }).startCapture(listener);
}

function emitBuffer() {
  buffers.emit({ data: Float32Array.of(0.5, -1).buffer, sampleRate: 48000 });
}

beforeEach(() => {
  mockAllowAlerts.mockReset();
  mockRestoreSession.mockReset();
  buffers = createEmitter();
  logger = { logError: jest.fn() };
  stream = {
    addListener: (_name, listener) => ({ remove: buffers.subscribe(listener) }),
    release: jest.fn(),
    start: jest.fn().mockResolvedValue(undefined),
    stop: jest.fn(),
  };
  AudioModule.AudioStream.mockReset().mockImplementation(() => stream);
});

it('requests mono floats at 16 kHz', async () => {
  await startCapture();

  expect(AudioModule.AudioStream).toHaveBeenCalledWith({
    sampleRate: 16000,
    channels: 1,
    encoding: 'float32',
  });
});

it("delivers samples with the buffer's own rate", async () => {
  const listener = jest.fn();
  await startCapture(listener);

  emitBuffer();

  expect(listener).toHaveBeenCalledWith(Float32Array.of(0.5, -1), 48000);
});

it('rejects and releases the stream when it cannot start', async () => {
  stream.start.mockRejectedValue(new Error('no permission'));

  await expect(startCapture()).rejects.toThrow('no permission');
  expect(stream.release).toHaveBeenCalledTimes(1);
});

it('does not restart while buffers arrive', async () => {
  await startCapture();
  setInterval(emitBuffer, 400);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(stream.start).toHaveBeenCalledTimes(1);
});

it('restarts after one second without a buffer', async () => {
  await startCapture();

  await jest.advanceTimersByTimeAsync(1000);

  expect(stream.stop).toHaveBeenCalledTimes(1);
  expect(stream.start).toHaveBeenCalledTimes(2);
});

it('logs a failed restart and retries', async () => {
  await startCapture();
  stream.start.mockRejectedValueOnce(new Error('call in progress'));

  await jest.advanceTimersByTimeAsync(2000);

  expect(logger.logError.mock.calls).toEqual([['restartMicrophone', new Error('call in progress')]]);
  expect(stream.start).toHaveBeenCalledTimes(3);
});

it('neither delivers nor restarts after stop', async () => {
  const listener = jest.fn();
  const capture = await startCapture(listener);

  capture.stop();
  emitBuffer();
  await jest.advanceTimersByTimeAsync(5000);

  expect(listener).not.toHaveBeenCalled();
  expect(stream.start).toHaveBeenCalledTimes(1);
});

it('releases the stream once when stopped twice', async () => {
  const capture = await startCapture();

  capture.stop();
  capture.stop();

  expect(stream.release).toHaveBeenCalledTimes(1);
});

it('closes a stream that was stopped during a restart once that restart completes', async () => {
  const capture = await startCapture();
  stream.start.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 3000)));
  await jest.advanceTimersByTimeAsync(2000);

  capture.stop();
  stream.stop.mockClear();
  await jest.advanceTimersByTimeAsync(2000);

  expect(stream.stop).toHaveBeenCalledTimes(1);
  expect(stream.release).toHaveBeenCalledTimes(1);
});

it('enables haptics during a capture on iOS', async () => {
  await startCapture();

  expect(mockAllowAlerts).toHaveBeenCalledTimes({ ios: 1, android: 0 }[Platform.OS]);
});

it('restores the playback session after stop on iOS', async () => {
  const capture = await startCapture();

  capture.stop();

  expect(mockRestoreSession.mock.calls).toEqual({ ios: [[48000]], android: [] }[Platform.OS]);
});

it('logs a playback session that cannot be restored on iOS', async () => {
  const capture = await startCapture();
  mockRestoreSession.mockImplementation(() => {
    throw new Error('session error');
  });

  capture.stop();

  expect(logger.logError).toHaveBeenCalledTimes({ ios: 1, android: 0 }[Platform.OS]);
});
