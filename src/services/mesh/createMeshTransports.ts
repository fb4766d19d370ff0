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
  /** Does nothing while a phone is linked, because it would count this phone under both ids. */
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
  const composite = createCompositeTransport({ bluetooth, platform });

  function renewPeerId(): void {
    if (composite.getPeers().length > 0 || bluetooth.getLinkCount() > 0) return;
    identity.peerId = createPeerId();
    bluetooth.restartAdvertising();
  }

  return { bluetooth, platform, composite, renewPeerId };
}
