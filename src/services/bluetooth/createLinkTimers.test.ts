import { createFakeProcess } from '../../../dev/fakes/createFakeProcess';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createSystemClock } from '../../adapters/createSystemClock';
import { createLinkTimers } from './createLinkTimers';

function createLockedPhone(platform) {
  const clock = createSystemClock();
  const appProcess = createFakeProcess(createFakeDevice({ platform, appStatus: 'background' }), clock);
  const steadyClock = { getSteadyMs: clock.getUnixMs };
  const timers = createLinkTimers({ clock: appProcess.clock, radio: appProcess, steadyClock });
  return { appProcess, timers, callback: jest.fn() };
}

it('holds the wake lock of a locked Android until a timeout fires', () => {
  const { timers, callback } = createLockedPhone('android');

  timers.startTimeout(callback, 8000);
  jest.advanceTimersByTime(8000);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('stops renewing the wake lock when the timeout is cancelled', () => {
  const { appProcess, timers, callback } = createLockedPhone('android');

  timers.startTimeout(callback, 8000)();
  jest.advanceTimersByTime(8000);

  expect(appProcess.getWakeLockTimeMs()).toBe(1500);
});

it('fires a timeout that fell due during a suspension 2 s after the process resumes', () => {
  const { appProcess, timers, callback } = createLockedPhone('ios');
  timers.startTimeout(callback, 10_000);
  jest.advanceTimersByTime(60_000);

  appProcess.resumeForEvent(0);
  const callCountAtResume = callback.mock.calls.length;
  jest.advanceTimersByTime(2000);

  expect([callCountAtResume, callback.mock.calls.length]).toEqual([0, 1]);
});

it('defers a deferrable timeout on a locked iPhone until an event', () => {
  const { appProcess, timers, callback } = createLockedPhone('ios');
  timers.startDeferrableTimeout(callback, 10_000);
  jest.advanceTimersByTime(60_000);
  const callCountBefore = callback.mock.calls.length;

  appProcess.resumeForEvent(0);

  expect([callCountBefore, callback.mock.calls.length]).toEqual([0, 1]);
});
