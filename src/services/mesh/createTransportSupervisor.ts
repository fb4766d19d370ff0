import { getBackoffMs, MAX_RADIO_BACKOFF_MS } from '../../core/bluetooth/connectionRules';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { Logger } from '../../ports/Logger';
import type { MeshTransport, MeshTransportStatus } from '../../ports/MeshTransport';

export type TransportStatus = MeshTransportStatus | 'starting';

/** Starts and stops one transport, and restarts it with backoff after a failure. */
export interface TransportSupervisor {
  /** Also makes a started transport check its preconditions again. */
  startTransport: () => void;
  stopTransport: () => void;
  getStatus: () => TransportStatus;
}

interface Dependencies {
  clock: Clock;
  logger: Logger;
  transport: MeshTransport;
  onStatusChanged: () => void;
}

export function createTransportSupervisor(dependencies: Dependencies): TransportSupervisor {
  const { clock, logger, transport, onStatusChanged } = dependencies;
  let status: TransportStatus = 'stopped';
  let failureCount = 0;
  let cancelRetry: CancelTimer | undefined;

  function setStatus(newStatus: TransportStatus): void {
    status = newStatus;
    cancelRetry?.();
    if (status === 'running' || status === 'stopped') failureCount = 0;
    if (status === 'failed') {
      failureCount += 1;
      cancelRetry = clock.startTimeout(startTransport, getBackoffMs(failureCount, MAX_RADIO_BACKOFF_MS));
    }
    onStatusChanged();
  }

  function startTransport(): void {
    if (status === 'stopped') setStatus('starting');
    transport.startMesh().catch((error: unknown) => {
      logger.logError('startMesh', error);
      if (status !== 'stopped') setStatus('failed');
    });
  }

  function stopTransport(): void {
    if (status === 'stopped') return;
    setStatus('stopped');
    transport.stopMesh().catch((error: unknown) => logger.logError('stopMesh', error));
  }

  transport.subscribe((event) => {
    if (event.type !== 'statusChanged' || status === 'stopped') return;
    if (event.status !== 'stopped') setStatus(event.status);
    // During a start, `stopped` is the delayed event of the previous stop.
    else if (status !== 'starting') setStatus('failed');
  });

  return { startTransport, stopTransport, getStatus: () => status };
}
