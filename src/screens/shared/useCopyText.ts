import { useServices } from './useServices';

/** Returns a function that copies to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => void {
  const { errorReporter, ports, t, toasts } = useServices();
  return (text) => {
    ports.clipboard.copyText(text).then(
      () => toasts.showToast({ tone: 'success', title: t('location.copied') }),
      (error: unknown) => {
        errorReporter.logError('copyText', error);
        toasts.showToast({ tone: 'error', title: t('location.copyFailed') });
      },
    );
  };
}
