import { router } from 'expo-router';
import type { Clock } from '../../../services/createScreenServices';

/** An output starts in promise callbacks, which would wait for the new screen to render if it opened at once. */
export function navigateAfterOutput(clock: Clock, route: Parameters<typeof router.navigate>[0]): void {
  clock.startTimeout(() => router.navigate(route), 0);
}
