import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_DETAILS, type IncidentDetails } from '../../core/message/details';
import type { Channel, InboxEntry } from '../../core/message/message';
import { getMessageKind } from '../../core/message/templates';
import type { AcousticSender, SendResult } from '../acoustic/createAcousticSender';
import type { BroadcastService } from '../broadcast/createBroadcastService';
import type { ForwardingService } from '../broadcast/createForwardingService';
import { getOpenRevision, type IncidentService } from '../incident/IncidentService';

interface Draft {
  /** Null until the user types. */
  freeText: string | null;
  /** The details of the next incident. Those of an open incident are in its revision. */
  details: IncidentDetails;
}

/** Passes a message to the chosen channel. A QR code is shown by its screen, through `QrCarousel`. */
export interface Sender {
  /** The composer's input, kept in memory so that leaving the screen does not lose it. */
  draftStore: StoreApi<Draft>;
  /** Revises the open incident at once, or else the draft. */
  setDetails: (details: IncidentDetails) => void;
  /** `text` is a template's wire text or the result of `parseComposedText` for `channel`. */
  sendMessage: (channel: Channel, text: string) => SendResult;
  /** Keeps the sender's id, tag and location as far as the channel carries them. */
  forwardMessage: (channel: Channel, entry: InboxEntry) => SendResult;
  resetState: () => void;
}

export interface SenderDependencies {
  acousticSender: AcousticSender;
  broadcast: BroadcastService;
  forwarding: ForwardingService;
  incident: IncidentService;
}

const STARTED: SendResult = { isStarted: true };
const EMPTY_DRAFT: Draft = { freeText: null, details: EMPTY_DETAILS };

export function createSender({
  acousticSender,
  broadcast,
  forwarding,
  incident,
}: SenderDependencies): Sender {
  const draftStore = createStore(() => EMPTY_DRAFT);

  function applyMessage(text: string): void {
    if (getMessageKind(text) === 'safe') incident.closeIncident();
    else if (getOpenRevision(incident.store.getState())) incident.openIncident({ text });
    else incident.openIncident({ text, details: draftStore.getState().details });
    draftStore.setState({ details: EMPTY_DETAILS });
  }

  function setDetails(details: IncidentDetails): void {
    if (getOpenRevision(incident.store.getState())) incident.reviseIncident({ details });
    else draftStore.setState({ details });
  }

  function sendMessage(channel: Channel, text: string): SendResult {
    applyMessage(text);
    if (channel === 'acoustic') return acousticSender.sendIncident();
    if (channel === 'mesh') broadcast.startBroadcast();
    return STARTED;
  }

  function forwardMessage(channel: Channel, entry: InboxEntry): SendResult {
    if (channel === 'acoustic') return acousticSender.forwardEntry(entry);
    if (channel === 'mesh') forwarding.startForwarding(entry);
    return STARTED;
  }

  return {
    draftStore,
    setDetails,
    sendMessage,
    forwardMessage,
    resetState: () => draftStore.setState(EMPTY_DRAFT),
  };
}
