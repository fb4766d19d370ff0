import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimer } from '../../ports/Clock';
import type { Ports } from '../../ports/Ports';

export const TOAST_DURATION_MS = 6000;

export interface Toast {
  tone: 'success' | 'error';
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastService {
  store: StoreApi<{ toast: Toast | null }>;
  /** Replaces the current toast and announces it to a screen reader. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

export function createToastService({
  clock,
  screenReader,
}: Pick<Ports, 'clock' | 'screenReader'>): ToastService {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let cancelDismissal: CancelTimer | undefined;

  function dismissToast(): void {
    cancelDismissal?.();
    store.setState({ toast: null });
  }

  function showToast(toast: Toast): void {
    cancelDismissal?.();
    cancelDismissal = clock.startTimeout(dismissToast, TOAST_DURATION_MS);
    store.setState({ toast });
    screenReader.announceText([toast.title, toast.detail].filter(Boolean).join('. '));
  }

  return { store, showToast, dismissToast };
}
