import type { Emitter } from '../../core/createEmitter';
import { getReplyStatus, type Reply, type ReplyKind } from '../../core/incident/reply';
import { MAX_TTL, type Packet } from '../../core/mesh/packet';
import { sanitizeSenderTag } from '../../core/message/text';
import { convertToUnixSeconds } from '../../core/time';
import type { Clock } from '../../ports/Clock';
import type { RandomSource } from '../../ports/RandomSource';
import { enableMesh } from '../broadcast/enableMesh';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import { getOpenRevision, type IncidentService } from '../incident/IncidentService';
import type { MeshRelay } from '../relay/MeshRelay';
import type { SettingsService } from '../settings/createSettingsService';
import type { SteadyClock } from '../time/createSteadyClock';
import { createRandomId } from '../utilities/createRandomId';
import type { ReplyLog } from './createReplyLog';

/**
 * A receiver shows its own translation of `text`. A version 1 phone shows every reply as the kind `coming`
 * and drops `v: 2`, so the kind `reported` has that version.
 */
const REPLY_FIELDS: Record<ReplyKind, Pick<Packet, 'v' | 'text' | 'replyKind'>> = {
  coming: { v: 1, text: "I'm coming" },
  reported: { v: 2, text: 'I told emergency services', replyKind: 'reported' },
};

export interface ReplyEvent {
  reply: Reply;
  /** `replyTo` is an incident of this user, open or closed. */
  isToOwnMessage: boolean;
  /** `replyTo` is the user's open incident. */
  isToOpenIncident: boolean;
}

export interface ReplyService extends Pick<ReplyLog, 'store' | 'loadReplies' | 'resetState'> {
  /** Does nothing if the user's earlier reply of that kind is waiting or delivered. */
  sendReply: (messageId: string, kind: ReplyKind) => void;
  /** Reports each reply from another phone, once. */
  subscribeToReplies: Emitter<ReplyEvent>['subscribe'];
}

interface Dependencies {
  clock: Clock;
  errorReporter: ErrorReporter;
  incident: IncidentService;
  randomSource: RandomSource;
  relay: MeshRelay;
  replyLog: ReplyLog;
  settings: SettingsService;
  steadyClock: SteadyClock;
}

export function createReplyService(dependencies: Dependencies): ReplyService {
  const { clock, errorReporter, incident, randomSource, relay, replyLog, settings, steadyClock } =
    dependencies;

  function sendReply(replyTo: string, kind: ReplyKind): void {
    const createdAtSteadyMs = steadyClock.getSteadyMs();
    const isSent = replyLog
      .loadReplies(replyTo)
      .some(
        (reply) =>
          reply.isOwn && reply.kind === kind && getReplyStatus(reply, createdAtSteadyMs) !== 'expired',
      );
    if (isSent) return;

    const id = createRandomId(randomSource);
    const senderTag = sanitizeSenderTag(settings.store.getState().senderTag);
    const ts = convertToUnixSeconds(clock.getUnixMs());
    const packet = {
      ...REPLY_FIELDS[kind],
      id,
      origin: relay.origin,
      tag: senderTag,
      ttl: MAX_TTL,
      hops: 0,
      ts,
      replyTo,
    };
    const change = replyLog.prepareChange({
      id,
      replyTo,
      kind,
      senderTag,
      createdAtSteadyMs,
      isAgeLowerBound: false,
      isOwn: true,
      isDelivered: false,
    });
    enableMesh(settings);
    relay.savePacket({ packet, createdAtSteadyMs, isOwn: true, isOffered: true }, change);
  }

  relay.subscribeToAcknowledgements(({ id }) => {
    const replyTo = relay.getPacket(id)?.packet.replyTo;
    if (replyTo === undefined) return;
    const reply = replyLog.loadReplies(replyTo).find((candidate) => candidate.id === id);
    if (!reply?.isOwn || reply.isDelivered) return;
    const change = replyLog.prepareChange({ ...reply, isDelivered: true });
    change.publish(errorReporter.tryWrite('markReplyDelivered', change.writeRows));
  });

  return {
    store: replyLog.store,
    loadReplies: replyLog.loadReplies,
    sendReply,
    subscribeToReplies: (listener) =>
      replyLog.subscribeToArrivals((reply) =>
        listener({
          reply,
          isToOwnMessage: incident.getOwnIds().includes(reply.replyTo),
          isToOpenIncident: getOpenRevision(incident.store.getState())?.id === reply.replyTo,
        }),
      ),
    resetState: replyLog.resetState,
  };
}
