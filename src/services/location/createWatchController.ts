import type { Unsubscribe } from '../../ports/Unsubscribe';

export interface WatchController {
  /** Idempotent. After a failed start, the next call with `true` retries. */
  setActive: (isActive: boolean) => void;
}

interface Options<Value> {
  startWatch: (listener: (value: Value) => void) => Promise<Unsubscribe>;
  onValue: (value: Value) => void;
  onStart?: () => void;
  onError: (error: unknown) => void;
}

/** Keeps at most one platform watch open, however `setActive` interleaves with the asynchronous start. */
export function createWatchController<Value>({
  startWatch,
  onValue,
  onStart,
  onError,
}: Options<Value>): WatchController {
  let isRequested = false;
  let isStarting = false;
  let stopWatch: Unsubscribe | undefined;

  async function openWatch(): Promise<void> {
    isStarting = true;
    try {
      stopWatch = await startWatch((value) => {
        if (isRequested) onValue(value);
      });
      onStart?.();
    } catch (error) {
      onError(error);
    }
    isStarting = false;
    if (!isRequested) closeWatch();
  }

  function closeWatch(): void {
    stopWatch?.();
    stopWatch = undefined;
  }

  return {
    setActive: (isActive) => {
      isRequested = isActive;
      if (isStarting) return;
      if (!isActive) closeWatch();
      else if (!stopWatch) void openWatch();
    },
  };
}
