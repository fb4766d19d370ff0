import { createSystemClock } from '../../adapters/createSystemClock';
import { createRoundRobinQueue } from './createRoundRobinQueue';

function enqueueTasks(keys: string[]) {
  const queue = createRoundRobinQueue(createSystemClock());
  const completedKeys: string[] = [];
  for (const key of keys) queue.enqueueTask(key, () => completedKeys.push(key));
  return completedKeys;
}

it('runs only the first task of a backlog in the current turn', () => {
  expect(enqueueTasks(['A', 'A', 'A'])).toEqual(['A']);
});

it('alternates between keys', () => {
  const completedKeys = enqueueTasks(['A', 'A', 'A', 'A', 'B']);

  jest.runAllTimers();

  expect(completedKeys).toEqual(['A', 'A', 'B', 'A', 'A']);
});

it('holds at most 200 waiting tasks per key', () => {
  const completedKeys = enqueueTasks(Array(300).fill('A'));

  jest.runAllTimers();

  expect(completedKeys).toHaveLength(201);
});
