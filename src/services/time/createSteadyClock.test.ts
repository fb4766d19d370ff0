import { createTestHardware } from '../../../test/support/createTestHardware';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time';
import { createServices } from '../createServices';

function startStopwatch({ wallClockOffsetMs = 0, ...options } = {}) {
  const hardware = createTestHardware(options);
  hardware.device.setState({ wallClockOffsetMs });
  let { steadyClock } = createServices(hardware.createPorts());
  const startedAtSteadyMs = steadyClock.getSteadyMs();
  steadyClock.writeCheckpoint();
  return {
    hardware,
    setWallClockOffset: (offsetMs) => hardware.device.setState({ wallClockOffsetMs: offsetMs }),
    sleep: (durationMs) => jest.setSystemTime(Date.now() + durationMs),
    relaunchClock: () => ({ steadyClock } = createServices(hardware.createPorts())),
    getAgeMs: () => steadyClock.getSteadyMs() - startedAtSteadyMs,
    hasGap: () => steadyClock.hasGapSince(startedAtSteadyMs),
    hasGapSinceNow: () => steadyClock.hasGapSince(steadyClock.getSteadyMs()),
  };
}

describe('within one boot', () => {
  it.each([400 * DAY_MS, -400 * DAY_MS, -2 * HOUR_MS])(
    'ignores the correction of a wall clock error of %i ms in the background',
    (wallClockOffsetMs) => {
      const stopwatch = startStopwatch({ wallClockOffsetMs });
      stopwatch.hardware.device.setState({ appStatus: 'background' });

      stopwatch.setWallClockOffset(0);
      stopwatch.sleep(HOUR_MS);

      expect(stopwatch.getAgeMs()).toBe(HOUR_MS);
    },
  );

  it('ignores a correction between two launches', () => {
    const stopwatch = startStopwatch({ wallClockOffsetMs: -400 * DAY_MS });
    stopwatch.setWallClockOffset(0);
    stopwatch.sleep(HOUR_MS);

    stopwatch.relaunchClock();

    expect(stopwatch.getAgeMs()).toBe(HOUR_MS);
  });

  it.each(['1', null])('counts 31 days between two launches with bootId %j', (bootId) => {
    const stopwatch = startStopwatch({ bootId });
    stopwatch.sleep(31 * DAY_MS);

    stopwatch.relaunchClock();

    expect([stopwatch.getAgeMs(), stopwatch.hasGap()]).toEqual([31 * DAY_MS, false]);
  });
});

describe('across a reboot', () => {
  it.each(['1', null])('counts 31 days of power-off with bootId %j', (bootId) => {
    const stopwatch = startStopwatch({ bootId });
    stopwatch.sleep(31 * DAY_MS);
    stopwatch.hardware.rebootDevice();

    stopwatch.relaunchClock();

    expect([stopwatch.getAgeMs(), stopwatch.hasGap()]).toEqual([31 * DAY_MS, false]);
  });

  it('ignores a correction that preceded a change of the app status', () => {
    const stopwatch = startStopwatch({ wallClockOffsetMs: -400 * DAY_MS });
    stopwatch.setWallClockOffset(0);
    stopwatch.hardware.device.setState({ appStatus: 'background' });
    stopwatch.sleep(HOUR_MS);
    stopwatch.hardware.rebootDevice();

    stopwatch.relaunchClock();

    expect(stopwatch.getAgeMs()).toBe(HOUR_MS);
  });

  describe('that resets the wall clock', () => {
    function rebootWithResetClock() {
      const stopwatch = startStopwatch();
      stopwatch.sleep(7 * HOUR_MS);
      stopwatch.hardware.rebootDevice();
      stopwatch.setWallClockOffset(-400 * DAY_MS);
      stopwatch.sleep(5 * MINUTE_MS);
      stopwatch.relaunchClock();
      return stopwatch;
    }

    it('reports the time since boot as a lower bound', () => {
      const stopwatch = rebootWithResetClock();

      expect([stopwatch.getAgeMs(), stopwatch.hasGap()]).toEqual([5 * MINUTE_MS, true]);
    });

    it('reports later times as exact', () => {
      expect(rebootWithResetClock().hasGapSinceNow()).toBe(false);
    });
  });
});
