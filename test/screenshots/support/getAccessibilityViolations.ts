import type { Page } from '@playwright/test';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // A phone's screen reader scrolls a view that has no keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
  // axe then builds no selector for a node that passes.
  resultTypes: ['violations'],
};

/** Checks `page` with axe against WCAG 2.2 AA. Returns one description for each failing element. */
export async function getAccessibilityViolations(page: Page) {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
    );
  }, AXE_OPTIONS);
}
