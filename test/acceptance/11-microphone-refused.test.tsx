import { screen } from '@testing-library/react-native';
import { getSystemEvents } from '../support/phoneQueries';
import { createPhone, pressControl, renderApp } from '../support/renderApp';

async function openAcousticTabAndRefuse() {
  const phone = await renderApp('/', createPhone({ permissionAnswer: 'refused' }));
  await pressControl('Receive');
  await pressControl('Acoustic', 'tab');
  return phone;
}

it('explains why the microphone is needed', async () => {
  await openAcousticTabAndRefuse();

  expect(screen.getByText(/^Allow the microphone to receive Acoustic messages/)).toBeOnTheScreen();
});

it('links to the system settings', async () => {
  const phone = await openAcousticTabAndRefuse();

  await pressControl('Open settings');

  expect(getSystemEvents(phone, 'settings')).toEqual([{ type: 'settings', page: 'app' }]);
});

it('still runs the strobe', async () => {
  await openAcousticTabAndRefuse();
  await pressControl('Back');

  await pressControl('Strobe');
  await pressControl('Start');
  await pressControl('Start flashing');

  expect(screen.getByTestId('flash-surface')).toBeOnTheScreen();
});
