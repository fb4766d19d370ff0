import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createSystemClock } from '../../adapters/createSystemClock';
import { encodeLinkFrame } from '../../core/bluetooth/linkFrame';
import { createEmitter } from '../../core/createEmitter';
import { createMeshTransports } from './createMeshTransports';

const PEER_ID = '00000000000000aa';
const HELLO = encodeLinkFrame({ type: 'hello', identity: { peerId: PEER_ID, platform: 'ios' } });

/** Starts both transports on radios whose events the test emits. */
function startTransports() {
  const clock = createSystemClock();
  const radioEvents = createEmitter();
  const platformEvents = createEmitter();
  const bluetoothRadio = {
    startRadio: async () => radioEvents.emit({ type: 'statusChanged', status: 'running' }),
    restartScan: jest.fn(),
    startAdvertising: jest.fn(),
    sendChunk: jest.fn().mockResolvedValue(),
    extendWakeLock: jest.fn(),
    subscribe: radioEvents.subscribe,
  };
  const meshTransport = { startMesh: jest.fn(), sendFrame: jest.fn(), subscribe: platformEvents.subscribe };
  const transports = createMeshTransports({
    appLifecycle: { getStatus: () => 'active', subscribe: jest.fn() },
    bluetoothRadio,
    clock,
    meshTransport,
    platform: 'android',
    randomSource: { getRandomBytes: (byteCount) => new Uint8Array(byteCount) },
    steadyClock: { getSteadyMs: clock.getUnixMs },
    t: (key) => key,
    isPeerIdle: () => true,
  });
  void transports.bluetooth.startMesh();
  void transports.platform.startMesh();
  return { ...transports, bluetoothRadio, meshTransport, platformEvents, radioEvents };
}

describe('two platform links to one peer', () => {
  function openLinks() {
    const transports = startTransports();
    for (const peerId of ['older', 'newer']) {
      transports.platformEvents.emit({ type: 'peerFound', peerId, frameFormat: 'json' });
      transports.platformEvents.emit({ type: 'payloadReceived', peerId, bytes: HELLO });
    }
    return transports;
  }

  it('send frames on the newer', async () => {
    const { composite, meshTransport } = openLinks();

    await composite.sendFrame(PEER_ID, Uint8Array.of(1));

    expect(meshTransport.sendFrame).toHaveBeenLastCalledWith('newer', Uint8Array.of(1));
  });

  it.each([
    [['older'], 1],
    [['older', 'newer'], 0],
  ])('leave, when %j have closed, %i peers', (linkIds, peerCount) => {
    const { composite, platformEvents } = openLinks();

    for (const peerId of linkIds) platformEvents.emit({ type: 'peerLost', peerId });

    expect(composite.getPeers()).toHaveLength(peerCount);
  });
});

it("keeps the peer id while a Bluetooth link waits for the peer's hello", async () => {
  const { bluetoothRadio, radioEvents, renewPeerId } = startTransports();
  radioEvents.emit({ type: 'linkOpened', linkId: 'link', deviceId: 'A', isCentral: true, maxChunkBytes: 20 });
  await advanceSeconds(1);

  renewPeerId();

  expect(bluetoothRadio.startAdvertising).toHaveBeenCalledTimes(1);
});
