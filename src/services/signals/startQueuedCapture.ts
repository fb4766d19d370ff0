import type { MicrophoneCapture, SampleListener } from '../../ports/Microphone';
import type { Ports } from '../../ports/Ports';
import type { EnqueueTask } from '../utilities/createSerialQueue';

export interface CaptureCallbacks {
  onSamples: SampleListener;
  onStarted?: () => void;
  /** Capture could not start. */
  onFailure: () => void;
}

/** Opens the microphone after the queued audio tasks. No callback follows a call of the returned function. */
export function startQueuedCapture(
  { logger, microphone }: Pick<Ports, 'logger' | 'microphone'>,
  enqueueTask: EnqueueTask,
  { onSamples, onStarted, onFailure }: CaptureCallbacks,
): () => void {
  let capture: MicrophoneCapture | undefined;
  let isCancelled = false;
  const isStopped = (): boolean => isCancelled;

  enqueueTask('startCapture', async () => {
    if (isStopped()) return;
    try {
      capture = await microphone.startCapture((samples, sampleRateHz) => {
        if (!isStopped()) onSamples(samples, sampleRateHz);
      });
    } catch (error) {
      logger.logError('startCapture', error);
    }
    if (isStopped()) return;
    if (capture) onStarted?.();
    else onFailure();
  });

  return () => {
    isCancelled = true;
    // Queued, because the capture may still be starting.
    enqueueTask('stopCapture', () => Promise.resolve(capture?.stop()));
  };
}
