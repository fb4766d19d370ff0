import { screen } from '@testing-library/react-native';
import { getInboxEntries } from '../support/phoneQueries';
import { advanceTime, createPhones, pressControl, renderApp } from '../support/renderApp';

async function sendSosAlongChain() {
  const [phoneA, , phoneC] = createPhones(3);
  await renderApp('/', phoneA);
  await pressControl('Send');
  await pressControl('Send to nearby phones');
  await advanceTime(2000);
  return phoneC;
}

it('delivers an SOS to a phone that only the relay reaches, with hops 1', async () => {
  const phoneC = await sendSosAlongChain();

  expect(getInboxEntries(phoneC)).toMatchObject([{ text: 'SOS – need help', channel: 'mesh', hops: 1 }]);
});

it('shows the relayed SOS in the inbox with its hop count', async () => {
  const phoneC = await sendSosAlongChain();

  await renderApp('/inbox', phoneC);

  expect(screen.getByRole('button', { name: /^SOS – need help.*1 hop/ })).toBeOnTheScreen();
});
