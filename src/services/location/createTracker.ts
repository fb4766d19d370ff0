import { SECOND_MS } from '../../core/time';
import type { Translate } from '../../i18n/Translate';
import type { Clock } from '../../ports/Clock';
import type { LocationReading, LocationSource } from '../../ports/LocationSource';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { SteadyClock } from '../time/createSteadyClock';
import { createDutyCycle } from './createDutyCycle';
import type { FixSelector } from './createFixSelector';
import { createWatchController } from './createWatchController';

/** The receiver reports about once a second. */
const MAX_LIVE_AGE_MS = 10 * SECOND_MS;

export type TrackingMode = 'off' | 'continuous' | 'intermittent';

/** Runs the GPS receiver and passes its readings to `fixSelector`. Both setters retry a failed start. */
export interface Tracker {
  setMode: (mode: TrackingMode) => void;
  setBackgroundUpdatesEnabled: (isEnabled: boolean) => void;
  /** `located` expires without a call of `onChange`. */
  getStatus: () => 'failed' | 'stationary' | 'located' | 'searching';
}

interface Dependencies {
  clock: Clock;
  errorReporter: ErrorReporter;
  fixSelector: FixSelector;
  locationSource: LocationSource;
  steadyClock: SteadyClock;
  t: Translate;
  /** Called when the fix or the status may have changed. */
  onChange: () => void;
}

export function createTracker(dependencies: Dependencies): Tracker {
  const { clock, errorReporter, fixSelector, locationSource, steadyClock, t, onChange } = dependencies;
  let mode: TrackingMode = 'off';
  let hasFailed = false;
  let liveFixAtSteadyMs = -Infinity;

  const dutyCycle = createDutyCycle(clock, () => {
    updateReceiver();
    onChange();
  });

  const receiverWatch = createWatchController<LocationReading>({
    startWatch: locationSource.watchLocation,
    onValue: (reading) => {
      const fix = fixSelector.addLiveReading(reading) ? fixSelector.getFix() : null;
      if (!fix) return;
      liveFixAtSteadyMs = fix.measuredAtSteadyMs;
      dutyCycle.addLiveFix(fix);
      onChange();
    },
    onStart: () => {
      hasFailed = false;
      onChange();
    },
    onError: (error) => {
      errorReporter.logError('watchLocation', error);
      hasFailed = true;
      onChange();
    },
  });

  const backgroundWatch = createWatchController<LocationReading>({
    startWatch: (listener) =>
      locationSource.enableBackgroundUpdates(
        { title: t('location.notification.title'), body: t('location.notification.body') },
        listener,
      ),
    onValue: (reading) => {
      if (fixSelector.addCachedReading(reading)) onChange();
    },
    onError: (error) => errorReporter.logError('enableBackgroundUpdates', error),
  });

  function updateReceiver(): void {
    const isReceiverOn = mode !== 'off' && !dutyCycle.isReceiverOff();
    if (!isReceiverOn) {
      hasFailed = false;
      liveFixAtSteadyMs = -Infinity;
    }
    receiverWatch.setActive(isReceiverOn);
  }

  return {
    setMode: (newMode) => {
      mode = newMode;
      dutyCycle.setEnabled(mode === 'intermittent');
      updateReceiver();
    },
    setBackgroundUpdatesEnabled: backgroundWatch.setActive,
    getStatus: () => {
      if (hasFailed) return 'failed';
      if (dutyCycle.isStationary()) return 'stationary';
      return steadyClock.getSteadyMs() - liveFixAtSteadyMs <= MAX_LIVE_AGE_MS ? 'located' : 'searching';
    },
  };
}
