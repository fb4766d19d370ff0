import type { CancelTimer, Clock } from '../../ports/Clock';

/** Twice the number of new ids that a link may deliver in a minute, which leaves room for revisions. */
const MAX_TASKS_PER_KEY = 200;

export interface RoundRobinQueue {
  /** Runs `task` at once if the queue is idle. Discards it if `key` already has too many waiting. */
  enqueueTask: (key: string, task: () => void) => void;
  clearTasks: () => void;
}

/** Runs one task per turn of the event loop, round-robin between keys, so that no backlog blocks the screen. */
export function createRoundRobinQueue(clock: Clock): RoundRobinQueue {
  const tasksByKey = new Map<string, (() => void)[]>();
  let cancelNextTurn: CancelTimer | undefined;

  function runNextTask(): void {
    cancelNextTurn = undefined;
    const [entry] = tasksByKey;
    if (!entry) return;
    const [key, [task, ...remainingTasks]] = entry;
    // Inserting the key again moves it to the end of the rotation.
    tasksByKey.delete(key);
    if (remainingTasks.length > 0) tasksByKey.set(key, remainingTasks);
    cancelNextTurn = clock.startTimeout(runNextTask, 0);
    task?.();
  }

  return {
    enqueueTask: (key, task) => {
      const tasks = tasksByKey.get(key) ?? [];
      if (tasks.length >= MAX_TASKS_PER_KEY) return;
      tasks.push(task);
      tasksByKey.set(key, tasks);
      if (!cancelNextTurn) runNextTask();
    },
    clearTasks: () => tasksByKey.clear(),
  };
}
