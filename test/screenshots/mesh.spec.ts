import { describeScreen } from './support/describeScreen';

describeScreen('receive-mesh-refused', { route: '/receive' }, async (phone, { captureState, openPhone }) => {
  await captureState('receive-mesh-searching');

  const peer = await openPhone({ phoneId: 'B' });
  await phone.getByText('1 phone in range').waitFor();
  await peer.runScript(({ services }) => {
    services.incident.openIncident();
    services.broadcast.startBroadcast();
  });
  await phone.getByText('1 message').waitFor();
  await phone.runScript(({ services }) => services.alerts.dismissAlert());
  await captureState('receive-mesh');

  await phone.setDevice({ isBluetoothOn: false });
  await phone.getByText('Bluetooth is off').waitFor();
  await captureState('receive-bluetooth-off');

  await phone.setDevice({ permissions: { nearby: 'refused' } });
  await phone.getByRole('heading', { name: 'Mesh unavailable' }).waitFor();
});
