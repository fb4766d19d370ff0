import { router } from 'expo-router';

/** Opens Home when the screen is the only one in the stack. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
