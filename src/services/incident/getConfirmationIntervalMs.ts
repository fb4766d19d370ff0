import { MAX_REVISION_INTERVAL_MS, MIN_CONFIRMATION_INTERVAL_MS } from '../../core/incident/revisionRule';
import type { IncidentRecord } from '../../storage/incidentRepository';
import type { InboxService } from '../inbox/InboxService';
import type { ReplyLog } from '../replies/createReplyLog';
import type { SteadyClock } from '../time/createSteadyClock';

export interface ConfirmationDependencies {
  inbox: Pick<InboxService, 'store'>;
  replyLog: Pick<ReplyLog, 'loadReplies'>;
  steadyClock: SteadyClock;
}

function countOtherSenders({ inbox, steadyClock }: ConfirmationDependencies): number {
  const minSentAtSteadyMs = steadyClock.getSteadyMs() - MAX_REVISION_INTERVAL_MS;
  return inbox.store
    .getState()
    .entries.filter(
      ({ kind, sentAtSteadyMs }) => kind === 'distress' && (sentAtSteadyMs ?? 0) > minSentAtSteadyMs,
    ).length;
}

/**
 * Returns how often a revision confirms a location that has not changed. Every revision floods the mesh,
 * so the interval is short only while no phone has the incident, or while a helper navigates to it.
 * It grows with the number of senders, so that their confirmations together keep the rate of one.
 */
export function getConfirmationIntervalMs(
  dependencies: ConfirmationDependencies,
  { isDelivered, revision }: IncidentRecord,
): number {
  const isHelperComing = dependencies.replyLog.loadReplies(revision.id).some(({ kind }) => kind === 'coming');
  if (isDelivered && !isHelperComing) return MAX_REVISION_INTERVAL_MS;
  return MIN_CONFIRMATION_INTERVAL_MS * (1 + countOtherSenders(dependencies));
}
