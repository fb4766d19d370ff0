export function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

export function flushPromises() {
  return advanceSeconds(0);
}
