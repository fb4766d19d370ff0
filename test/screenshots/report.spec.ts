import { createBenchmarkMessages } from '../../benchmarks/inbox/createBenchmarkMessages';
import { describeScreen } from './support/describeScreen';
import { pressButton } from './support/pressButton';

const device = { permissions: { location: 'granted' } } as const;

describeScreen('report-message', { device }, async (phone, { captureState }) => {
  await phone.receiveMessage({
    sequence: 1,
    details: { personCount: 2, conditions: ['bleeding'], floor: null },
    startedAtSteadyMs: Date.now() - 240_000,
    location: { lat: 46.56037, lon: 7.83851, accuracyMeters: 12, locatedAtSteadyMs: Date.now() },
  });
  await phone.getByText('340 m north-east').waitFor();
  await captureState('alert');

  for (const message of createBenchmarkMessages(6, Date.now())) await phone.receiveMessage(message);
  await captureState('alert-several');

  await pressButton(phone, 'Open');
  await pressButton(phone, 'Mute alerts for 1 hour');
  await captureState('inbox-muted');

  await pressButton(phone, 'Share all');
  await captureState('report-formats');

  await pressButton(phone, /^Mail or chat, /);
  await phone.getByText('Did it reach rescuers?').waitFor();
  await captureState('report-confirm');

  await pressButton(phone, 'Not yet');
  await phone.runScript(({ services }) => services.toasts.dismissToast());
  await phone.goBack();
  await captureState('home-unreported');

  await pressButton(phone, /^You carry/);
  await phone.getByRole('button', { name: /Trail3/ }).click();
  await phone.getByRole('button', { name: 'Maps' }).scrollIntoViewIfNeeded();
});
