import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import type { Unsubscribe } from '../../../services/createScreenServices';

/**
 * Keeps `listener` subscribed only while the screen is focused, and calls it when the focus returns. Unlike
 * `useIsFocused` and `useFocusEffect`, this causes no render of its own.
 */
export function subscribeWhileFocused(
  navigation: Pick<NavigationProp<ParamListBase>, 'addListener' | 'isFocused'>,
  subscribe: (listener: () => void) => Unsubscribe,
  listener: () => void,
): Unsubscribe {
  let unsubscribe = navigation.isFocused() ? subscribe(listener) : undefined;

  function pauseSubscription(): void {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function resumeSubscription(): void {
    if (unsubscribe) return;
    unsubscribe = subscribe(listener);
    listener();
  }

  const stopFunctions = [
    navigation.addListener('focus', resumeSubscription),
    navigation.addListener('blur', pauseSubscription),
    pauseSubscription,
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
