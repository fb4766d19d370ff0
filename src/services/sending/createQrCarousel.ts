import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getFreshCoordinates } from '../../core/incident/getFreshCoordinates';
import { encodeAgeSeconds } from '../../core/mesh/encodeAgeSeconds';
import { MAX_TTL, type StoredPacket } from '../../core/mesh/packet';
import type { IncidentDetails } from '../../core/message/details';
import type { MessageKind, MessageLocation } from '../../core/message/message';
import { createPacketCodes } from '../../core/qr/packetCode';
import { createMessageCodes } from '../../core/qr/payload';
import { CODE_DISPLAY_MS, type QrCode } from '../../core/qr/qrCode';
import { SECOND_MS } from '../../core/time';
import type { Clock } from '../../ports/Clock';
import type { Unsubscribe } from '../../ports/Unsubscribe';
import { selectForwardedPacket } from '../broadcast/selectForwardedPacket';
import type { InboxService } from '../inbox/InboxService';
import { convertToStoredPacket } from '../incident/createIncidentRecords';
import type { IncidentService, IncidentState } from '../incident/IncidentService';
import type { LocationService } from '../location/createLocationService';
import type { MeshRelay } from '../relay/MeshRelay';
import type { DisplayService } from '../system/createDisplayService';
import type { SteadyClock } from '../time/createSteadyClock';

/** The codes are built for the end of this interval, so that a scan never understates an age. */
const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

export interface CarouselMessage {
  kind: MessageKind;
  text: string;
  details: IncidentDetails;
  senderTag: string | null;
  location: MessageLocation | null;
  isForwarded: boolean;
}

interface CarouselState {
  /** Null while nothing is shown. */
  message: CarouselMessage | null;
  /** The `SOS1` payload or its parts, then the packet. */
  codes: readonly QrCode[];
}

/** The codes follow their message, and the display is bright, until the returned function is called. */
export interface QrCarousel {
  store: StoreApi<CarouselState>;
  /** Shows nothing unless `canShowIncident` is true. */
  showIncident: (kind: MessageKind) => Unsubscribe;
  /** Shows nothing while the inbox has no entry with `id`. */
  showEntry: (id: string) => Unsubscribe;
  resetState: () => void;
}

export interface QrCarouselDependencies {
  clock: Clock;
  display: DisplayService;
  inbox: InboxService;
  incident: IncidentService;
  location: LocationService;
  relay: MeshRelay;
  steadyClock: SteadyClock;
}

const IDLE_STATE: CarouselState = { message: null, codes: [] };

/** A dismissed distress message is shown only after the user asks for it again. */
export function canShowIncident({ revision, isDismissed }: IncidentState, kind: MessageKind): boolean {
  return revision?.kind === kind && (kind === 'safe' || !isDismissed);
}

export function createQrCarousel(dependencies: QrCarouselDependencies): QrCarousel {
  const { clock, display, inbox, incident, location, relay, steadyClock } = dependencies;
  const store = createStore(() => IDLE_STATE);
  let stopFunctions: Unsubscribe[] = [];

  function stopShowing(): void {
    const functions = stopFunctions;
    stopFunctions = [];
    for (const stop of functions) stop();
    store.setState(IDLE_STATE);
  }

  function getRefreshTimeSteadyMs(): number {
    return steadyClock.getSteadyMs() + REFRESH_INTERVAL_MS;
  }

  function publishCodes(message: CarouselMessage, stored: StoredPacket): void {
    const { packet, createdAtSteadyMs } = stored;
    const steadyMs = getRefreshTimeSteadyMs();
    const { id, tag = null, ts, text } = packet;
    const coordinates = getFreshCoordinates(message.location, steadyMs);
    const wholeSeconds = Math.ceil((steadyMs - createdAtSteadyMs) / SECOND_MS);
    const ageSeconds = encodeAgeSeconds(stored, wholeSeconds, steadyClock);
    const codes = [
      ...createMessageCodes({ id, senderTag: tag, ts, text, location: coordinates }),
      ...createPacketCodes({ ...packet, ageSeconds }),
    ];
    store.setState({ message, codes });
  }

  /** Calls `refreshCodes` now, periodically, and when a value of `getInputs` changes with one of `sources`. */
  function startRefreshing(
    refreshCodes: () => void,
    getInputs: () => unknown[],
    sources: { subscribe: (listener: () => void) => Unsubscribe }[],
  ): Unsubscribe {
    let inputs = getInputs();
    function refreshIfChanged(): void {
      if (shallow(inputs, getInputs())) return;
      inputs = getInputs();
      refreshCodes();
    }
    const ownFunctions = [
      display.acquireLock('bright'),
      clock.startInterval(refreshCodes, REFRESH_INTERVAL_MS),
      ...sources.map((source) => source.subscribe(refreshIfChanged)),
    ];
    stopFunctions = ownFunctions;
    refreshCodes();
    return () => {
      if (stopFunctions === ownFunctions) stopShowing();
    };
  }

  function refreshIncidentCodes(): void {
    const { revision } = incident.store.getState();
    if (!revision) return;
    publishCodes(
      { ...revision, location: incident.getLocation(), isForwarded: false },
      convertToStoredPacket(revision),
    );
  }

  function getIncidentInputs(): unknown[] {
    const hasFreshLocation = getFreshCoordinates(incident.getLocation(), getRefreshTimeSteadyMs()) !== null;
    return [incident.store.getState().revision, hasFreshLocation];
  }

  function showIncident(kind: MessageKind): Unsubscribe {
    stopShowing();
    if (!canShowIncident(incident.store.getState(), kind)) return () => undefined;
    if (kind === 'distress') incident.openIncident();

    const lease = incident.acquireLease({ channel: 'qr', onEnd: stopShowing });
    const stopRefreshing = startRefreshing(refreshIncidentCodes, getIncidentInputs, [
      incident.store,
      location.store,
    ]);
    const cycleMs = store.getState().codes.length * CODE_DISPLAY_MS;
    stopFunctions.push(clock.startTimeout(lease.markDelivered, cycleMs), lease.release);
    return stopRefreshing;
  }

  function refreshEntryCodes(id: string): void {
    const entry = inbox.getEntry(id);
    if (!entry) {
      store.setState(IDLE_STATE);
      return;
    }
    const stored = selectForwardedPacket(relay, entry, steadyClock);
    const entryLocation = entry.kind === 'distress' ? entry.location : null;
    // `hops` 0 on a signed packet means that it comes directly from its sender.
    const packet = { ...stored.packet, ttl: MAX_TTL, hops: Math.min(entry.hops + 1, MAX_TTL) };
    publishCodes(
      { ...entry, text: packet.text, location: entryLocation, isForwarded: true },
      { ...stored, packet },
    );
  }

  function showEntry(id: string): Unsubscribe {
    stopShowing();
    return startRefreshing(
      () => refreshEntryCodes(id),
      () => [inbox.getEntry(id)],
      [inbox.store],
    );
  }

  return { store, showIncident, showEntry, resetState: stopShowing };
}
