import type { TransportStatus } from './createTransportSupervisor';

/** A reason for which a transport does not run. */
export type MeshProblem = Exclude<TransportStatus, 'running' | 'starting' | 'stopped'>;

export type MeshStatus = MeshProblem | 'off' | 'searching' | 'connected';

export interface MeshState {
  status: MeshStatus;
  /** A phone that both transports link counts once. */
  peerCount: number;
  /** The messages of other people that this phone relays. */
  relayedMessageCount: number;
  bluetoothStatus: TransportStatus;
  bluetoothPeerCount: number;
  platformStatus: TransportStatus;
  platformPeerCount: number;
}

function isMeshProblem(status: TransportStatus): status is MeshProblem {
  return status !== 'running' && status !== 'starting' && status !== 'stopped';
}

/** Whether the user can end the problem. Nothing makes unsupported hardware work. */
export function isFixableProblem(status: TransportStatus): status is Exclude<MeshProblem, 'unsupported'> {
  return isMeshProblem(status) && status !== 'unsupported';
}

export function isMeshRunning(status: MeshStatus): status is 'searching' | 'connected' {
  return status === 'searching' || status === 'connected';
}

/** An idle phone listens on Bluetooth only, so a running platform transport hides no problem that can be fixed. */
export function getEnabledStatus(state: Omit<MeshState, 'status'>): MeshStatus {
  const { bluetoothStatus, peerCount, platformStatus } = state;
  if (peerCount > 0) return 'connected';
  if (bluetoothStatus === 'unsupported' && platformStatus === 'running') return 'searching';
  return isMeshProblem(bluetoothStatus) ? bluetoothStatus : 'searching';
}
