import { expect, test } from './support/fixtures';
import { LONG_PRESS } from './support/longPress';

test('flashes from a Home tile until a long press', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getByRole('button', { name: 'Steady' }).click();
  await phone.getByRole('button', { name: 'Start' }).click();
  await phone.getByRole('button', { name: 'Start flashing' }).click();
  await expect(phone.getByTestId('flash-surface')).toHaveCSS('opacity', '0');
  await expect(phone.getByTestId('flash-surface')).toHaveCSS('opacity', '1');

  await phone.getByRole('button', { name: 'Hold to stop' }).click(LONG_PRESS);

  await expect.poll(phone.getDevice).toMatchObject({ brightness: 'system', torchPattern: null });
});

test('lights the screen in a colour from the picker', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/light?mode=torch', isPro: true, device: { hasTorch: false } });
  await phone.getByRole('button', { name: 'Any colour' }).click();
  await phone.getByRole('slider', { name: 'Hue' }).click();
  await expect(phone.getByText('#FF0000')).toBeHidden();

  await phone.getByRole('button', { name: 'Use colour' }).click();
  await phone.getByRole('button', { name: 'Start' }).click();

  await expect(phone.getByTestId('flash-surface')).not.toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('scrolls the marquee along the long axis', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/marquee' });
  await phone.getByRole('button', { name: 'Start' }).click();
  const text = phone.getByRole('button', { name: 'Hold to stop' }).getByTestId('scrolling-text');

  const firstBox = await text.boundingBox();

  await expect.poll(async () => (await text.boundingBox()).y).not.toBeCloseTo(firstBox.y, -2);
  expect((await text.boundingBox()).x).toBeCloseTo(firstBox.x);
});

test('changes a playing tone with the slider', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/tone', isPro: true });
  await phone.getByRole('button', { name: 'Play' }).click();

  await phone.getByRole('slider', { name: 'Frequency' }).click({ position: { x: 2, y: 24 } });

  await expect
    .poll(() => phone.runScript(({ services }) => services.sound.store.getState().session?.signal))
    .toEqual({ kind: 'tone', frequencyHz: 200 });
});

test('fits the running CPR pacer on a 320 × 568 phone, also with a warning', async ({ openPhone }) => {
  const phone = await openPhone({ route: '/cpr', device: { audioRoute: 'external' } });
  await phone.page.setViewportSize({ width: 320, height: 568 });

  await phone.getByRole('button', { name: 'Start' }).click();

  await expect(phone.getByText('Push hard on every beat')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByText('Keep going')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByText('Disconnect headphones')).toBeInViewport({ ratio: 1 });
});
