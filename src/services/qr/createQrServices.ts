import type { BaseServices } from '../createBaseServices';
import { createQrScanner, type QrScanner } from './createQrScanner';
import { createSavedQrCodeService, type SavedQrCodeService } from './createSavedQrCodeService';

export interface QrServices {
  qrScanner: QrScanner;
  savedQrCodes: SavedQrCodeService;
}

export function createQrServices(base: BaseServices): QrServices {
  return { qrScanner: createQrScanner(base), savedQrCodes: createSavedQrCodeService(base) };
}
