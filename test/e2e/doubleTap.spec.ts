import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

/** Taps `control`, then taps the control named `nextLabel` in the frame in which it appears. */
async function tapThrough({ page }: Phone, control: Locator, nextLabel: string) {
  await control.click({ trial: true });
  const secondTap = page.evaluate(async (label) => {
    const findControl = () => document.querySelector(`[aria-label^="${label}"]`);
    while (!findControl()?.checkVisibility()) await new Promise(requestAnimationFrame);
    const { x, y, width, height } = findControl()!.getBoundingClientRect();
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    target?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
  }, nextLabel);
  await control.click();
  await secondTap;
}

test('a double tap on Call does not dial', async ({ openPhone }) => {
  const phone = await openPhone();

  await tapThrough(phone, phone.getByRole('button', { name: 'Call 112' }), 'Call 112 now');

  await expect(phone.getByRole('button', { name: 'Call 112 now' })).toBeVisible();
  expect(await phone.getSystemEvents()).not.toContainEqual(expect.objectContaining({ type: 'dialer' }));
});

test('a double tap on the Send tile does not switch the location off', async ({ openPhone }) => {
  const phone = await openPhone({ device: { permissions: { location: 'granted' } } });

  await tapThrough(phone, phone.getByRole('button', { name: 'Send' }), 'Include my position');

  await expect(phone.getByRole('switch', { name: 'Include my position' })).toBeChecked();
});

test('a double tap on a sound leaves it playing', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/sounds' });

  await phone.getByRole('button', { name: /^Rescue whistle/ }).dblclick({ delay: 40 });

  await expect(phone.getByRole('button', { name: 'Rescue whistle, Stop' })).toBeVisible();
});

test('a double tap on the Delete button of a preset deletes one preset', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/marquee', isPro: true });
  await phone.runScript(({ services }) => {
    for (const text of ['A', 'B', 'C']) services.presets.saveMarqueePreset({ text, speed: 3 });
  });

  await phone.getByRole('button', { name: 'Delete A' }).dblclick({ delay: 40 });

  await expect(phone.getByRole('button', { name: /^Delete/ })).toHaveCount(2);
});
