beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T18:46:00Z') });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});
