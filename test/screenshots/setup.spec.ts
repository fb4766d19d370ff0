import { describeScreen } from './support/describeScreen';
import { pressButton } from './support/pressButton';

describeScreen('setup-finished', {}, async (phone, { captureState }) => {
  await pressButton(phone, /^Set up your SOS/);
  await captureState('setup-location');

  await phone.setDevice({ permissionAnswer: 'refused' });
  await pressButton(phone, 'Continue');
  await captureState('setup-refused');

  await pressButton(phone, 'Skip');
  await captureState('setup-name');

  await pressButton(phone, 'Skip');
  await pressButton(phone, 'Skip');
});
