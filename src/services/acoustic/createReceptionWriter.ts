import { parseAcousticText } from '../../core/acoustic/acousticText';
import type { MatchEvent } from '../../core/acoustic/createTextMatcher';
import {
  convertAnonymousText,
  convertStatus,
  findAnonymousEntryId,
  isDistinctive,
  isSameMessage,
} from '../../core/acoustic/receivedMessages';
import type { InboxDecision } from '../../core/message/inboxRule';
import type { InboxService } from '../inbox/InboxService';
import type { IncidentService } from '../incident/IncidentService';
import type { SteadyClock } from '../time/createSteadyClock';

export interface ReceptionWriterDependencies {
  inbox: Pick<InboxService, 'store' | 'receiveMessage'>;
  incident: Pick<IncidentService, 'store'>;
  steadyClock: Pick<SteadyClock, 'getSteadyMs'>;
}

/** Writes one decoded transmission to the inbox. */
export type ReceptionWriter = (event: MatchEvent) => InboxDecision;

export function createReceptionWriter({
  inbox,
  incident,
  steadyClock,
}: ReceptionWriterDependencies): ReceptionWriter {
  /** A phone that sends no status frame may be forwarding the user's own message. */
  function isOwnText(frameText: string): boolean {
    const { revision } = incident.store.getState();
    const received = parseAcousticText(frameText);
    return revision !== null && isDistinctive(received) && isSameMessage(received, revision);
  }

  return (event) => {
    const { entries } = inbox.store.getState();
    const nowSteadyMs = steadyClock.getSteadyMs();
    if (event.type === 'status') {
      const replacedId = findAnonymousEntryId(event.status, event.text, entries, nowSteadyMs);
      return inbox.receiveMessage(convertStatus(event.status, event.text, nowSteadyMs), { replacedId });
    }
    if (isOwnText(event.text)) return { outcome: 'own-message' };
    return inbox.receiveMessage(convertAnonymousText(event.text, entries, nowSteadyMs));
  };
}
