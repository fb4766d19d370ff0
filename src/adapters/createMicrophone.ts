import { AudioModule } from 'expo-audio';
import { Platform } from 'react-native';
import { SystemVolumeModule } from '../../modules/system-volume';
import type { Microphone, MicrophoneCapture, SampleListener } from '../ports/Microphone';
import type { Ports } from '../ports/Ports';

/** A low rate keeps decoding cheap. The device may choose another one, which each buffer states. */
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'float32' };

/** The rate of an iPhone's audio hardware when no app has requested another. */
const HARDWARE_SAMPLE_RATE_HZ = 48_000;

/** Buffers normally arrive every 100 ms. The stream reports no interruption; it only stops delivering. */
const STALL_CHECK_INTERVAL_MS = 500;
const STALL_CHECK_COUNT = 2;

export function createMicrophone({ clock, logger }: Pick<Ports, 'clock' | 'logger'>): Microphone {
  /** Capture works without `changeSession`, so its error is only logged. */
  function changeIosSession(operation: string, changeSession: () => void): void {
    if (Platform.OS !== 'ios') return;
    try {
      changeSession();
    } catch (error) {
      logger.logError(operation, error);
    }
  }

  async function startCapture(listener: SampleListener): Promise<MicrophoneCapture> {
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    let checksSinceLastBuffer = 0;
    let isRestarting = false;
    let isStopped = false;

    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
      checksSinceLastBuffer = 0;
      listener(new Float32Array(data), sampleRate);
    });

    async function startStream(): Promise<void> {
      await stream.start();
      changeIosSession('allowAlertsDuringRecording', () => SystemVolumeModule.allowAlertsDuringRecording());
    }

    function releaseStream(): void {
      stream.stop();
      stream.release();
      // The stream leaves the session without an output route, and at a rate that limits playback to 8 kHz.
      changeIosSession('restorePlaybackSession', () =>
        SystemVolumeModule.restorePlaybackSession(HARDWARE_SAMPLE_RATE_HZ),
      );
    }

    async function restartStream(): Promise<void> {
      isRestarting = true;
      try {
        stream.stop();
        await startStream();
      } finally {
        isRestarting = false;
        checksSinceLastBuffer = 0;
        if (isStopped) releaseStream();
      }
    }

    function checkForStall(): void {
      checksSinceLastBuffer += 1;
      if (isRestarting || checksSinceLastBuffer < STALL_CHECK_COUNT) return;
      // It fails while a call uses the microphone. The next stall retries it.
      restartStream().catch((error: unknown) => logger.logError('restartMicrophone', error));
    }

    try {
      await startStream();
    } catch (error) {
      subscription.remove();
      releaseStream();
      throw error;
    }
    const cancelStallChecks = clock.startInterval(checkForStall, STALL_CHECK_INTERVAL_MS);

    return {
      stop: () => {
        if (isStopped) return;
        isStopped = true;
        cancelStallChecks();
        subscription.remove();
        // The native stream ignores `stop` while it is starting, so `restartStream` releases it afterwards.
        if (!isRestarting) releaseStream();
      },
    };
  }

  return { startCapture };
}
