import { useCallback } from 'react';
import { useServices } from '../useServices';

/** Returns a function that deletes an inbox entry and shows one undo toast for consecutive deletions. */
export function useDeleteEntry(): (id: string) => void {
  const { inbox, t, toasts } = useServices();
  return useCallback(
    (id) => {
      const count = inbox.deleteEntry(id);
      toasts.showToast({
        tone: 'success',
        title: count === 1 ? t('inbox.deleted') : t('inbox.deletedCount', { count }),
        action: { label: t('common.undo'), onPress: inbox.undoDeletions },
      });
    },
    [inbox, t, toasts],
  );
}
