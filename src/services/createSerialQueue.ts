import type { Logger } from '../ports/Logger';

/** Runs `task` once the tasks before it have settled. A failure is logged as `operation`. */
export type EnqueueTask = (operation: string, task: () => Promise<void>) => void;

/** Keeps the calls to one device in order, so that a slow start cannot overtake its stop. */
export function createSerialQueue(logger: Logger): EnqueueTask {
  let lastTask = Promise.resolve();
  return (operation, task) => {
    lastTask = lastTask.then(task).catch((error: unknown) => logger.logError(operation, error));
  };
}
