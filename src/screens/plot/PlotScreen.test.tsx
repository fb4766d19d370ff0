import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { applyChange, createPhone, pressControl, renderApp } from '../../../test/support/renderApp';

/** Renders one entry 400 m north of the phone, and one without a location. */
function renderPlot({ isLocationAllowed = true } = {}) {
  const phone = createPhone();
  if (isLocationAllowed) setFakePermission(phone.device, 'location', 'granted');
  const location = { lat: 46.56191, lon: 7.83521, accuracyMeters: 12, locatedAtSteadyMs: Date.now() };
  phone.services.inbox.receiveMessage(createIncomingMessage({ location }));
  phone.services.inbox.receiveMessage(createIncomingMessage({ id: 'unlocated', text: 'Lost' }));
  return renderApp('/plot', phone);
}

it('counts the entries that it cannot draw', async () => {
  await renderPlot();

  expect(screen.getByText('No position, in the list · 1')).toBeOnTheScreen();
});

it('reports a mark beyond the range after zooming in', async () => {
  await renderPlot();

  await pressControl('Zoom in');

  expect(screen.getByText('Radius 300 m')).toBeOnTheScreen();
  expect(screen.getByText('Farther away · 1')).toBeOnTheScreen();
});

it('opens the entry of a tapped mark', async () => {
  await renderPlot();
  const center = Math.min(Dimensions.get('window').width - 32, 480) / 2;

  await applyChange(() =>
    fireGestureHandler(getByGestureTestId('plot-tap'), [{ x: center, y: center - 0.8 * (center - 22) }]),
  );

  expect(screen.getByText('400 m')).toBeOnTheScreen();
});

it('states that it is not centred on the user without a fix', async () => {
  await renderPlot({ isLocationAllowed: false });

  expect(screen.getByText(/not on you/)).toBeOnTheScreen();
});
