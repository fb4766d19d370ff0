import { createEmitter, type Emitter } from '../../src/core/createEmitter';

/** A typed BroadcastChannel. A message reaches every other channel object of the same `name`. */
export function openChannel<Message>(name: string): Emitter<Message> {
  const channel = new BroadcastChannel(name);
  const messages = createEmitter<Message>();
  channel.onmessage = ({ data }: MessageEvent<Message>) => messages.emit(data);
  return { emit: (message) => channel.postMessage(message), subscribe: messages.subscribe };
}
