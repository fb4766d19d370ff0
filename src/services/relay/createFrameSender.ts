import type { Clock } from '../../ports/Clock';
import { createDeadlineTimer } from './createDeadlineTimer';

export interface OutgoingFrame {
  bytes: Uint8Array;
  /** Runs when the frame has left. */
  onSent?: () => void;
}

/** Removes and returns the next frame of one queue. */
export type TakeFrame = () => OutgoingFrame | undefined;

/** Keeps one frame outstanding on a link, and chooses each frame only when the link is free. */
export interface FrameSender {
  sendNow: () => void;
  /** Sends in a later turn of the event loop. An earlier request takes precedence. */
  scheduleSend: (delayMs?: number) => void;
  isSending: () => boolean;
  stopSending: () => void;
}

interface Dependencies {
  clock: Clock;
  sendFrame: (bytes: Uint8Array) => Promise<void>;
  /** Emptied first, in this order. */
  urgentQueues: readonly TakeFrame[];
  /** Served round-robin. */
  sharedQueues: readonly TakeFrame[];
}

export function createFrameSender({
  clock,
  sendFrame,
  urgentQueues,
  sharedQueues,
}: Dependencies): FrameSender {
  let rotation = sharedQueues;
  let isSending = false;
  let isStopped = false;
  const timer = createDeadlineTimer(clock, clock.getMonotonicMs, sendNow);

  function takeNextFrame(): OutgoingFrame | undefined {
    for (const takeFrame of [...urgentQueues, ...rotation]) {
      const frame = takeFrame();
      if (!frame) continue;
      if (rotation.includes(takeFrame))
        rotation = [...rotation.filter((queue) => queue !== takeFrame), takeFrame];
      return frame;
    }
    return undefined;
  }

  function sendNow(): void {
    if (isSending || isStopped) return;
    timer.cancelDeadline();
    const frame = takeNextFrame();
    if (!frame) return;
    isSending = true;
    void sendFrame(frame.bytes).then(() => {
      isSending = false;
      if (isStopped) return;
      frame.onSent?.();
      // A transport without backpressure resolves at once, and a loop of promises would block the event loop.
      scheduleSend();
    });
  }

  function scheduleSend(delayMs = 0): void {
    if (!isSending && !isStopped) timer.requestDeadline(clock.getMonotonicMs() + delayMs);
  }

  return {
    sendNow,
    scheduleSend,
    isSending: () => isSending,
    stopSending: () => {
      isStopped = true;
      timer.cancelDeadline();
    },
  };
}
