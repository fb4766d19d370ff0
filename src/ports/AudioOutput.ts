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
  /** Starts although `isBlockedByCall` is true. It does not apply to `resume`. */
  isCallIgnored: boolean;
  /** Shown on the lock screen. */
  title: string;
  onEvent: (event: PlaybackEvent) => void;
}

export interface Playback {
  /** Position within the clip. It returns to 0 at the loop point. */
  getPositionMs: () => number;
  seekTo: (positionMs: number) => Promise<void>;
  /** Continues with `clip` from position 0. Unlike a new playback, this works while the phone is locked. */
  replaceClip: (clip: AudioClip) => void;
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
  /** Android only: whether the audio mode is that of a call. Any app can set that mode, and leave it set. */
  isBlockedByCall: () => boolean;
}
