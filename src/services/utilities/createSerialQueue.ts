import type { Logger } from '../../ports/Logger';

/** Runs `task` once the tasks before it have settled. A failure is logged as `operation`. */
export type EnqueueTask = (operation: string, task: () => Promise<void>) => void;

/** Serializes the calls to one device, so that a stop cannot run before a slow start has settled. */
export function createSerialQueue(logger: Logger): EnqueueTask {
  let lastTask = Promise.resolve();
  return (operation, task) => {
    lastTask = lastTask.then(task).catch((error: unknown) => logger.logError(operation, error));
  };
}
