import type { IncidentRevision } from '../../core/incident/revision';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import {
  type SentMessageStatus,
  stopInterruptedSentMessages,
  writeSentMessage,
} from '../../storage/sentMessageRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { LeaseChannel, LeaseRequest, TransmissionLease } from './IncidentService';

/** The running transmissions of the current revision. It keeps their `SentMessage` row up to date. */
export interface LeaseRegistry {
  addLease: (request: LeaseRequest, revision: IncidentRevision) => TransmissionLease;
  getChannels: () => LeaseChannel[];
  /** Calls each holder's `onEnd`, and not `onRelease`. */
  endLeases: () => void;
  /** As `endLeases`, without a database write. */
  resetState: () => void;
}

export interface LeaseRegistryDependencies {
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
}

interface Listeners {
  onDelivery: () => void;
  onRelease: () => void;
}

interface Lease extends LeaseRequest {
  revision: IncidentRevision;
  sentAtUnixMs: number;
  isDelivered: boolean;
}

export function createLeaseRegistry(
  { clock, database, errorReporter }: LeaseRegistryDependencies,
  { onDelivery, onRelease }: Listeners,
): LeaseRegistry {
  const leases = new Set<Lease>();

  function writeStatus({ channel, revision, sentAtUnixMs }: Lease, status: SentMessageStatus): void {
    if (channel === 'beacon') return;
    const message = { id: revision.id, text: revision.text, channel, sentAt: sentAtUnixMs, status };
    errorReporter.tryWrite('writeSentMessage', () => writeSentMessage(database, message));
  }

  function writeFinalStatus(lease: Lease): void {
    if (!lease.isDelivered) writeStatus(lease, 'stopped');
  }

  function addLease(request: LeaseRequest, revision: IncidentRevision): TransmissionLease {
    const lease = { ...request, revision, sentAtUnixMs: clock.getUnixMs(), isDelivered: false };
    leases.add(lease);
    writeStatus(lease, 'sending');
    return {
      markDelivered: () => {
        if (!leases.has(lease) || lease.isDelivered) return;
        lease.isDelivered = true;
        writeStatus(lease, 'sent');
        onDelivery();
      },
      release: () => {
        if (!leases.delete(lease)) return;
        writeFinalStatus(lease);
        onRelease();
      },
    };
  }

  function resetState(): void {
    const endedLeases = [...leases];
    leases.clear();
    for (const { onEnd } of endedLeases) {
      // A holder that throws must not keep the others transmitting.
      try {
        onEnd();
      } catch (error) {
        errorReporter.logError('endLease', error);
      }
    }
  }

  errorReporter.tryWrite('stopInterruptedSentMessages', () => stopInterruptedSentMessages(database));

  return {
    addLease,
    getChannels: () => [...leases].map(({ channel }) => channel),
    endLeases: () => {
      leases.forEach(writeFinalStatus);
      resetState();
    },
    resetState,
  };
}
