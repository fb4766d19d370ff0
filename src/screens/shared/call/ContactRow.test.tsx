import { screen } from '@testing-library/react-native';
import { createPhone, pressControl, renderApp, typeText } from '../../../../test/support/renderApp';

async function saveContact(input: string, contactNumber: string | null = null) {
  const phone = createPhone();
  phone.services.settings.updateSettings({ contactNumber });
  await renderApp('/settings', phone);
  await pressControl('Contact for help');
  await typeText('Mobile number', input);
  await pressControl('Save');
  return phone.services.settings.store.getState().contactNumber;
}

it('stores a national number with the country code of the region', async () => {
  expect(await saveContact('079 123 45 67')).toBe('+41791234567');
});

it('keeps the contact and names the cause when the input is invalid', async () => {
  expect(await saveContact('079 123', '+12025550142')).toBe('+12025550142');
  expect(screen.getByText(/^Check the number/)).toBeOnTheScreen();
});

it('removes the contact when the field is emptied', async () => {
  expect(await saveContact('', '+12025550142')).toBeNull();
});
