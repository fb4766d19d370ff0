/** Runs in the page. Returns a description of each visible text that is clipped, split inside a word or overlapped. */
export function findTextFaults(): string[] {
  const TOLERANCE_PIXELS = 1.5;
  /** Scripts that separate words by spaces, where a line break inside a word is a fault. */
  const WORD = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}\p{M}\d]{2,}/gu;
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;

  function getRects(node: Node, start?: number, end?: number) {
    const range = document.createRange();
    range.selectNodeContents(node);
    if (start !== undefined) range.setStart(node, start);
    if (end !== undefined) range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function listAncestors(element: Element) {
    const ancestors = [];
    for (let parent = element.parentElement; parent; parent = parent.parentElement) ancestors.push(parent);
    return ancestors;
  }

  const isScrollable = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);

  function isInside(inner: DOMRect, outer: DOMRect) {
    return (
      inner.left >= outer.left - TOLERANCE_PIXELS &&
      inner.right <= outer.right + TOLERANCE_PIXELS &&
      inner.top >= outer.top - TOLERANCE_PIXELS &&
      inner.bottom <= outer.bottom + TOLERANCE_PIXELS
    );
  }

  /** Text must fit its own box, and each bordered or clipping box up to its scroll view. */
  function isClipped(element: Element, box: DOMRect) {
    const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
    if (element.scrollWidth > element.clientWidth + TOLERANCE_PIXELS) return true;
    if (element.scrollHeight > element.clientHeight + lineHeight / 2) return true;
    if (box.left < -TOLERANCE_PIXELS || box.right > innerWidth + TOLERANCE_PIXELS) return true;
    for (const ancestor of listAncestors(element)) {
      if (isScrollable(ancestor)) return false;
      const { overflowX, borderTopWidth } = getComputedStyle(ancestor);
      const isBoundary = overflowX === 'hidden' || borderTopWidth !== '0px' || ancestor.role === 'button';
      if (isBoundary && !isInside(box, ancestor.getBoundingClientRect())) return true;
    }
    return false;
  }

  function findSplitWord(element: Element) {
    for (const node of element.childNodes) {
      if (node.nodeType !== Node.TEXT_NODE) continue;
      for (const { 0: word, index } of node.textContent.matchAll(WORD)) {
        const tops = getRects(node, index, index + word.length).map(({ top }) => top);
        if (Math.max(...tops) - Math.min(...tops) > 8) return word;
      }
    }
    return undefined;
  }

  function isOverlapping(first: DOMRect, second: DOMRect) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE_PIXELS && height > TOLERANCE_PIXELS;
  }

  const texts = [...root.querySelectorAll('div[dir="auto"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[data-testid="scrolling-text"]'))
    .map((element) => ({
      element,
      box: element.getBoundingClientRect(),
      scrollView: listAncestors(element).find(isScrollable),
    }))
    .filter(({ element, box }) => box.width > 0 && element.textContent.trim() !== '');

  return texts.flatMap(({ element, box, scrollView }, index) => {
    const splitWord = findSplitWord(element);
    const overlapped = texts
      .slice(index + 1)
      .find((other) => other.scrollView === scrollView && isOverlapping(box, other.box));
    return [
      isClipped(element, box) && `clipped: "${element.textContent}"`,
      splitWord && `split inside "${splitWord}": "${element.textContent}"`,
      overlapped && `overlapping: "${element.textContent}" and "${overlapped.element.textContent}"`,
    ].filter((fault) => typeof fault === 'string');
  });
}
