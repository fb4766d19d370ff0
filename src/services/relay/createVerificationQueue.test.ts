import { createSystemClock } from '../../adapters/createSystemClock';
import { PRIORITY } from '../../core/mesh/storageRules';
import { createVerificationQueue } from './createVerificationQueue';

function createQueue() {
  const queue = createVerificationQueue(createSystemClock(), () => true);
  const completedPeerIds: string[] = [];
  function enqueueTasks(peerIds: string[], priority = PRIORITY.distress) {
    for (const peerId of peerIds) queue.enqueueTask(priority, peerId, () => completedPeerIds.push(peerId));
  }
  return { completedPeerIds, enqueueTasks };
}

it('runs only the first task of a backlog in the current turn', () => {
  const { completedPeerIds, enqueueTasks } = createQueue();

  enqueueTasks(['A', 'A', 'A']);

  expect(completedPeerIds).toEqual(['A']);
});

it('alternates between peers', () => {
  const { completedPeerIds, enqueueTasks } = createQueue();

  enqueueTasks(['A', 'A', 'A', 'A', 'B']);
  jest.runAllTimers();

  expect(completedPeerIds).toEqual(['A', 'A', 'B', 'A', 'A']);
});

it('runs a task of higher priority before the waiting ones', () => {
  const { completedPeerIds, enqueueTasks } = createQueue();

  enqueueTasks(['A', 'A', 'B']);
  enqueueTasks(['C'], PRIORITY.own);
  jest.runAllTimers();

  expect(completedPeerIds).toEqual(['A', 'C', 'A', 'B']);
});

it('keeps at most 600 waiting tasks per peer', () => {
  const { completedPeerIds, enqueueTasks } = createQueue();

  enqueueTasks(Array(700).fill('A'));
  jest.runAllTimers();

  expect(completedPeerIds).toHaveLength(601);
});
