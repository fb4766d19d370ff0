import { screen } from '@testing-library/react-native';
import { createPhone, pressControl, renderApp } from '../../../../test/support/renderApp';

function openInboxWithTwoActivities() {
  const phone = createPhone();
  phone.services.sender.sendMessage('mesh', 'Injured');
  phone.services.sound.startSound({ kind: 'sound', id: 'siren' });
  return renderApp('/inbox', phone);
}

it('stops the sound while another activity runs', async () => {
  const phone = await openInboxWithTwoActivities();

  await pressControl('Stop Siren');

  expect(phone.device.getState().playbackTitle).toBeNull();
});

it('opens one of several activities from their list', async () => {
  await openInboxWithTwoActivities();
  await pressControl('Siren');

  await pressControl('Sending by mesh');

  expect(screen.getByRole('heading', { name: 'Sending' })).toBeOnTheScreen();
});
