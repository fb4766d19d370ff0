import encodeQr from 'qr';
import type { QrCode } from './qrCode';

const QUIET_ZONE_MODULE_COUNT = 4;
const LEVEL_NAMES = { L: 'low', M: 'medium' } as const;

export interface QrDrawing {
  /** Includes the quiet zone. */
  widthModules: number;
  /** An SVG path in modules, with one horizontal stroke of width 1 for each run of dark modules. */
  path: string;
}

export function drawQrCode({ content, errorCorrectionLevel }: QrCode): QrDrawing {
  const rows = encodeQr(content, 'raw', {
    ecc: LEVEL_NAMES[errorCorrectionLevel],
    encoding: 'mixed',
    border: QUIET_ZONE_MODULE_COUNT,
  });
  let path = '';
  for (const [rowIndex, row] of rows.entries()) {
    let startIndex = row.indexOf(true);
    while (startIndex !== -1) {
      // The quiet zone ends every run.
      const endIndex = row.indexOf(false, startIndex);
      path += `M${startIndex} ${rowIndex}.5H${endIndex}`;
      startIndex = row.indexOf(true, endIndex);
    }
  }
  return { widthModules: rows.length, path };
}
