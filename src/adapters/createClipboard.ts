import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../ports/Clipboard';

export function createClipboard(): Clipboard {
  return {
    copyText: async (text) => {
      if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
    },
  };
}
