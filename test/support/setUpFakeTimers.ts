// Installing the fake timers again discards the timers of the previous test.
beforeEach(() => {
  // React's asynchronous `act` waits for these, and never settles if they are faked.
  jest.useFakeTimers({
    now: new Date('2027-01-10T18:46:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterAll(() => {
  jest.useRealTimers();
});
