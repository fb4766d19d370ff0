import { bytesToHex } from '@noble/hashes/utils.js';
import { PEER_ID_BYTE_COUNT } from '../../core/bluetooth/linkFrame';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import { type BluetoothTransport, createBluetoothTransport } from '../bluetooth/createBluetoothTransport';
import type { SteadyClock } from '../time/createSteadyClock';
import { type CompositeTransport, createCompositeTransport } from './createCompositeTransport';
import { createPlatformTransport } from './createPlatformTransport';

export interface MeshTransports {
  bluetooth: BluetoothTransport;
  platform: Ports['meshTransport'];
  composite: CompositeTransport;
  /** Call only without peers: a linked peer would keep the previous id. */
  renewPeerId: () => void;
}

interface Dependencies extends Pick<
  Ports,
  'appLifecycle' | 'bluetoothRadio' | 'clock' | 'meshTransport' | 'platform' | 'randomSource'
> {
  steadyClock: SteadyClock;
  t: Translate;
  isPeerIdle: (peerId: string) => boolean;
}

/** Both transports announce one random peer id. Neither is started. */
export function createMeshTransports(dependencies: Dependencies): MeshTransports {
  const createPeerId = (): string => bytesToHex(dependencies.randomSource.getRandomBytes(PEER_ID_BYTE_COUNT));
  const identity = { peerId: createPeerId(), platform: dependencies.platform };
  const bluetooth = createBluetoothTransport({
    ...dependencies,
    identity,
    radio: dependencies.bluetoothRadio,
  });
  const platform = createPlatformTransport({ ...dependencies, identity });

  function renewPeerId(): void {
    identity.peerId = createPeerId();
    bluetooth.restartAdvertising();
  }

  return { bluetooth, platform, composite: createCompositeTransport({ bluetooth, platform }), renewPeerId };
}
