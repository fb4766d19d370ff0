/** The app selects a weight by font family. A browser needs `font-weight` to give Japanese fallback glyphs that weight. */
export function emulateFallbackWeight(): void {
  const style = document.createElement('style');
  style.textContent = '[style*="Bold"] { font-weight: 700 !important; font-synthesis: none !important; }';
  document.head.append(style);
}
