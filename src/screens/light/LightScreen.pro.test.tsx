import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  applyChange,
  createPhone,
  getControl,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
  runAccessibilityAction,
} from '../../../test/support/renderApp';

async function savePreset(name) {
  await pressControl('Save as preset');
  await typeText('Name', name);
  await pressControl('Save');
}

it('keeps a colour locked on the free tier', async () => {
  await renderApp('/light');

  await pressControl('Green', 'radio');
  await applyChange(() => router.back());

  expect(getControl('White', 'radio')).toBeChecked();
});

it('flashes in the chosen colour at the chosen rate', async () => {
  const phone = await renderApp('/light?mode=strobe', createPhone({ isPro: true }));
  await pressControl('Green', 'radio');
  await runAccessibilityAction(screen.getByRole('adjustable'), 'increment');

  await pressControl('Start');
  await pressControl('Start flashing');

  expect(phone.services.light.store.getState().session).toMatchObject({ colorHex: '#2BFF6B', rateHz: 10.5 });
});

it('limits red to 3 Hz and shows the reason', async () => {
  await renderApp('/light?mode=strobe', createPhone({ isPro: true }));

  await pressControl('Red', 'radio');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '3 Hz' });
  expect(screen.getByText(/^Red flashes at most 3 times a second/)).toBeOnTheScreen();
});

it('applies a preset after a restart', async () => {
  const phone = await renderApp('/light?mode=steady', createPhone({ isPro: true }));
  await pressControl('Blue', 'radio');
  await savePreset('Camp');
  await relaunchApp(phone, '/light?mode=morse');

  await pressControl('Camp');

  expect(getControl('Steady', 'radio')).toBeChecked();
  expect(getControl('Blue', 'radio')).toBeChecked();
});

it('refuses a duplicate preset name', async () => {
  await renderApp('/light', createPhone({ isPro: true }));
  await savePreset('Camp');

  await savePreset(' camp ');

  expect(screen.getByText('A preset already has this name.')).toBeOnTheScreen();
});

it('keeps the typed name when the write fails', async () => {
  const phone = await renderApp('/light', createPhone({ isPro: true }));
  phone.device.setState({ isDiskFull: true });

  await savePreset('Camp');

  expect(screen.getByDisplayValue('Camp')).toBeOnTheScreen();
  expect(screen.getByText(/Could not save\s+Free some storage/)).toBeOnTheScreen();
});

it('restores a deleted preset', async () => {
  await renderApp('/light', createPhone({ isPro: true }));
  await savePreset('Camp');
  await pressControl('Delete Camp');

  await pressControl('Preset deleted');

  expect(getControl('Delete Camp')).toBeOnTheScreen();
});

it('keeps the colour after the screen is reopened', async () => {
  const phone = await renderApp('/light', createPhone({ isPro: true }));
  await pressControl('Green', 'radio');

  await renderApp('/light', phone);

  expect(getControl('Green', 'radio')).toBeChecked();
});
