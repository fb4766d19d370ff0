import type { StoreApi } from 'zustand/vanilla';
import type { LocationFix } from '../../core/geo/location';
import type { InboxEntry, MessageLocation } from '../../core/message/message';
import type { BroadcastProgress } from './startRepeater';

/** The latest revision of a message that this phone sends. */
export interface OutgoingMessage {
  /** The same for every revision. */
  id: string;
  text: string;
  senderTag: string | null;
  /** Unix seconds. */
  ts: number;
  location: MessageLocation | null;
  /** Whether this user's fixes go into the message. False for "Safe" and for a forwarded message. */
  isLocationShared: boolean;
}

export interface ActiveBroadcast extends OutgoingMessage, BroadcastProgress {
  isForwarded: boolean;
}

export interface BroadcastState {
  /** The user's own running broadcast, or else `forwardedBroadcast`. */
  activeBroadcast: ActiveBroadcast | null;
  /** The message that is being forwarded. It runs alongside the user's own. */
  forwardedBroadcast: ActiveBroadcast | null;
  /** The broadcast that is paused, or was running when the previous launch ended. */
  interruptedBroadcast: OutgoingMessage | null;
  /** The user's messages that "Safe" would close, running or not, oldest first. */
  openMessages: readonly OutgoingMessage[];
}

export interface BroadcastRequest {
  text: string;
  senderTag: string | null;
  isLocationShared: boolean;
  locationFix: LocationFix | null;
}

export interface BroadcastService {
  store: StoreApi<BroadcastState>;
  /** Replaces the user's running broadcast. The text "Safe" behaves as `sendSafe`. Throws for invalid text. */
  startBroadcast: (request: BroadcastRequest) => void;
  /** Accepts every fix, and issues a revision when one is due. */
  updateLocation: (fix: LocationFix) => void;
  /** Applies to the user's running or interrupted broadcast. Phones that already have its location keep it. */
  setLocationShared: (isLocationShared: boolean) => void;
  /** Stops `activeBroadcast`. */
  stopBroadcast: () => void;
  /** Closes every open message, and broadcasts "Safe" until stopped. It keeps spreading afterwards. */
  sendSafe: (senderTag: string | null) => void;
  /** Turns the user's running broadcast into `interruptedBroadcast`. */
  pauseBroadcast: () => void;
  resumeBroadcast: () => void;
  dismissInterruptedBroadcast: () => void;
  /** Replaces `forwardedBroadcast`. Returns false for an entry whose sender is safe. */
  forwardMessage: (entry: InboxEntry) => boolean;
  stopForwarding: () => void;
}
