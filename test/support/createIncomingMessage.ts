import type { IncomingMessage } from '../../src/core/message/message';

export function createIncomingMessage(fields: Partial<IncomingMessage> = {}): IncomingMessage {
  return {
    id: 'message-1',
    text: 'Injured',
    channel: 'mesh',
    senderTag: 'Trail2',
    hops: 0,
    sequence: 0,
    ts: 1718000000,
    sentAt: null,
    location: null,
    ...fields,
  };
}
