import { BackgroundTimersModule } from '../../modules/background-timers';
import type { BackgroundTimers } from '../ports/BackgroundTimers';

export function createBackgroundTimers(): BackgroundTimers {
  return { setEnabled: async (isEnabled) => BackgroundTimersModule?.setEnabled(isEnabled) };
}
