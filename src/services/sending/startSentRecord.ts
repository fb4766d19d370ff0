import type { Channel } from '../../core/message/message';
import { HOUR_MS } from '../../core/time';
import {
  readLatestSentMessage,
  updateSentMessageStatus,
  writeSentMessage,
} from '../../storage/sentMessageRepository';
import type { BaseServices } from '../createBaseServices';
import { createRandomId } from '../createRandomId';

const REPEAT_WINDOW_MS = HOUR_MS;

export interface SentRecord {
  id: string;
  /** Only the first call has an effect. */
  finishRecord: (status: 'sent' | 'stopped') => void;
}

/** A repeat keeps its id, so that a phone that scans it twice does not list two people in distress. */
function findRepeatedId(
  { database, ports }: BaseServices,
  channel: Channel,
  text: string,
): string | undefined {
  const latest = readLatestSentMessage(database);
  if (latest?.channel !== channel || latest.text !== text) return undefined;
  return Math.abs(ports.clock.getUnixMs() - latest.sentAt) < REPEAT_WINDOW_MS ? latest.id : undefined;
}

/** Writes the `SentMessage` row of a QR or acoustic message. Sending continues if a write fails. */
export function startSentRecord(base: BaseServices, channel: Channel, text: string): SentRecord {
  const { database, errorReporter, ports } = base;
  const id = findRepeatedId(base, channel, text) ?? createRandomId(ports.randomSource);
  let isOpen = errorReporter.tryWrite('writeSentMessage', () =>
    writeSentMessage(database, { id, text, channel, sentAt: ports.clock.getUnixMs(), status: 'sending' }),
  );

  return {
    id,
    finishRecord: (status) => {
      if (!isOpen) return;
      isOpen = false;
      errorReporter.tryWrite('updateSentMessageStatus', () => updateSentMessageStatus(database, id, status));
    },
  };
}
