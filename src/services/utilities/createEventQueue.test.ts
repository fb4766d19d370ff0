import { createEventQueue } from './createEventQueue';

function createQueue() {
  const logError = jest.fn();
  return { logError, queue: createEventQueue<string>({ logError }, 'handleEvent') };
}

function throwError() {
  throw new Error('listener failed');
}

it('delivers an event that a listener emits after the current one', () => {
  const { queue } = createQueue();
  const events: string[] = [];
  queue.subscribe((event) => event === 'first' && queue.emit('second'));
  queue.subscribe((event) => events.push(event));

  queue.emit('first');

  expect(events).toEqual(['first', 'second']);
});

it('calls the listeners after one that throws', () => {
  const { queue } = createQueue();
  const listener = jest.fn();
  queue.subscribe(throwError);
  queue.subscribe(listener);

  queue.emit('first');

  expect(listener).toHaveBeenCalledWith('first');
});

it('logs the error of a listener', () => {
  const { queue, logError } = createQueue();
  queue.subscribe(throwError);

  queue.emit('first');

  expect(logError).toHaveBeenCalledWith('handleEvent', new Error('listener failed'));
});
