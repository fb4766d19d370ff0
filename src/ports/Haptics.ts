/** `alert` is a long vibration that is noticeable in a pocket. */
export type HapticEffect = 'selection' | 'beat' | 'success' | 'error' | 'alert';

export interface Haptics {
  playEffect: (effect: HapticEffect) => Promise<void>;
}
