import { createLeaseStack } from './createLeaseStack';

function createStack() {
  const ownerNames = [];
  const suspendedNames = [];
  const stack = createLeaseStack((owner) => ownerNames.push(owner?.name ?? null));
  const acquireLease = (name, isBackground = false) =>
    stack.acquireLease({ name, isBackground, onTakeover: () => suspendedNames.push(name) });
  return { acquireLease, ownerNames, suspendedNames };
}

it('suspends the owner when a newer lease is acquired', () => {
  const { acquireLease, suspendedNames } = createStack();

  acquireLease('first');
  acquireLease('second');

  expect(suspendedNames).toEqual(['first']);
});

it('resumes a suspended lease when the owner releases', () => {
  const { acquireLease, ownerNames } = createStack();
  acquireLease('first');

  acquireLease('second')();

  expect(ownerNames).toEqual(['first', 'second', 'first']);
});

it('does not resume a lease that was released while suspended', () => {
  const { acquireLease, ownerNames } = createStack();
  const releaseFirst = acquireLease('first');
  const releaseSecond = acquireLease('second');

  releaseFirst();
  releaseSecond();

  expect(ownerNames).toEqual(['first', 'second', null]);
});

it('starts a background lease suspended while another lease exists', () => {
  const { acquireLease, ownerNames, suspendedNames } = createStack();
  acquireLease('pacer');

  acquireLease('beacon', true);

  expect([ownerNames, suspendedNames]).toEqual([['pacer'], ['beacon']]);
});
