import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/support/renderApp';

it('leads from an unknown link back to Home', async () => {
  await renderApp('/no-such-route');

  await pressControl('Back to Home');

  expect(screen.getByRole('heading', { name: 'SOS Beacon' })).toBeOnTheScreen();
});
