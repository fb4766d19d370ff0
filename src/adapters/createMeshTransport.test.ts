import { NearbyMeshModule } from '../../modules/nearby-mesh';
import { createMeshTransport } from './createMeshTransport';

jest.mock('expo', () => ({
  requireNativeModule: () =>
    Object.assign(new globalThis.expo.NativeModule(), {
      startMesh: jest.fn(),
      stopMesh: jest.fn(),
      sendFrame: jest.fn(),
    }),
}));

const peerId = '00112233aabbccdd';
const bytes = new Uint8Array([1, 2, 3]);
const notification = { title: 'Relay on', body: 'Listening for nearby phones', channelName: 'Relay' };
const EVENT_CASES = [
  ['onMeshStatusChanged', 'statusChanged', { status: 'bluetooth-off' }],
  ['onMeshPeerFound', 'peerFound', { peerId, frameFormat: 'json' }],
  ['onMeshPeerLost', 'peerLost', { peerId }],
  ['onMeshPayloadReceived', 'payloadReceived', { peerId, bytes }],
];

afterEach(() => jest.resetAllMocks());

it.each(EVENT_CASES)('maps %s to %s', (nativeName, type, body) => {
  const listener = jest.fn();
  createMeshTransport().subscribe(listener);

  NearbyMeshModule.emit(nativeName, body);

  expect(listener.mock.calls).toEqual([[{ type, ...body }]]);
});

it('delivers no event after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createMeshTransport().subscribe(listener);

  unsubscribe();
  EVENT_CASES.forEach(([nativeName, , body]) => NearbyMeshModule.emit(nativeName, body));

  expect(listener).not.toHaveBeenCalled();
});

it('starts the mesh with the service notification', async () => {
  await createMeshTransport().startMesh(notification);

  expect(NearbyMeshModule.startMesh).toHaveBeenCalledWith(notification);
});

it('rejects when the native start fails', async () => {
  NearbyMeshModule.startMesh.mockRejectedValue(new Error('context lost'));

  await expect(createMeshTransport().startMesh(notification)).rejects.toThrow('context lost');
});

it('stops the mesh', async () => {
  await createMeshTransport().stopMesh();

  expect(NearbyMeshModule.stopMesh).toHaveBeenCalledTimes(1);
});

it('sends a frame to one peer', async () => {
  await createMeshTransport().sendFrame(peerId, bytes);

  expect(NearbyMeshModule.sendFrame).toHaveBeenCalledWith(peerId, bytes);
});
