import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDistanceMeters } from '../../core/geo/direction';
import { getFreshCoordinates } from '../../core/geo/getFreshCoordinates';
import { createMessageCodes, type QrMessage } from '../../core/qr/payload';
import { CODE_DISPLAY_MS, type QrCode } from '../../core/qr/qrCode';
import type { BaseServices } from '../createBaseServices';
import type { LocationService } from '../location/createLocationService';
import type { SentRecord } from './startSentRecord';

/** A smaller movement is within GPS noise, and would change the code while a camera is reading it. */
const MIN_MOVEMENT_METERS = 50;

const LONGEST_COORDINATES = { lat: -90, lon: -180 };

export interface CarouselSelection {
  message: QrMessage;
  /** Whether this user's fixes go into the message. */
  isLocationShared: boolean;
  isForwarded: boolean;
  /** Absent when the message is forwarded, or recorded by its broadcast. */
  sentRecord?: SentRecord;
}

interface CarouselState {
  selection: CarouselSelection | null;
  codes: readonly QrCode[];
}

export interface QrCarousel {
  store: StoreApi<CarouselState>;
  selectMessage: (selection: CarouselSelection | null) => void;
  /** Call it while the codes are visible. Until it is stopped, the screen is bright and the location follows the user. */
  startShowing: () => () => void;
}

/** A scanner could join parts of two versions, so only a message that is one code with any location changes. */
export function canUpdateLocation({ isLocationShared, message }: CarouselSelection): boolean {
  return isLocationShared && createMessageCodes({ ...message, location: LONGEST_COORDINATES }).length === 1;
}

export function createQrCarousel(
  { display, steadyClock, ports: { clock } }: BaseServices,
  location: LocationService,
): QrCarousel {
  const store = createStore<CarouselState>(() => ({ selection: null, codes: [] }));

  function selectMessage(selection: CarouselSelection | null): void {
    store.getState().selection?.sentRecord?.finishRecord('stopped');
    store.setState({ selection, codes: selection ? createMessageCodes(selection.message) : [] });
  }

  function updateLocation(): void {
    const { selection } = store.getState();
    const coordinates = getFreshCoordinates(location.store.getState().fix, steadyClock.getSteadyMs());
    if (!selection || !coordinates || !canUpdateLocation(selection)) return;
    const shownCoordinates = selection.message.location;
    if (shownCoordinates && getDistanceMeters(shownCoordinates, coordinates) < MIN_MOVEMENT_METERS) return;

    const message = { ...selection.message, location: coordinates };
    store.setState({ selection: { ...selection, message }, codes: createMessageCodes(message) });
  }

  function startShowing(): () => void {
    const { selection, codes } = store.getState();
    const stopFunctions = [
      display.acquireLock('bright'),
      clock.startTimeout(() => selection?.sentRecord?.finishRecord('sent'), codes.length * CODE_DISPLAY_MS),
    ];
    if (selection && canUpdateLocation(selection)) {
      stopFunctions.push(location.store.subscribe(updateLocation), location.startTracking());
    }
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { store, selectMessage, startShowing };
}
