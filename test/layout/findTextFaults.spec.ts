import { expect, test } from '@playwright/test';
import { findTextFaults } from './findTextFaults';

const TEXT_STYLE = 'font: 20px/24px monospace; overflow-wrap: break-word';

const FAULTY_PAGES = {
  clipped: `<div style="width: 60px; overflow: hidden"><div dir="auto" style="${TEXT_STYLE}; width: 200px">Help</div></div>`,
  split: `<div dir="auto" style="${TEXT_STYLE}; width: 60px">Rettungsdienst</div>`,
  overlapping: `<div dir="auto" style="${TEXT_STYLE}">Help</div><div dir="auto" style="${TEXT_STYLE}; margin-top: -12px">Lost</div>`,
};

for (const [faultName, html] of Object.entries(FAULTY_PAGES)) {
  test(`reports ${faultName} text`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findTextFaults)).toEqual([expect.stringMatching(`^${faultName}`)]);
  });
}
