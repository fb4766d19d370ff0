import type { Emitter } from '../../src/core/createEmitter';
import type { LaunchOptions } from './launchOptions';
import { openChannel } from './openChannel';
import type { PhoneId } from './phoneIds';

export type PhoneCommand =
  | { type: 'restart'; launchOptions?: LaunchOptions }
  | { type: 'reinstall' }
  | { type: 'goBack' }
  | { type: 'openRoute'; route: string }
  /** Sent by a launching window, because two windows of one phone would overwrite each other's database. */
  | { type: 'close' }
  | { type: 'injectFrame'; bytes: Uint8Array };

export function openCommandChannel(phoneId: PhoneId): Emitter<PhoneCommand> {
  return openChannel(`${phoneId}/commands`);
}
