import { screen } from '@testing-library/react-native';
import { createCorruptedTransmission } from '../../dev/fakes/createCorruptedTransmission';
import { getLastPlayedClip, playIntoMicrophone } from '../support/acousticChannel';
import { getInboxEntries } from '../support/phoneQueries';
import { applyChange, createPhone, pressControl, renderApp, typeText } from '../support/renderApp';

it('decodes the exact text that another phone played', async () => {
  const sendingPhone = await renderApp('/send', createPhone({ isPro: true }));
  await typeText('Your message', 'HELP AT CAMP 2');
  await pressControl('Acoustic', 'radio');
  await pressControl('Play the message');
  const receivingPhone = await renderApp('/receive?tab=acoustic');

  await applyChange(() => playIntoMicrophone(receivingPhone, getLastPlayedClip(sendingPhone)));

  expect(screen.getByText('HELP AT CAMP 2')).toBeOnTheScreen();
  expect(getInboxEntries(receivingPhone)).toMatchObject([{ text: 'HELP AT CAMP 2', channel: 'acoustic' }]);
});

it('shows the decode error, and saves nothing, when one byte is corrupted', async () => {
  const phone = await renderApp('/receive?tab=acoustic');

  await applyChange(() => playIntoMicrophone(phone, createCorruptedTransmission('HELP AT CAMP 2')));

  expect(screen.getByText('Could not decode – ask sender to repeat')).toBeOnTheScreen();
  expect(getInboxEntries(phone)).toEqual([]);
});
