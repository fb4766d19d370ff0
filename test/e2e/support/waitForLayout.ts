import type { Phone } from './Phone';

/** Waits for fonts and for `frameCount` frames. Each layout callback that sets state needs one frame. */
export const waitForLayout = (phone: Phone, frameCount = 3) =>
  phone.page.evaluate(async (count) => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < count; frameIndex += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
