import { LONG_PRESS } from '../e2e/support/longPress';
import type { Phone } from '../e2e/support/Phone';
import { describeScreen } from './support/describeScreen';
import { pressButton } from './support/pressButton';

function selectOption(phone: Phone, name: string) {
  return phone.getByRole('radio', { name, exact: true }).click();
}

function stopByLongPress(phone: Phone) {
  return phone.getByRole('button', { name: 'Hold to stop' }).click(LONG_PRESS);
}

describeScreen('light-running-notes', { route: '/light?mode=morse' }, async (phone, { captureState }) => {
  await phone.getByRole('switch', { name: 'Screen' }).waitFor();
  await captureState('light');

  await phone.getByRole('switch', { name: 'Screen' }).click();
  await pressButton(phone, 'Start');
  await captureState('light-warning');

  await pressButton(phone, 'Start flashing');
  await captureState('light-running-flash-only');

  await phone.setDevice({ batteryPercent: 8, permissions: { camera: 'refused' } });
  await stopByLongPress(phone);
  await selectOption(phone, 'Strobe');
  await phone.setDevice({ appStatus: 'background' });
  await phone.setDevice({ appStatus: 'active' });
  await captureState('light-low-battery-camera-refused');

  await selectOption(phone, 'Torch');
  await pressButton(phone, 'Start');
});

describeScreen('light-pro', { route: '/light?mode=strobe', isPro: true }, async (phone, { captureState }) => {
  await pressButton(phone, 'Any colour');
  await captureState('light-colour-picker');

  await pressButton(phone, 'Cancel');
  await selectOption(phone, 'Red');
  await pressButton(phone, 'Save as preset');
  await pressButton(phone, 'Save');
  await captureState('light-preset-error');

  await phone.getByRole('textbox', { name: 'Name' }).fill('Roadside');
  await pressButton(phone, 'Save');
  await phone.getByRole('button', { name: 'Save as preset' }).scrollIntoViewIfNeeded();
});

describeScreen('marquee-running', { route: '/marquee' }, async (phone, { captureState }) => {
  await selectOption(phone, 'HELP');
  await captureState('marquee');

  await pressButton(phone, 'Start');
});

describeScreen(
  'marquee-running-own-text',
  { route: '/marquee', isPro: true },
  async (phone, { captureState }) => {
    await selectOption(phone, 'Your own');
    await pressButton(phone, 'Start');
    await captureState('marquee-empty-text');

    await phone.getByRole('textbox').fill('Équipe 2 at the upper hut, bring a rope');
    await pressButton(phone, 'Save as preset');
    await captureState('marquee-pro');

    await pressButton(phone, 'Start');
  },
);

describeScreen('sounds-headphones', { route: '/sounds' }, async (phone, { captureState }) => {
  await pressButton(phone, 'Rescue whistle');
  await phone.page.waitForTimeout(2000);
  await captureState('sounds');

  await phone.setDevice({ audioRoute: 'external' });
  await phone.getByText('Not on the loudspeaker').waitFor();
});

describeScreen('tone-locked', { route: '/tone' }, (phone) =>
  phone.getByText('Any tone, any tempo').waitFor(),
);

describeScreen('tone-typed-error', { route: '/tone', isPro: true }, async (phone, { captureState }) => {
  await phone.getByRole('slider').waitFor();
  await captureState('tone');

  await selectOption(phone, 'Metronome');
  await pressButton(phone, 'Play');
  await captureState('metronome');

  await pressButton(phone, 'Type a value');
  await phone.getByRole('textbox').fill('500');
  await pressButton(phone, 'Set');
});

describeScreen('cpr-during-call', { route: '/cpr' }, async (phone, { captureState }) => {
  await selectOption(phone, '30 : 2');
  await captureState('cpr-instructions');

  await pressButton(phone, 'Start');
  await phone.page.waitForTimeout(6000);
  await captureState('cpr');

  await phone.getByText('Breath 1 of 2').waitFor({ timeout: 30_000 });
  await captureState('cpr-breaths');

  await selectOption(phone, 'Hands only');
  await phone.setDevice({ isCallActive: true });
});
