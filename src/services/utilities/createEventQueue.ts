import { createEmitter, type Emitter } from '../../core/createEmitter';
import type { Logger } from '../../ports/Logger';

/**
 * An emitter for events that are already committed. An event that a listener emits is queued until every
 * listener has received the current one. The error of a listener is logged as `operation` and affects no
 * other.
 */
export function createEventQueue<Event>(logger: Logger, operation: string): Emitter<Event> {
  const emitter = createEmitter<Event>();
  const pendingEvents: Event[] = [];

  return {
    emit: (event) => {
      pendingEvents.push(event);
      if (pendingEvents.length > 1) return;
      // The iterator also visits the events that listeners append.
      for (const pendingEvent of pendingEvents) emitter.emit(pendingEvent);
      pendingEvents.length = 0;
    },
    subscribe: (listener) =>
      emitter.subscribe((event) => {
        try {
          listener(event);
        } catch (error) {
          logger.logError(operation, error);
        }
      }),
  };
}
