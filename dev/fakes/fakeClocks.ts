import type { BootClock } from '../../src/ports/BootClock';
import type { Clock } from '../../src/ports/Clock';
import type { FakeDevice } from './fakeDevice';

/** In every function here, `trueClock` has the correct Unix time, which no user sets. */
type TrueClock = Pick<Clock, 'getUnixMs'>;

export function createFakeBootClock(device: FakeDevice, trueClock: TrueClock): BootClock {
  return {
    getBootMs: () => trueClock.getUnixMs() - device.getState().bootedAtUnixMs,
    getBootId: () => device.getState().bootId,
  };
}

/** Returns `trueClock` as the device reads it, with the device's `wallClockOffsetMs`. */
export function createFakeDeviceClock(device: FakeDevice, trueClock: Clock): Clock {
  return { ...trueClock, getUnixMs: () => trueClock.getUnixMs() + device.getState().wallClockOffsetMs };
}

/** Resets the boot clock. The caller restarts the app. */
export function rebootFakeDevice(device: FakeDevice, trueClock: TrueClock): void {
  device.setState(({ bootId }) => ({
    bootedAtUnixMs: trueClock.getUnixMs(),
    bootId: bootId === null ? null : String(Number(bootId) + 1),
  }));
}
