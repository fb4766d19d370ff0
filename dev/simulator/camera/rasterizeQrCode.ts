import { loadImage } from './loadImage';

/** Returns a PNG data URL of the QR code in this window at its on-screen size, or null if none is visible. */
export async function rasterizeQrCode(): Promise<string | null> {
  const element = [...document.querySelectorAll('[data-testid="qr-code"]')].findLast((candidate) =>
    candidate.checkVisibility(),
  );
  const svg = element?.querySelector('svg');
  if (!element || !svg) return null;

  const bounds = element.getBoundingClientRect();
  const svgBounds = svg.getBoundingClientRect();
  const canvas = document.createElement('canvas');
  canvas.width = bounds.width * devicePixelRatio;
  canvas.height = bounds.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context || svgBounds.width === 0) return null;

  context.scale(devicePixelRatio, devicePixelRatio);
  context.fillStyle = getComputedStyle(element).backgroundColor;
  context.fillRect(0, 0, bounds.width, bounds.height);
  const markup = new XMLSerializer().serializeToString(svg);
  const image = await loadImage(`data:image/svg+xml,${encodeURIComponent(markup)}`);
  context.drawImage(image, svgBounds.x - bounds.x, svgBounds.y - bounds.y, svgBounds.width, svgBounds.height);
  return canvas.toDataURL();
}
