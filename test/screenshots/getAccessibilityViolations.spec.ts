import { expect, test } from '@playwright/test';
import { getAccessibilityViolations } from './support/getAccessibilityViolations';

const FAULTY_BODIES = {
  'color-contrast': '<p style="color: #ccc">Injured</p>',
  'button-name': '<button style="width: 48px; height: 48px"></button>',
  'target-size': '<button style="display: block; height: 10px">Stop</button>'.repeat(2),
};

for (const [ruleId, body] of Object.entries(FAULTY_BODIES)) {
  test(`reports a violation of ${ruleId}`, async ({ page }) => {
    await page.setContent(`<html lang="en"><title>Test</title>${body}</html>`);

    expect(await getAccessibilityViolations(page)).toContainEqual(expect.stringMatching(`^${ruleId}: `));
  });
}
