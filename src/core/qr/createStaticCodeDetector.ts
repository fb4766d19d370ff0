import { CODE_DISPLAY_MS } from './qrCode';

const MIN_STATIC_DURATION_MS = 2 * CODE_DISPLAY_MS;

/** Records a scan, and returns whether `content` has stayed in view for longer than a carousel shows a code. */
export type StaticCodeDetector = (content: string, nowMonotonicMs: number) => boolean;

export function createStaticCodeDetector(): StaticCodeDetector {
  let lastContent: string | undefined;
  let firstScanAtMonotonicMs = 0;
  let lastScanAtMonotonicMs = 0;

  return (content, nowMonotonicMs) => {
    // A gap of `CODE_DISPLAY_MS` may be another code of a carousel that failed to decode.
    const isContinuous = content === lastContent && nowMonotonicMs - lastScanAtMonotonicMs < CODE_DISPLAY_MS;
    if (!isContinuous) firstScanAtMonotonicMs = nowMonotonicMs;
    lastContent = content;
    lastScanAtMonotonicMs = nowMonotonicMs;
    return nowMonotonicMs - firstScanAtMonotonicMs >= MIN_STATIC_DURATION_MS;
  };
}
