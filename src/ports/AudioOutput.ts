/** Mono 16-bit PCM. */
export interface AudioClip {
  samples: Int16Array;
  sampleRateHz: number;
}

/** `interrupted`: the platform paused playback for a call, another app or a route change. */
export type PlaybackEvent = 'interrupted' | 'resumed' | 'finished' | 'failed';

export interface PlaybackRequest {
  clip: AudioClip;
  isLooping: boolean;
  /** Shown on the lock screen. */
  title: string;
  onEvent: (event: PlaybackEvent) => void;
}

export interface Playback {
  /** Position within the clip. It returns to 0 at the loop point. */
  getPositionMs: () => number;
  /** Tries to continue after `interrupted`. Success is reported as `resumed`. */
  resume: () => void;
  /** Releases the player. No event follows. */
  stop: () => void;
}

export interface AudioOutput {
  /**
   * Creates the first audio object. Playback ignores the silent switch and continues when locked.
   * Rejects during a call, and if the disk is full and no space could be reserved earlier.
   */
  startPlayback: (request: PlaybackRequest) => Promise<Playback>;
}
