import { NearbyMeshModule } from '../../modules/nearby-mesh';
import { createMeshTransport } from './createMeshTransport';

jest.mock('expo', () => ({ requireNativeModule: () => new globalThis.expo.NativeModule() }));

const peerId = '00112233aabbccdd';
const bytes = new Uint8Array([1, 2, 3]);
const EVENT_CASES = [
  ['onMeshStatusChanged', 'statusChanged', { status: 'bluetooth-off' }],
  ['onMeshPeerFound', 'peerFound', { peerId, frameFormat: 'json' }],
  ['onMeshPeerLost', 'peerLost', { peerId }],
  ['onMeshPayloadReceived', 'payloadReceived', { peerId, bytes }],
];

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
