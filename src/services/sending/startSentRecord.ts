import type { Channel } from '../../core/message/message';
import { updateSentMessageStatus, writeSentMessage } from '../../storage/sentMessageRepository';
import type { BaseServices } from '../createBaseServices';
import { createRandomId } from '../createRandomId';

export interface SentRecord {
  id: string;
  /** Only the first call has an effect. */
  finishRecord: (status: 'sent' | 'stopped') => void;
}

/** Writes the `SentMessage` row of a QR or acoustic message. Sending continues if a write fails. */
export function startSentRecord(base: BaseServices, channel: Channel, text: string): SentRecord {
  const { database, errorReporter, ports } = base;
  const id = createRandomId(ports.randomSource);
  let isOpen = errorReporter.tryWrite('writeSentMessage', () =>
    writeSentMessage(database, { id, text, channel, sentAt: ports.clock.getTimeMs(), status: 'sending' }),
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
