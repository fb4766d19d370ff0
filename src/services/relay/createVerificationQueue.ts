import { PRIORITY, type Priority } from '../../core/mesh/storageRules';
import type { CancelTimer, Clock } from '../../ports/Clock';

/** A phone of release 0.1 sends its whole store of 500 packets without waiting for acknowledgements. */
const MAX_TASKS_PER_PEER = 600;

type Task = () => void;

export interface VerificationQueue {
  /** Runs `task` at once if the queue is idle and ready. Discards it if the peer has too many of that priority waiting. */
  enqueueTask: (priority: Priority, peerId: string, task: Task) => void;
  clearTasks: () => void;
}

/**
 * Runs one task per turn of the event loop: by priority, and within a priority round-robin between peers.
 * While `isReady` returns false, the tasks wait and it is polled once per turn.
 */
export function createVerificationQueue(clock: Clock, isReady: () => boolean): VerificationQueue {
  const queuesByPriority = Object.values(PRIORITY).map(() => new Map<string, Task[]>());
  let cancelNextTurn: CancelTimer | undefined;

  function runNextTask(): void {
    cancelNextTurn = undefined;
    const tasksByPeerId = queuesByPriority.find(({ size }) => size > 0);
    const [entry] = tasksByPeerId ?? [];
    if (!tasksByPeerId || !entry) return;
    cancelNextTurn = clock.startTimeout(runNextTask, 0);
    if (!isReady()) return;
    const [peerId, tasks] = entry;
    const task = tasks.shift();
    // Inserting the peer again moves it to the end of the rotation.
    tasksByPeerId.delete(peerId);
    if (tasks.length > 0) tasksByPeerId.set(peerId, tasks);
    task?.();
  }

  return {
    enqueueTask: (priority, peerId, task) => {
      const tasks = queuesByPriority[priority]?.get(peerId) ?? [];
      if (tasks.length >= MAX_TASKS_PER_PEER) return;
      tasks.push(task);
      queuesByPriority[priority]?.set(peerId, tasks);
      if (!cancelNextTurn) runNextTask();
    },
    clearTasks: () => queuesByPriority.forEach((tasksByPeerId) => tasksByPeerId.clear()),
  };
}
