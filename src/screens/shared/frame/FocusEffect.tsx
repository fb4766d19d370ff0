import { type EffectCallback, useFocusEffect } from 'expo-router';

/** `useFocusEffect` renders its caller a second time after mounting. A large component mounts this instead. */
export function FocusEffect({ effect }: { effect: EffectCallback }): null {
  useFocusEffect(effect);
  return null;
}
