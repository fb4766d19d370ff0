import type { BaseServices } from '../createBaseServices';
import type { MeshRelay } from '../relay/MeshRelay';
import { createQrScanner, type QrScanner } from './createQrScanner';
import { createSavedQrCodeService, type SavedQrCodeService } from './createSavedQrCodeService';

export interface QrServices {
  qrScanner: QrScanner;
  savedQrCodes: SavedQrCodeService;
}

export function createQrServices(base: BaseServices, relay: MeshRelay): QrServices {
  return {
    qrScanner: createQrScanner({ ...base.ports, inbox: base.inbox, relay }),
    savedQrCodes: createSavedQrCodeService(base),
  };
}
