import type { Locator } from '@playwright/test';

export async function swipeLeft(row: Locator) {
  const { x, y } = (await row.boundingBox())!;
  const { mouse } = row.page();
  await mouse.move(x + 200, y + 10);
  await mouse.down();
  await mouse.move(x + 40, y + 10, { steps: 8 });
  await mouse.up();
}
