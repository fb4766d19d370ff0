import { createStore, type StoreApi } from 'zustand/vanilla';
import { composeAcousticText } from '../../core/acoustic/acousticText';
import { getFreshCoordinates } from '../../core/geo/getFreshCoordinates';
import type { Coordinates } from '../../core/geo/location';
import { type Channel, type InboxEntry, UNKNOWN_TS } from '../../core/message/message';
import { isSafeText, TEMPLATE_TEXTS } from '../../core/message/templates';
import { sanitizeSenderTag, type TextError } from '../../core/message/text';
import { convertToUnixSeconds } from '../../core/time';
import type { BaseServices } from '../createBaseServices';
import type { LocationService } from '../location/createLocationService';
import { getDistressBroadcast, isSendingSafe } from '../mesh/broadcastSelectors';
import type { BroadcastRequest, BroadcastService, OutgoingMessage } from '../mesh/BroadcastService';
import { enableMesh } from '../mesh/enableMesh';
import type { AcousticSender } from './createAcousticSender';
import type { QrCarousel } from './createQrCarousel';
import { startSentRecord } from './startSentRecord';

/** Only sound can refuse a message that the inbox or the composer accepted. */
export type SendResult = { isStarted: true } | { isStarted: false; error: TextError };

/** Starts a message on a channel, with the user's name tag and, where it applies, location. */
export interface Sender {
  /** The composer's text, kept in memory so that leaving the screen does not lose it. */
  draftStore: StoreApi<{ freeText: string }>;
  /** Applies to later messages and to the running or interrupted broadcast. */
  setLocationIncluded: (isIncluded: boolean) => void;
  /** `text` is a template's wire text or the result of `parseText`. */
  sendMessage: (channel: Channel, text: string) => SendResult;
  /** Keeps the sender's id, tag and location as far as the channel carries them. `entry` must not be safe. */
  forwardMessage: (channel: Channel, entry: InboxEntry) => SendResult;
  /** Selects the user's running broadcast for the carousel, or else the SOS template. */
  selectDefaultQrMessage: () => void;
}

interface Dependencies {
  acousticSender: AcousticSender;
  broadcast: BroadcastService;
  location: LocationService;
  qrCarousel: QrCarousel;
}

type Draft = Omit<BroadcastRequest, 'locationFix'>;

const STARTED: SendResult = { isStarted: true };

export function createSender(base: BaseServices, dependencies: Dependencies): Sender {
  const { settings } = base;
  const { clock } = base.ports;
  const { acousticSender, broadcast, location, qrCarousel } = dependencies;

  function getCoordinates(isLocationShared: boolean): Coordinates | null {
    return isLocationShared
      ? getFreshCoordinates(location.store.getState().fix, base.steadyClock.getSteadyMs())
      : null;
  }

  function playText(text: string, coordinates: Coordinates | null, forwardedId: string | null): SendResult {
    const composed = composeAcousticText(text, coordinates);
    if (!composed.isValid) return { isStarted: false, error: composed.error };
    acousticSender.startSending({ text: composed.text, forwardedId });
    return STARTED;
  }

  function selectBroadcast(ownBroadcast: OutgoingMessage): void {
    const { isLocationShared } = ownBroadcast;
    const message = { ...ownBroadcast, location: getCoordinates(isLocationShared) };
    qrCarousel.selectMessage({ message, isLocationShared, isForwarded: false });
  }

  /**
   * Returns the running or interrupted call for help that `draft` repeats. A second id for it would show
   * as a second person in distress.
   */
  function findRepeatedBroadcast({ text, senderTag }: Draft): OutgoingMessage | null {
    const state = broadcast.store.getState();
    const current = getDistressBroadcast(state) ?? state.interruptedBroadcast;
    return current?.text === text && current.senderTag === senderTag ? current : null;
  }

  function broadcastDraft(draft: Draft): void {
    const locationFix = draft.isLocationShared ? location.store.getState().fix : null;
    if (!findRepeatedBroadcast(draft)) {
      broadcast.startBroadcast({ ...draft, locationFix });
      return;
    }
    enableMesh(settings);
    broadcast.resumeBroadcast();
    if (locationFix) broadcast.updateLocation(locationFix);
  }

  function selectDraft(draft: Draft): void {
    const repeatedBroadcast = findRepeatedBroadcast(draft);
    if (repeatedBroadcast) {
      selectBroadcast(repeatedBroadcast);
      return;
    }
    const { text, senderTag, isLocationShared } = draft;
    // Before the new record, which may have the same id as the one that this ends.
    qrCarousel.selectMessage(null);
    const sentRecord = startSentRecord(base, 'qr', text);
    const ts = convertToUnixSeconds(clock.getUnixMs());
    const message = { id: sentRecord.id, senderTag, ts, text, location: getCoordinates(isLocationShared) };
    qrCarousel.selectMessage({ message, isLocationShared, isForwarded: false, sentRecord });
  }

  function sendMessage(channel: Channel, text: string): SendResult {
    const { locationIncluded, senderTag } = settings.store.getState();
    const draft: Draft = {
      text,
      senderTag: sanitizeSenderTag(senderTag),
      isLocationShared: locationIncluded && !isSafeText(text),
    };

    // The user's own call for help must not go on playing after "Safe".
    if (isSafeText(text) && acousticSender.store.getState().message?.forwardedId === null)
      acousticSender.resetState();

    switch (channel) {
      case 'acoustic':
        return playText(text, getCoordinates(draft.isLocationShared), null);
      case 'mesh':
        broadcastDraft(draft);
        return STARTED;
      case 'qr':
        selectDraft(draft);
        return STARTED;
    }
  }

  function forwardMessage(channel: Channel, entry: InboxEntry): SendResult {
    switch (channel) {
      case 'acoustic':
        return playText(entry.text, entry.location, entry.id);
      case 'mesh':
        broadcast.forwardMessage(entry);
        return STARTED;
      case 'qr': {
        const message = { ...entry, ts: entry.ts ?? UNKNOWN_TS };
        qrCarousel.selectMessage({ message, isLocationShared: false, isForwarded: true });
        return STARTED;
      }
    }
  }

  function selectDefaultQrMessage(): void {
    const state = broadcast.store.getState();
    const distressBroadcast = getDistressBroadcast(state);
    if (distressBroadcast) selectBroadcast(distressBroadcast);
    // "Safe" takes a new id, because a scanner discards an unsigned "Safe" for an id that it holds.
    else sendMessage('qr', isSendingSafe(state) ? TEMPLATE_TEXTS.safe : TEMPLATE_TEXTS.sos);
  }

  function setLocationIncluded(isIncluded: boolean): void {
    settings.updateSettings({ locationIncluded: isIncluded });
    broadcast.setLocationShared(isIncluded);
  }

  const draftStore = createStore(() => ({ freeText: '' }));
  return { draftStore, setLocationIncluded, sendMessage, forwardMessage, selectDefaultQrMessage };
}
