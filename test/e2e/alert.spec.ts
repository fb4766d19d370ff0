import { expect, test } from './support/fixtures';

const SMALL_SCREEN = { width: 320, height: 568 };
const LARGE_TEXT = { preferences: { fontScale: 2 } };
const LONG_MESSAGE = {
  text: 'Two of us are below the north ridge. One has a broken ankle and cannot walk.',
  details: { personCount: 2, conditions: ['cannotWalk', 'bleeding'], floor: null },
} as const;

test('the CPR instruction, count and stop control stay in view at 320 × 568 and 200% text', async ({
  openPhone,
}) => {
  const phone = await openPhone({ route: '/cpr', device: LARGE_TEXT });
  await phone.page.setViewportSize(SMALL_SCREEN);
  await phone.getByRole('button', { name: 'Start' }).click();

  await phone.receiveMessage(LONG_MESSAGE);

  await expect(phone.getByTestId('emergency-banner')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByRole('heading', { name: /^Push/ })).toBeInViewport({ ratio: 1 });
  await expect(phone.getByText(/^\d+$/).last()).toBeInViewport({ ratio: 1 });
  await expect(phone.getByRole('button', { name: 'Hold to stop' })).toBeInViewport({ ratio: 1 });
});

test('the stop control of a sound stays in view at 320 × 568 and 200% text', async ({ openPhone }) => {
  const phone = await openPhone({ device: LARGE_TEXT });
  await phone.page.setViewportSize(SMALL_SCREEN);
  await phone.runScript(({ services }) => services.sound.startSound({ kind: 'sound', id: 'siren' }));

  await phone.receiveMessage(LONG_MESSAGE);

  await expect(phone.getByTestId('emergency-banner')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByRole('button', { name: 'Stop Siren' })).toBeInViewport({ ratio: 1 });
});

test('a banner leaves each row of Home’s tiles whole or hidden', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getByRole('button', { name: /^Set up your SOS/ }).waitFor();

  await phone.receiveMessage();

  // The headings disappear in the last step of the new layout.
  await phone.getByRole('heading', { name: 'Messages' }).waitFor({ state: 'detached' });
  await expect(phone.getByRole('button', { name: /^Torch/ })).toBeInViewport({ ratio: 0.99 });
  await expect(phone.getByRole('button', { name: /^Send/ })).not.toBeInViewport();
});
