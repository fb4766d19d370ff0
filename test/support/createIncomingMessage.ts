import { type IncomingMessage, UNSIGNED_MESSAGE_DEFAULTS } from '../../src/core/message/message';
import { getMessageKind } from '../../src/core/message/templates';

export function createIncomingMessage(fields: Partial<IncomingMessage> = {}): IncomingMessage {
  return {
    ...UNSIGNED_MESSAGE_DEFAULTS,
    id: 'message-1',
    kind: getMessageKind(fields.text ?? ''),
    text: 'Injured',
    channel: 'mesh',
    senderTag: 'Trail2',
    ts: 1718000000,
    ...fields,
  };
}
