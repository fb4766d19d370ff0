import type { StoreApi } from 'zustand/vanilla';
import type { IncidentContent, IncidentLocation, IncidentRevision } from '../../core/incident/revision';
import type { IncidentDetails } from '../../core/message/details';
import type { Channel } from '../../core/message/message';

export type LeaseChannel = Channel | 'beacon';

export interface LeaseRequest {
  channel: LeaseChannel;
  /**
   * Called when the kind of the revision changes or the incident is erased, before `store` changes.
   * The lease is already released, and the holder must stop transmitting.
   */
  onEnd: () => void;
}

/** Both methods do nothing after the lease has ended. */
export interface TransmissionLease {
  /** Records that a peer acknowledged the message, or that it was shown or played in full. */
  markDelivered: () => void;
  release: () => void;
}

export interface IncidentState {
  /** The newest revision, open or "Safe". Null if there is no incident or it has expired. */
  revision: IncidentRevision | null;
  /** The user removed the open incident from Home. */
  isDismissed: boolean;
  /** Whether a revision of the current kind has been delivered on any channel. */
  isDelivered: boolean;
  /** Whether "Safe" would close an incident, which may have expired. */
  hasUnclosedIncident: boolean;
  activeChannels: readonly LeaseChannel[];
}

export interface IncidentChanges {
  /** A template's wire text or a result of `parseText`, and not "Safe". */
  text?: string;
  details?: IncidentDetails;
}

/** The only owner of the user's outgoing message. The channels transmit what its store contains. */
export interface IncidentService {
  store: StoreApi<IncidentState>;
  /** Continues the open incident with `changes`, or opens one whose default text is SOS. */
  openIncident: (changes?: IncidentChanges) => IncidentRevision;
  /** Applies `changes` without counting as a transmission. Does nothing without an open incident. */
  reviseIncident: (changes: IncidentChanges) => void;
  /** Signs "Safe" for every unclosed incident and ends the distress leases. A repeat returns the same revision. */
  closeIncident: () => IncidentRevision;
  dismissIncident: () => void;
  /**
   * Throws unless `store` has a revision. While a distress lease exists the incident does not expire,
   * and its revisions follow the location and the battery level.
   */
  acquireLease: (request: LeaseRequest) => TransmissionLease;
  /** Returns the content that sending `text` now would transmit. */
  previewContent: (text: string) => IncidentContent;
  /** Returns the location for the unsigned formats; see `confirmLocation`. */
  getLocation: () => IncidentLocation | null;
  getOwnIds: () => string[];
  resetState: () => void;
}

export function getOpenRevision({ revision }: IncidentState): IncidentRevision | null {
  return revision?.kind === 'distress' ? revision : null;
}
